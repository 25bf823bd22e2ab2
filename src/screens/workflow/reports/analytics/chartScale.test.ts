import { getAxisMax } from './chartScale';

test.each([
  [0, 2],
  [3, 4],
  [10, 20],
  [80, 80],
  [81, 100],
  [4100, 6000],
])('values up to %d get an axis up to %d', (maxValue, expectedAxisMax) => {
  expect(getAxisMax(maxValue)).toBe(expectedAxisMax);
});
