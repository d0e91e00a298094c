import { queryExists, type Queryable } from './database';

/** Whether the two are strangers who fit each other's preferences, and the recipient can take a Hello now. */
export function isAvailableForHello(db: Queryable, senderId: string, recipientId: string, now: Date): Promise<boolean> {
  return queryExists(
    db,
    `SELECT
     FROM profiles AS sender
     JOIN discovery_viewers AS sender_preferences ON sender_preferences.user_id = $1
     JOIN profiles AS recipient ON recipient.user_id = $2
     JOIN discovery_viewers AS recipient_preferences ON recipient_preferences.user_id = $2
     WHERE sender.user_id = $1 AND $1 <> $2
       AND fits_preferences(sender_preferences, recipient, $3)
       AND fits_preferences(recipient_preferences, sender, $3)
       AND recipient.is_open_to_hellos AND NOT recipient.is_paused AND NOT sender.is_paused
       AND EXISTS (SELECT FROM list_visible_users($1) WHERE id = $2)
       AND EXISTS (SELECT FROM online_users WHERE user_id = $2)
       AND NOT EXISTS (SELECT FROM active_participants WHERE user_id = $2 AND NOT is_deciding)
       AND NOT EXISTS (SELECT FROM matches
                       WHERE user_a = least($1, $2) AND user_b = greatest($1, $2) AND ended_at IS NULL)`,
    [senderId, recipientId, now],
  );
}

export function isDiscoveryPaused(db: Queryable, userId: string): Promise<boolean> {
  return queryExists(db, 'SELECT FROM profiles WHERE user_id = $1 AND is_paused', [userId]);
}
