import { isDeepStrictEqual } from 'node:util';

import { applyCommand, type GameCommand } from './game-commands';
import { applyDeadlines, type GameTime, revertRoundTimeout } from './game-phases';
import { type GameState, getCurrentRound } from './game-state';
import { buildGameView } from './game-views';
import { judgeGuess } from './guesses';
import type { PairIndex } from './pairs';

/** A version follows the view, so it cannot reveal a change that the view hides. */
function calculateVersion(state: GameState, nextState: GameState, viewerIndex: PairIndex): number {
  const isUnchanged = isDeepStrictEqual(buildGameView(state, viewerIndex), buildGameView(nextState, viewerIndex));
  return state.versions[viewerIndex] + (isUnchanged ? 0 : 1);
}

/** The deadline job can end a round while a correct guess, received in time, is waiting for the database. */
function getStateAtReceipt(state: GameState, command: GameCommand, receivedAtMs: number): GameState {
  if (command.type !== 'guess') return state;
  const actingState = revertRoundTimeout(state, receivedAtMs);
  return actingState && judgeGuess(command.text, getCurrentRound(state).clue.text) === 'correct' ? actingState : state;
}

/** The game's state machine: applies the deadlines that have passed, then `command`, if there is one. */
export function transitionGame(state: GameState, command: GameCommand | null, time: GameTime): GameState {
  const currentState = applyDeadlines(state, time);
  const nextState = command
    ? applyCommand(getStateAtReceipt(currentState, command, time.nowMs), command, time.nowMs)
    : currentState;
  return { ...nextState, versions: [calculateVersion(state, nextState, 0), calculateVersion(state, nextState, 1)] };
}
