import type { RushSession } from '@charmade/contract/rush';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { formatClockTime } from '@/lib/message-labels';

const NEAR_DAY_NAMES = ['Today', 'Tomorrow'];

/** "Today", "Tomorrow", "Friday", or "Friday 26 June" from a week ahead. */
export function formatUpcomingDay(date: Date, now: Date, locale?: string): string {
  const dayCount = differenceInCalendarDays(date, now);
  const dateOptions = dayCount < daysInWeek ? {} : ({ day: 'numeric', month: 'long' } as const);
  return NEAR_DAY_NAMES[dayCount] ?? date.toLocaleDateString(locale, { weekday: 'long', ...dateOptions });
}

export function formatTimeRange(
  { startsAt, endsAt }: Pick<RushSession, 'startsAt' | 'endsAt'>,
  locale?: string,
): string {
  return `${formatClockTime(new Date(startsAt), locale)} – ${formatClockTime(new Date(endsAt), locale)}`;
}

/** A session lasts at most 24 hours, so an open one ends today or tomorrow. */
export function formatClosingTime(endsAt: Date, now: Date, locale?: string): string {
  return `Until ${formatClockTime(endsAt, locale)}${isSameDay(endsAt, now) ? '' : ' tomorrow'}`;
}

export function formatDateLength(dateSeconds: number): string {
  return `${Math.round(dateSeconds / 60)}-minute dates`;
}
