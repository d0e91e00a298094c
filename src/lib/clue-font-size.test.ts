import { expect, it } from 'vitest';

import { calculateClueFontSize } from './clue-font-size';

it.each([
  ['keeps a short clue at full size', 'Penguin', 56],
  ['shrinks a longer clue to one line', 'Ironing board', 36],
  ['lets a long clue wrap at a readable size', 'Rock paper scissors', 34],
  ['shrinks further so that no word breaks', 'Procrastination', 32],
])('%s', (_title, clueText, expectedSize) => {
  expect(calculateClueFontSize(clueText, 288, 56)).toBe(expectedSize);
});
