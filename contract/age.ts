import { z } from 'zod';

export const ADULT_AGE = 18;

// An age outside this range is a typing error, so it neither admits nor locks anyone.
const MIN_PLAUSIBLE_AGE = 5;
const MAX_PLAUSIBLE_AGE = 120;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const dateOfBirthSubmissionSchema = z.object({
  dateOfBirth: z.string().regex(/^\d{4}-\d{2}-\d{2}$/, 'Write the date of birth as YYYY-MM-DD.'),
  /** The IANA name of the zone in which "today" is taken. */
  timeZone: z.string().min(1).max(64),
  installationId: z.string().min(1).max(128).optional(),
});
export type DateOfBirthSubmission = z.infer<typeof dateOfBirthSubmissionSchema>;

/** The digits of each part of a date, as typed. */
export interface DateFields {
  day: string;
  month: string;
  year: string;
}

interface DateFieldError {
  field: keyof DateFields;
  message: string;
}

/**
 * Returns the whole years from `dateOfBirth` to `today`, both `YYYY-MM-DD`. Comparing month and day
 * as text keeps time zones out, and puts a 29 February birthday on 1 March in common years.
 */
export function calculateAge(dateOfBirth: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dateOfBirth.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

export function splitIsoDate(isoDate: string): DateFields {
  return { year: isoDate.slice(0, 4), month: isoDate.slice(5, 7), day: isoDate.slice(8) };
}

export function joinDateFields({ day, month, year }: DateFields): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Formats `1996-03-14` as "14 March 1996". */
export function formatDateOfBirth(dateOfBirth: string): string {
  const { day, month, year } = splitIsoDate(dateOfBirth);
  return `${Number(day)} ${MONTH_NAMES[Number(month) - 1]} ${year}`;
}

function findCalendarError({ day, month, year }: DateFields): DateFieldError | null {
  if (!day) return { field: 'day', message: 'Enter the day you were born.' };
  if (!month) return { field: 'month', message: 'Enter the month you were born.' };
  if (year.length !== 4) return { field: 'year', message: 'Enter all four digits of the year.' };

  const monthName = MONTH_NAMES[Number(month) - 1];
  if (!monthName) return { field: 'month', message: 'The month is a number from 1 to 12.' };
  if (Number(day) === 0) return { field: 'day', message: "The day can't be 0." };

  // Day 0 of the next month is the last day of this one.
  const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  const monthLabel = monthName === 'February' ? `February ${year}` : monthName;
  return Number(day) > dayCount ? { field: 'day', message: `${monthLabel} has ${dayCount} days.` } : null;
}

function findAgeError(age: number): DateFieldError | null {
  if (age < 0) return { field: 'year', message: 'That date is in the future. Check the year.' };
  if (age < MIN_PLAUSIBLE_AGE) return { field: 'year', message: 'That date is very recent. Check the year.' };
  if (age > MAX_PLAUSIBLE_AGE) {
    return { field: 'year', message: `That date is over ${MAX_PLAUSIBLE_AGE} years ago. Check the year.` };
  }
  return null;
}

/** Returns the first typing error in a date of birth. No message hints at which dates pass the gate. */
export function findDateOfBirthError(fields: DateFields, today: string): DateFieldError | null {
  return findCalendarError(fields) ?? findAgeError(calculateAge(joinDateFields(fields), today));
}
