import { type Queryable, queryRows } from './database';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';

/** Lists the pairs in `scope` that have a private choice open and no Match. */
export async function listDecidingStrangers(db: Queryable, { userId, partnerId }: PairScope): Promise<Pair<string>[]> {
  const rows = await queryRows<{ userIds: Pair<string> }>(
    db,
    `SELECT ARRAY[user_a, user_b] AS "userIds"
     FROM deciding_pairs AS pairs
     WHERE $1 IN (user_a, user_b) AND ($2::uuid IS NULL OR $2 IN (user_a, user_b))
       AND NOT EXISTS (SELECT FROM matches
                       WHERE user_a = least(pairs.user_a, pairs.user_b) AND user_b = greatest(pairs.user_a, pairs.user_b)
                         AND ended_at IS NULL)`,
    [userId, partnerId],
  );
  return rows.map(({ userIds }) => userIds);
}
