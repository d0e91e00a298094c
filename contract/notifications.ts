import { z } from 'zod';

import { idSchema } from './primitives';

export const notificationSchema = z.object({
  category: z.enum(['matches', 'messages', 'invites', 'rush']),
  title: z.string(),
  body: z.string(),
  /** The conversation that a tap opens, when the notification is about one. */
  conversationId: idSchema.nullable(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

export const notificationServerEvents = { 'notification:created': notificationSchema };
