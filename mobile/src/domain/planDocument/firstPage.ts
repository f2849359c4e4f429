import type { Step } from '@/api/generated/schema';

import { compareCalendarDates, formatLongDate } from '../calendarDate';
import { HELP_LINES } from '../helpLines';
import type { DocumentContext } from './context';
import { listContacts, renderChecklistRow, renderContact } from './fragments';
import { type Markup, markup } from './markup';

const MIN_STEP_COUNT = 6;
/** This many steps with two-line contacts fit on one sheet. */
const MAX_STEP_COUNT = 9;

function isPriority(step: Step): boolean {
  return step.kind === 'safety' || step.isDeadline;
}

function sortByDueDate(steps: Step[]): Step[] {
  return [...steps].sort((left, right) => compareCalendarDates(left.dueDate, right.dueDate));
}

function renderHeader({ plan, t }: DocumentContext): Markup {
  const details = [
    plan.subjectLabel && t('document.subject', { label: plan.subjectLabel }),
    t('common:county.name', { county: plan.county }),
    t(`document.startDate.${plan.transitionType}`, { date: formatLongDate(plan.releaseDate) }),
  ];
  return markup`<header>
    <h1>${plan.title}</h1>
    <p class="subtitle">${details.map((text) => text && markup`<span>${text}</span> `)}</p>
  </header>`;
}

function renderFirstStep(step: Step, context: DocumentContext): Markup {
  const contacts = listContacts(step, context);
  const contact = contacts.find(({ phone }) => phone) ?? contacts[0];
  return markup`<li class="first-step unbroken">
    ${renderChecklistRow(markup`<b>${step.title}</b>`, step, context)}
    ${contact && renderContact({ ...contact, hours: null }, context)}
  </li>`;
}

/** Lists the open safety steps and deadlines, and the earliest other steps if those are few. */
function renderFirstSteps(context: DocumentContext): Markup | null {
  const { plan, t } = context;
  const openSteps = sortByDueDate(plan.steps.filter((step) => !step.done));
  if (openSteps.length === 0) return null;
  const prioritySteps = openSteps.filter(isPriority);
  const stepCount = Math.min(Math.max(prioritySteps.length, MIN_STEP_COUNT), MAX_STEP_COUNT);
  const rankedSteps = [...prioritySteps, ...openSteps.filter((step) => !isPriority(step))];
  const steps = sortByDueDate(rankedSteps.slice(0, stepCount));
  const count = prioritySteps.length - stepCount;
  return markup`<h2>${t('document.firstStepsHeading')}</h2>
    <ul>${steps.map((step) => renderFirstStep(step, context))}</ul>
    ${count > 0 && markup`<p class="detail">${t('document.morePriorities', { count })}</p>`}`;
}

function renderHelpLines({ t }: DocumentContext): Markup {
  const items = HELP_LINES.map(
    ({ key, phone, textNumber }) =>
      markup`<li>${t(`help:lines.${key}.name`)}<br><b>${t(`help:lines.${key}.printed`, { phone, textNumber })}</b></li>`,
  );
  return markup`<section class="help unbroken">
    <h2>${t('help:title')}</h2>
    <ul>${items}</ul>
    <p>${t('help:overdose.printed')}</p>
  </section>`;
}

/** The page that is useful without the others: urgent steps, their contacts and the help lines. */
export function renderFirstPage(context: DocumentContext): Markup {
  const { t, today } = context;
  return markup`${renderHeader(context)}
    ${renderFirstSteps(context)}
    ${renderHelpLines(context)}
    <footer>${t('document.footer', { date: formatLongDate(today) })}</footer>`;
}
