import { ApiError } from '../lib/api-error';
import type { Pair } from '../lib/pairs';
import { type Activity, insertActiveParticipants } from '../repositories/active-participants';
import type { Transaction } from '../repositories/database';

/** Puts both users in `activity`, or throws a 409 when either is busy. Lock both users first. */
export async function claimParticipants(db: Transaction, userIds: Pair<string>, activity: Activity): Promise<void> {
  const claimedCount = await insertActiveParticipants(db, userIds, activity);
  if (claimedCount < userIds.length) {
    throw new ApiError(409, 'user_busy', 'One of you is already in a game or a Hello. Try again in a few minutes.');
  }
}
