import { expect, it } from 'vitest';

import { formatClosingTime, formatUpcomingDay } from '@/lib/rush-text';

const MONDAY_NIGHT = new Date('2026-06-15T23:00');

it.each([
  ['2026-06-15T23:30', 'Today'],
  ['2026-06-16T00:30', 'Tomorrow'],
  ['2026-06-21T20:00', 'Sunday'],
  ['2026-06-22T20:00', 'Monday, June 22'],
])('names the day of %s "%s"', (localTime, expectedText) => {
  expect(formatUpcomingDay(new Date(localTime), MONDAY_NIGHT, 'en-US')).toBe(expectedText);
});

it.each([
  ['2026-06-15T23:30', 'Until 23:30'],
  ['2026-06-16T10:30', 'Until 10:30 tomorrow'],
])('writes a closing time of %s as "%s"', (localTime, expectedText) => {
  expect(formatClosingTime(new Date(localTime), MONDAY_NIGHT, 'en-GB')).toBe(expectedText);
});
