import type { TFunction } from 'i18next';

import { addCalendarDays, type CalendarDate, formatShortDate } from '@/domain/calendarDate';

export interface Dated {
  dueDate: CalendarDate;
  done: boolean;
}

export type DueState = 'done' | 'overdue' | 'today' | 'tomorrow' | 'later';

export function getDueState({ dueDate, done }: Dated, today: CalendarDate): DueState {
  if (done) return 'done';
  if (dueDate < today) return 'overdue';
  if (dueDate === today) return 'today';
  return dueDate === addCalendarDays(today, 1) ? 'tomorrow' : 'later';
}

export function formatDueText(t: TFunction<'plan'>, item: Dated, today: CalendarDate): string {
  return t(`due.${getDueState(item, today)}`, { date: formatShortDate(item.dueDate, today) });
}
