import { executeStatement, type Queryable, queryOneRow } from './database';
import type { GoldGrant } from '../lib/gold';

/** A transaction without a record counts as pending. */
export function getGoldGrant(db: Queryable, userId: string, providerRef: string): Promise<GoldGrant> {
  return queryOneRow<GoldGrant>(
    db,
    `SELECT coalesce(state, 'pending') AS state,
            coalesce(granted_seconds, 0) AS "grantedSeconds",
            gold_until AS "goldUntil"
     FROM users
     LEFT JOIN purchases ON provider_ref = $2
     WHERE users.id = $1`,
    [userId, providerRef],
  );
}

export async function saveGoldGrant(
  db: Queryable,
  purchase: { userId: string; providerRef: string; productId: string },
  grant: GoldGrant,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `WITH updated_user AS (UPDATE users SET gold_until = $6 WHERE id = $1)
     INSERT INTO purchases (user_id, provider_ref, product, state, granted_seconds, created_at)
     VALUES ($1, $2, $3, $4, $5, $7)
     ON CONFLICT (provider_ref) DO UPDATE SET state = excluded.state, granted_seconds = excluded.granted_seconds`,
    [
      purchase.userId,
      purchase.providerRef,
      purchase.productId,
      grant.state,
      grant.grantedSeconds,
      grant.goldUntil,
      now,
    ],
  );
}
