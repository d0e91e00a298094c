import { z } from 'zod';

import { likeKindSchema } from './likes';
import { createPageSchema } from './pages';
import { photoSchema } from './photos';
import { idSchema } from './primitives';
import { genderSchema } from './profiles';

/** All that a user may know of another user's profile. */
const candidateSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  age: z.int(),
  bio: z.string(),
  gender: genderSchema,
  cityName: z.string(),
  /** Between the two city centres, rounded. */
  distanceKm: z.int(),
  interests: z.array(z.string()),
  photos: z.array(photoSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidatePageSchema = createPageSchema(candidateSchema);

/** A full profile, with the viewer's relation to its owner. */
export const userProfileSchema = candidateSchema.extend({
  ownLikeKind: likeKindSchema.nullable(),
  /** Set while the two users have a Match. */
  conversationId: idSchema.nullable(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** What would give candidates to a viewer who has none. */
export const discoverySuggestionsSchema = z.object({
  /** The lowest round `maxKm` that has a candidate, or null when none has. */
  suggestedKm: z.int().nullable(),
  hasPassedCandidates: z.boolean(),
});
export type DiscoverySuggestions = z.infer<typeof discoverySuggestionsSchema>;
