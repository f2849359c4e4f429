import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './calendarDate';

/** A wall-clock time as HH:mm. */
export type TimeOfDay = string;

/** A date on which no time zone of the United States changes its offset. */
const REFERENCE_DATE = '2000-01-01';

export function toTimeOfDay(instant: Date): TimeOfDay {
  return format(instant, 'HH:mm');
}

/** Uses the phone's zone. A time that a daylight-saving change skips falls an hour later. */
export function toInstant(time: TimeOfDay, date: CalendarDate = REFERENCE_DATE): Date {
  return parseISO(`${date}T${time}`);
}

/** Formats as "9:00 AM". */
export function formatTimeOfDay(time: TimeOfDay): string {
  return format(toInstant(time), 'h:mm a');
}
