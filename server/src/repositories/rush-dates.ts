import { executeStatement, type Queryable, queryOneRow, queryOptionalRow, queryRows } from './database';
import type { Pair } from '../lib/pairs';
import type { QueuedUser } from '../lib/rush-queue';

/** Lists the users who can be paired now, from the front of the queue. */
export function listQueuedUsers(db: Queryable, sessionId: string, now: Date): Promise<QueuedUser[]> {
  return queryRows<QueuedUser>(
    db,
    `SELECT user_id AS id, gender, calculate_profile_age(date_of_birth, $2) AS age,
            genders AS "preferredGenders", age_min AS "ageMin", age_max AS "ageMax", max_km AS "maxKm",
            json_build_object('x', earth -> 1, 'y', earth -> 2, 'z', earth -> 3) AS position
     FROM rush_queue JOIN profiles USING (user_id) JOIN preferences USING (user_id)
     WHERE session_id = $1
     ORDER BY queue_position`,
    [sessionId, now],
  );
}

/** Returns the first of `candidateIds` who can date `userId`. The costly check runs only where the preferences fit. */
export async function findRushPartnerId(
  db: Queryable,
  { sessionId, userId, candidateIds }: { sessionId: string; userId: string; candidateIds: string[] },
  now: Date,
): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(
    db,
    `SELECT id FROM unnest($3::uuid[]) WITH ORDINALITY AS queue (id, queue_index)
     WHERE (SELECT fits_preferences(viewer, candidate, $4) AND can_rush_date($1, $2, queue.id, $4)
            FROM discovery_viewers AS viewer, profiles AS candidate
            WHERE viewer.user_id = $2 AND candidate.user_id = queue.id)
     ORDER BY queue_index
     LIMIT 1`,
    [sessionId, userId, candidateIds, now],
  );
  return row?.id ?? null;
}

export async function canStartRushDate(
  db: Queryable,
  sessionId: string,
  userIds: Pair<string>,
  now: Date,
): Promise<boolean> {
  const row = await queryOneRow<{ canStart: boolean }>(
    db,
    `SELECT count(*) = 2 AND can_rush_date($1, $2, $3, $4) AS "canStart"
     FROM rush_queue
     WHERE session_id = $1 AND user_id IN ($2, $3)`,
    [sessionId, ...userIds, now],
  );
  return row.canStart;
}

/** Records the date, and takes both users out of the queue. */
export async function insertRushDate(
  db: Queryable,
  sessionId: string,
  userIds: Pair<string>,
  gameId: string,
): Promise<void> {
  await executeStatement(
    db,
    `WITH paired AS (
       UPDATE rush_check_ins SET state = 'paired', game_id = $4 WHERE session_id = $1 AND user_id IN ($2, $3)
     )
     INSERT INTO rush_dates (session_id, user_a, user_b, game_id) VALUES ($1, $2, $3, $4)`,
    [sessionId, ...userIds.toSorted(), gameId],
  );
}
