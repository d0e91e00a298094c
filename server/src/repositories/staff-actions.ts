import { executeStatement, type Queryable, queryRows } from './database';
import type { StaffAction } from '../lib/staff';

export interface StaffActionRow {
  action: StaffAction['action'];
  staffEmail: string;
  createdAt: Date;
}

export async function insertStaffAction(
  db: Queryable,
  staffEmail: string,
  { action, userId, subjectId }: StaffAction,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO staff_actions (staff_email, action, user_id, subject_id, created_at) VALUES ($1, $2, $3, $4, $5)',
    [staffEmail, action, userId, subjectId, now],
  );
}

export function listStaffActions(db: Queryable, userId: string): Promise<StaffActionRow[]> {
  return queryRows<StaffActionRow>(
    db,
    `SELECT action, staff_email AS "staffEmail", created_at AS "createdAt"
     FROM staff_actions
     WHERE user_id = $1
     ORDER BY id DESC`,
    [userId],
  );
}
