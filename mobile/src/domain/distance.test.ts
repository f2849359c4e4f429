import { getDistanceMiles } from './distance';

const RALEIGH = { lat: 35.7796, lng: -78.6382 };
const CHARLOTTE = { lat: 35.2271, lng: -80.8431 };

test('returns the straight-line distance in miles', () => {
  expect(getDistanceMiles(RALEIGH, CHARLOTTE)).toBeCloseTo(130, 0);
});

test('returns 0 for identical points', () => {
  expect(getDistanceMiles(RALEIGH, RALEIGH)).toBe(0);
});
