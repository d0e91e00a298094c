import { executeStatement, type Queryable, queryOneRow } from './database';

interface CheckInStatus {
  isPaused: boolean;
  /** The game of the date for which the user's check-in is `paired`. */
  pairedGameId: string | null;
}

export function getCheckInStatus(db: Queryable, sessionId: string, userId: string): Promise<CheckInStatus> {
  return queryOneRow<CheckInStatus>(
    db,
    `SELECT is_paused AS "isPaused",
            (SELECT game_id FROM rush_check_ins
             WHERE session_id = $1 AND user_id = $2 AND state = 'paired') AS "pairedGameId"
     FROM profiles
     WHERE user_id = $2`,
    [sessionId, userId],
  );
}

/** A user who is already waiting keeps the same position. */
export async function upsertCheckIn(
  db: Queryable,
  { sessionId, userId, isAtFront }: { sessionId: string; userId: string; isAtFront: boolean },
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO rush_check_ins (session_id, user_id, state, queue_position, checked_in_at)
     VALUES ($1, $2, 'waiting', nextval('rush_queue_positions') * CASE WHEN $3 THEN -1 ELSE 1 END, $4)
     ON CONFLICT (user_id, session_id) DO UPDATE
     SET state = 'waiting', queue_position = excluded.queue_position, checked_in_at = excluded.checked_in_at
     WHERE rush_check_ins.state <> 'waiting'`,
    [sessionId, userId, isAtFront, now],
  );
}

export async function markCheckInLeft(db: Queryable, sessionId: string, userId: string): Promise<void> {
  await executeStatement(db, "UPDATE rush_check_ins SET state = 'left' WHERE session_id = $1 AND user_id = $2", [
    sessionId,
    userId,
  ]);
}
