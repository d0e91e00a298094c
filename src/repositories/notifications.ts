import { type NotificationSettings, notificationSettingsSchema } from '@charmade/contract/notifications';

import type { ApiClient } from '@/repositories/api-client';

export function getNotificationSettings(api: ApiClient): Promise<NotificationSettings> {
  return api.sendRequest('GET', '/me/notification-settings', notificationSettingsSchema);
}

export function saveNotificationSettings(
  api: ApiClient,
  settings: NotificationSettings,
): Promise<NotificationSettings> {
  return api.sendRequest('PUT', '/me/notification-settings', notificationSettingsSchema, { data: settings });
}
