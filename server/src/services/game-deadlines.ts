import { addSeconds } from 'date-fns';

import type { ServiceContext } from './context';
import { resolveApiError } from './errors';
import { extendReconnectDeadlines } from './game-heartbeats';
import { updateGame } from './game-updates';
import { claimDueGames, type GameRow } from '../repositories/games';

// Small, so a burst of deadlines leaves database connections for guesses.
const BATCH_SIZE = 16;
const RETRY_DELAY_SECONDS = 2;

/** The servers whose last run could not reach the database. */
const interruptedServers = new WeakSet<ServiceContext>();

async function updateDueGame(context: ServiceContext, game: GameRow, time: Date): Promise<void> {
  try {
    await updateGame(context, game, { command: null, time });
  } catch (error) {
    resolveApiError(context.logger.child({ gameId: game.id }), error);
  }
}

async function updateDueGames(context: ServiceContext): Promise<void> {
  for (;;) {
    const now = context.clock.now();
    const games = await claimDueGames(context.pool, now, addSeconds(now, RETRY_DELAY_SECONDS), BATCH_SIZE);
    await Promise.all(games.map((game) => updateDueGame(context, game, now)));
    if (games.length < BATCH_SIZE) return;
  }
}

export async function applyGameDeadlines(context: ServiceContext): Promise<void> {
  try {
    if (interruptedServers.delete(context)) await extendReconnectDeadlines(context);
    await updateDueGames(context);
  } catch (error) {
    interruptedServers.add(context);
    throw error;
  }
}
