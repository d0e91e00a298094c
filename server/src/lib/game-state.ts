import type { GamePhase, GameSnapshot, RoundResult } from '@charmade/contract/games';
import { secondsToMilliseconds } from 'date-fns';

import type { Clue, RoundClues } from './clues';
import type { Pair, PairIndex } from './pairs';
import type { Choices } from './private-choices';

const JOIN_SECONDS = 120;
export const RUSH_JOIN_SECONDS = 30;

export type RoundOutcome = Pick<RoundResult, 'outcome' | 'correctGuess' | 'remainingSeconds' | 'points'>;

interface Round extends RoundClues {
  isSwapped: boolean;
  result: RoundOutcome | null;
}

export interface Abandonment {
  reason: NonNullable<GameSnapshot['abandonReason']>;
  /** Null unless `reason` is `left`. */
  leaverIndex: PairIndex | null;
}

/** All that the rules know of a game. It is stored as JSON, so times are milliseconds since the epoch. */
export interface GameState {
  phase: GamePhase;
  phaseEndsAtMs: number | null;
  /** The time of the second Join. */
  startedAtMs: number | null;
  /** The length of a Rush date. Null in any other game. */
  dateSeconds: number | null;
  hasJoined: Pair<boolean>;
  roundNumber: number;
  rounds: Round[];
  /** The number of guesses in the current round. */
  guessCount: number;
  recentGuesses: GameSnapshot['recentGuesses'];
  hasAdvanced: Pair<boolean>;
  choices: Choices;
  abandonment: Abandonment | null;
  versions: Pair<number>;
}

type GameStage = 'waiting' | 'playing' | 'deciding' | 'over';

const PHASE_STAGES: Record<GamePhase, GameStage> = {
  waiting: 'waiting',
  ready: 'playing',
  acting: 'playing',
  result: 'playing',
  talking: 'playing',
  deciding: 'deciding',
  finished: 'over',
  abandoned: 'over',
};

export function getStage({ phase }: { phase: GamePhase }): GameStage {
  return PHASE_STAGES[phase];
}

export function createGameState(roundClues: RoundClues[], dateSeconds: number | null, nowMs: number): GameState {
  return {
    phase: 'waiting',
    phaseEndsAtMs: nowMs + secondsToMilliseconds(dateSeconds === null ? JOIN_SECONDS : RUSH_JOIN_SECONDS),
    startedAtMs: null,
    dateSeconds,
    hasJoined: [false, false],
    roundNumber: 1,
    rounds: roundClues.map((clues) => ({ ...clues, isSwapped: false, result: null })),
    guessCount: 0,
    recentGuesses: [],
    hasAdvanced: [false, false],
    choices: [null, null],
    abandonment: null,
    versions: [1, 1],
  };
}

export function getActorIndex(roundNumber: number): PairIndex {
  return roundNumber % 2 === 1 ? 0 : 1;
}

export function getRole(roundNumber: number, playerIndex: PairIndex): GameSnapshot['role'] {
  return getActorIndex(roundNumber) === playerIndex ? 'actor' : 'guesser';
}

export function getCurrentRound({ rounds, roundNumber }: GameState): Round {
  const round = rounds[roundNumber - 1];
  if (!round) throw new Error(`roundNumber must be between 1 and ${rounds.length}, received ${roundNumber}`);
  return round;
}

export function updateCurrentRound(state: GameState, changes: Partial<Round>): GameState {
  return { ...state, rounds: state.rounds.with(state.roundNumber - 1, { ...getCurrentRound(state), ...changes }) };
}

export function calculateScore(state: GameState): number {
  return state.rounds.reduce((score, { result }) => score + (result?.points ?? 0), 0);
}

/** Lists the clue of each round reached in a started game, and each clue that this player swapped away. */
export function listSeenClues(state: GameState, playerIndex: PairIndex): Clue[] {
  return state.rounds.slice(0, state.roundNumber).flatMap(({ clue, spareClue, isSwapped }, index) => {
    return isSwapped && getActorIndex(index + 1) === playerIndex ? [clue, spareClue] : [clue];
  });
}
