import { executeStatement, type Queryable, queryOptionalRow, type Transaction } from './database';
import type { AccountAccess } from '../lib/access';

export function findAccountAccess(db: Queryable, userId: string): Promise<AccountAccess | null> {
  return queryOptionalRow<AccountAccess>(
    db,
    `SELECT status,
            date_of_birth IS NOT NULL AS "hasDateOfBirth",
            EXISTS (SELECT FROM profiles WHERE user_id = $1) AS "hasProfile"
     FROM users
     WHERE id = $1`,
    [userId],
  );
}

/** Locks the user rows in id order, so concurrent commands cannot deadlock. Take this lock before any other. */
export async function lockUsers(db: Transaction, userIds: readonly string[]): Promise<void> {
  await executeStatement(db, 'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
}
