import { z } from 'zod';

import { citySchema } from './cities';
import { photoSchema } from './photos';

export const genderSchema = z.enum(['woman', 'man', 'nonbinary']);
export type Gender = z.infer<typeof genderSchema>;

export const ownProfileSchema = z.object({
  displayName: z.string(),
  bio: z.string(),
  gender: genderSchema,
  city: citySchema,
  interests: z.array(z.string()),
  photos: z.array(photoSchema),
  isPaused: z.boolean(),
  isOpenToHellos: z.boolean(),
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;
