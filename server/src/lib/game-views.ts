import type { GameSnapshot, RoundResult } from '@charmade/contract/games';

import { calculateScore, type GameState, getCurrentRound, getRole } from './game-state';
import { getOtherIndex, type PairIndex } from './pairs';
import { toDecision } from './private-choices';

/** The part of a snapshot that the game's state determines. */
type GameView = Omit<
  GameSnapshot,
  'gameId' | 'version' | 'origin' | 'serverTime' | 'roomName' | 'partner' | 'conversationId'
>;

function buildPhaseView(
  state: GameState,
  viewerIndex: PairIndex,
): Pick<GameView, 'phase' | 'phaseEndsAt' | 'decision' | 'abandonReason'> {
  const { phase, phaseEndsAtMs, choices, abandonment } = state;
  const decision = toDecision(choices, viewerIndex, phase === 'finished');
  // A no finishes the game for its chooser alone. The other player's game runs until the deadline.
  if (decision.ownChoice === 'no') return { phase: 'finished', phaseEndsAt: null, decision, abandonReason: null };
  return {
    phase,
    phaseEndsAt: phaseEndsAtMs === null ? null : new Date(phaseEndsAtMs).toISOString(),
    decision: phase === 'deciding' || phase === 'finished' ? decision : null,
    abandonReason: abandonment?.reason ?? null,
  };
}

function buildClueView(
  state: GameState,
  isActor: boolean,
): Pick<GameView, 'clueText' | 'clueCategory' | 'clueWordCount' | 'canSwapClue'> {
  const { clue, isSwapped, result } = getCurrentRound(state);
  const isClueVisible = result !== null || (isActor && state.startedAtMs !== null);
  const isHintVisible = isClueVisible || state.phase === 'acting';
  return {
    clueText: isClueVisible ? clue.text : null,
    clueCategory: isHintVisible ? clue.category : null,
    clueWordCount: isHintVisible ? clue.text.split(' ').length : null,
    canSwapClue: isActor && state.phase === 'ready' && !isSwapped,
  };
}

function listRoundResults(state: GameState, viewerIndex: PairIndex): RoundResult[] {
  return state.rounds.flatMap(({ clue, result }, index) => {
    const roundNumber = index + 1;
    return result ? { roundNumber, role: getRole(roundNumber, viewerIndex), clueText: clue.text, ...result } : [];
  });
}

/** The allowlist of what one player may know of a game. */
export function buildGameView(state: GameState, viewerIndex: PairIndex): GameView {
  const role = getRole(state.roundNumber, viewerIndex);
  return {
    hasJoined: state.hasJoined[viewerIndex],
    hasPartnerJoined: state.hasJoined[getOtherIndex(viewerIndex)],
    roundNumber: state.roundNumber,
    roundCount: state.rounds.length,
    role,
    recentGuesses: state.recentGuesses,
    hasAdvanced: state.hasAdvanced[viewerIndex],
    roundResults: listRoundResults(state, viewerIndex),
    score: calculateScore(state),
    ...buildPhaseView(state, viewerIndex),
    ...buildClueView(state, role === 'actor'),
  };
}
