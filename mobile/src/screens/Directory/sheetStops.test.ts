import { findStopIndex } from './sheetStops';

test.each([
  [320, 0, 1],
  [500, 0, 2],
  [320, 900, 2],
  [280, -900, 0],
  [600, 900, 2],
  [100, -900, 0],
])('a release at height %d and velocity %d rests at stop %d', (height, velocity, expected) => {
  expect(findStopIndex([100, 300, 600], height, velocity)).toBe(expected);
});
