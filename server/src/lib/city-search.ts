import { CITY_ALIASES } from './city-aliases';

// Each further word adds an index scan.
const MAX_QUERY_WORD_COUNT = 10;

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ə: 'e' }),
);

const WORD_REPLACEMENTS = new Map(
  Object.entries({ st: 'saint', sankt: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' }),
);

/** One way to read a query: the start of a city's name, then words of its region or country. */
export interface CitySearchTerm {
  namePrefix: string;
  /** A LIKE pattern for the result of `toSearchArea`. */
  areaPattern: string;
}

/** Splits `text` into lowercase words of letters and digits, without accents. */
function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’`ʻʼ]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter);
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function joinNameWords(words: string[]): string {
  return words.map((word) => WORD_REPLACEMENTS.get(word) ?? word).join('');
}

export function toSearchName(name: string): string {
  return joinNameWords(splitWords(name));
}

/** Puts a space before every word, so that a pattern can match the start of one. */
export function toSearchArea(areaNames: string[]): string {
  return ` ${areaNames.flatMap(splitWords).join(' ')}`;
}

/** Returns a term for each position at which the name could end, because a comma is optional. */
export function parseCityQuery(query: string): CitySearchTerm[] {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  return words.flatMap((lastNameWord, index) => {
    // The last word may be incomplete, so it counts as typed too: "st" also starts "Stockholm".
    const typedName = joinNameWords(words.slice(0, index)) + lastNameWord;
    const expandedName = CITY_ALIASES.get(typedName) ?? joinNameWords(words.slice(0, index + 1));
    const areaPattern = ['%', ...words.slice(index + 1).map((word) => ` ${word}%`)].join('');
    return [...new Set([typedName, expandedName])].map((namePrefix) => ({ namePrefix, areaPattern }));
  });
}
