import type { GamePhase } from '@charmade/contract/games';

import { executeStatement, type Queryable, queryRows } from './database';

export interface Heartbeat {
  userId: string;
  gameId: string;
  receivedAt: Date;
}

interface HeartbeatRow {
  /** Null unless the sender is active and plays in that game. */
  game: { phase: GamePhase; version: number } | null;
  partnerHeartbeatAt: Date | null;
}

/**
 * Returns one row for each heartbeat, in order. A heartbeat over `timeoutMs` after the last one is not
 * saved, so it cannot revive a dropped game. Locked rows are skipped, so a batch never waits or deadlocks.
 * The commit does not wait for the disk: after a database crash, `clampHeartbeats` replaces what was lost.
 */
export function saveHeartbeats(db: Queryable, heartbeats: Heartbeat[], timeoutMs: number): Promise<HeartbeatRow[]> {
  return queryRows<HeartbeatRow>(
    db,
    `WITH heartbeats AS (
       SELECT *, (SELECT status = 'active' FROM users WHERE id = user_id) AS is_active
       FROM unnest($1::uuid[], $2::uuid[], $3::timestamptz[])
         WITH ORDINALITY AS heartbeats (user_id, game_id, received_at, batch_index)
     ), timely AS (
       SELECT user_id, received_at FROM active_participants JOIN heartbeats USING (user_id, game_id)
       WHERE is_active
         AND received_at > last_heartbeat_at AND received_at <= last_heartbeat_at + $4 * interval '1 millisecond'
       FOR NO KEY UPDATE OF active_participants SKIP LOCKED
     ), saved AS (
       UPDATE active_participants SET last_heartbeat_at = received_at
       FROM (SELECT user_id, max(received_at) AS received_at FROM timely GROUP BY user_id) AS latest
       WHERE active_participants.user_id = latest.user_id
     )
     SELECT (SELECT json_build_object(
                      'phase', phase,
                      'version', state -> 'versions' -> (CASE heartbeats.user_id WHEN player_a THEN 0 ELSE 1 END))
             FROM games
             WHERE id = heartbeats.game_id AND heartbeats.user_id IN (player_a, player_b) AND is_active) AS game,
            (SELECT partner.last_heartbeat_at
             FROM active_participants AS sender
             JOIN active_participants AS partner ON partner.user_id = sender.partner_id
             WHERE sender.user_id = heartbeats.user_id) AS "partnerHeartbeatAt"
     FROM heartbeats, set_config('synchronous_commit', 'off', true)
     ORDER BY batch_index`,
    [
      heartbeats.map(({ userId }) => userId),
      heartbeats.map(({ gameId }) => gameId),
      heartbeats.map(({ receivedAt }) => receivedAt),
      timeoutMs,
    ],
  );
}

/** Moves each last heartbeat that precedes `earliestTime` forward to that time. */
export async function clampHeartbeats(db: Queryable, earliestTime: Date): Promise<void> {
  await executeStatement(
    db,
    `UPDATE active_participants SET last_heartbeat_at = $1
     WHERE user_id IN (SELECT user_id FROM active_participants WHERE last_heartbeat_at < $1 FOR NO KEY UPDATE SKIP LOCKED)`,
    [earliestTime],
  );
}
