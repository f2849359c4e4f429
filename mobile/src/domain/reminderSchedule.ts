import type { Plan } from '@/api/generated/schema';

import { listOpenItems } from './agenda';
import { addCalendarDays, type CalendarDate } from './calendarDate';
import { type TimeOfDay, toInstant } from './timeOfDay';

/** iOS discards an app's pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

export interface Reminder {
  timeMs: number;
  /** The open items that Today will list, overdue ones included. */
  itemCount: number;
  precedesDeadline: boolean;
  /** The deadline is in a plan that Today does not show. */
  precedesOtherDeadline: boolean;
}

export function listOpenDeadlineDates(plan: Pick<Plan, 'steps'>): CalendarDate[] {
  return plan.steps
    .filter(({ isDeadline, done }) => isDeadline && !done)
    .map(({ dueDate }) => dueDate);
}

function getPreviousDate(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -1);
}

/**
 * Returns, in order, one reminder after `now` for each day that has an open item of `plan` due, or
 * that precedes an open deadline of `plan` or one of `otherDeadlineDates`. Past the limit, deadline
 * reminders and the earliest others are kept.
 */
export function buildReminders(
  plan: Pick<Plan, 'steps'>,
  time: TimeOfDay,
  now: Date,
  otherDeadlineDates: readonly CalendarDate[] = [],
): Reminder[] {
  const dueDates = listOpenItems(plan).map(({ dueDate }) => dueDate);
  const datesBeforeDeadlines = listOpenDeadlineDates(plan).map(getPreviousDate);
  const datesBeforeOtherDeadlines = otherDeadlineDates.map(getPreviousDate);
  const datesByPriority = new Set([
    ...[...datesBeforeDeadlines, ...datesBeforeOtherDeadlines].sort(),
    ...dueDates.sort(),
  ]);

  return [...datesByPriority]
    .map((date) => ({ date, timeMs: toInstant(time, date).getTime() }))
    .filter(({ timeMs }) => timeMs > now.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ date, timeMs }) => ({
      timeMs,
      itemCount: dueDates.filter((dueDate) => dueDate <= date).length,
      precedesDeadline: datesBeforeDeadlines.includes(date),
      precedesOtherDeadline: datesBeforeOtherDeadlines.includes(date),
    }))
    .sort((first, second) => first.timeMs - second.timeMs);
}
