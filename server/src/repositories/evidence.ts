import { executeStatement, queryExists, queryOptionalRow, queryRows, type Queryable } from './database';
import type { UserRow } from './users';
import type { ProfileEvidence } from '../lib/evidence';

export interface ModeratedUserRow extends UserRow {
  createdAt: Date;
  profile: ProfileEvidence | null;
}

/** Ignores visibility, so the result is for staff only. */
export function findModeratedUser(db: Queryable, userId: string): Promise<ModeratedUserRow | null> {
  return queryOptionalRow<ModeratedUserRow>(
    db,
    `SELECT id, auth_id AS email, status, date_of_birth AS "dateOfBirth",
            age_lock_expires_at AS "ageLockExpiresAt", created_at AS "createdAt",
            (SELECT json_build_object('displayName', display_name, 'bio', bio, 'gender', gender,
                                      'cityName', name || ', ' || country,
                                      'interests', interests, 'photoIds', photo_ids)
             FROM profiles JOIN cities ON cities.id = city_id
             WHERE user_id = $1) AS profile
     FROM users
     WHERE id = $1`,
    [userId],
  );
}

export function listExpiredEvidence(
  db: Queryable,
  resolvedBefore: Date,
  limit: number,
): Promise<{ reportId: string; photoIds: string[] }[]> {
  return queryRows(
    db,
    `SELECT id AS "reportId", photo_ids AS "photoIds"
     FROM reports
     WHERE resolved_at <= $1 AND evidence IS NOT NULL
     LIMIT $2`,
    [resolvedBefore, limit],
  );
}

export async function clearEvidence(db: Queryable, reportId: string): Promise<void> {
  await executeStatement(db, `UPDATE reports SET text = NULL, evidence = NULL, photo_ids = '{}' WHERE id = $1`, [
    reportId,
  ]);
}

/** True for a photo on the user's profile or in a report against them. An unreported chat photo stays private. */
export function isPhotoOpenToModerators(db: Queryable, userId: string, photoId: string): Promise<boolean> {
  return queryExists(
    db,
    `SELECT FROM profiles WHERE user_id = $1 AND $2 = ANY(photo_ids)
     UNION ALL SELECT FROM reports WHERE target_id = $1 AND $2 = ANY(photo_ids)`,
    [userId, photoId],
  );
}
