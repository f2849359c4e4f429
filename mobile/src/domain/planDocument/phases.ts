import type { Step } from '@/api/generated/schema';

import { groupStepsBySection } from '../planSections';
import type { DocumentContext } from './context';
import { listContacts, renderChecklistRow, renderContact, renderParagraphs } from './fragments';
import { type Markup, markup } from './markup';

function renderStep(step: Step, context: DocumentContext): Markup {
  const notes = renderParagraphs(step.notes);
  const tasks = step.tasks.map(
    (task) => markup`<li class="task">${renderChecklistRow(task.title, task, context)}</li>`,
  );
  return markup`<article class="step">
    ${renderChecklistRow(markup`<h3>${step.title}</h3>`, step, context)}
    <div class="step-body">
      ${renderParagraphs(step.description)}
      ${tasks.length > 0 && markup`<ul>${tasks}</ul>`}
      ${listContacts(step, context).map((contact) => renderContact(contact, context))}
      ${notes.length > 0 && markup`<div class="notes"><b>${context.t('document.notes')}</b>${notes}</div>`}
    </div>
  </article>`;
}

/** The pages after the first: the summary, then every step. */
export function renderPhases(context: DocumentContext): Markup | null {
  const { plan, t } = context;
  if (plan.steps.length === 0) return null;
  // A heading shares a block with its first step, because WebKit ignores break-after: avoid.
  const blocks = groupStepsBySection(plan).flatMap(({ key, steps }) =>
    steps.map(
      (step, index) => markup`<div class="unbroken">
        ${index === 0 && markup`<h2>${t(`common:phases.${key}`)}</h2>`}
        ${renderStep(step, context)}
      </div>`,
    ),
  );
  return markup`<div class="phases">
    ${plan.summary && markup`<div class="summary">${renderParagraphs(plan.summary)}</div>`}
    ${blocks}
  </div>`;
}
