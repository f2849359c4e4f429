import { addCalendarDays, formatLongDate, formatShortDate, toCalendarDate } from './calendarDate';

test('the evening in New York is still the same date', () => {
  expect(toCalendarDate(new Date('2027-03-15T01:30:00Z'))).toBe('2027-03-14');
});

test('a date is formatted without a time zone shift', () => {
  expect(formatLongDate('2027-03-14')).toBe('March 14, 2027');
});

test('adding days crosses a daylight-saving change', () => {
  expect(addCalendarDays('2027-11-06', 2)).toBe('2027-11-08');
});

test('a short date in another year includes the year', () => {
  expect(formatShortDate('2028-02-04', '2027-01-10')).toBe('Feb 4, 2028');
});
