import { getMaxScore } from '@charmade/contract/games';

import type { ServiceContext } from './context';
import { moveHelloMessages } from './conversations';
import { applyChoiceOutcome } from './private-choices';
import { addSystemMessage } from './system-messages';
import { getClueId } from '../lib/clues';
import { calculateScore, type GameState, getStage, listSeenClues } from '../lib/game-state';
import { type Pair, PAIR_INDEXES } from '../lib/pairs';
import { isMutualYes } from '../lib/private-choices';
import {
  deleteActiveParticipants,
  markParticipantsDeciding,
  markParticipantsPlaying,
} from '../repositories/active-participants';
import { upsertSeenClues } from '../repositories/clues';
import type { Transaction } from '../repositories/database';
import type { GameRow } from '../repositories/games';
import { findReplacedHelloId } from '../repositories/hellos';

export function getPlayerIds({ players }: GameRow): Pair<string> {
  return [players[0].id, players[1].id];
}

/** Whether the transition changes anything outside the game's own rows. */
export function hasSideEffects(state: GameState, nextState: GameState): boolean {
  return getStage(state) !== getStage(nextState) || state.choices !== nextState.choices;
}

async function updateParticipants(db: Transaction, game: GameRow, now: Date): Promise<void> {
  const playerIds = getPlayerIds(game);
  const stage = getStage(game.state);
  if (stage === 'playing') return markParticipantsPlaying(db, playerIds, now);
  if (stage === 'over') return deleteActiveParticipants(db, playerIds, game.id);

  const chooserIds = playerIds.filter((_playerId, index) => game.state.choices[index] !== null);
  await markParticipantsDeciding(db, playerIds, game.id);
  await deleteActiveParticipants(db, chooserIds, game.id);
}

async function recordSeenClues(db: Transaction, game: GameRow, now: Date): Promise<void> {
  for (const index of PAIR_INDEXES) {
    await upsertSeenClues(db, game.players[index].id, listSeenClues(game.state, index).map(getClueId), now);
  }
}

async function resolveChoices(context: ServiceContext, db: Transaction, game: GameRow): Promise<GameRow> {
  const { state } = game;
  const conversationId = await applyChoiceOutcome(context, db, {
    userIds: getPlayerIds(game),
    choices: state.choices,
    conversationId: game.conversationId,
    source: game.origin === 'rush' ? 'rush' : 'game',
  });
  if (conversationId && isMutualYes(state.choices)) {
    const helloId = game.origin === 'hello' && (await findReplacedHelloId(db, game.id));
    if (helloId) await moveHelloMessages(context, db, helloId, conversationId);
    const maxScore = getMaxScore(state.rounds.length);
    await addSystemMessage(context, db, conversationId, { type: 'game_score', score: calculateScore(state), maxScore });
  }
  return { ...game, conversationId };
}

/** Applies what the transition from `previousState` means for other tables. Returns `game` with its conversation. */
export async function applySideEffects(
  context: ServiceContext,
  db: Transaction,
  previousState: GameState,
  game: GameRow,
): Promise<GameRow> {
  if (!hasSideEffects(previousState, game.state)) return game;
  const now = context.clock.now();
  const [, , resolvedGame] = await Promise.all([
    updateParticipants(db, game, now),
    getStage(previousState) === 'playing' && recordSeenClues(db, game, now),
    game.state.phase === 'finished' ? resolveChoices(context, db, game) : game,
  ]);
  return resolvedGame;
}
