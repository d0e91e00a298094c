import { isDeepStrictEqual } from 'node:util';

import { applyCommand, type GameCommand } from './game-commands';
import { applyDeadlines, type GameTime } from './game-phases';
import type { GameState } from './game-state';
import { buildGameView } from './game-views';
import type { PairIndex } from './pairs';

/** A version follows the view, so it cannot reveal a change that the view hides. */
function calculateVersion(state: GameState, nextState: GameState, viewerIndex: PairIndex): number {
  const isUnchanged = isDeepStrictEqual(buildGameView(state, viewerIndex), buildGameView(nextState, viewerIndex));
  return state.versions[viewerIndex] + (isUnchanged ? 0 : 1);
}

/** The game's state machine: applies the deadlines that have passed, then `command`, if there is one. */
export function transitionGame(state: GameState, command: GameCommand | null, time: GameTime): GameState {
  const currentState = applyDeadlines(state, time);
  const nextState = command ? applyCommand(currentState, command, time.nowMs) : currentState;
  return { ...nextState, versions: [calculateVersion(state, nextState, 0), calculateVersion(state, nextState, 1)] };
}
