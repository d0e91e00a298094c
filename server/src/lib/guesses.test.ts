import { expect, it } from 'vitest';

import { judgeGuess } from './guesses';

it.each([
  [' Titanic! ', 'Titanic'],
  ['TITANIC 🚢', 'Titanic'],
  ['ｔｉｔａｎｉｃ', 'Titanic'],
  ['spider man', 'Spider-Man'],
  ['Spiderman', 'Spider-Man'],
  ['pinata', 'Piñata'],
  ['pin\u0303ata', 'Piñata'],
  ['Rubik’s cube', "Rubik's Cube"],
  ['rubiks cube', "Rubik's Cube"],
  ['ice\u00a0cream.', 'Ice cream'],
])('accepts %j for %j', (guess, clue) => {
  expect(judgeGuess(guess, clue)).toBe('correct');
});

it.each([
  ['titanik', 'Titanic'],
  ['titnaic', 'Titanic'],
  ['titanc', 'Titanic'],
  ['tittanic', 'Titanic'],
  ['elefant', 'Elephant'],
  ['cats', 'Cat'],
  ['babies', 'Baby'],
  ['wolves', 'Wolf'],
  ['drum', 'Drums'],
  ['swim', 'Swimming'],
  ['dance', 'Dancing'],
  ['the titanic', 'Titanic'],
  ['a cat', 'Cat'],
  ['back to future', 'Back to the Future'],
])('calls %j close to %j', (guess, clue) => {
  expect(judgeGuess(guess, clue)).toBe('close');
});

it.each([
  ['   ', 'Cat'],
  ['?!…', 'Cat'],
  ['🐈', 'Cat'],
  ['the', 'Tea'],
  ['bat', 'Cat'],
  ['boat', 'Titanic'],
  ['spider', 'Spider-Man'],
  ['cat dog elephant', 'Dog'],
])('rejects %j for %j', (guess, clue) => {
  expect(judgeGuess(guess, clue)).toBe('wrong');
});
