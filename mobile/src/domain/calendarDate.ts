import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time or zone, as YYYY-MM-DD. String order is chronological order. */
export type CalendarDate = string;

/** Returns the date of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`. `new Date(date)` would return UTC midnight. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(end), parseCalendarDate(start));
}

/** Formats as "Sun, Mar 14", adding the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseCalendarDate(date), isSameYear ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** Formats as "March 14, 2027". */
export function formatLongDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMMM d, yyyy');
}

/** Formats as "Sunday, March 14". */
export function formatWeekdayDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEEE, MMMM d');
}

export function compareCalendarDates(left: CalendarDate, right: CalendarDate): number {
  return Number(left > right) - Number(left < right);
}
