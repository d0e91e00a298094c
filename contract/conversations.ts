import { z } from 'zod';

import { messageSchema } from './messages';
import { createPageSchema } from './pages';
import { idSchema, timestampSchema } from './primitives';
import { userSummarySchema } from './user-summaries';

const conversationSchema = z.object({
  id: idSchema,
  /** Only an `open` conversation takes messages and invites. */
  state: z.enum(['open', 'paused', 'partner_deleted']),
  partner: userSummarySchema,
  /** The viewer's own answer to Keep talking. The partner's answer is never sent. */
  isConsenting: z.boolean(),
  unreadCount: z.int(),
  lastMessage: messageSchema.nullable(),
  /** The time of the Match until there is a message. */
  lastMessageAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

/** Holds only what a report needs, and is the same after a block, an unmatch, a ban, a suspension or a lock. */
const endedConversationSchema = z.object({ id: idSchema, state: z.literal('ended'), partnerId: idSchema });

export const conversationDetailSchema = z.discriminatedUnion('state', [conversationSchema, endedConversationSchema]);
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

export const conversationPageSchema = createPageSchema(conversationSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const readPositionSchema = z.object({ sequence: z.int32().min(0) });

export const conversationServerEvents = { 'conversation:changed': z.object({ conversationId: idSchema }) };
