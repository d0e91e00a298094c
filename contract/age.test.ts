import { describe, expect, it } from 'vitest';

import { calculateAge, findDateOfBirthError, formatDateOfBirth, joinDateFields } from './age';

const TODAY = '2026-06-15';

describe('calculateAge', () => {
  it.each([
    ['2008-06-15', '2026-06-15', 18],
    ['2008-06-16', '2026-06-15', 17],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
    ['2008-02-29', '2028-02-29', 20],
  ])('counts from %s to %s as %i', (dateOfBirth, today, expectedAge) => {
    expect(calculateAge(dateOfBirth, today)).toBe(expectedAge);
  });
});

describe('findDateOfBirthError', () => {
  it.each([
    ['3', '7', '1996'],
    ['29', '2', '2000'],
    ['16', '06', '2008'],
    ['15', '06', '2021'],
    ['16', '06', '1905'],
  ])('accepts day %s, month %s, year %s', (day, month, year) => {
    expect(findDateOfBirthError({ day, month, year }, TODAY)).toBeNull();
  });

  it.each([
    ['', '7', '1996', 'day', 'Enter the day you were born.'],
    ['3', '', '1996', 'month', 'Enter the month you were born.'],
    ['3', '7', '96', 'year', 'Enter all four digits of the year.'],
    ['0', '7', '1996', 'day', "The day can't be 0."],
    ['3', '0', '1996', 'month', 'The month is a number from 1 to 12.'],
    ['3', '14', '1996', 'month', 'The month is a number from 1 to 12.'],
    ['31', '4', '1996', 'day', 'April has 30 days.'],
    ['29', '2', '1997', 'day', 'February 1997 has 28 days.'],
    ['16', '6', '2026', 'year', 'That date is in the future. Check the year.'],
    ['16', '6', '2021', 'year', 'That date is very recent. Check the year.'],
    ['15', '6', '1905', 'year', 'That date is over 120 years ago. Check the year.'],
    ['3', '7', '0096', 'year', 'That date is over 120 years ago. Check the year.'],
  ])('names the cause for day %j, month %j, year %j', (day, month, year, field, message) => {
    expect(findDateOfBirthError({ day, month, year }, TODAY)).toEqual({ field, message });
  });
});

it('pads a one-digit day and month', () => {
  expect(joinDateFields({ day: '3', month: '7', year: '1996' })).toBe('1996-07-03');
});

it('spells out a date of birth', () => {
  expect(formatDateOfBirth('1996-03-04')).toBe('4 March 1996');
});
