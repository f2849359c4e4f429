import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { createResource } from '@test/fixtures/resources';

import type { Plan } from '@/api/generated/schema';
import { i18n } from '@/i18n';

import { DOCUMENT_NAMESPACES } from './context';
import type { ExportOptions } from './redactPlan';
import { renderPlanDocument } from './renderPlanDocument';

function renderHtml(plan: Partial<Plan>, options: Partial<ExportOptions> = {}) {
  const t = i18n.getFixedT(null, DOCUMENT_NAMESPACES);
  return renderPlanDocument(
    { plan: createPlan(plan), today: '2027-03-14', t },
    { includesNotes: false, omittedCategories: [], ...options },
  );
}

const getFirstPage = (html: string) => html.split('<div class="phases">')[0];

test('the first page has the safety steps, their contacts and the help lines', () => {
  const clinic = createResource({ address: '1 Clinic Rd', phone: '919-555-0111' });
  const step = createStep({ kind: 'safety', title: 'Get naloxone', resourceIds: [clinic.id] });

  const firstPage = getFirstPage(renderHtml({ steps: [step], resources: [clinic] }));

  expect(firstPage).toMatch(/Get naloxone.*919-555-0111.*1 Clinic Rd.*911.*988.*838255/s);
});

test('the first page omits a finished step', () => {
  const step = createStep({ kind: 'safety', title: 'Get naloxone', done: true });

  expect(getFirstPage(renderHtml({ steps: [step] }))).not.toContain('Get naloxone');
});

test('the first page counts the safety steps that do not fit', () => {
  const steps = Array.from({ length: 11 }, () => createStep({ kind: 'safety' }));

  expect(getFirstPage(renderHtml({ steps }))).toContain('2 more safety steps');
});

test('a safety step takes precedence over earlier routine steps on the first page', () => {
  const routineSteps = Array.from({ length: 9 }, () => createStep({ dueDate: '2027-03-14' }));
  const safetyStep = createStep({ kind: 'safety', title: 'Get naloxone', dueDate: '2027-06-01' });

  const html = renderHtml({ steps: [...routineSteps, safetyStep] });

  expect(getFirstPage(html)).toContain('Get naloxone');
});

test('a due date is printed without a time zone shift', () => {
  const html = renderHtml({ steps: [createStep({ dueDate: '2027-03-14' })] });

  expect(html).toContain('Sun, Mar 14');
});

test('markup in any text is escaped', () => {
  const text = '<img src=x>';
  const resource = createResource({ name: text, address: text, phone: text, hours: text });
  const step = createStep({
    kind: 'safety',
    title: text,
    description: text,
    notes: text,
    tasks: [createTask({ title: text })],
    resourceIds: [resource.id],
  });

  const html = renderHtml(
    { title: text, summary: text, subjectLabel: text, steps: [step], resources: [resource] },
    { includesNotes: true },
  );

  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test('translation syntax in a label is printed as typed', () => {
  const subjectLabel = '$t(title) {{label}} $&';

  expect(renderHtml({ subjectLabel })).toContain('For $t(title) {{label}} $&#38;');
});

test.each([true, false])(
  'notes are printed only when includesNotes is true (%s)',
  (includesNotes) => {
    const html = renderHtml({ steps: [createStep({ notes: 'Bring papers' })] }, { includesNotes });

    expect(html.includes('Bring papers')).toBe(includesNotes);
  },
);

test('an inactive resource is replaced by the fallback line', () => {
  const resource = createResource({ name: 'Closed Shelter', active: false });
  const fallbackLine = { name: 'Test Line', phone: '919-555-0122' };

  const html = renderHtml({
    steps: [createStep({ resourceIds: [resource.id], fallbackLine })],
    resources: [resource],
  });

  expect(html).toContain('919-555-0122');
  expect(html).not.toContain('Closed Shelter');
});

describe('with a category omitted', () => {
  const options = { includesNotes: true, omittedCategories: ['recovery'] } as const;
  const housingStep = createStep({ title: 'Find a bed' });

  test('the document equals that of a plan without its steps', () => {
    const clinic = createResource({ categories: ['health'] });
    const recoveryStep = createStep({
      category: 'recovery',
      kind: 'safety',
      phase: 'd90',
      notes: 'Meeting at noon',
      tasks: [createTask()],
      resourceIds: [clinic.id],
    });

    const html = renderHtml({ steps: [housingStep, recoveryStep], resources: [clinic] }, options);

    expect(html).toBe(renderHtml({ steps: [housingStep] }, options));
    expect(html).toContain('Find a bed');
  });

  test('the title and the summary are not printed', () => {
    expect(renderHtml({ title: 'MARKER', summary: 'MARKER' }, options)).not.toContain('MARKER');
  });

  test('its resources are not printed under the steps of another category', () => {
    const resource = createResource({ name: 'MARKER', categories: ['housing', 'recovery'] });
    const steps = [createStep({ resourceIds: [resource.id] })];

    expect(renderHtml({ steps, resources: [resource] }, options)).not.toContain('MARKER');
  });

  test.each([
    ['recovery', 'Take the bus to the methadone clinic'],
    ['legal', 'Ask your officer to OK the address'],
    ['health', 'Restart SSI'],
  ] as const)('text that names %s is removed from other steps', (category, text) => {
    const steps = [
      createStep({ title: text }),
      createStep({
        description: `Call before noon.\n\n${text}`,
        notes: text,
        tasks: [createTask({ title: text })],
      }),
    ];

    const html = renderHtml({ steps }, { includesNotes: true, omittedCategories: [category] });

    expect(html).toContain('Call before noon.');
    expect(html).not.toContain(text);
  });

  test('descriptions that a model may have extended are not printed', () => {
    const steps = [createStep({ description: 'MARKER' })];

    expect(renderHtml({ planner: 'chat', steps }, options)).not.toContain('MARKER');
  });
});
