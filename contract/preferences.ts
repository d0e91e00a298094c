import { z } from 'zod';

import { ADULT_AGE } from './age';
import { genderSchema } from './profiles';

export const MIN_PREFERRED_AGE = ADULT_AGE;
export const MAX_PREFERRED_AGE = 99;
export const MIN_DISTANCE_KM = 5;
export const MAX_DISTANCE_KM = 300;

const AGE_MESSAGE = `Choose ages from ${MIN_PREFERRED_AGE} to ${MAX_PREFERRED_AGE}.`;
const DISTANCE_MESSAGE = `Choose a distance from ${MIN_DISTANCE_KM} to ${MAX_DISTANCE_KM} km.`;

const preferredAgeSchema = z.int(AGE_MESSAGE).min(MIN_PREFERRED_AGE).max(MAX_PREFERRED_AGE);

export const preferencesSchema = z
  .object({
    genders: z.array(genderSchema).min(1, "Choose who you'd like to meet.").max(genderSchema.options.length),
    ageMin: preferredAgeSchema,
    ageMax: preferredAgeSchema,
    maxKm: z.int(DISTANCE_MESSAGE).min(MIN_DISTANCE_KM).max(MAX_DISTANCE_KM),
  })
  .refine(({ ageMin, ageMax }) => ageMin <= ageMax, {
    path: ['ageMax'],
    message: "The oldest age can't be below the youngest.",
  });
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  genders: genderSchema.options,
  ageMin: MIN_PREFERRED_AGE,
  ageMax: MAX_PREFERRED_AGE,
  maxKm: 100,
};
