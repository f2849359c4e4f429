import type { Resource, Step } from '@/api/generated/schema';

import { compareCalendarDates, formatLongDate } from '../calendarDate';
import { HELP_LINES } from '../helpLines';
import { getLinkedResources } from '../planSections';
import type { DocumentContext } from './context';
import { renderChecklistRow, renderContact } from './fragments';
import { type Markup, markup } from './markup';

// These limits keep the first page to one sheet.
const MAX_PRIORITY_STEP_COUNT = 8;
const MAX_CONTACT_COUNT = 4;

function isPriority(step: Step): boolean {
  return step.kind === 'safety' || step.isDeadline;
}

function renderHeader({ plan, t }: DocumentContext): Markup {
  const details = [
    plan.subjectLabel && t('document.subject', { label: plan.subjectLabel }),
    t('common:county.name', { county: plan.county }),
    t(`document.startDate.${plan.transitionType}`, { date: formatLongDate(plan.releaseDate) }),
  ];
  return markup`<header>
    <h1>${plan.title}</h1>
    <p class="subtitle">${details.filter(Boolean).join(' · ')}</p>
    ${plan.summary && markup`<p class="summary">${plan.summary}</p>`}
  </header>`;
}

function renderPrioritySteps(steps: Step[], context: DocumentContext): Markup {
  const items = steps
    .slice(0, MAX_PRIORITY_STEP_COUNT)
    .map(
      (step) => markup`<li class="priority">${renderChecklistRow(step.title, step, context)}</li>`,
    );
  const count = steps.length - items.length;
  return markup`<h2>${context.t('document.priorityHeading')}</h2>
    <ul>${items}</ul>
    ${count > 0 && markup`<p class="detail">${context.t('document.morePriorities', { count })}</p>`}`;
}

/** Returns the first resource of each of `steps` that can be called or visited, without repeats. */
function selectFirstContacts(steps: Step[], { plan }: DocumentContext): [Resource, Step][] {
  const contacts = new Map<string, [Resource, Step]>();
  for (const step of steps) {
    const resource = getLinkedResources(plan, step).find(({ address, phone }) => address ?? phone);
    if (resource && !contacts.has(resource.id)) contacts.set(resource.id, [resource, step]);
  }
  return [...contacts.values()].slice(0, MAX_CONTACT_COUNT);
}

function renderContacts(contacts: [Resource, Step][], { t }: DocumentContext): Markup {
  const items = contacts.map(
    ([resource, step]) => markup`<li class="unbroken">
      ${renderContact(resource)}
      <div class="detail">${t('document.contactPurpose', { title: step.title })}</div>
    </li>`,
  );
  return markup`<h2>${t('document.contactsHeading')}</h2><ul class="columns">${items}</ul>`;
}

function renderHelpLines({ t }: DocumentContext): Markup {
  const items = HELP_LINES.map(
    ({ key, phone, textNumber }) =>
      markup`<li>${t(`help:lines.${key}.name`)}: <b>${t(`help:lines.${key}.printed`, { phone, textNumber })}</b></li>`,
  );
  return markup`<section class="help unbroken">
    <h2>${t('help:title')}</h2>
    <ul>${items}</ul>
    <p>${t('help:overdose.printed')}</p>
  </section>`;
}

/** The page that is useful without the others: urgent steps, first contacts and help lines. */
export function renderFirstPage(context: DocumentContext): Markup {
  const { plan, t, today } = context;
  const openSteps = plan.steps
    .filter((step) => !step.done)
    .sort((first, second) => compareCalendarDates(first.dueDate, second.dueDate));
  const prioritySteps = openSteps.filter(isPriority);
  const contacts = selectFirstContacts([...prioritySteps, ...openSteps], context);
  return markup`${renderHeader(context)}
    ${prioritySteps.length > 0 && renderPrioritySteps(prioritySteps, context)}
    ${contacts.length > 0 && renderContacts(contacts, context)}
    ${renderHelpLines(context)}
    <footer>${t('document.footer', { date: formatLongDate(today) })}</footer>`;
}
