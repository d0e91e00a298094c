import { expect, it } from 'vitest';

import { allClues, cluesById } from './clues';

const texts = allClues.map(({ text }) => text);

it('holds at least 400 clues', () => {
  expect(texts.length).toBeGreaterThanOrEqual(400);
});

it('holds Titanic', () => {
  expect(texts).toContain('Titanic');
});

it('holds no two clues that one guess would match', () => {
  expect(cluesById.size).toBe(allClues.length);
});

it.each([1, 2, 3])('holds at least 120 clues of difficulty %i', (difficulty) => {
  expect(allClues.filter((clue) => clue.difficulty === difficulty).length).toBeGreaterThanOrEqual(120);
});

it('uses only the known categories', () => {
  expect(new Set(allClues.map(({ category }) => category))).toEqual(
    new Set([
      'Action',
      'Animal',
      'Character',
      'Feeling',
      'Food and drink',
      'Job',
      'Movie',
      'Music',
      'Out and about',
      'Saying',
      'Sport and games',
      'Thing',
    ]),
  );
});

it.each([
  ['a digit or a symbol, which has a second spelling', /[^\p{L} ':-]/u],
  ['a leading article', /^(a|an|the) /i],
  ['a lowercase first letter', /^\p{Ll}/u],
  ['a stray space', /^ | {2}| $/],
  ['more than 24 characters', /.{25}/],
  ['more than 4 words', /(\S+ ){4}/],
])('holds no clue with %s', (_problem, pattern) => {
  expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});
