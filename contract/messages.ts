import { z } from 'zod';

import { createPageSchema } from './pages';
import { photoSchema } from './photos';
import { emptyReplySchema, idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';

const MAX_MESSAGE_LENGTH = 2_000;
export const MAX_MESSAGES_PER_SECOND = 5;

export const messageBodySchema = createTextSchema('A message', 1, MAX_MESSAGE_LENGTH);

const systemEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('game_score'), score: z.int(), maxScore: z.int() }),
  z.object({ type: z.literal('missed_invite'), inviteKind: z.enum(['game', 'hello']), inviterId: idSchema }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

export const messageSchema = z.object({
  id: idSchema,
  /** Counts from 1 without gaps, in the order in which the server stored the messages. */
  sequence: z.int(),
  /** Null for a system message that neither member caused. */
  senderId: idSchema.nullable(),
  kind: z.enum(['text', 'photo', 'system']),
  body: z.string().nullable(),
  /** Null in a photo message once its photo has been deleted. */
  photo: photoSchema.nullable(),
  systemEvent: systemEventSchema.nullable(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** Newest first. */
export const messagePageSchema = createPageSchema(messageSchema);

const newMessageSchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, conversationId: idSchema, kind: z.literal('text'), body: messageBodySchema }),
  z.object({ id: idSchema, conversationId: idSchema, kind: z.literal('photo'), photoId: idSchema }),
]);
export type NewMessage = z.infer<typeof newMessageSchema>;

const typingSchema = z.object({ conversationId: idSchema });

export const messageClientEvents = {
  'message:send': { payload: newMessageSchema, reply: emptyReplySchema },
  'message:typing': { payload: typingSchema, reply: emptyReplySchema },
};

export const messageServerEvents = {
  'message:created': messageSchema.extend({ conversationId: idSchema }),
  'message:typing': typingSchema,
};
