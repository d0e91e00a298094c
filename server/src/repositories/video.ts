import { type Queryable, queryOptionalRow } from './database';

export interface VideoPlayer {
  partnerId: string;
  hasJoined: boolean;
}

/** Returns null unless `userId` is a player of `gameId` and its video has not ended. */
export function findVideoPlayer(db: Queryable, userId: string, gameId: string): Promise<VideoPlayer | null> {
  return queryOptionalRow<VideoPlayer>(
    db,
    `SELECT partner_id AS "partnerId", state -> 'hasJoined' -> (user_id = player_b)::int AS "hasJoined"
     FROM active_participants
     JOIN games ON games.id = game_id
     WHERE user_id = $1 AND game_id = $2 AND NOT is_deciding`,
    [userId, gameId],
  );
}
