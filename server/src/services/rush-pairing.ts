import type { ServiceContext } from './context';
import { resolveApiError } from './errors';
import { createGame } from './game-creation';
import type { Pair } from '../lib/pairs';
import { mayBeCompatible, type QueuedUser } from '../lib/rush-queue';
import { getPairingEndTime, getRushSessionState } from '../lib/rush-sessions';
import { runInTransaction } from '../repositories/database';
import { canStartRushDate, findRushPartnerId, insertRushDate, listQueuedUsers } from '../repositories/rush-dates';
import {
  listStartedRushSessions,
  type RushSessionRow,
  tryLockPairing,
  updateAnnouncedState,
} from '../repositories/rush-sessions';
import { lockUsers } from '../repositories/users';

// A partner is usually near the front, so a search sends the candidates to the database in batches.
const CANDIDATE_BATCH_SIZE = 50;
const MAX_CONCURRENT_STARTS = 4;

async function findPartnerId(
  context: ServiceContext,
  sessionId: string,
  user: QueuedUser,
  queue: QueuedUser[],
): Promise<string | null> {
  const candidates = queue.filter((candidate) => mayBeCompatible(user, candidate));
  for (let offset = 0; offset < candidates.length; offset += CANDIDATE_BATCH_SIZE) {
    const candidateIds = candidates.slice(offset, offset + CANDIDATE_BATCH_SIZE).map(({ id }) => id);
    const search = { sessionId, userId: user.id, candidateIds };
    const partnerId = await findRushPartnerId(context.pool, search, context.clock.now());
    if (partnerId) return partnerId;
  }
  return null;
}

/** Does nothing when a user has left the queue or blocked the other since the search. */
async function startDate(context: ServiceContext, session: RushSessionRow, playerIds: Pair<string>): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    await lockUsers(db, playerIds);
    if (!(await canStartRushDate(db, session.id, playerIds, context.clock.now()))) return;
    const { dateSeconds } = session;
    const gameId = await createGame(context, db, { playerIds, origin: 'rush', conversationId: null, dateSeconds });
    await insertRushDate(db, session.id, playerIds, gameId);
  });
}

/** A greedy scan: the user who has waited longest gets the compatible user who has waited longest. */
async function pairQueuedUsers(context: ServiceContext, session: RushSessionRow): Promise<void> {
  let queue = await listQueuedUsers(context.pool, session.id, context.clock.now());
  const pairingEndTime = getPairingEndTime(session);
  const pendingStarts: Promise<unknown>[] = [];
  for (let user = queue.shift(); user && context.clock.now() <= pairingEndTime; user = queue.shift()) {
    const partnerId = await findPartnerId(context, session.id, user, queue);
    if (!partnerId) continue;
    queue = queue.filter(({ id }) => id !== partnerId);
    // A date that fails is logged, and does not hold up the users behind it.
    const start = startDate(context, session, [user.id, partnerId]);
    pendingStarts.push(start.catch((error: unknown) => resolveApiError(context.logger, error)));
    if (pendingStarts.length === MAX_CONCURRENT_STARTS) await pendingStarts.shift();
  }
  await Promise.all(pendingStarts);
}

async function announceStateChange(context: ServiceContext, session: RushSessionRow): Promise<void> {
  const state = getRushSessionState(session, context.clock.now());
  if (state === session.announcedState || !(await updateAnnouncedState(context.pool, session, state))) return;
  context.emitter.emitToAll('rush:changed', {});
  if (state !== 'open') return;
  context.emitter.emitToAll('notification:created', {
    category: 'rush',
    title: 'Charades Rush is on',
    body: 'Check in now for quick video dates.',
    conversationId: null,
  });
}

/** Announces the sessions that have opened or closed, and pairs the users who wait in the open ones. */
export async function runRushSessions(context: ServiceContext): Promise<void> {
  for (const session of await listStartedRushSessions(context.pool, context.clock.now())) {
    await announceStateChange(context, session);
    if (getRushSessionState(session, context.clock.now()) !== 'open') continue;
    // This transaction only holds the lock, so that each date commits and starts as soon as it is paired.
    // A process runs one such job at a time, so waiting for more connections here cannot deadlock the pool.
    await runInTransaction(context.pool, async (db) => {
      if (await tryLockPairing(db, session.id)) await pairQueuedUsers(context, session);
    });
  }
}
