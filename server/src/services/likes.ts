import { FREE_LIKES_PER_DAY, type LikeAllowance, type LikeKind, type LikeReply } from '@charmade/contract/likes';

import { createProfileNotFoundError } from './candidates';
import type { ServiceContext } from './context';
import { createMatch } from './matches';
import { ApiError } from '../lib/api-error';
import { calculateLikeAllowance, type LikeUsage } from '../lib/like-allowance';
import type { Pair } from '../lib/pairs';
import { runInTransaction, type Transaction } from '../repositories/database';
import {
  deleteAllPasses,
  deletePass,
  findPairLikes,
  getLikeUsage,
  saveLikeCount,
  upsertLike,
} from '../repositories/likes';
import { findPairMatch } from '../repositories/matches';
import { lockUsers } from '../repositories/users';

function emitSparksChanged(context: ServiceContext, userId: string): void {
  context.emitter.emitToUser(userId, 'sparks:changed', {});
}

/** Read `usage` under the lock on the sender's row, so that concurrent likes do not read the same count. */
async function consumeLikeAllowance(db: Transaction, senderId: string, usage: LikeUsage, now: Date): Promise<void> {
  const { remainingCount, resetsAt } = calculateLikeAllowance(usage, now);
  if (remainingCount === null) return;
  if (remainingCount <= 0) {
    const message = `You've used today's ${FREE_LIKES_PER_DAY} free likes. They come back at midnight.`;
    throw new ApiError(429, 'like_limit_reached', message);
  }
  await saveLikeCount(db, senderId, usage.likeCount + 1, resetsAt);
}

/** Saves a like or a pass. A repeated request changes nothing, and neither does one between matched users. */
export async function sendLike(
  context: ServiceContext,
  senderId: string,
  recipientId: string,
  kind: LikeKind,
): Promise<LikeReply> {
  if (senderId === recipientId) throw new ApiError(400, 'own_profile', "That's your own profile.");
  const userIds: Pair<string> = [senderId, recipientId];

  return runInTransaction(context.pool, async (db) => {
    const now = context.clock.now();
    const [, pairLikes, usage] = await Promise.all([
      lockUsers(db, userIds),
      findPairLikes(db, senderId, recipientId),
      getLikeUsage(db, senderId, now),
    ]);
    if (!pairLikes) throw createProfileNotFoundError();

    const { sentKind, receivedKind, canMatch } = pairLikes;
    if (sentKind === 'like' && receivedKind === 'like') return { match: await findPairMatch(db, userIds) };
    if (sentKind === kind) return { match: null };

    if (kind === 'like') await consumeLikeAllowance(db, senderId, usage, now);
    if (kind === 'like' && canMatch) return { match: await createMatch(context, db, userIds, 'swipe') };

    await upsertLike(db, senderId, recipientId, kind, now);
    const isSparkAnswered = receivedKind === 'like';
    const isSparkSentOrWithdrawn = receivedKind === null && (kind === 'like' || sentKind === 'like');
    if (isSparkAnswered) db.afterCommit(() => emitSparksChanged(context, senderId));
    if (isSparkSentOrWithdrawn) db.afterCommit(() => emitSparksChanged(context, recipientId));
    return { match: null };
  });
}

export async function undoPass(context: ServiceContext, senderId: string, recipientId: string): Promise<void> {
  await deletePass(context.pool, senderId, recipientId);
  emitSparksChanged(context, senderId);
}

export async function undoAllPasses(context: ServiceContext, senderId: string): Promise<void> {
  await deleteAllPasses(context.pool, senderId);
  emitSparksChanged(context, senderId);
}

export async function getLikeAllowance(context: ServiceContext, userId: string): Promise<LikeAllowance> {
  const now = context.clock.now();
  return calculateLikeAllowance(await getLikeUsage(context.pool, userId, now), now);
}
