import { z } from 'zod';

const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: z.string() }),
  z.object({
    kind: z.literal('photo'),
    localPhoto: z.object({ uri: z.string(), width: z.number(), height: z.number() }),
    /** Set once the photo is uploaded, so a retry does not upload it again. */
    photoId: z.string().optional(),
  }),
]);

/** A message in the outbox, which the server has not acknowledged. */
export const pendingMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  content: contentSchema,
  createdAt: z.string(),
  state: z.enum(['sending', 'failed']),
  /** Why a failed message was not sent, in words for the member. */
  errorMessage: z.string().optional(),
});
export type PendingMessage = z.infer<typeof pendingMessageSchema>;
