import type { AppNotification, NotificationSettings } from '@charmade/contract/notifications';

import type { ServiceContext } from './context';
import { createUnauthorizedError } from '../lib/access';
import { findNotificationSettings, upsertNotificationSettings } from '../repositories/notifications';

const DEFAULT_SETTINGS: NotificationSettings = { matches: true, messages: true, invites: true, rush: true };

/** The app applies the user's settings, which saves a query for each notification. */
export function sendNotification(context: ServiceContext, userId: string, notification: AppNotification): void {
  context.emitter.emitToUser(userId, 'notification:created', notification);
}

export async function getNotificationSettings(context: ServiceContext, userId: string): Promise<NotificationSettings> {
  return (await findNotificationSettings(context.pool, userId)) ?? DEFAULT_SETTINGS;
}

export async function saveNotificationSettings(
  context: ServiceContext,
  userId: string,
  settings: NotificationSettings,
): Promise<NotificationSettings> {
  const isSaved = await upsertNotificationSettings(context.pool, userId, settings);
  if (!isSaved) throw createUnauthorizedError();
  return settings;
}
