export const ADULT_AGE = 18;

/**
 * Returns the whole years from `dateOfBirth` to `today`, both `YYYY-MM-DD`. Comparing month and day
 * as text keeps time zones out, and puts a 29 February birthday on 1 March in common years.
 */
export function calculateAge(dateOfBirth: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dateOfBirth.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
