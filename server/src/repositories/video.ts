import { type Queryable, queryOptionalRow } from './database';

/** Returns null unless `userId` is a player of `gameId` and its video has not ended. */
export async function findVideoPartnerId(db: Queryable, userId: string, gameId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ partnerId: string }>(
    db,
    `SELECT partner_id AS "partnerId"
     FROM active_participants
     WHERE user_id = $1 AND game_id = $2 AND NOT is_deciding`,
    [userId, gameId],
  );
  return row?.partnerId ?? null;
}
