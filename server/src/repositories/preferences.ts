import type { Preferences } from '@charmade/contract/preferences';

import { executeStatement, queryExists, type Queryable } from './database';

export function hasPreferences(db: Queryable, userId: string): Promise<boolean> {
  return queryExists(db, 'SELECT FROM preferences WHERE user_id = $1', [userId]);
}

export async function upsertPreferences(db: Queryable, userId: string, preferences: Preferences): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO preferences (user_id, genders, age_min, age_max, max_km)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET genders = $2, age_min = $3, age_max = $4, max_km = $5`,
    [userId, preferences.genders, preferences.ageMin, preferences.ageMax, preferences.maxKm],
  );
}
