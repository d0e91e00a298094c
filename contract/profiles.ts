import { z } from 'zod';

import { citySchema } from './cities';
import { interestSchema } from './interests';
import { photoSchema } from './photos';
import { idSchema } from './primitives';
import { createTextSchema } from './text';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 300;
export const MAX_INTEREST_COUNT = 10;
export const MAX_PHOTO_COUNT = 6;

const LINE_BREAK = /[\n\v\f\r\u2028\u2029]/;
// Anything but white space, zero-width characters and blank fillers.
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060\u2800\u3164]/;

function hasUniqueItems(items: string[]): boolean {
  return new Set(items).size === items.length;
}

export const genderSchema = z.enum(['woman', 'man', 'nonbinary'], 'Choose woman, man or nonbinary.');
export type Gender = z.infer<typeof genderSchema>;

export const profileInputSchema = z.object({
  displayName: createTextSchema('Your name', MIN_NAME_LENGTH, MAX_NAME_LENGTH)
    .refine((name) => !LINE_BREAK.test(name), 'Your name needs to fit on one line.')
    .refine((name) => VISIBLE_CHARACTER.test(name), "Your name can't be blank."),
  bio: createTextSchema('Your bio', 0, MAX_BIO_LENGTH),
  gender: genderSchema,
  cityId: z.int32('Pick your city from the list.'),
  interests: z
    .array(interestSchema)
    .max(MAX_INTEREST_COUNT, `Pick up to ${MAX_INTEREST_COUNT} interests.`)
    .refine(hasUniqueItems, 'Pick each interest once.'),
  photoIds: z
    .array(idSchema)
    .min(1, 'Add at least one photo.')
    .max(MAX_PHOTO_COUNT, `You can have up to ${MAX_PHOTO_COUNT} photos.`)
    .refine(hasUniqueItems, 'Use each photo once.'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

const availabilitySchema = z.object({ isPaused: z.boolean(), isOpenToHellos: z.boolean() });

/** An omitted field keeps its value. */
export const availabilityChangeSchema = availabilitySchema.partial();
export type AvailabilityChange = z.infer<typeof availabilityChangeSchema>;

export const ownProfileSchema = z.object({
  displayName: z.string(),
  bio: z.string(),
  gender: genderSchema,
  city: citySchema,
  interests: z.array(z.string()),
  photos: z.array(photoSchema),
  ...availabilitySchema.shape,
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;
