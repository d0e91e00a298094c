import type { ServiceContext } from './context';
import { applySideEffects, getPlayerIds, hasSideEffects } from './game-effects';
import { emitGameSnapshots } from './game-snapshots';
import type { GameCommand } from '../lib/game-commands';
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

function saveGame(db: Queryable, game: GameRow, { command, time }: GameUpdate): Promise<boolean> {
  const guess = command?.type === 'guess' ? { text: command.text, receivedAt: time } : null;
  return updateGameRow(db, game, getDueTime(game), guess);
}

export async function updateLockedGame(
  context: ServiceContext,
  db: Transaction,
  lockedGame: GameRow,
  update: GameUpdate,
): Promise<GameRow> {
  const nextGame = await applySideEffects(context, db, lockedGame.state, calculateNextGame(lockedGame, update));
  await saveGame(db, nextGame, update);
  db.afterCommit(() => emitGameSnapshots(context, nextGame, lockedGame.state.versions));
  return nextGame;
}

/**
 * Runs the state machine on `game`, saves the result and tells the players. Most updates, guesses among
 * them, are one compare-and-swap. One with side effects, or one that lost a race, runs again under locks.
 */
export async function updateGame(context: ServiceContext, game: GameRow, update: GameUpdate): Promise<GameRow> {
  const nextGame = calculateNextGame(game, update);
  if (!hasSideEffects(game.state, nextGame.state) && (await saveGame(context.pool, nextGame, update))) {
    emitGameSnapshots(context, nextGame, game.state.versions);
    return nextGame;
  }
  return runInTransaction(context.pool, async (db) => {
    await lockUsers(db, getPlayerIds(game));
    return updateLockedGame(context, db, await lockGame(db, game.id), update);
  });
}
