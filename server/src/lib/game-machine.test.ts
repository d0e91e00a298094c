import { deepStrictEqual, ok } from 'node:assert';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ApiError } from './api-error';
import type { GameAction, GameCommand } from './game-commands';
import { transitionGame } from './game-machine';
import type { GameTime } from './game-phases';
import { createGameState, type GameState, getActorIndex, getCurrentRound, getStage } from './game-state';
import { buildGameView } from './game-views';
import { getOtherIndex, PAIR_INDEXES, type PairIndex } from './pairs';
import type { ValueOf } from '../../../test/arbitraries';

const RUNS_PER_PROPERTY = 400;

const ROUND_CLUES = [
  ['Titanic', 'Giraffe'],
  ['Umbrella', 'Volcano'],
  ['Saxophone', 'Mermaid'],
  ['Jellyfish', 'Rapunzel'],
].map(([text = '', spareText = '']) => ({
  clue: { text, category: 'Thing' },
  spareClue: { text: spareText, category: 'Thing' },
}));

/** Picks each value in proportion to its weight. */
function pickWeighted<const Value>(...entries: [value: Value, weight: number][]): fc.Arbitrary<Value> {
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

// Steps that end a game are rare, so that most games get past their last round.
const stepArbitrary = fc.record({
  type: pickWeighted<GameAction['type']>(
    ['join', 50],
    ['swap_clue', 10],
    ['start_round', 20],
    ['guess', 50],
    ['give_up', 10],
    ['advance_round', 30],
    ['choose', 50],
    ['leave', 1],
    ['abandon', 1],
  ),
  playerIndex: fc.constantFrom(...PAIR_INDEXES),
  delayMs: pickWeighted([0, 3], [999, 6], [8_000, 3], [15_000, 2], [60_000, 1]),
  silenceMs: pickWeighted([0, 150], [20_000, 10], [20_001, 1]),
  roundOffset: pickWeighted([0, 10], [-1, 1], [1, 1]),
  isCorrect: fc.boolean(),
  choice: fc.constantFrom('yes', 'no'),
});
const scenarioArbitrary = fc.noBias(
  fc.record({ isRush: fc.boolean(), steps: fc.array(stepArbitrary, { maxLength: 90, size: 'max' }) }),
);
type Scenario = ValueOf<typeof scenarioArbitrary>;

function transitionOrRefuse(state: GameState, command: GameCommand | null, time: GameTime): GameState {
  try {
    return transitionGame(state, command, time);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return transitionGame(state, null, time);
  }
}

/** Returns the state after each step. `getCommand` can replace a step's command. */
function playScenario(
  { isRush, steps }: Scenario,
  getCommand = (command: GameCommand): GameCommand | null => command,
): GameState[] {
  let state = createGameState(ROUND_CLUES.slice(0, isRush ? 2 : 4), isRush ? 170 : null, 0);
  let nowMs = 0;
  return steps.map(({ delayMs, silenceMs, roundOffset, isCorrect, ...action }) => {
    nowMs += delayMs;
    const text = isCorrect ? getCurrentRound(state).clue.text : 'boat';
    const command = getCommand({ ...action, text, roundNumber: state.roundNumber + roundOffset });
    state = transitionOrRefuse(state, command, { nowMs, oldestHeartbeatMs: nowMs - silenceMs });
    return state;
  });
}

function checkScenarios({ seed }: { seed: number }, assertScenario: (scenario: Scenario) => void): void {
  fc.assert(fc.property(scenarioArbitrary, assertScenario), { seed, numRuns: RUNS_PER_PROPERTY });
}

function checkEveryState({ seed }: { seed: number }, assertState: (state: GameState) => void): void {
  checkScenarios({ seed }, (scenario) => playScenario(scenario).forEach(assertState));
}

function observeGame(state: GameState, viewerIndex: PairIndex): object {
  return { version: state.versions[viewerIndex], ...buildGameView(state, viewerIndex) };
}

describe('in random games', () => {
  it('reaches every phase, and every ending', () => {
    const views = fc
      .sample(scenarioArbitrary, { seed: 0, numRuns: RUNS_PER_PROPERTY })
      .flatMap((scenario) => playScenario(scenario))
      .map((state) => buildGameView(state, 0));

    const situations = views.map(({ phase, abandonReason, decision }) => abandonReason ?? decision?.outcome ?? phase);

    expect(new Set(situations)).toEqual(
      new Set([
        'waiting',
        'ready',
        'acting',
        'result',
        'talking',
        'pending',
        'matched',
        'not_matched',
        'not_joined',
        'disconnected',
        'left',
      ]),
    );
  });

  it('alternates the actors', () => {
    checkEveryState({ seed: 1 }, (state) => {
      const roles = PAIR_INDEXES.map((index) => buildGameView(state, index).role);
      deepStrictEqual(roles, [1, 3].includes(state.roundNumber) ? ['actor', 'guesser'] : ['guesser', 'actor']);
    });
  });

  it('gives both players 10 to 20 points for a correct guess, and otherwise 0', () => {
    checkEveryState({ seed: 2 }, (state) => {
      const { score, roundResults } = buildGameView(state, 0);
      deepStrictEqual(buildGameView(state, 1).score, score);
      ok(
        roundResults.every(({ outcome, points }) =>
          outcome === 'correct' ? points >= 10 && points <= 20 : points === 0,
        ),
      );
    });
  });

  it('never changes a game that is over', () => {
    checkScenarios({ seed: 3 }, (scenario) => {
      const states = playScenario(scenario);
      const finalState = states.find((state) => getStage(state) === 'over');
      if (finalState) deepStrictEqual(states.at(-1), finalState);
    });
  });

  it('shows the guesser no clue of a round that has not ended, and no spare clue', () => {
    checkEveryState({ seed: 4 }, (state) => {
      const json = JSON.stringify(buildGameView(state, getOtherIndex(getActorIndex(state.roundNumber)))).toLowerCase();
      const secretClues = state.rounds.flatMap(({ clue, spareClue, result }) =>
        result ? spareClue : [clue, spareClue],
      );
      deepStrictEqual(
        secretClues.filter(({ text }) => json.includes(text.toLowerCase())),
        [],
      );
    });
  });

  it.each(PAIR_INDEXES)(
    'shows player %i the same, short of a match, as if the other had never chosen',
    (viewerIndex) => {
      checkScenarios({ seed: 5 }, (scenario) => {
        const unmatchedStates = playScenario(scenario).filter(({ choices }) => choices.join() !== 'yes,yes');
        const statesWithoutChoice = playScenario(scenario, (command) =>
          command.type === 'choose' && command.playerIndex !== viewerIndex ? null : command,
        );
        deepStrictEqual(
          unmatchedStates.map((state) => observeGame(state, viewerIndex)),
          statesWithoutChoice.slice(0, unmatchedStates.length).map((state) => observeGame(state, viewerIndex)),
        );
      });
    },
  );
});

it('gives the same result whether deadlines are applied each second or once, late', () => {
  const createTime = (nowMs: number): GameTime => ({ nowMs, oldestHeartbeatMs: nowMs });
  const startedState = PAIR_INDEXES.reduce(
    (state, playerIndex) => transitionGame(state, { type: 'join', playerIndex }, createTime(0)),
    createGameState(ROUND_CLUES, null, 0),
  );
  let steppedState = startedState;
  for (let nowMs = 0; nowMs <= 340_000; nowMs += 1_000)
    steppedState = transitionGame(steppedState, null, createTime(nowMs));

  const lateState = transitionGame(startedState, null, createTime(340_000));

  expect(lateState).toMatchObject({ phase: 'deciding', phaseEndsAtMs: 362_000 });
  expect(buildGameView(lateState, 0)).toEqual(buildGameView(steppedState, 0));
});
