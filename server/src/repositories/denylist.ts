import type { BlockedStatus } from '@charmade/contract/errors';

import { executeStatement, type Queryable, queryOptionalRow, queryRows } from './database';

export type DenylistReason = 'age_gate' | 'moderation' | 'open_report';

interface DenylistEntry {
  userId: string;
  reason: DenylistReason;
  status: BlockedStatus;
  expiresAt: Date | null;
}

export async function insertDenylistEntry(
  db: Queryable,
  valueHash: Buffer,
  entry: DenylistEntry,
  successorId: string | null = null,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO denylist_entries (value_hash, user_id, reason, status, expires_at, successor_id)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [valueHash, entry.userId, entry.reason, entry.status, entry.expiresAt, successorId],
  );
}

/** Returns the unexpired entry for `valueHash` that lasts longest, and of those a ban. */
export function findDenylistEntry(db: Queryable, valueHash: Buffer, now: Date): Promise<DenylistEntry | null> {
  return queryOptionalRow<DenylistEntry>(
    db,
    `SELECT user_id AS "userId", reason, status, expires_at AS "expiresAt"
     FROM denylist_entries
     WHERE value_hash = $1 AND (expires_at IS NULL OR expires_at > $2)
     ORDER BY expires_at DESC NULLS FIRST, status <> 'banned'
     LIMIT 1`,
    [valueHash, now],
  );
}

export async function updateDenylistSuccessor(db: Queryable, valueHash: Buffer, successorId: string): Promise<void> {
  await executeStatement(db, 'UPDATE denylist_entries SET successor_id = $2 WHERE value_hash = $1', [
    valueHash,
    successorId,
  ]);
}

/** Returns the latest account that was created with the denylisted address of the deleted account `userId`. */
export async function findSuccessorId(db: Queryable, userId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ successorId: string }>(
    db,
    'SELECT successor_id AS "successorId" FROM denylist_entries WHERE user_id = $1 AND successor_id IS NOT NULL',
    [userId],
  );
  return row?.successorId ?? null;
}

/** Returns the deleted account whose entry `successorId` inherited. */
export async function findPredecessorId(db: Queryable, successorId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ userId: string }>(
    db,
    'SELECT user_id AS "userId" FROM denylist_entries WHERE successor_id = $1',
    [successorId],
  );
  return row?.userId ?? null;
}

/** Lists the reasons of the entries that `userId` caused or inherited. */
export async function listDenylistReasons(db: Queryable, userId: string): Promise<DenylistReason[]> {
  const rows = await queryRows<{ reason: DenylistReason }>(
    db,
    'SELECT DISTINCT reason FROM denylist_entries WHERE user_id = $1 OR successor_id = $1 ORDER BY reason',
    [userId],
  );
  return rows.map(({ reason }) => reason);
}

/** Makes the entries that `userId` caused or inherited record a moderator's decision. Returns their number. */
export function updateDenylistStatus(db: Queryable, userId: string, status: BlockedStatus): Promise<number> {
  return executeStatement(
    db,
    `UPDATE denylist_entries SET reason = 'moderation', status = $2
     WHERE (user_id = $1 OR successor_id = $1) AND reason <> 'age_gate'`,
    [userId, status],
  );
}

/** Deletes the entries that `userId` caused or inherited. Returns the ids of the accounts that inherited them. */
export async function deleteDenylistEntries(
  db: Queryable,
  userId: string,
  reasons: DenylistReason[],
): Promise<string[]> {
  const rows = await queryRows<{ successorId: string | null }>(
    db,
    `DELETE FROM denylist_entries
     WHERE (user_id = $1 OR successor_id = $1) AND reason = ANY($2)
     RETURNING successor_id AS "successorId"`,
    [userId, reasons],
  );
  return rows.flatMap(({ successorId }) => successorId ?? []);
}

export async function deleteExpiredDenylistEntries(db: Queryable, now: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM denylist_entries WHERE expires_at <= $1', [now]);
}
