import { expect, it } from 'vitest';

import { formatCountdown } from './countdown';

it.each([
  [180, '3:00'],
  [69, '1:09'],
  [0, '0:00'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
