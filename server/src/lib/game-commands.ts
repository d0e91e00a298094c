import type { GamePhase, GameSnapshot } from '@charmade/contract/games';
import type { Choice } from '@charmade/contract/private-choices';

import { ApiError } from './api-error';
import { abandonGame, endResult, endRound, finishGame, startActing, startDeciding, startRound } from './game-phases';
import { type GameState, getCurrentRound, getRole, getStage, updateCurrentRound } from './game-state';
import { judgeGuess } from './guesses';
import { type PairIndex, setPairValue } from './pairs';
import { isMutualYes, recordChoice } from './private-choices';

const RECENT_GUESS_COUNT = 5;

export type GameAction =
  | { type: 'join' | 'leave' }
  | { type: 'swap_clue' | 'start_round' | 'give_up' | 'advance_round'; roundNumber: number }
  | { type: 'guess'; roundNumber: number; text: string }
  | { type: 'choose'; choice: Choice }
  /** Sent by the server for a block or a ban. Unlike `leave`, it abandons the game in every phase. */
  | { type: 'abandon' };

export type GameCommand = GameAction & { playerIndex: PairIndex };

const PRECONDITIONS: Record<GameAction['type'], { phases?: GamePhase[]; role?: GameSnapshot['role'] }> = {
  join: { phases: ['waiting'] },
  swap_clue: { phases: ['ready'], role: 'actor' },
  start_round: { phases: ['ready'], role: 'actor' },
  guess: { phases: ['acting'], role: 'guesser' },
  give_up: { phases: ['acting'], role: 'actor' },
  advance_round: { phases: ['result'] },
  leave: { phases: ['waiting', 'ready', 'acting', 'result', 'talking'] },
  choose: { phases: ['deciding'] },
  abandon: {},
};

const WRONG_PHASE_MESSAGES: Record<GamePhase, string> = {
  waiting: "The game hasn't started yet.",
  ready: "This round hasn't started yet.",
  acting: 'This round is under way.',
  result: 'This round is over.',
  talking: 'The rounds are over, and the date is still going.',
  deciding: 'This game has ended.',
  finished: 'This game has ended.',
  abandoned: 'This game has ended.',
};

/** Also the answer for another pair's game, so an id reveals nothing. */
export function createGameNotFoundError(): ApiError {
  return new ApiError(404, 'game_not_found', "We can't find that game.");
}

function assertCommandAllowed(state: GameState, command: GameCommand): void {
  const { phases, role } = PRECONDITIONS[command.type];
  if ('roundNumber' in command && command.roundNumber !== state.roundNumber) {
    throw new ApiError(409, 'wrong_round', `That was for round ${command.roundNumber}, not this one.`);
  }
  if (phases && !phases.includes(state.phase))
    throw new ApiError(409, 'wrong_phase', WRONG_PHASE_MESSAGES[state.phase]);
  if (role && role !== getRole(state.roundNumber, command.playerIndex)) {
    throw new ApiError(409, 'wrong_role', `Only this round's ${role} can do that.`);
  }
}

function joinGame(state: GameState, playerIndex: PairIndex, nowMs: number): GameState {
  if (state.hasJoined[playerIndex]) throw new ApiError(409, 'already_joined', "You've already joined this game.");
  const hasJoined = setPairValue(state.hasJoined, playerIndex, true);
  if (hasJoined.includes(false)) return { ...state, hasJoined };
  return startRound({ ...state, hasJoined, startedAtMs: nowMs }, 1, nowMs);
}

function swapClue(state: GameState): GameState {
  const { clue, spareClue, isSwapped } = getCurrentRound(state);
  if (isSwapped) throw new ApiError(409, 'already_swapped', 'You can swap the clue once a round.');
  return updateCurrentRound(state, { clue: spareClue, spareClue: clue, isSwapped: true });
}

function submitGuess(state: GameState, text: string, nowMs: number): GameState {
  const guessCount = state.guessCount + 1;
  const verdict = judgeGuess(text, getCurrentRound(state).clue.text);
  if (verdict === 'correct') return endRound({ ...state, guessCount }, nowMs, 'correct', text);
  const guess = { guessNumber: guessCount, text, isClose: verdict === 'close' };
  return { ...state, guessCount, recentGuesses: [...state.recentGuesses, guess].slice(-RECENT_GUESS_COUNT) };
}

function advanceRound(state: GameState, playerIndex: PairIndex, nowMs: number): GameState {
  if (state.hasAdvanced[playerIndex]) throw new ApiError(409, 'already_advanced', "You've already tapped Next.");
  const nextState = { ...state, hasAdvanced: setPairValue(state.hasAdvanced, playerIndex, true) };
  return nextState.hasAdvanced.includes(false) ? nextState : endResult(nextState, nowMs);
}

function submitChoice(state: GameState, playerIndex: PairIndex, choice: Choice): GameState {
  const nextState = { ...state, choices: recordChoice(state.choices, playerIndex, choice) };
  return isMutualYes(nextState.choices) ? finishGame(nextState) : nextState;
}

function removePlayer(state: GameState, leaverIndex: PairIndex): GameState {
  return getStage(state) === 'over' ? state : abandonGame(state, { reason: 'left', leaverIndex });
}

/** Throws a 409 for a repeated, late or out-of-turn command. */
export function applyCommand(state: GameState, command: GameCommand, nowMs: number): GameState {
  assertCommandAllowed(state, command);
  switch (command.type) {
    case 'join':
      return joinGame(state, command.playerIndex, nowMs);
    case 'swap_clue':
      return swapClue(state);
    case 'start_round':
      return startActing(state, nowMs);
    case 'guess':
      return submitGuess(state, command.text, nowMs);
    case 'give_up':
      return endRound(state, nowMs, 'given_up');
    case 'advance_round':
      return advanceRound(state, command.playerIndex, nowMs);
    case 'leave':
      return state.phase === 'talking' ? startDeciding(state, nowMs) : removePlayer(state, command.playerIndex);
    case 'choose':
      return submitChoice(state, command.playerIndex, command.choice);
    case 'abandon':
      return removePlayer(state, command.playerIndex);
  }
}
