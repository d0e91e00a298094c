import { executeStatement, type Queryable, queryOptionalRow, queryRows } from './database';
import type { UserSummaryRow } from './user-summaries';

interface BlockRow extends UserSummaryRow {
  blockedAt: Date;
}

/** Returns false when no user has `blockedId`. Repeating a block keeps its time. */
export async function upsertBlock(db: Queryable, blockerId: string, blockedId: string, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     SELECT $1, id, $3 FROM users WHERE id = $2
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at`,
    [blockerId, blockedId, now],
  );
  return rowCount > 0;
}

export async function deleteBlock(db: Queryable, blockerId: string, blockedId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
}

/** Lists the newest blocks first, starting after the block with `sortKey`. */
export function listBlockRows(
  db: Queryable,
  blockerId: string,
  sortKey: [blockedAt: string, blockedId: string] | null,
  limit: number,
): Promise<BlockRow[]> {
  return queryRows<BlockRow>(
    db,
    `SELECT blocked_id AS id, display_name AS "displayName", NULL AS "photoId", blocks.created_at AS "blockedAt"
     FROM blocks
     LEFT JOIN profiles ON profiles.user_id = blocked_id
     WHERE blocker_id = $1 AND ($2::timestamptz IS NULL OR (blocks.created_at, blocked_id) < ($2, $3::uuid))
     ORDER BY blocks.created_at DESC, blocked_id DESC
     LIMIT $4`,
    [blockerId, sortKey && new Date(sortKey[0]), sortKey?.[1], limit],
  );
}

/** Finds the other member of a conversation of `userId`, whether or not it has ended. */
export async function findConversationPartnerId(
  db: Queryable,
  conversationId: string,
  userId: string,
): Promise<string | null> {
  const row = await queryOptionalRow<{ partnerId: string }>(
    db,
    'SELECT partner_id AS "partnerId" FROM conversation_members WHERE conversation_id = $1 AND user_id = $2',
    [conversationId, userId],
  );
  return row?.partnerId ?? null;
}

/** Returns false when the conversation's Match has already ended. */
export async function insertUnmatch(db: Queryable, conversationId: string, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO unmatches (user_a, user_b, created_at)
     SELECT user_a, user_b, $2
     FROM conversations JOIN matches ON matches.id = match_id
     WHERE conversations.id = $1 AND matches.ended_at IS NULL`,
    [conversationId, now],
  );
  return rowCount > 0;
}
