import { z } from 'zod';

import { messageBodySchema, messageSchema } from './messages';
import { emptyReplySchema, idSchema, timestampSchema } from './primitives';
import { choiceSchema, decisionSchema } from './private-choices';
import { userSummarySchema } from './user-summaries';

export const HELLO_SECONDS = 180;

export const helloSnapshotSchema = z.object({
  helloId: idSchema,
  /** Increases with each change that this viewer can see. */
  version: z.int(),
  state: z.enum(['active', 'deciding', 'matched', 'closed']),
  /** Null once the Hello is `matched` or `closed`. */
  stateEndsAt: timestampSchema.nullable(),
  serverTime: timestampSchema,
  partnerId: idSchema,
  /** Null after any early end, so that leaving, a block and a ban look alike, and whenever the partner is hidden. */
  partner: userSummarySchema.nullable(),
  /** Null while `active`, and after an early end. */
  decision: decisionSchema.nullable(),
  /** The pair's conversation, when they have one. */
  conversationId: idSchema.nullable(),
  /** The game that replaced this Hello. */
  gameId: idSchema.nullable(),
});
export type HelloSnapshot = z.infer<typeof helloSnapshotSchema>;

export const helloAvailabilitySchema = z.object({ isAvailable: z.boolean() });

const helloPayloadSchema = z.object({ helloId: idSchema });

const newHelloMessageSchema = helloPayloadSchema.extend({ id: idSchema, body: messageBodySchema });
export type NewHelloMessage = z.infer<typeof newHelloMessageSchema>;

export const helloClientEvents = {
  'hello:send-message': { payload: newHelloMessageSchema, reply: z.object({ sentMessage: messageSchema }) },
  'hello:submit-choice': { payload: helloPayloadSchema.extend({ choice: choiceSchema }), reply: emptyReplySchema },
  'hello:leave': { payload: helloPayloadSchema, reply: emptyReplySchema },
};

export const helloServerEvents = {
  'hello:state': helloSnapshotSchema,
  'hello:message': messageSchema.extend({ helloId: idSchema }),
};
