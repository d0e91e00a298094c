import type { AccountStatus } from '@charmade/contract/accounts';

import {
  executeStatement,
  type Queryable,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  type Transaction,
} from './database';
import type { AccountAccess } from '../lib/access';

export interface UserRow {
  id: string;
  /** Null once the account is deleted. */
  email: string | null;
  status: AccountStatus;
  dateOfBirth: string | null;
  /** Null unless the age gate has locked the account. */
  ageLockExpiresAt: Date | null;
}

const USER_COLUMNS =
  'id, auth_id AS email, status, date_of_birth AS "dateOfBirth", age_lock_expires_at AS "ageLockExpiresAt"';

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

/** Builds the statement of `lockUsers` for the SQL expression `idArray`. */
export function buildUserLock(idArray: string): string {
  return `SELECT FROM users WHERE id = ANY ((${idArray})::uuid[]) ORDER BY id FOR NO KEY UPDATE`;
}

/** Locks the user rows in id order, so concurrent commands cannot deadlock. Take this lock before any other. */
export async function lockUsers(db: Transaction, userIds: readonly string[]): Promise<void> {
  await executeStatement(db, buildUserLock('$1'), [userIds]);
}

/** Takes the same lock as `lockUsers` on one user, and returns the row. */
export function lockUser(db: Transaction, userId: string): Promise<UserRow | null> {
  return queryOptionalRow<UserRow>(db, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [userId]);
}

/** Returns the locked row of the user with `email`, after inserting it as `newUserId` when there is none. */
export function upsertUser(db: Transaction, newUserId: string, email: string, now: Date): Promise<UserRow> {
  return queryOneRow<UserRow>(
    db,
    `INSERT INTO users (id, auth_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (auth_id) DO UPDATE SET created_at = users.created_at
     RETURNING ${USER_COLUMNS}`,
    [newUserId, email, now],
  );
}

export function findUserByEmail(db: Queryable, email: string): Promise<UserRow | null> {
  return queryOptionalRow<UserRow>(db, `SELECT ${USER_COLUMNS} FROM users WHERE auth_id = $1`, [email]);
}

export async function updateDateOfBirth(
  db: Queryable,
  userId: string,
  dateOfBirth: string,
  timeZone: string,
): Promise<void> {
  await executeStatement(db, 'UPDATE users SET date_of_birth = $2, time_zone = $3 WHERE id = $1', [
    userId,
    dateOfBirth,
    timeZone,
  ]);
}

export async function updateUserStatus(
  db: Queryable,
  userId: string,
  status: Exclude<AccountStatus, 'deleted'>,
  ageLockExpiresAt: Date | null = null,
): Promise<void> {
  await executeStatement(db, 'UPDATE users SET status = $2, age_lock_expires_at = $3 WHERE id = $1', [
    userId,
    status,
    ageLockExpiresAt,
  ]);
}

export async function listExpiredAgeLockUserIds(db: Queryable, now: Date): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(db, 'SELECT id FROM users WHERE age_lock_expires_at <= $1', [now]);
  return rows.map(({ id }) => id);
}
