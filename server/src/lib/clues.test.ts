import { expect, it } from 'vitest';

import { type RatedClue, selectRoundClues } from './clues';

// Five clues a level, with the ids "1a" to "3e".
const catalog = new Map(
  ([1, 2, 3] as const).flatMap((difficulty) =>
    [...'abcde'].map((letter): [string, RatedClue] => [
      difficulty + letter,
      { text: difficulty + letter, category: 'Thing', difficulty },
    ]),
  ),
);

it.each([
  [0.1, ['1a', '1b', '2a', '2b']],
  [0.9, ['1e', '1d', '3e', '3d']],
])('with the random value %d, gives both players the same levels', (randomValue, expectedTexts) => {
  const rounds = selectRoundClues(catalog, [], 4, () => randomValue);

  expect(rounds.map(({ clue }) => clue.text)).toEqual(expectedTexts);
});

it('uses the last unseen clue first, then repeats in the given order', () => {
  const rounds = selectRoundClues(catalog, ['1d', 'removed', '1a', '1e', '1b'], 2, () => 0);

  expect(rounds.map(({ clue, spareClue }) => [clue.text, spareClue.text])).toEqual([
    ['1c', '1a'],
    ['1d', '1e'],
  ]);
});
