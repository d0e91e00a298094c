import { subHours } from 'date-fns';

import type { ServiceContext } from './context';
import { ApiError } from '../lib/api-error';
import type { Queryable } from '../repositories/database';
import { isAvailableForHello, isDiscoveryPaused } from '../repositories/hello-availability';
import { listHelloRequestsSince } from '../repositories/invites';

const MAX_REQUESTS_PER_DAY = 20;
const HOURS_PER_DAY = 24;
const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

/** Returns why `senderId` cannot request a Hello with a stranger, or null when they can. */
async function findRefusal(db: Queryable, senderId: string, recipientId: string, now: Date): Promise<ApiError | null> {
  const weekRequests = await listHelloRequestsSince(db, senderId, subHours(now, HOURS_PER_WEEK));
  if (weekRequests.some((request) => request.recipientId === recipientId)) {
    return new ApiError(429, 'hello_already_requested', 'You can ask the same person for a Hello once a week.');
  }
  const dayRequests = weekRequests.filter(({ createdAt }) => createdAt > subHours(now, HOURS_PER_DAY));
  if (dayRequests.length >= MAX_REQUESTS_PER_DAY) {
    const message = `You can ask for ${MAX_REQUESTS_PER_DAY} Hellos a day. Try again tomorrow.`;
    return new ApiError(429, 'hello_limit_reached', message);
  }
  if (await isAvailableForHello(db, senderId, recipientId, now)) return null;
  if (await isDiscoveryPaused(db, senderId)) {
    const message = "You've paused discovery. Turn it back on in Profile to ask for a Hello.";
    return new ApiError(409, 'discovery_paused', message);
  }
  // Every cause on the recipient's side gets this one refusal, so it reveals no block and no preference.
  return new ApiError(409, 'hello_unavailable', "They aren't available for a Hello right now.");
}

export async function assertHelloRequestAllowed(
  db: Queryable,
  senderId: string,
  recipientId: string,
  now: Date,
): Promise<void> {
  const refusal = await findRefusal(db, senderId, recipientId, now);
  if (refusal) throw refusal;
}

export async function getHelloAvailability(
  context: ServiceContext,
  senderId: string,
  recipientId: string,
): Promise<{ isAvailable: boolean }> {
  return { isAvailable: (await findRefusal(context.pool, senderId, recipientId, context.clock.now())) === null };
}
