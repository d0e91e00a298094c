import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const FREE_LIKES_PER_DAY = 50;

export const likeKindSchema = z.enum(['like', 'pass']);
export type LikeKind = z.infer<typeof likeKindSchema>;

export const likeRequestSchema = z.object({ kind: likeKindSchema });

export const likeReplySchema = z.object({ match: z.object({ id: idSchema, conversationId: idSchema }).nullable() });
export type LikeReply = z.infer<typeof likeReplySchema>;

export const likeAllowanceSchema = z.object({
  /** Null with Gold, which has no limit. */
  remainingCount: z.int().nullable(),
  /** The next midnight in the user's time zone. */
  resetsAt: timestampSchema,
  serverTime: timestampSchema,
});
export type LikeAllowance = z.infer<typeof likeAllowanceSchema>;
