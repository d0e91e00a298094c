import { z } from 'zod';

import { blockedStatusSchema } from './errors';
import { preferencesSchema } from './preferences';
import { idSchema, timestampSchema } from './primitives';
import { ownProfileSchema } from './profiles';

const accountStatusSchema = z.enum(['active', ...blockedStatusSchema.options, 'deleted']);
export type AccountStatus = z.infer<typeof accountStatusSchema>;

/** The signed-in user's own account: the reply of `GET /me`. */
export const accountSchema = z.object({
  id: idSchema,
  status: accountStatusSchema,
  dateOfBirth: z.iso.date().nullable(),
  profile: ownProfileSchema.nullable(),
  preferences: preferencesSchema.nullable(),
  /** Null without Gold, and once it has lapsed. */
  goldUntil: timestampSchema.nullable(),
  activeGameId: idSchema.nullable(),
  activeHelloId: idSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const supportContactSchema = z.object({ email: z.string() });
