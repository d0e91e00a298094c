import type { DateFields } from '@charmade/contract/age';
import { extractDigits } from '@charmade/contract/digits';

export type DateFieldName = keyof DateFields;

export const DATE_FIELD_LENGTHS: Record<DateFieldName, number> = { day: 2, month: 2, year: 4 };

// The highest first digit that a second digit can follow.
const MAX_LEADING_DIGITS: Record<DateFieldName, number> = { day: 3, month: 1, year: 9 };

const SAMPLE_DATE = new Date(1999, 10, 22, 12);
const SAMPLE_DIGITS: DateFields = { day: '22', month: '11', year: '99' };

/** Returns the fields in the order in which the locale `languageTag` writes a date. */
export function getDateFieldOrder(languageTag: string): DateFieldName[] {
  const options = { calendar: 'gregory', day: '2-digit', month: '2-digit', year: 'numeric' } as const;
  const digits = extractDigits(SAMPLE_DATE.toLocaleDateString(languageTag, options));
  const getIndex = (name: DateFieldName): number => digits.indexOf(SAMPLE_DIGITS[name]);
  const names: DateFieldName[] = ['day', 'month', 'year'];
  return names.sort((first, second) => getIndex(first) - getIndex(second));
}

/** True when no further digit can follow `text`, or when a separator has ended it. */
export function isDateFieldComplete(name: DateFieldName, text: string): boolean {
  const digits = extractDigits(text);
  if (!digits) return false;
  return text.length === DATE_FIELD_LENGTHS[name] || Number(digits[0]) > MAX_LEADING_DIGITS[name];
}
