import type { Resource, Step } from '@/api/generated/schema';

import { getLinkedResources, groupStepsBySection } from '../planSections';
import type { DocumentContext } from './context';
import { renderChecklistRow, renderContact } from './fragments';
import { type Markup, markup } from './markup';

function renderResource(resource: Resource): Markup {
  return markup`<div class="contact">
    ${renderContact(resource)}
    ${resource.hours && markup`<div>${resource.hours}</div>`}
  </div>`;
}

function renderStep(step: Step, context: DocumentContext): Markup {
  const { plan, t } = context;
  const { description, fallbackLine, notes } = step;
  const resources = getLinkedResources(plan, step);
  const tasks = step.tasks.map(
    (task) => markup`<li class="task">${renderChecklistRow(task.title, task, context)}</li>`,
  );
  const fallbackContact =
    fallbackLine &&
    markup`<div class="contact">${fallbackLine.name}: <span class="phone">${fallbackLine.phone}</span></div>`;
  return markup`<article class="step">
    ${renderChecklistRow(markup`<h3>${step.title}</h3>`, step, context)}
    <div class="step-body">
      ${description && markup`<p>${description}</p>`}
      ${tasks.length > 0 && markup`<ul>${tasks}</ul>`}
      ${resources.map(renderResource)}
      ${!resources.some((resource) => resource.phone) && fallbackContact}
      ${notes && markup`<p class="notes"><b>${t('document.notes')}</b> ${notes}</p>`}
    </div>
  </article>`;
}

export function renderPhases(context: DocumentContext): Markup {
  // A heading shares a block with its first step, because WebKit ignores break-after: avoid.
  const blocks = groupStepsBySection(context.plan).flatMap(({ key, steps }) =>
    steps.map(
      (step, index) => markup`<div class="unbroken">
        ${index === 0 && markup`<h2>${context.t(`common:phases.${key}`)}</h2>`}
        ${renderStep(step, context)}
      </div>`,
    ),
  );
  return markup`${blocks.length > 0 && markup`<div class="phases">${blocks}</div>`}`;
}
