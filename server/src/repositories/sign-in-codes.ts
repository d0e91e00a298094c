import { executeStatement, type Queryable, queryOneRow, queryOptionalRow, type Transaction } from './database';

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
export async function insertCode(
  db: Queryable,
  requester: CodeRequester,
  codeHash: Buffer,
  now: Date,
): Promise<string> {
  const row = await queryOneRow<{ id: string }>(
    db,
    `INSERT INTO sign_in_codes (recipient_hash, ip_address_hash, code_hash, created_at)
     VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [requester.recipientHash, requester.ipAddressHash, codeHash, now],
  );
  return row.id;
}

/** Counts an attempt at the recipient's latest code. Returns null when that code is missing, used, void or expired. */
export function recordCodeAttempt(
  db: Queryable,
  attempt: { recipientHash: Buffer; codeHash: Buffer; issuedAfter: Date; maxAttemptCount: number },
): Promise<{ isCorrect: boolean; attemptCount: number } | null> {
  return queryOptionalRow(
    db,
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
     WHERE id = (SELECT max(id) FROM sign_in_codes WHERE recipient_hash = $1)
       AND NOT is_used AND created_at > $3 AND attempt_count < $4
     RETURNING is_used AS "isCorrect", attempt_count AS "attemptCount"`,
    [attempt.recipientHash, attempt.codeHash, attempt.issuedAfter, attempt.maxAttemptCount],
  );
}

export async function deleteCode(db: Queryable, codeId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
}

export async function deleteCodesUntil(db: Queryable, until: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM sign_in_codes WHERE created_at <= $1', [until]);
}
