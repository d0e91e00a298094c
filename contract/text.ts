import { z } from 'zod';

// NUL and unpaired surrogates, which PostgreSQL cannot store.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Builds the schema of a trimmed text typed by a member. `label` starts each error message. */
export function createTextSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  const tooShortMessage =
    minLength === 1 ? `${label} can't be empty.` : `${label} needs at least ${minLength} characters.`;
  // Formatted on demand, because the first `toLocaleString` initializes Intl, which would delay the app's start.
  const formatTooLongMessage = (): string => `${label} can be up to ${maxLength.toLocaleString('en-US')} characters.`;
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), `${label} has a character that we can't save.`)
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine((text) => countCodePoints(text) <= maxLength, { error: formatTooLongMessage })
    .meta({ minLength, maxLength });
}
