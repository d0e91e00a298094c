import type { ServiceContext } from './context';
import { applySideEffects, getPlayerIds, hasSideEffects } from './game-effects';
import { emitGameSnapshots } from './game-snapshots';
import { ApiError } from '../lib/api-error';
import { createGameNotFoundError, type GameCommand } from '../lib/game-commands';
import { transitionGame } from '../lib/game-machine';
import { getNextDeadlineMs } from '../lib/game-phases';
import { type Queryable, runInTransaction, type Transaction } from '../repositories/database';
import { type GameRow, lockGame, updateGameRow } from '../repositories/games';
import { lockUsers } from '../repositories/users';

interface GameUpdate {
  /** Null applies only the deadlines that have passed. */
  command: GameCommand | null;
  time: Date;
}

export function getDueTime(game: Pick<GameRow, 'state' | 'oldestHeartbeatAt'>): Date | null {
  const deadlineMs = getNextDeadlineMs(game.state, game.oldestHeartbeatAt?.getTime() ?? null);
  return deadlineMs === null ? null : new Date(deadlineMs);
}

function calculateNextGame(game: GameRow, { command, time }: GameUpdate): GameRow {
  const oldestHeartbeatMs = game.oldestHeartbeatAt?.getTime() ?? null;
  return { ...game, state: transitionGame(game.state, command, { nowMs: time.getTime(), oldestHeartbeatMs }) };
}

function saveGame(db: Queryable, game: GameRow, { command, time }: GameUpdate): Promise<GameRow | null> {
  const guess =
    command?.type === 'guess'
      ? { guesserId: game.players[command.playerIndex].id, text: command.text, receivedAt: time }
      : null;
  return updateGameRow(db, game, getDueTime(game), guess);
}

function publishGame(context: ServiceContext, previousGame: GameRow, game: GameRow): void {
  if (game.state.phase === 'acting') context.gameCache.set(game.id, game);
  else context.gameCache.delete(game.id);
  emitGameSnapshots(context, game, previousGame.state.versions);
}

export async function updateLockedGame(
  context: ServiceContext,
  db: Transaction,
  lockedGame: GameRow,
  update: GameUpdate,
): Promise<GameRow> {
  const nextGame = await applySideEffects(context, db, lockedGame.state, calculateNextGame(lockedGame, update));
  const savedGame = await saveGame(db, nextGame, update);
  if (!savedGame) throw createGameNotFoundError();
  db.afterCommit(() => publishGame(context, lockedGame, savedGame));
  return savedGame;
}

/** Applies `update` as one compare-and-swap. Returns null when it has side effects, or when `game` is stale. */
async function updateUnlockedGame(context: ServiceContext, game: GameRow, update: GameUpdate): Promise<GameRow | null> {
  const nextGame = calculateNextGame(game, update);
  if (hasSideEffects(game.state, nextGame.state)) return null;
  const savedGame = await saveGame(context.pool, nextGame, update);
  if (savedGame) publishGame(context, game, savedGame);
  return savedGame;
}

/** Returns whether `update` was saved. A refusal is not thrown, because the cached game may be what is wrong. */
export async function updateCachedGame(context: ServiceContext, game: GameRow, update: GameUpdate): Promise<boolean> {
  try {
    return (await updateUnlockedGame(context, game, update)) !== null;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/**
 * Runs the state machine on `game`, saves the result and tells the players. Most updates are one
 * compare-and-swap. One with side effects, or one that lost a race, runs again under locks.
 */
export async function updateGame(context: ServiceContext, game: GameRow, update: GameUpdate): Promise<GameRow> {
  const savedGame = await updateUnlockedGame(context, game, update);
  if (savedGame) return savedGame;
  return runInTransaction(context.pool, async (db) => {
    const [, lockedGame] = await Promise.all([lockUsers(db, getPlayerIds(game)), lockGame(db, game.id)]);
    return updateLockedGame(context, db, lockedGame, update);
  });
}
