import { ACTING_SECONDS, type GamePhase, READY_SECONDS, RESULT_SECONDS } from '@charmade/contract/games';
import { CHOICE_SECONDS } from '@charmade/contract/private-choices';
import { secondsToMilliseconds } from 'date-fns';

import {
  type Abandonment,
  type GameState,
  getCurrentRound,
  getStage,
  type RoundOutcome,
  updateCurrentRound,
} from './game-state';
import { calculateRoundPoints } from './scoring';

export const RECONNECT_TIMEOUT_MS = 20_000;

export interface GameTime {
  nowMs: number;
  /** The earlier of the two players' last heartbeats. Null before the game starts. */
  oldestHeartbeatMs: number | null;
}

function startPhase(state: GameState, phase: GamePhase, startMs: number, durationSeconds: number): GameState {
  return { ...state, phase, phaseEndsAtMs: startMs + secondsToMilliseconds(durationSeconds) };
}

export function startRound(state: GameState, roundNumber: number, nowMs: number): GameState {
  const nextState: GameState = { ...state, roundNumber, guessCount: 0, recentGuesses: [], hasAdvanced: [false, false] };
  return startPhase(nextState, 'ready', nowMs, READY_SECONDS);
}

export function startActing(state: GameState, nowMs: number): GameState {
  return startPhase(state, 'acting', nowMs, ACTING_SECONDS);
}

export function endRound(
  state: GameState,
  nowMs: number,
  outcome: RoundOutcome['outcome'],
  correctGuess: string | null = null,
): GameState {
  const remainingMs = (state.phaseEndsAtMs ?? nowMs) - nowMs;
  // The clocks of two server processes can differ, so a guess may seem to precede the start of its round.
  const remainingSeconds = Math.min(Math.ceil(remainingMs / 1000), ACTING_SECONDS);
  const points = outcome === 'correct' ? calculateRoundPoints(remainingSeconds) : 0;
  const result = { outcome, correctGuess, remainingSeconds, points };
  return startPhase(updateCurrentRound(state, { result }), 'result', nowMs, RESULT_SECONDS);
}

/** Undoes the timeout of a round that was still running at `timeMs`. Returns null in any other state. */
export function revertRoundTimeout(state: GameState, timeMs: number): GameState | null {
  if (state.phase !== 'result' || state.phaseEndsAtMs === null) return null;
  const actingEndsAtMs = state.phaseEndsAtMs - secondsToMilliseconds(RESULT_SECONDS);
  if (getCurrentRound(state).result?.outcome !== 'timed_out' || timeMs >= actingEndsAtMs) return null;
  return { ...updateCurrentRound(state, { result: null }), phase: 'acting', phaseEndsAtMs: actingEndsAtMs };
}

export function startDeciding(state: GameState, nowMs: number): GameState {
  return startPhase(state, 'deciding', nowMs, CHOICE_SECONDS);
}

export function endResult(state: GameState, nowMs: number): GameState {
  const { roundNumber, rounds, startedAtMs, dateSeconds } = state;
  if (roundNumber < rounds.length) return startRound(state, roundNumber + 1, nowMs);
  if (dateSeconds === null) return startDeciding(state, nowMs);
  return startPhase(state, 'talking', startedAtMs ?? nowMs, dateSeconds);
}

export function finishGame(state: GameState): GameState {
  return { ...state, phase: 'finished', phaseEndsAtMs: null };
}

export function abandonGame(state: GameState, abandonment: Abandonment): GameState {
  return { ...state, phase: 'abandoned', phaseEndsAtMs: null, abandonment };
}

function expirePhase(state: GameState, deadlineMs: number): GameState {
  switch (state.phase) {
    case 'waiting':
      return abandonGame(state, { reason: 'not_joined', leaverIndex: null });
    case 'ready':
      return startActing(state, deadlineMs);
    case 'acting':
      return endRound(state, deadlineMs, 'timed_out');
    case 'result':
      return endResult(state, deadlineMs);
    case 'talking':
      return startDeciding(state, deadlineMs);
    case 'deciding':
      return finishGame(state);
    default:
      throw new Error(`phase ${state.phase} has no deadline, received ${deadlineMs}`);
  }
}

/** Returns the end of the phase or, if earlier, the first millisecond past the reconnect timeout. */
export function getNextDeadlineMs(state: GameState, oldestHeartbeatMs: number | null): number | null {
  const silentSinceMs = oldestHeartbeatMs ?? state.startedAtMs;
  if (state.phaseEndsAtMs === null || silentSinceMs === null || getStage(state) !== 'playing') {
    return state.phaseEndsAtMs;
  }
  return Math.min(state.phaseEndsAtMs, silentSinceMs + RECONNECT_TIMEOUT_MS + 1);
}

/** Applies each passed deadline at its own time, so the result does not depend on when this runs. */
export function applyDeadlines(state: GameState, time: GameTime): GameState {
  const deadlineMs = getNextDeadlineMs(state, time.oldestHeartbeatMs);
  if (deadlineMs === null || deadlineMs > time.nowMs) return state;
  if (deadlineMs !== state.phaseEndsAtMs) return abandonGame(state, { reason: 'disconnected', leaverIndex: null });
  return applyDeadlines(expirePhase(state, deadlineMs), time);
}
