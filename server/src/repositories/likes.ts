import type { LikeKind } from '@charmade/contract/likes';

import { executeStatement, type Queryable, queryOneRow, queryOptionalRow, queryRows } from './database';
import type { LikeUsage } from '../lib/like-allowance';
import type { Pair } from '../lib/pairs';

interface PairLikes {
  sentKind: LikeKind | null;
  receivedKind: LikeKind | null;
  /** True for a received like, unless the pair's private choice is open: a Match could then override or reveal a no. */
  canMatch: boolean;
}

/** Returns null unless both users are active, neither hides the other, and `otherUserId` has a profile. */
export function findPairLikes(db: Queryable, userId: string, otherUserId: string): Promise<PairLikes | null> {
  return queryOptionalRow<PairLikes>(
    db,
    `SELECT (SELECT kind FROM likes WHERE from_id = $1 AND to_id = $2) AS "sentKind",
            received.kind AS "receivedKind",
            CASE WHEN received.kind = 'like'
                 THEN NOT EXISTS (SELECT FROM deciding_pairs WHERE user_a IN ($1, $2) AND user_b IN ($1, $2))
                 ELSE false END AS "canMatch"
     FROM list_visible_users($1) AS other_user
     JOIN profiles ON profiles.user_id = other_user.id
     LEFT JOIN likes AS received ON received.from_id = $2 AND received.to_id = $1
     WHERE other_user.id = $2 AND EXISTS (SELECT FROM users WHERE id = $1 AND status = 'active')`,
    [userId, otherUserId],
  );
}

export async function upsertLike(
  db: Queryable,
  senderId: string,
  recipientId: string,
  kind: LikeKind,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO likes (from_id, to_id, kind, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (from_id, to_id) DO UPDATE SET kind = $3, created_at = $4, sequence_number = DEFAULT
     WHERE likes.kind <> $3`,
    [senderId, recipientId, kind, now],
  );
}

/** Turns the likes between `userId` and each of `partnerIds` into passes, in both directions. */
export async function withdrawMutualLikes(db: Queryable, userId: string, partnerIds: string[]): Promise<void> {
  await executeStatement(
    db,
    "UPDATE likes SET kind = 'pass' WHERE (from_id = $1 AND to_id = ANY($2)) OR (from_id = ANY($2) AND to_id = $1)",
    [userId, partnerIds],
  );
}

/** Deletes the likes between the two users, and returns their recipients. Passes stay. */
export async function deletePairLikes(db: Queryable, userIds: Pair<string>): Promise<string[]> {
  const rows = await queryRows<{ recipientId: string }>(
    db,
    `DELETE FROM likes WHERE (from_id, to_id) IN (($1, $2), ($2, $1)) AND kind = 'like' RETURNING to_id AS "recipientId"`,
    [...userIds],
  );
  return rows.map(({ recipientId }) => recipientId);
}

export async function deletePass(db: Queryable, senderId: string, recipientId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM likes WHERE from_id = $1 AND to_id = $2 AND kind = 'pass'", [
    senderId,
    recipientId,
  ]);
}

export async function deleteAllPasses(db: Queryable, senderId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM likes WHERE from_id = $1 AND kind = 'pass'", [senderId]);
}

/** Erases the likes that a user sent and received, and the user's other discovery state. */
export async function deleteDiscoveryData(db: Queryable, userId: string): Promise<void> {
  await executeStatement(
    db,
    `WITH deleted_counts AS (DELETE FROM daily_like_counts WHERE user_id = $1),
          deleted_unseen_matches AS (DELETE FROM unseen_matches WHERE user_id = $1)
     DELETE FROM likes WHERE from_id = $1 OR to_id = $1`,
    [userId],
  );
}

export function getLikeUsage(db: Queryable, userId: string, now: Date): Promise<LikeUsage> {
  return queryOneRow<LikeUsage>(
    db,
    `SELECT time_zone AS "timeZone", (gold_until > $2) IS TRUE AS "hasGold", coalesce(like_count, 0) AS "likeCount"
     FROM users
     LEFT JOIN daily_like_counts ON user_id = users.id AND resets_at > $2
     WHERE users.id = $1`,
    [userId, now],
  );
}

export async function saveLikeCount(db: Queryable, userId: string, likeCount: number, resetsAt: string): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO daily_like_counts (user_id, like_count, resets_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET like_count = $2, resets_at = $3`,
    [userId, likeCount, resetsAt],
  );
}
