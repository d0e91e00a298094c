import type { Match, MatchSource } from '@charmade/contract/matches';

import { executeStatement, type Queryable, queryOptionalRow, queryRows } from './database';
import type { UserSummaryRow } from './user-summaries';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';

export type MatchIds = Pick<Match, 'id' | 'conversationId'>;

export interface MatchRow extends Omit<Match, 'partner'> {
  partner: UserSummaryRow;
}

/** The current Matches of the viewer `$1`, each with its partner. */
const SELECT_VIEWER_MATCHES = `
  SELECT matches.id, conversations.id AS "conversationId", matches.source,
         json_build_object('id', users.id, 'displayName', display_name, 'photoId', photo_ids[1]) AS partner
  FROM matches
  JOIN conversations ON conversations.match_id = matches.id
  JOIN list_visible_users($1) AS users ON users.id = CASE $1 WHEN user_a THEN user_b WHEN user_b THEN user_a END
  JOIN profiles ON profiles.user_id = users.id
  WHERE matches.ended_at IS NULL`;

export function findMatchRow(db: Queryable, viewerId: string, matchId: string): Promise<MatchRow | null> {
  return queryOptionalRow<MatchRow>(db, `${SELECT_VIEWER_MATCHES} AND matches.id = $2`, [viewerId, matchId]);
}

export function listUnseenMatchRows(db: Queryable, viewerId: string, limit: number): Promise<MatchRow[]> {
  return queryRows<MatchRow>(
    db,
    `${SELECT_VIEWER_MATCHES} AND matches.id IN (SELECT match_id FROM unseen_matches WHERE user_id = $1)
     ORDER BY matches.created_at, matches.id
     LIMIT $2`,
    [viewerId, limit],
  );
}

/** Returns the pair's Match, unless it has ended. */
export function findPairMatch(db: Queryable, userIds: Pair<string>): Promise<MatchIds | null> {
  return queryOptionalRow<MatchIds>(
    db,
    `SELECT matches.id, conversations.id AS "conversationId"
     FROM matches
     JOIN conversations ON conversations.match_id = matches.id
     WHERE user_a = $1 AND user_b = $2 AND matches.ended_at IS NULL`,
    userIds.toSorted(),
  );
}

export async function insertMatch(
  db: Queryable,
  matchId: string,
  userIds: Pair<string>,
  source: MatchSource,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO matches (id, user_a, user_b, source, created_at) VALUES ($1, $2, $3, $4, $5)',
    [matchId, ...userIds.toSorted(), source, now],
  );
}

export function markMatchesEnded(
  db: Queryable,
  { userId, partnerId }: PairScope,
  now: Date,
): Promise<{ id: string; partnerId: string }[]> {
  return queryRows(
    db,
    `UPDATE matches SET ended_at = $3
     WHERE ended_at IS NULL AND $1 IN (user_a, user_b) AND ($2::uuid IS NULL OR $2 IN (user_a, user_b))
     RETURNING id, CASE $1 WHEN user_a THEN user_b ELSE user_a END AS "partnerId"`,
    [userId, partnerId, now],
  );
}

export async function endMatchesWithDeletedUsers(db: Queryable, userId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    `UPDATE matches SET ended_at = $2
     WHERE ended_at IS NULL AND $1 IN (user_a, user_b)
       AND (SELECT status FROM users WHERE id = CASE $1 WHEN user_a THEN user_b ELSE user_a END) = 'deleted'`,
    [userId, now],
  );
}

/** Deletes up to `limit` Matches with their conversations and messages. Returns the ids of the photos in those. */
export async function deleteMatchesEndedBefore(db: Queryable, cutoff: Date, limit: number): Promise<string[]> {
  const rows = await queryRows<{ photoId: string }>(
    db,
    `WITH deleted_matches AS (
       DELETE FROM matches
       WHERE id = ANY(ARRAY(SELECT id FROM matches WHERE ended_at <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED))
       RETURNING id
     )
     SELECT photo_id AS "photoId"
     FROM deleted_matches
     JOIN conversations ON match_id = deleted_matches.id
     JOIN messages ON conversation_id = conversations.id
     WHERE photo_id IS NOT NULL`,
    [cutoff, limit],
  );
  return rows.map(({ photoId }) => photoId);
}

export async function insertUnseenMatch(db: Queryable, matchId: string, userIds: string[]): Promise<void> {
  await executeStatement(db, 'INSERT INTO unseen_matches (match_id, user_id) SELECT $1, unnest($2::uuid[])', [
    matchId,
    userIds,
  ]);
}

export async function deleteUnseenMatch(db: Queryable, userId: string, matchId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM unseen_matches WHERE user_id = $1 AND match_id = $2', [userId, matchId]);
}
