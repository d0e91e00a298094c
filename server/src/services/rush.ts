import type { RushLobby, RushSession } from '@charmade/contract/rush';
import { subMinutes } from 'date-fns';

import type { ServiceContext } from './context';
import { getPlayerIds } from './game-effects';
import { getRushSession } from './rush-schedule';
import { lockActiveUser } from './user-lock';
import { ApiError } from '../lib/api-error';
import { getPairIndex } from '../lib/pairs';
import { getQueueReturn } from '../lib/rush-queue';
import { getPairingEndTime, getRushSessionState } from '../lib/rush-sessions';
import { findActiveGameId } from '../repositories/active-participants';
import { type Queryable, runInTransaction } from '../repositories/database';
import { findGame } from '../repositories/games';
import { getCheckInStatus, markCheckInLeft, upsertCheckIn } from '../repositories/rush-check-ins';
import { listLobbySessions, type LobbySessionRow, type RushSessionRow } from '../repositories/rush-sessions';
import { lockUsers } from '../repositories/users';

const MAX_LOBBY_SESSIONS = 10;
const CLOSED_SESSION_VISIBLE_MINUTES = 15;

async function findQueueReturn(
  db: Queryable,
  userId: string,
  gameId: string | null,
): Promise<ReturnType<typeof getQueueReturn>> {
  const game = gameId && (await findGame(db, gameId));
  return game ? getQueueReturn(game.state, getPairIndex(getPlayerIds(game), userId)) : 'back';
}

async function buildLobbySession(context: ServiceContext, userId: string, row: LobbySessionRow): Promise<RushSession> {
  const hasLeftDate = row.checkInState === 'paired' && !(await findQueueReturn(context.pool, userId, row.gameId));
  return {
    id: row.id,
    state: getRushSessionState(row, context.clock.now()),
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    pairingEndsAt: getPairingEndTime(row).toISOString(),
    dateSeconds: row.dateSeconds,
    checkInState: hasLeftDate ? 'left' : row.checkInState,
  };
}

export async function getRushLobby(context: ServiceContext, userId: string): Promise<RushLobby> {
  const now = context.clock.now();
  const closedSince = subMinutes(now, CLOSED_SESSION_VISIBLE_MINUTES);
  const rows = await listLobbySessions(context.pool, userId, { now, closedSince, limit: MAX_LOBBY_SESSIONS });
  return {
    activeGameId: await findActiveGameId(context.pool, userId),
    sessions: await Promise.all(rows.map((row) => buildLobbySession(context, userId, row))),
    serverTime: now.toISOString(),
  };
}

function assertCheckInOpen(session: RushSessionRow, now: Date): void {
  const state = getRushSessionState(session, now);
  if (state === 'scheduled') throw new ApiError(409, 'rush_not_open', "This session hasn't opened yet.");
  if (state === 'closed') throw new ApiError(409, 'rush_closed', 'This session is over.');
  if (now > getPairingEndTime(session)) {
    throw new ApiError(409, 'rush_closed', "There isn't time for another date in this session.");
  }
}

export async function checkIn(context: ServiceContext, userId: string, sessionId: string): Promise<RushLobby> {
  await runInTransaction(context.pool, async (db) => {
    const now = context.clock.now();
    await lockActiveUser(db, userId);
    assertCheckInOpen(await getRushSession(db, sessionId), now);
    const { isPaused, pairedGameId } = await getCheckInStatus(db, sessionId, userId);
    if (isPaused) {
      throw new ApiError(409, 'discovery_paused', "You've paused discovery. Turn it back on in Profile to join Rush.");
    }
    // A repeated request must not queue a user who is already on the date that the first one led to.
    if (pairedGameId && pairedGameId === (await findActiveGameId(db, userId))) return;
    const isAtFront = (await findQueueReturn(db, userId, pairedGameId)) === 'front';
    await upsertCheckIn(db, { sessionId, userId, isAtFront }, now);
  });
  return getRushLobby(context, userId);
}

export async function checkOut(context: ServiceContext, userId: string, sessionId: string): Promise<RushLobby> {
  await runInTransaction(context.pool, async (db) => {
    await lockUsers(db, [userId]);
    await markCheckInLeft(db, sessionId, userId);
  });
  return getRushLobby(context, userId);
}
