import type { Plan, Step, Task } from '@/api/generated/schema';

import { type CalendarDate, compareCalendarDates } from './calendarDate';
import { countDone } from './planSections';

/** A task, or a step that has no open task to stand for it. */
export interface AgendaItem {
  id: string;
  title: string;
  dueDate: CalendarDate;
  done: boolean;
  step: Step;
  task: Task | null;
}

export interface Agenda {
  overdueItems: AgendaItem[];
  todayItems: AgendaItem[];
  /** The open items of the first later date that has any. */
  nextItems: AgendaItem[];
  doneCount: number;
  totalCount: number;
}

/** Sorts safety and legal items before routine ones. */
function compareUrgency(left: AgendaItem, right: AgendaItem): number {
  return Number(left.step.kind === 'routine') - Number(right.step.kind === 'routine');
}

function compareItems(left: AgendaItem, right: AgendaItem): number {
  return (
    compareUrgency(left, right) ||
    compareCalendarDates(left.dueDate, right.dueDate) ||
    left.step.order - right.step.order
  );
}

function createItem(step: Step, task: Task | null): AgendaItem {
  const { id, title, dueDate, done } = task ?? step;
  return { id, title, dueDate, done, step, task };
}

function listStepItems(step: Step, retainedIds: ReadonlySet<string>): AgendaItem[] {
  const taskItems = step.tasks
    .filter((task) => task.done || !step.done)
    .map((task) => createItem(step, task));
  const isReopened = !step.done && step.tasks.every((task) => task.done);
  const hasOwnItem = step.tasks.length === 0 || isReopened || retainedIds.has(step.id);
  return hasOwnItem ? [...taskItems, createItem(step, null)] : taskItems;
}

export function listOpenItems(plan: Pick<Plan, 'steps'>): AgendaItem[] {
  return plan.steps.flatMap((step) => listStepItems(step, new Set())).filter(({ done }) => !done);
}

/** Items in `retainedIds` stay listed once done, so that a tick can be undone where it was made. */
export function buildAgenda(
  plan: Pick<Plan, 'steps'>,
  today: CalendarDate,
  retainedIds: ReadonlySet<string> = new Set(),
): Agenda {
  const items = plan.steps.flatMap((step) => listStepItems(step, retainedIds)).sort(compareItems);
  const listedItems = items.filter(({ id, done }) => !done || retainedIds.has(id));
  const overdueItems = listedItems.filter(({ dueDate }) => dueDate < today);
  const laterItems = listedItems.filter(({ dueDate }) => dueDate > today);
  const [nextDueDate] = laterItems.map(({ dueDate }) => dueDate).sort();
  const countedItems = [...overdueItems, ...items.filter(({ dueDate }) => dueDate === today)];
  return {
    overdueItems,
    todayItems: listedItems.filter(({ dueDate }) => dueDate === today),
    nextItems: laterItems.filter(({ dueDate }) => dueDate === nextDueDate),
    doneCount: countDone(countedItems),
    totalCount: countedItems.length,
  };
}

/** Returns overdue and today's items as one list, in the plan's order of urgency. */
export function listDueItems({ overdueItems, todayItems }: Agenda): AgendaItem[] {
  return [...overdueItems, ...todayItems].sort(
    (left, right) => compareUrgency(left, right) || left.step.order - right.step.order,
  );
}
