import { type Queryable, queryOneRow, queryOptionalRow } from './database';

interface SparkRow {
  id: string;
  sequenceNumber: number;
  senderId: string;
  displayName: string;
  age: number;
  photoId: string | null;
}

interface SparkList {
  hasGold: boolean;
  totalCount: number;
  rows: SparkRow[];
}

/** Reads the count and the rows in one statement, so that they describe the same moment. */
export function getSparkList(
  db: Queryable,
  viewerId: string,
  now: Date,
  { limit, beforeSequenceNumber }: { limit: number; beforeSequenceNumber: number },
): Promise<SparkList> {
  return queryOneRow<SparkList>(
    db,
    `WITH sparks AS MATERIALIZED (SELECT id, from_id, sequence_number FROM list_sparks($1)),
     page AS (
       SELECT id, newest.sequence_number AS "sequenceNumber", from_id AS "senderId", display_name AS "displayName",
              calculate_profile_age(date_of_birth, $2) AS age, photo_ids[1] AS "photoId"
       FROM (SELECT * FROM sparks WHERE sequence_number < $3 ORDER BY sequence_number DESC LIMIT $4) AS newest
       JOIN profiles ON profiles.user_id = newest.from_id
     )
     SELECT (gold_until > $2) IS TRUE AS "hasGold",
            (SELECT count(*)::int FROM sparks) AS "totalCount",
            (SELECT coalesce(json_agg(page ORDER BY "sequenceNumber" DESC), '[]') FROM page) AS rows
     FROM users
     WHERE id = $1`,
    [viewerId, now, beforeSequenceNumber, limit],
  );
}

/** Also finds a Spark that was answered, so that an answer whose reply was lost can be repeated. */
export async function findSparkSenderId(db: Queryable, viewerId: string, sparkId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ senderId: string }>(
    db,
    `SELECT from_id AS "senderId" FROM likes WHERE id = $2 AND to_id = $1 AND kind = 'like'`,
    [viewerId, sparkId],
  );
  return row?.senderId ?? null;
}
