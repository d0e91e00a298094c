import { notificationSettingsSchema } from '@charmade/contract/notifications';

import type { RoutePlugin } from './route-plugin';
import { getNotificationSettings, saveNotificationSettings } from '../services/notifications';

const response = { 200: notificationSettingsSchema };

export const notificationRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me/notification-settings',
    { schema: { summary: 'Returns which notifications the user wants.', response } },
    (request) => getNotificationSettings(context, request.userId),
  );

  app.put(
    '/me/notification-settings',
    { schema: { summary: 'Saves which notifications the user wants.', body: notificationSettingsSchema, response } },
    (request) => saveNotificationSettings(context, request.userId, request.body),
  );
};
