import type { RushSession } from '@charmade/contract/rush';
import { addHours, startOfMinute, subSeconds } from 'date-fns';

import { ApiError } from './api-error';
import { RUSH_JOIN_SECONDS } from './game-state';

export const DEFAULT_DATE_SECONDS = 180;
// Two rounds that run to every deadline take 166 s.
export const MIN_DATE_SECONDS = 170;
export const MAX_DATE_SECONDS = 600;
const MAX_SESSION_HOURS = 24;

export interface RushTimes {
  startsAt: Date;
  endsAt: Date;
  dateSeconds: number;
}

export function getRushSessionState(session: RushTimes & { isCancelled: boolean }, now: Date): RushSession['state'] {
  if (session.isCancelled || now >= session.endsAt) return 'closed';
  return now >= session.startsAt ? 'open' : 'scheduled';
}

/** A date paired at this time still ends within the session, even when both join at the last moment. */
export function getPairingEndTime({ endsAt, dateSeconds }: RushTimes): Date {
  return subSeconds(endsAt, RUSH_JOIN_SECONDS + dateSeconds);
}

function findTimesError(times: RushTimes, now: Date, isOpen: boolean): string | null {
  const { startsAt, endsAt, dateSeconds } = times;
  if (!isOpen && startsAt < startOfMinute(now)) return 'The start time is in the past.';
  if (endsAt <= startsAt) return 'The end time must be after the start time.';
  if (endsAt <= now) return 'The end time is in the past.';
  if (endsAt > addHours(startsAt, MAX_SESSION_HOURS)) return `A session can last up to ${MAX_SESSION_HOURS} hours.`;
  if (getPairingEndTime(times) <= startsAt) {
    return `The session is too short. One date needs ${RUSH_JOIN_SECONDS + dateSeconds} seconds, with the time to join.`;
  }
  return null;
}

/** Throws a 400 that names the problem. Only a session that is already open may have a start in the past. */
export function assertValidRushTimes(times: RushTimes, now: Date, { isOpen }: { isOpen: boolean }): void {
  const message = findTimesError(times, now, isOpen);
  if (message) throw new ApiError(400, 'invalid_times', message);
}
