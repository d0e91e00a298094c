import { z } from 'zod';

import { createPageSchema } from './pages';
import { idSchema, timestampSchema } from './primitives';
import { userSummarySchema } from './user-summaries';

export const INVITE_SECONDS = 60;

export const inviteRequestSchema = z.union([
  z.object({ kind: z.literal('game'), conversationId: idSchema, origin: z.enum(['match', 'chat']).default('chat') }),
  z.object({ kind: z.literal('game'), helloId: idSchema }),
  z.object({ kind: z.literal('hello'), conversationId: idSchema }),
  z.object({ kind: z.literal('hello'), userId: idSchema }),
]);
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

/** An invite as one of its two users sees it. Every invite route replies with it. */
export const inviteSchema = z.object({
  id: idSchema,
  kind: z.enum(['game', 'hello']),
  state: z.enum(['pending', 'accepted', 'declined', 'expired', 'cancelled']),
  direction: z.enum(['sent', 'received']),
  partner: userSummarySchema,
  conversationId: idSchema.nullable(),
  /** The Hello in which a game invite was sent, or the Hello that an accepted invite started. */
  helloId: idSchema.nullable(),
  /** The game that an accepted invite started. */
  gameId: idSchema.nullable(),
  expiresAt: timestampSchema,
  serverTime: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePageSchema = createPageSchema(inviteSchema);

export type InviteAction = 'accept' | 'decline' | 'cancel';

export const inviteServerEvents = { 'invite:state': inviteSchema };
