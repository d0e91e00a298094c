export type GuessVerdict = 'correct' | 'close' | 'wrong';

const ARTICLES = new Set(['a', 'an', 'the']);
const LETTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

/** Reduces `text` to lowercase letters and digits without accents. */
export function normalizeGuess(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listSignificantWords(text: string): string[] {
  const words = text.split(/\s+/).map(normalizeGuess);
  return words.filter((word) => !ARTICLES.has(word));
}

/** Maps a word's plural and "-ing" forms to one stem, such as "puppies" and "puppy", or "swimming" and "swim". */
function getStem(word: string): string {
  return word
    .replace(/(?<=.{3})(ing|es|s|e)$/, '')
    .replace(/y$/, 'i')
    .replace(/v$/, 'f')
    .replace(/(.)\1$/, '$1');
}

/** An edit inserts, deletes or replaces one character, or transposes two adjacent ones. */
function isWithinEditDistance(source: string, target: string, maxDistance: number): boolean {
  if (source === target) return true;
  if (maxDistance === 0) return false;
  if (source[0] === target[0]) return isWithinEditDistance(source.slice(1), target.slice(1), maxDistance);
  const editedSources = [
    target.charAt(0) + source,
    source.slice(1),
    target.charAt(0) + source.slice(1),
    source.charAt(1) + source.charAt(0) + source.slice(2),
  ];
  return editedSources.some((editedSource) => isWithinEditDistance(editedSource, target, maxDistance - 1));
}

function isNearMiss(guessText: string, clueText: string): boolean {
  const guessWords = listSignificantWords(guessText);
  const clueWords = listSignificantWords(clueText);
  if (guessWords.map(getStem).join('') === clueWords.map(getStem).join('')) return true;

  const clueLetters = clueWords.join('');
  const maxTypoCount = Math.min(Math.floor(clueLetters.length / LETTERS_PER_TYPO), MAX_TYPO_COUNT);
  return isWithinEditDistance(guessWords.join(''), clueLetters, maxTypoCount);
}

export function judgeGuess(guessText: string, clueText: string): GuessVerdict {
  if (normalizeGuess(guessText) === normalizeGuess(clueText)) return 'correct';
  return isNearMiss(guessText, clueText) ? 'close' : 'wrong';
}
