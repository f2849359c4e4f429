import { type CalendarDate, countDaysBetween } from './calendarDate';

const MAX_MINOR_CHANGE_DAY_COUNT = 30;

/** True when other steps may apply after the change. Rescheduling moves dates and nothing else. */
export function isMajorReleaseDateChange(
  currentDate: CalendarDate,
  newDate: CalendarDate,
  today: CalendarDate,
): boolean {
  const isReleased = (releaseDate: CalendarDate): boolean => releaseDate <= today;
  return (
    isReleased(currentDate) !== isReleased(newDate) ||
    Math.abs(countDaysBetween(currentDate, newDate)) > MAX_MINOR_CHANGE_DAY_COUNT
  );
}
