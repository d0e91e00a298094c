import { z } from 'zod';

export const blockedStatusSchema = z.enum(['underage_locked', 'suspended', 'banned']);
export type BlockedStatus = z.infer<typeof blockedStatusSchema>;

export const errorReplySchema = z.object({
  code: z.string(),
  /** Written for members: the app shows it as it is. */
  message: z.string(),
  /** Present when the account is locked, suspended or banned. */
  status: blockedStatusSchema.optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
