import type { Candidate, UserProfile } from '@charmade/contract/candidates';

import { type Queryable, queryOneRow, queryOptionalRow, queryRows } from './database';

/** A profile as stored: with photo ids, and an exact `distanceKm`. */
export type ProfileRow<Profile extends Candidate> = Omit<Profile, 'photos'> & { photoIds: string[] };

/** A candidate's position in the list. The city's distance, which sorts first, follows from `cityId`. */
export interface CandidateSortKey {
  cityId: number;
  sequenceNumber: number;
}

const PROFILE_COLUMNS = `
  profiles.user_id AS id, profiles.display_name AS "displayName", profiles.bio, profiles.gender, profiles.interests,
  profiles.photo_ids AS "photoIds", calculate_profile_age(profiles.date_of_birth, $2) AS age,
  calculate_distance_km(viewer.earth, profiles.earth) AS "distanceKm",
  (SELECT name FROM cities WHERE cities.id = profiles.city_id) AS "cityName"`;

/**
 * Lists candidates by nearest city, then newest profile. The statement walks the GiST index of cities
 * outwards and stops once it has `limit` rows, so its cost does not depend on how many users are in range.
 * It reads a profile only when that profile's entry passes. `maxKm` overrides the viewer's own distance.
 */
export function listCandidateRows(
  db: Queryable,
  viewerId: string,
  now: Date,
  { limit, after, maxKm }: { limit: number; after?: CandidateSortKey | null; maxKm?: number },
): Promise<(ProfileRow<Candidate> & CandidateSortKey)[]> {
  return queryRows(
    db,
    `WITH viewer AS MATERIALIZED (
       SELECT user_id, earth, genders, age_min, age_max, coalesce($6, max_km) AS max_km
       FROM discovery_viewers
       WHERE user_id = $1
     ),
     -- Wider than the filter, in forms that the indexes can check. An adult's own date can be a day ahead of UTC.
     bounds AS MATERIALIZED (
       SELECT cube_enlarge(earth, max_km, 3) AS box, first_birth_date, last_birth_date,
              int4range(date_part('year', first_birth_date)::int, date_part('year', last_birth_date)::int, '[]')
                AS birth_years,
              (SELECT min(gender) FROM unnest(genders) AS gender) AS first_gender,
              (SELECT max(gender) FROM unnest(genders) AS gender) AS last_gender,
              coalesce((SELECT cities.earth <-> viewer.earth FROM cities WHERE id = $4), -1) AS cursor_distance
       FROM viewer, CAST($2::timestamptz AT TIME ZONE 'UTC' AS date) AS today,
            CAST(today - make_interval(years => age_max + 1) AS date) AS first_birth_date,
            CAST(today + 1 - make_interval(years => age_min) AS date) AS last_birth_date
     )
     SELECT ${PROFILE_COLUMNS}, profiles.city_id AS "cityId", profiles.sequence_number AS "sequenceNumber"
     FROM viewer, bounds, LATERAL (
       SELECT candidates.*, spans.earth <-> viewer.earth AS distance
       FROM city_member_spans AS spans, LATERAL (
         SELECT candidate.*
         FROM discovery_entries AS entries, LATERAL (
           SELECT * FROM list_eligible_profiles(viewer, $2) WHERE user_id = entries.user_id LIMIT 1
         ) AS candidate
         WHERE entries.city_id = spans.city_id
           AND entries.sequence_number < CASE WHEN spans.city_id = $4 THEN $5 ELSE 2147483647 END
           AND entries.date_of_birth BETWEEN bounds.first_birth_date AND bounds.last_birth_date
           AND entries.gender BETWEEN bounds.first_gender AND bounds.last_gender
           AND entries.user_id NOT IN (SELECT to_id FROM likes WHERE from_id = $1)
         ORDER BY entries.sequence_number DESC
         LIMIT $3
       ) AS candidates
       WHERE spans.earth <@ bounds.box
         AND spans.birth_years && bounds.birth_years
         AND spans.genders && viewer.genders
         AND spans.earth <-> viewer.earth <= viewer.max_km
         AND (spans.earth <-> viewer.earth, spans.city_id) >= (bounds.cursor_distance, $4)
       -- WITH TIES keeps all cities at the last distance, which the outer query orders by id.
       ORDER BY distance
       FETCH FIRST $3 ROWS WITH TIES
     ) AS profiles
     ORDER BY profiles.distance, profiles.city_id, profiles.sequence_number DESC
     LIMIT $3`,
    [viewerId, now, limit, after?.cityId ?? 0, after?.sequenceNumber ?? 0, maxKm],
  );
}

/** True when the viewer has passed on someone who would otherwise be a candidate. */
export async function hasPassedCandidates(db: Queryable, viewerId: string, now: Date): Promise<boolean> {
  const row = await queryOneRow<{ exists: boolean }>(
    db,
    `SELECT EXISTS (
       SELECT FROM discovery_viewers AS viewer
       JOIN likes ON likes.from_id = viewer.user_id AND likes.kind = 'pass'
       JOIN list_visible_users($1) AS users ON users.id = likes.to_id
       JOIN profiles ON profiles.user_id = likes.to_id
       WHERE viewer.user_id = $1 AND NOT profiles.is_paused AND fits_preferences(viewer, profiles, $2)
     )`,
    [viewerId, now],
  );
  return row.exists;
}

/** A paused profile stays visible to the people whom its owner has liked, which includes each Match. */
export function findUserProfileRow(
  db: Queryable,
  viewerId: string,
  userId: string,
  now: Date,
): Promise<ProfileRow<UserProfile> | null> {
  return queryOptionalRow(
    db,
    `SELECT ${PROFILE_COLUMNS},
            (SELECT kind FROM likes WHERE from_id = $1 AND to_id = $3) AS "ownLikeKind",
            (SELECT conversations.id
             FROM matches JOIN conversations ON conversations.match_id = matches.id
             WHERE user_a = least($1, $3) AND user_b = greatest($1, $3) AND matches.ended_at IS NULL
            ) AS "conversationId"
     FROM profiles AS viewer, profiles
     JOIN list_visible_users($1) AS users ON users.id = profiles.user_id
     WHERE viewer.user_id = $1
       AND profiles.user_id = $3
       AND profiles.user_id <> $1
       AND (NOT profiles.is_paused OR EXISTS (SELECT FROM likes WHERE from_id = $3 AND to_id = $1 AND kind = 'like'))`,
    [viewerId, now, userId],
  );
}
