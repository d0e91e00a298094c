import { executeStatement, type Queryable, queryOptionalRow } from './database';

/** A session holds `nextHash` already when the reply to its last refresh was lost. */
export interface RefreshTokenHashes {
  currentHash: Buffer;
  nextHash: Buffer;
}

export async function insertSession(db: Queryable, userId: string, tokenHash: Buffer, expiresAt: Date): Promise<void> {
  await executeStatement(db, 'INSERT INTO sessions (refresh_token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    expiresAt,
  ]);
}

/** Returns null when no unexpired session has either hash. */
export function rotateSession(
  db: Queryable,
  hashes: RefreshTokenHashes,
  now: Date,
  expiresAt: Date,
): Promise<{ userId: string } | null> {
  return queryOptionalRow(
    db,
    `UPDATE sessions SET refresh_token_hash = $2, expires_at = $4
     WHERE refresh_token_hash IN ($1, $2) AND expires_at > $3
     RETURNING user_id AS "userId"`,
    [hashes.currentHash, hashes.nextHash, now, expiresAt],
  );
}

export async function deleteSession(db: Queryable, hashes: RefreshTokenHashes): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE refresh_token_hash IN ($1, $2)', [
    hashes.currentHash,
    hashes.nextHash,
  ]);
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
