import { executeStatement, type Queryable, queryOneRow, queryOptionalRow, queryRows } from './database';
import type { Staff, StaffRole } from '../lib/staff';

/** Creates a staff account, or changes the role of the one with `email`. */
export function upsertStaff(db: Queryable, email: string, role: StaffRole): Promise<Staff> {
  return queryOneRow<Staff>(
    db,
    `INSERT INTO staff (email, role) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET role = excluded.role
     RETURNING id, email, role`,
    [email, role],
  );
}

/** Deletes the account with its sessions. Returns false when no staff account has `email`. */
export async function deleteStaff(db: Queryable, email: string): Promise<boolean> {
  return (await executeStatement(db, 'DELETE FROM staff WHERE email = $1', [email])) > 0;
}

export function listStaff(db: Queryable): Promise<Staff[]> {
  return queryRows<Staff>(db, 'SELECT id, email, role FROM staff ORDER BY email');
}

export function findStaffByEmail(db: Queryable, email: string): Promise<Staff | null> {
  return queryOptionalRow<Staff>(db, 'SELECT id, email, role FROM staff WHERE email = $1', [email]);
}

export function findStaffBySession(db: Queryable, tokenHash: Buffer, now: Date): Promise<Staff | null> {
  return queryOptionalRow<Staff>(
    db,
    `SELECT id, email, role
     FROM staff_sessions JOIN staff ON staff.id = staff_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}

export async function insertStaffSession(
  db: Queryable,
  tokenHash: Buffer,
  staffId: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(db, 'INSERT INTO staff_sessions (token_hash, staff_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    staffId,
    expiresAt,
  ]);
}

export async function deleteStaffSession(db: Queryable, tokenHash: Buffer): Promise<void> {
  await executeStatement(db, 'DELETE FROM staff_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredStaffSessions(db: Queryable, now: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM staff_sessions WHERE expires_at <= $1', [now]);
}
