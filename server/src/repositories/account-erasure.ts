import { executeStatement, type Queryable, type Transaction } from './database';

/** Keeps only the id, which the other person's conversation and any report still refer to. */
export async function anonymizeUser(db: Queryable, userId: string): Promise<void> {
  await executeStatement(
    db,
    `UPDATE users
     SET status = 'deleted', auth_id = NULL, date_of_birth = NULL, time_zone = NULL,
         age_lock_expires_at = NULL, gold_until = NULL
     WHERE id = $1`,
    [userId],
  );
}

export async function deletePersonalRows(db: Queryable, userId: string): Promise<void> {
  await executeStatement(
    db,
    `WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
          deleted_preferences AS (DELETE FROM preferences WHERE user_id = $1),
          deleted_notification_settings AS (DELETE FROM notification_settings WHERE user_id = $1),
          deleted_purchases AS (DELETE FROM purchases WHERE user_id = $1),
          deleted_seen_clues AS (DELETE FROM seen_clues WHERE user_id = $1),
          deleted_check_ins AS (DELETE FROM rush_check_ins WHERE user_id = $1),
          deleted_blocks AS (DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1),
          deleted_unmatches AS (DELETE FROM unmatches WHERE user_a = $1 OR user_b = $1)
     DELETE FROM profiles WHERE user_id = $1`,
    [userId],
  );
}

/** Waits for any other erasure to commit, so that of two partners who delete at once, one sees the other gone. */
export async function lockErasures(db: Transaction): Promise<void> {
  await executeStatement(db, "SELECT pg_advisory_xact_lock(hashtext('account_erasure'))");
}
