import { expect, test } from 'vitest';
import { wholePercent } from './format';

test.each([
  [30, 35, 86],
  [999, 1000, 99],
  [1000, 1000, 100],
  [1, 1000, 1],
  [0, 1000, 0],
  [0, 0, 0],
])('%i of %i is %i per cent', (part, whole, percent) => {
  expect(wholePercent(part, whole)).toBe(percent);
});
