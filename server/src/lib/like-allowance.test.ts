import { expect, it } from 'vitest';

import { calculateLikeAllowance } from './like-allowance';

it.each([
  ['Asia/Kathmandu', '2026-06-15T12:00:00Z', '2026-06-15T18:15:00.000Z'],
  ['America/Los_Angeles', '2026-06-15T06:59:59Z', '2026-06-15T07:00:00.000Z'],
  ['America/Los_Angeles', '2026-06-15T07:00:00Z', '2026-06-16T07:00:00.000Z'],
  // A day of 25 hours.
  ['Europe/London', '2026-10-24T23:00:00Z', '2026-10-26T00:00:00.000Z'],
  // The day before, and the day of, a clock change that skips midnight.
  ['America/Santiago', '2026-09-05T12:00:00Z', '2026-09-06T04:00:00.000Z'],
  ['America/Santiago', '2026-09-06T12:00:00Z', '2026-09-07T03:00:00.000Z'],
])('in %s at %s, resets at %s', (timeZone, now, expectedResetsAt) => {
  const allowance = calculateLikeAllowance({ timeZone, hasGold: false, likeCount: 0 }, new Date(now));

  expect(allowance.resetsAt).toBe(expectedResetsAt);
});
