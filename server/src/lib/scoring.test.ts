import { expect, it } from 'vitest';

import { calculateRoundPoints } from './scoring';

it.each([
  [1, 11],
  [6, 11],
  [7, 12],
  [30, 15],
  [31, 16],
  [60, 20],
  [61, 20],
])('with %i s left, awards %i points', (remainingSeconds, expectedPoints) => {
  expect(calculateRoundPoints(remainingSeconds)).toBe(expectedPoints);
});
