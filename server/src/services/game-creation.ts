import { randomUUID } from 'node:crypto';

import { GAME_ROUND_COUNT, type GameOrigin } from '@charmade/contract/games';
import { RUSH_ROUND_COUNT } from '@charmade/contract/rush';

import { claimParticipants } from './active-participants';
import type { ServiceContext } from './context';
import { toGameSnapshot } from './game-snapshots';
import { getDueTime } from './game-updates';
import { selectRoundClues } from '../lib/clues';
import { createGameState } from '../lib/game-state';
import { type Pair, PAIR_INDEXES } from '../lib/pairs';
import { cluesById, listSeenClueIds } from '../repositories/clues';
import type { Transaction } from '../repositories/database';
import { type GameRow, insertGame, lockGame } from '../repositories/games';

interface NewGame {
  /** The first player acts first. */
  playerIds: Pair<string>;
  origin: GameOrigin;
  conversationId: string | null;
  /** Makes the game a Rush date of this length. */
  dateSeconds?: number;
}

// No heartbeat would recover a lost first snapshot, so it goes to the sockets of every process.
function announceGame(context: ServiceContext, game: GameRow): void {
  for (const index of PAIR_INDEXES) {
    context.emitter.emitToUser(game.players[index].id, 'game:state', toGameSnapshot(context, game, index));
  }
}

/** Creates a game in `waiting` and returns its id. Lock both users first. Throws a 409 when either is busy. */
export async function createGame(context: ServiceContext, db: Transaction, newGame: NewGame): Promise<string> {
  const { playerIds, origin, conversationId, dateSeconds = null } = newGame;
  const id = randomUUID();
  const createdAt = context.clock.now();
  const roundCount = dateSeconds === null ? GAME_ROUND_COUNT : RUSH_ROUND_COUNT;
  const roundClues = selectRoundClues(cluesById, await listSeenClueIds(db, playerIds), roundCount, Math.random);
  const state = createGameState(roundClues, dateSeconds, createdAt.getTime());
  const dueAt = getDueTime({ state, oldestHeartbeatAt: null });

  const [, , game] = await Promise.all([
    insertGame(db, { id, playerIds, origin, conversationId, state, dueAt, createdAt }),
    claimParticipants(db, playerIds, { gameId: id }),
    lockGame(db, id),
  ]);
  db.afterCommit(() => announceGame(context, game));
  return id;
}
