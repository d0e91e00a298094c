import type { NotificationSettings } from '@charmade/contract/notifications';

import { executeStatement, type Queryable, queryOptionalRow } from './database';

export function findNotificationSettings(db: Queryable, userId: string): Promise<NotificationSettings | null> {
  return queryOptionalRow<NotificationSettings>(
    db,
    'SELECT matches, messages, invites, rush FROM notification_settings WHERE user_id = $1',
    [userId],
  );
}

export async function upsertNotificationSettings(
  db: Queryable,
  userId: string,
  settings: NotificationSettings,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO notification_settings (user_id, matches, messages, invites, rush) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET matches = $2, messages = $3, invites = $4, rush = $5`,
    [userId, settings.matches, settings.messages, settings.invites, settings.rush],
  );
}
