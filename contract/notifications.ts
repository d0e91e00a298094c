import { z } from 'zod';

import { idSchema } from './primitives';

/** Whether the user wants notifications of each category. */
export const notificationSettingsSchema = z.object({
  matches: z.boolean(),
  messages: z.boolean(),
  invites: z.boolean(),
  rush: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const notificationSchema = z.object({
  category: notificationSettingsSchema.keyof(),
  title: z.string(),
  body: z.string(),
  /** The conversation that a tap opens, when the notification is about one. */
  conversationId: idSchema.nullable(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

export const notificationServerEvents = { 'notification:created': notificationSchema };
