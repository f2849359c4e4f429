import { createResource } from '@test/fixtures/resources';

import { getDestination, getDirectionsUrl, isOutdated } from './resources';

test.each([
  ['2026-01-10', false],
  ['2026-01-09', true],
  [null, true],
])('isOutdated on 2027-01-10 with verifiedAt %s is %s', (verifiedAt, expected) => {
  expect(isOutdated(createResource({ verifiedAt }), '2027-01-10')).toBe(expected);
});

test.each([
  [{ address: '1 Oak St, Cary, NC', lat: 35.7, lng: -78.7 }, '1 Oak St, Cary, NC'],
  [{ address: '1 Oak St, NC', city: null, lat: 35.7, lng: -78.7 }, '35.7,-78.7'],
  [{ address: '1 Oak St, NC', city: null }, null],
  [{ address: null }, null],
])('getDestination of %j is %s', (overrides, expected) => {
  expect(getDestination(createResource(overrides))).toBe(expected);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=A%20%26%20B%20%232'],
  ['android', 'geo:0,0?q=A%20%26%20B%20%232'],
])('getDirectionsUrl encodes the destination on %s', (platform, expected) => {
  expect(getDirectionsUrl('A & B #2', platform)).toBe(expected);
});
