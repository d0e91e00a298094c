import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import { z } from 'zod';

import { ApiError } from '../lib/api-error';
import { MAX_DATE_SECONDS, MIN_DATE_SECONDS } from '../lib/rush-sessions';
import type { RushSessionInput } from '../services/rush-schedule';

/** The value format of a `datetime-local` input. */
const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";
const TIME_ZONES = [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])];
const DATE_LENGTH_MESSAGE = `A date must last from ${MIN_DATE_SECONDS} to ${MAX_DATE_SECONDS} seconds.`;

export const FORM_OPTIONS = {
  timeZones: TIME_ZONES,
  minDateSeconds: MIN_DATE_SECONDS,
  maxDateSeconds: MAX_DATE_SECONDS,
};

export const rushFormSchema = z.object({
  startsAt: z.string('Enter the start time.'),
  endsAt: z.string('Enter the end time.'),
  timeZone: z.enum(TIME_ZONES, 'Choose a time zone from the list.'),
  dateSeconds: z.coerce
    .number(DATE_LENGTH_MESSAGE)
    .int(DATE_LENGTH_MESSAGE)
    .min(MIN_DATE_SECONDS, DATE_LENGTH_MESSAGE)
    .max(MAX_DATE_SECONDS, DATE_LENGTH_MESSAGE),
});
type RushForm = z.infer<typeof rushFormSchema>;

function formatLocalTime(time: Date, timeZone: string): string {
  return format(time, LOCAL_TIME_FORMAT, { in: tz(timeZone) });
}

function parseLocalTime(text: string, timeZone: string, fieldName: string): Date {
  const time = new Date(parse(text, LOCAL_TIME_FORMAT, 0, { in: tz(timeZone) }).getTime());
  if (!isValid(time)) throw new ApiError(400, 'invalid_times', `The ${fieldName} needs a real date and time.`);
  if (formatLocalTime(time, timeZone) !== text) {
    throw new ApiError(
      400,
      'invalid_times',
      `The ${fieldName} doesn't exist in ${timeZone}. Do the clocks change then?`,
    );
  }
  return time;
}

export function parseRushForm(form: RushForm): RushSessionInput {
  return {
    ...form,
    startsAt: parseLocalTime(form.startsAt, form.timeZone, 'start time'),
    endsAt: parseLocalTime(form.endsAt, form.timeZone, 'end time'),
  };
}

export function toRushForm({ startsAt, endsAt, timeZone, dateSeconds }: RushSessionInput): RushForm {
  return {
    startsAt: formatLocalTime(startsAt, timeZone),
    endsAt: formatLocalTime(endsAt, timeZone),
    timeZone,
    dateSeconds,
  };
}
