import type { NotificationSettings } from '@charmade/contract/notifications';

import { executeStatement, type Queryable, queryOptionalRow } from './database';

export function findNotificationSettings(db: Queryable, userId: string): Promise<NotificationSettings | null> {
  return queryOptionalRow<NotificationSettings>(
    db,
    'SELECT matches, messages, invites, rush FROM notification_settings WHERE user_id = $1',
    [userId],
  );
}

/** Waits for a concurrent deletion of the user. Stores nothing and returns false when the user is deleted. */
export async function upsertNotificationSettings(
  db: Queryable,
  userId: string,
  settings: NotificationSettings,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO notification_settings (user_id, matches, messages, invites, rush)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1 AND status <> 'deleted' FOR SHARE
     ON CONFLICT (user_id) DO UPDATE SET matches = $2, messages = $3, invites = $4, rush = $5`,
    [userId, settings.matches, settings.messages, settings.invites, settings.rush],
  );
  return rowCount > 0;
}
