import { type Queryable, queryOneRow } from './database';

/** True when both accounts are active and no block or unmatch separates them. Call it after `lockUsers`. */
export async function canSeeEachOther(db: Queryable, userId: string, otherUserId: string): Promise<boolean> {
  const row = await queryOneRow<{ canSee: boolean }>(
    db,
    `SELECT EXISTS (SELECT FROM list_visible_users($1) WHERE id = $2)
        AND EXISTS (SELECT FROM users WHERE id = $1 AND status = 'active') AS "canSee"`,
    [userId, otherUserId],
  );
  return row.canSee;
}
