import { describe, expect, it } from 'vitest';

import { getDateFieldOrder, isDateFieldComplete } from '@/lib/date-fields';

describe('getDateFieldOrder', () => {
  it.each([
    ['en-GB', ['day', 'month', 'year']],
    ['en-US', ['month', 'day', 'year']],
    ['ja-JP', ['year', 'month', 'day']],
    ['fa-IR', ['year', 'month', 'day']],
    ['th-TH', ['day', 'month', 'year']],
  ])('follows %s', (languageTag, expectedOrder) => {
    expect(getDateFieldOrder(languageTag)).toEqual(expectedOrder);
  });
});

describe('isDateFieldComplete', () => {
  it.each([
    ['day', '3', false],
    ['day', '3/', true],
    ['day', '4', true],
    ['day', '03', true],
    ['month', '/', false],
    ['month', '1', false],
    ['month', '2', true],
    ['year', '96', false],
    ['year', '1996', true],
  ] as const)('judges %s %j as %s', (name, text, expectedResult) => {
    expect(isDateFieldComplete(name, text)).toBe(expectedResult);
  });
});
