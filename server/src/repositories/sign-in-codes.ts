import { executeStatement, type Queryable, queryOneRow, queryRows, type Transaction } from './database';

export interface CodeRequester {
  recipientHash: Buffer;
  ipAddressHash: Buffer;
}

/** Serializes the requests of one address or IP address across processes, so none can exceed a limit. */
export async function lockCodeRequester(db: Transaction, requester: CodeRequester): Promise<void> {
  await executeStatement(db, 'SELECT pg_advisory_xact_lock($1), pg_advisory_xact_lock($2)', [
    requester.recipientHash.readBigInt64BE(),
    requester.ipAddressHash.readBigInt64BE(),
  ]);
}

export function countCodesSince(
  db: Queryable,
  requester: CodeRequester,
  since: Date,
): Promise<{ recipientCount: number; ipAddressCount: number }> {
  return queryOneRow(
    db,
    `SELECT (SELECT count(*)::int FROM sign_in_codes WHERE recipient_hash = $1 AND created_at > $3) AS "recipientCount",
            (SELECT count(*)::int FROM sign_in_codes WHERE ip_address_hash = $2 AND created_at > $3) AS "ipAddressCount"`,
    [requester.recipientHash, requester.ipAddressHash, since],
  );
}

/** Returns the id of the new row. */
export async function insertPendingCode(
  db: Queryable,
  requester: CodeRequester,
  codeHash: Buffer,
  now: Date,
): Promise<string> {
  const row = await queryOneRow<{ id: string }>(
    db,
    `INSERT INTO sign_in_codes (recipient_hash, ip_address_hash, code_hash, created_at, is_pending)
     VALUES ($1, $2, $3, $4, true)
     RETURNING id`,
    [requester.recipientHash, requester.ipAddressHash, codeHash, now],
  );
  return row.id;
}

export async function activateCode(db: Queryable, codeId: string): Promise<void> {
  await executeStatement(db, 'UPDATE sign_in_codes SET is_pending = false WHERE id = $1', [codeId]);
}

/**
 * Counts an attempt at each of the recipient's codes that `requester` can still try, and returns a row for each.
 * A code's limit depends on whether it was requested from the same network. A used code voids the earlier ones.
 */
export function recordCodeAttempts(
  db: Queryable,
  requester: CodeRequester,
  attempt: { codeHash: Buffer; issuedAfter: Date; maxCounts: { sameNetwork: number; otherNetwork: number } },
): Promise<{ isCorrect: boolean; isLastAttempt: boolean }[]> {
  const { codeHash, issuedAfter, maxCounts } = attempt;
  return queryRows(
    db,
    `WITH unused_codes AS (
       SELECT id, CASE WHEN ip_address_hash = $2 THEN $5::int ELSE $6::int END AS max_attempt_count
       FROM sign_in_codes
       WHERE recipient_hash = $1 AND created_at > $4 AND NOT is_pending AND NOT is_used
         AND id > ALL(SELECT id FROM sign_in_codes WHERE recipient_hash = $1 AND is_used)
       ORDER BY id
       FOR UPDATE
     )
     UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1, is_used = (code_hash = $3)
     FROM unused_codes
     WHERE sign_in_codes.id = unused_codes.id AND attempt_count < max_attempt_count
     RETURNING is_used AS "isCorrect", attempt_count = max_attempt_count AS "isLastAttempt"`,
    [
      requester.recipientHash,
      requester.ipAddressHash,
      codeHash,
      issuedAfter,
      maxCounts.sameNetwork,
      maxCounts.otherNetwork,
    ],
  );
}

export async function deleteCode(db: Queryable, codeId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
}

export async function deleteCodesUntil(db: Queryable, until: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM sign_in_codes WHERE created_at <= $1', [until]);
}
