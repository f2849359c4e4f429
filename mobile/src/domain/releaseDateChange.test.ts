import { isMajorReleaseDateChange } from './releaseDateChange';

test.each([
  ['2027-04-01', '2027-05-01', false],
  ['2027-04-01', '2027-05-02', true],
  ['2027-05-02', '2027-04-01', true],
  ['2027-03-12', '2027-03-09', true],
  ['2027-03-10', '2027-03-11', true],
  ['2027-03-01', '2027-03-09', false],
])('on March 10, a change from %s to %s is major: %s', (currentDate, newDate, expected) => {
  expect(isMajorReleaseDateChange(currentDate, newDate, '2027-03-10')).toBe(expected);
});
