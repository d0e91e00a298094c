import { executeStatement, type Queryable, queryExists, queryOptionalRow, type Transaction } from './database';

interface DeletedAddress {
  emailHash: Buffer;
  /** The latest account that was created with the address since its deletion. */
  successorId: string | null;
}

export async function insertDeletedAddress(db: Queryable, userId: string, emailHash: Buffer, now: Date): Promise<void> {
  await executeStatement(db, 'INSERT INTO deleted_addresses (user_id, email_hash, deleted_at) VALUES ($1, $2, $3)', [
    userId,
    emailHash,
    now,
  ]);
}

export async function updateDeletedAddressSuccessor(
  db: Queryable,
  emailHash: Buffer,
  successorId: string,
): Promise<void> {
  await executeStatement(db, 'UPDATE deleted_addresses SET successor_id = $2 WHERE email_hash = $1', [
    emailHash,
    successorId,
  ]);
}

/** The lock makes a concurrent sign-up with the address wait. */
export function lockDeletedAddress(db: Transaction, userId: string): Promise<DeletedAddress | null> {
  return queryOptionalRow<DeletedAddress>(
    db,
    'SELECT email_hash AS "emailHash", successor_id AS "successorId" FROM deleted_addresses WHERE user_id = $1 FOR UPDATE',
    [userId],
  );
}

/** True when the deleted account's address hash is still kept, and a report against it has not been dismissed. */
export function hasReportedDeletedAddress(db: Queryable, userId: string): Promise<boolean> {
  return queryExists(
    db,
    "SELECT FROM deleted_addresses JOIN reports ON target_id = user_id WHERE user_id = $1 AND state <> 'dismissed'",
    [userId],
  );
}

/** Keeps the address hash of an account that is under an open report. */
export async function deleteAddressHashesUntil(db: Queryable, until: Date): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM deleted_addresses
     WHERE deleted_at <= $1 AND NOT EXISTS (SELECT FROM reports WHERE target_id = user_id AND state = 'open')`,
    [until],
  );
}
