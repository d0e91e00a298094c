import { executeStatement, type Queryable, queryOptionalRow, queryRows } from './database';
import type { Pair } from '../lib/pairs';

export type Activity = { gameId: string; helloId?: undefined } | { gameId?: undefined; helloId: string };

/** Skips a user who is busy, and replaces the row of one who is only deciding. Returns the number of rows written. */
export function insertActiveParticipants(db: Queryable, userIds: Pair<string>, activity: Activity): Promise<number> {
  return executeStatement(
    db,
    `INSERT INTO active_participants (user_id, partner_id, game_id, hello_id)
     VALUES ($1, $2, $3, $4), ($2, $1, $3, $4)
     ON CONFLICT (user_id) DO UPDATE
     SET partner_id = excluded.partner_id, game_id = excluded.game_id, hello_id = excluded.hello_id,
         is_deciding = false, last_heartbeat_at = NULL
     WHERE active_participants.is_deciding`,
    [...userIds, activity.gameId, activity.helloId],
  );
}

/** Returns those of `userIds` who are in a game or a Hello that has not reached its private choice. */
export async function listBusyUserIds(db: Queryable, userIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    db,
    'SELECT user_id AS "userId" FROM active_participants WHERE user_id = ANY($1) AND NOT is_deciding',
    [userIds],
  );
  return rows.map(({ userId }) => userId);
}

export async function findActiveGameId(db: Queryable, userId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ gameId: string | null }>(
    db,
    'SELECT game_id AS "gameId" FROM active_participants WHERE user_id = $1',
    [userId],
  );
  return row?.gameId ?? null;
}

/** The start of a game counts as each player's first heartbeat. */
export async function markParticipantsPlaying(db: Queryable, userIds: string[], startedAt: Date): Promise<void> {
  await executeStatement(db, 'UPDATE active_participants SET last_heartbeat_at = $2 WHERE user_id = ANY($1)', [
    userIds,
    startedAt,
  ]);
}

/** `activityId` is the id of a game or of a Hello. */
export async function markParticipantsDeciding(db: Queryable, userIds: string[], activityId: string): Promise<void> {
  await executeStatement(
    db,
    'UPDATE active_participants SET is_deciding = true WHERE user_id = ANY($1) AND $2 IN (game_id, hello_id)',
    [userIds, activityId],
  );
}

/** Keeps the row of a user who has moved on from `activityId` to another game or Hello. */
export async function deleteActiveParticipants(db: Queryable, userIds: string[], activityId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM active_participants WHERE user_id = ANY($1) AND $2 IN (game_id, hello_id)', [
    userIds,
    activityId,
  ]);
}
