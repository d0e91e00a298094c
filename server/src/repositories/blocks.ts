import { executeStatement, type Queryable, queryRows } from './database';

interface BlockRow {
  userId: string;
  displayName: string | null;
  blockedAt: Date;
}

/** Returns false when no user has `blockedId`, or the blocker is deleted. Repeating a block keeps its time. */
export async function upsertBlock(db: Queryable, blockerId: string, blockedId: string, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO blocks (blocker_id, blocked_id, created_at, blocked_name)
     SELECT $1::uuid, id, $3, (SELECT display_name FROM list_visible_users($1) JOIN profiles ON user_id = id WHERE id = $2)
     FROM users
     WHERE id = $2 AND EXISTS (SELECT FROM users WHERE id = $1 AND status <> 'deleted')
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
    `SELECT blocked_id AS "userId", blocked_name AS "displayName", created_at AS "blockedAt"
     FROM blocks
     WHERE blocker_id = $1 AND ($2::timestamptz IS NULL OR (created_at, blocked_id) < ($2, $3::uuid))
     ORDER BY created_at DESC, blocked_id DESC
     LIMIT $4`,
    [blockerId, sortKey && new Date(sortKey[0]), sortKey?.[1], limit],
  );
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
