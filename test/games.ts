import type { GameOrigin, GamePhase, GameSnapshot } from '@charmade/contract/games';
import { addSeconds } from 'date-fns';

import { createMatchedPair } from './matches';
import type { TestServer } from './server';
import type { TestSocket } from './sockets';
import type { TestUser } from './users';
import type { Clue } from '../server/src/lib/clues';
import type { GameAction } from '../server/src/lib/game-commands';
import { type GameState, getActorIndex, getCurrentRound } from '../server/src/lib/game-state';
import { getOtherIndex, type Pair } from '../server/src/lib/pairs';
import { allClues } from '../server/src/repositories/clues';
import { runInTransaction } from '../server/src/repositories/database';
import { findGame, type GameRow } from '../server/src/repositories/games';
import { createGame } from '../server/src/services/game-creation';
import { getGameSnapshot, performGameAction } from '../server/src/services/games';

interface TestGameOptions {
  origin?: GameOrigin;
  /** Leave it out for strangers. */
  conversationId?: string;
  dateSeconds?: number;
}

/** Drives a game through the services, so a player needs no socket or page. Connected players get each snapshot. */
export interface TestGame {
  id: string;
  getSnapshot(user: { id: string }): Promise<GameSnapshot>;
  performAction(user: { id: string }, action: GameAction): Promise<void>;
  /** Replaces the clue of a round that has not begun. */
  setClue(roundNumber: number, text: string): Promise<void>;
  /** Plays for both, guessing each clue at once, until `phase`: of `roundNumber`, when that is given. */
  playUntil(phase: GamePhase, roundNumber?: number): Promise<void>;
}

export interface TestPlayer extends TestUser {
  socket: TestSocket;
}

function getNextMove(state: GameState): { playerIndex: number; action: GameAction } {
  const { phase, roundNumber } = state;
  const actorIndex = getActorIndex(roundNumber);
  switch (phase) {
    case 'waiting':
      return { playerIndex: state.hasJoined.indexOf(false), action: { type: 'join' } };
    case 'ready':
      return { playerIndex: actorIndex, action: { type: 'start_round', roundNumber } };
    case 'acting': {
      const { text } = getCurrentRound(state).clue;
      return { playerIndex: getOtherIndex(actorIndex), action: { type: 'guess', roundNumber, text } };
    }
    case 'result':
      return { playerIndex: state.hasAdvanced.indexOf(false), action: { type: 'advance_round', roundNumber } };
    case 'talking':
      return { playerIndex: 0, action: { type: 'leave' } };
    case 'deciding':
      return { playerIndex: state.choices.indexOf(null), action: { type: 'choose', choice: 'yes' } };
    default:
      throw new Error(`The game reached phase ${phase} before the expected phase`);
  }
}

/** If `text` was also drawn for another round or as a spare, the replaced clue goes there. */
function replaceClue(state: GameState, roundNumber: number, text: string): GameState {
  const oldClue = getCurrentRound({ ...state, roundNumber }).clue;
  const newClue = { text, category: allClues.find((clue) => clue.text === text)?.category ?? 'Thing' };
  const exchangeClue = (clue: Clue): Clue => {
    if (clue === oldClue) return newClue;
    return clue.text === text ? oldClue : clue;
  };
  const rounds = state.rounds.map((round) => ({
    ...round,
    clue: exchangeClue(round.clue),
    spareClue: exchangeClue(round.spareClue),
  }));
  return { ...state, rounds };
}

async function getGameRow(server: TestServer, gameId: string): Promise<GameRow> {
  const game = await findGame(server.context.pool, gameId);
  if (!game) throw new Error(`Game ${gameId} does not exist`);
  return game;
}

/** Wraps an existing game, such as one that an invite or Rush has created. */
export function getTestGame(server: TestServer, gameId: string): TestGame {
  const performAction: TestGame['performAction'] = (user, action) =>
    performGameAction(server.context, { userId: user.id, receivedAt: server.clock.now() }, gameId, action);

  return {
    id: gameId,
    performAction,
    getSnapshot: (user) => getGameSnapshot(server.context, user.id, gameId),
    async setClue(roundNumber, text) {
      const { state } = await getGameRow(server, gameId);
      await server.queryRows('UPDATE games SET state = $2, revision = revision + 1 WHERE id = $1', [
        gameId,
        replaceClue(state, roundNumber, text),
      ]);
    },
    async playUntil(phase, roundNumber) {
      for (;;) {
        const { state, players } = await getGameRow(server, gameId);
        if (state.phase === phase && state.roundNumber === (roundNumber ?? state.roundNumber)) return;
        const { playerIndex, action } = getNextMove(state);
        await performAction(playerIndex === 0 ? players[0] : players[1], action);
      }
    },
  };
}

/** Creates a game in `waiting`. The first user acts first. A `rush` game lasts 180 s unless told otherwise. */
export async function createTestGame(
  server: TestServer,
  [firstUser, secondUser]: Pair<{ id: string }>,
  options: TestGameOptions = {},
): Promise<TestGame> {
  const { context } = server;
  const { conversationId = null, origin = conversationId ? 'chat' : 'hello' } = options;
  const { dateSeconds = origin === 'rush' ? 180 : undefined } = options;
  const gameId = await runInTransaction(context.pool, (db) =>
    createGame(context, db, { playerIds: [firstUser.id, secondUser.id], origin, conversationId, dateSeconds }),
  );
  return getTestGame(server, gameId);
}

export async function connectTestPlayer(user: TestUser): Promise<TestPlayer> {
  return { ...user, socket: await user.connectSocket() };
}

/** Creates a game in `waiting` between Maya and Sam, who are matched and connected. Maya acts "Titanic" first. */
export async function createConnectedGame(
  server: TestServer,
): Promise<{ game: TestGame; maya: TestPlayer; sam: TestPlayer; conversationId: string }> {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const [maya, sam] = await Promise.all([connectTestPlayer(firstUser), connectTestPlayer(secondUser)]);
  const game = await createTestGame(server, [maya, sam], { conversationId });
  await game.setClue(1, 'Titanic');
  return { game, maya, sam, conversationId };
}

/** Advances the clock as if every player except `silentUsers` had sent heartbeats all the while. */
export async function advanceGameClock(
  server: TestServer,
  seconds: number,
  silentUsers: { id: string }[] = [],
): Promise<void> {
  await server.queryRows(
    'UPDATE active_participants SET last_heartbeat_at = $1 WHERE last_heartbeat_at IS NOT NULL AND user_id <> ALL($2)',
    [addSeconds(server.clock.now(), seconds), silentUsers.map(({ id }) => id)],
  );
  await server.advanceClock(seconds);
}
