import { executeStatement, type Queryable, queryOneRow, queryOptionalRow, queryRows } from './database';
import type { RefreshTokenHashes } from '../lib/refresh-tokens';

interface SessionRow {
  id: string;
  userId: string;
}

const SESSION_COLUMNS = 'id, user_id AS "userId"';

export function insertSession(db: Queryable, userId: string, tokenHash: Buffer, expiresAt: Date): Promise<SessionRow> {
  return queryOneRow(
    db,
    `INSERT INTO sessions (refresh_token_hash, user_id, expires_at) VALUES ($1, $2, $3) RETURNING ${SESSION_COLUMNS}`,
    [tokenHash, userId, expiresAt],
  );
}

/** Returns null when no unexpired session holds one of `hashes.validHashes`. */
export function rotateSession(
  db: Queryable,
  hashes: RefreshTokenHashes,
  now: Date,
  expiresAt: Date,
): Promise<SessionRow | null> {
  return queryOptionalRow(
    db,
    `UPDATE sessions SET refresh_token_hash = $2, family_hash = $3, rotated_at = $4, expires_at = $5
     WHERE refresh_token_hash = ANY($1) AND expires_at > $4
     RETURNING ${SESSION_COLUMNS}`,
    [hashes.validHashes, hashes.nextHash, hashes.familyHash, now, expiresAt],
  );
}

/** Deletes the token's unexpired session, unless its latest rotation superseded that token after `graceStart`. */
export function deleteReplayedSession(
  db: Queryable,
  hashes: RefreshTokenHashes,
  now: Date,
  graceStart: Date,
): Promise<SessionRow | null> {
  return queryOptionalRow(
    db,
    `DELETE FROM sessions
     WHERE family_hash = $1 AND expires_at > $3 AND NOT (refresh_token_hash = $2 AND rotated_at > $4)
     RETURNING ${SESSION_COLUMNS}`,
    [hashes.familyHash, hashes.supersedingHash, now, graceStart],
  );
}

export function deleteSession(db: Queryable, hashes: RefreshTokenHashes): Promise<SessionRow | null> {
  return queryOptionalRow(
    db,
    `DELETE FROM sessions WHERE refresh_token_hash = ANY($1) OR family_hash = $2 RETURNING ${SESSION_COLUMNS}`,
    [hashes.validHashes, hashes.familyHash],
  );
}

/** Lists those of `sessionIds` that are deleted or expired. */
export async function listEndedSessionIds(db: Queryable, sessionIds: string[], now: Date): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM sessions WHERE id = ANY($1) AND expires_at > $2',
    [sessionIds, now],
  );
  return rows.map(({ id }) => id);
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
