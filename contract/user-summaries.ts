import { z } from 'zod';

import { idSchema } from './primitives';

/** What a game, an invite, a Match or a conversation shows of another user. */
export const userSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  thumbnailUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;
