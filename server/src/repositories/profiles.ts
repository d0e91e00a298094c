import type { AvailabilityChange, ProfileInput } from '@charmade/contract/profiles';

import { executeStatement, type Queryable } from './database';

export async function upsertProfile(db: Queryable, userId: string, profile: ProfileInput, now: Date): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO profiles (user_id, display_name, bio, gender, city_id, interests, photo_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id) DO UPDATE
     SET display_name = $2, bio = $3, gender = $4, city_id = $5, interests = $6, photo_ids = $7`,
    [
      userId,
      profile.displayName,
      profile.bio,
      profile.gender,
      profile.cityId,
      profile.interests,
      profile.photoIds,
      now,
    ],
  );
}

export async function updateAvailability(db: Queryable, userId: string, change: AvailabilityChange): Promise<void> {
  await executeStatement(
    db,
    `UPDATE profiles
     SET is_paused = coalesce($2, is_paused), is_open_to_hellos = coalesce($3, is_open_to_hellos)
     WHERE user_id = $1`,
    [userId, change.isPaused, change.isOpenToHellos],
  );
}
