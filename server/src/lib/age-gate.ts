import { ADULT_AGE, calculateAge, findDateOfBirthError, splitIsoDate } from '@charmade/contract/age';
import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns';

import { ApiError } from './api-error';

// Newer versions of Intl also accept an offset such as +23:00, which would move "today" further than any real zone.
const UTC_OFFSET = /^[^a-z]/i;

/** Returns the canonical spelling of an IANA time zone, or throws a 400 that names `name`. */
export function resolveTimeZone(name: string): string {
  const message = `We don't know the time zone "${name}". Check your phone's date and time settings.`;
  const refusal = new ApiError(400, 'unknown_time_zone', message);
  if (UTC_OFFSET.test(name)) throw refusal;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    throw refusal;
  }
}

/** Returns the start of a minor's 18th birthday in `timeZone`, and null for an adult. Throws a 400 for a typing error. */
export function calculateAgeLockExpiry(dateOfBirth: string, timeZone: string, now: Date): Date | null {
  const today = formatISO(new TZDate(now, timeZone), { representation: 'date' });
  const fields = splitIsoDate(dateOfBirth);
  const error = findDateOfBirthError(fields, today);
  if (error) throw new ApiError(400, 'invalid_date_of_birth', error.message);
  if (calculateAge(dateOfBirth, today) >= ADULT_AGE) return null;

  // In a common year, 29 February overflows to 1 March.
  const birthday = new TZDate(Number(fields.year) + ADULT_AGE, Number(fields.month) - 1, Number(fields.day), timeZone);
  return new Date(birthday.getTime());
}
