import type { RushSession } from '@charmade/contract/rush';

import {
  executeStatement,
  type Queryable,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  type Transaction,
} from './database';
import type { RushTimes } from '../lib/rush-sessions';

export interface RushSessionRow extends RushTimes {
  id: string;
  timeZone: string;
  isCancelled: boolean;
  announcedState: RushSession['state'];
}

export interface LobbySessionRow extends RushSessionRow {
  checkInState: RushSession['checkInState'];
  gameId: string | null;
}

const SESSION_COLUMNS = `
  id, starts_at AS "startsAt", ends_at AS "endsAt", date_seconds AS "dateSeconds", time_zone AS "timeZone",
  is_cancelled AS "isCancelled", announced_state AS "announcedState"`;

/** Returns the id of the new session. */
export async function insertRushSession(db: Queryable, session: RushTimes & { timeZone?: string }): Promise<string> {
  const { startsAt, endsAt, dateSeconds, timeZone = 'UTC' } = session;
  const row = await queryOneRow<{ id: string }>(
    db,
    'INSERT INTO rush_sessions (starts_at, ends_at, date_seconds, time_zone) VALUES ($1, $2, $3, $4) RETURNING id',
    [startsAt, endsAt, dateSeconds, timeZone],
  );
  return row.id;
}

export async function updateRushSession(db: Queryable, session: RushSessionRow): Promise<void> {
  await executeStatement(
    db,
    `UPDATE rush_sessions SET starts_at = $2, ends_at = $3, date_seconds = $4, time_zone = $5, is_cancelled = $6
     WHERE id = $1`,
    [session.id, session.startsAt, session.endsAt, session.dateSeconds, session.timeZone, session.isCancelled],
  );
}

/** Returns true for only one of the processes that record the same state. */
export async function updateAnnouncedState(
  db: Queryable,
  session: RushSessionRow,
  state: RushSession['state'],
): Promise<boolean> {
  const updatedCount = await executeStatement(
    db,
    'UPDATE rush_sessions SET announced_state = $3 WHERE id = $1 AND announced_state = $2',
    [session.id, session.announcedState, state],
  );
  return updatedCount === 1;
}

export function findRushSession(db: Queryable, sessionId: string): Promise<RushSessionRow | null> {
  return queryOptionalRow<RushSessionRow>(db, `SELECT ${SESSION_COLUMNS} FROM rush_sessions WHERE id = $1`, [
    sessionId,
  ]);
}

export function listRushSessionsEndingAfter(db: Queryable, time: Date): Promise<RushSessionRow[]> {
  return queryRows<RushSessionRow>(
    db,
    `SELECT ${SESSION_COLUMNS} FROM rush_sessions WHERE ends_at > $1 ORDER BY starts_at`,
    [time],
  );
}

/** Lists the sessions that have started, until their closing has been announced. */
export function listStartedRushSessions(db: Queryable, now: Date): Promise<RushSessionRow[]> {
  return queryRows<RushSessionRow>(
    db,
    `SELECT ${SESSION_COLUMNS} FROM rush_sessions WHERE starts_at <= $1 AND announced_state <> 'closed' ORDER BY starts_at`,
    [now],
  );
}

/** Lists the open and upcoming sessions, and those ending after `closedSince` that the user has not left. */
export function listLobbySessions(
  db: Queryable,
  userId: string,
  { now, closedSince, limit }: { now: Date; closedSince: Date; limit: number },
): Promise<LobbySessionRow[]> {
  return queryRows<LobbySessionRow>(
    db,
    `SELECT ${SESSION_COLUMNS}, state AS "checkInState", game_id AS "gameId"
     FROM rush_sessions
     LEFT JOIN rush_check_ins ON session_id = id AND user_id = $1
     WHERE ends_at > $3 AND ((ends_at > $2 AND NOT is_cancelled) OR state <> 'left')
     ORDER BY starts_at
     LIMIT $4`,
    [userId, now, closedSince, limit],
  );
}

export async function deleteRushSessionsEndedBefore(db: Queryable, cutoff: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM rush_sessions WHERE ends_at < $1', [cutoff]);
}

/** Serializes changes to the schedule, so two schedulers cannot create overlapping sessions. */
export async function lockRushSchedule(db: Transaction): Promise<void> {
  await executeStatement(db, 'LOCK TABLE rush_sessions IN SHARE ROW EXCLUSIVE MODE');
}

/** Returns false when another process is pairing this session. */
export async function tryLockPairing(db: Transaction, sessionId: string): Promise<boolean> {
  const row = await queryOneRow<{ isLocked: boolean }>(
    db,
    'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "isLocked"',
    [sessionId],
  );
  return row.isLocked;
}
