import type { Account } from '@charmade/contract/accounts';
import type { OwnProfile } from '@charmade/contract/profiles';

import { type Queryable, queryOneRow } from './database';

interface AccountRow extends Omit<Account, 'profile' | 'goldUntil'> {
  profile: (Omit<OwnProfile, 'photos'> & { photoIds: string[] }) | null;
  goldUntil: Date | null;
}

export function getAccountRow(db: Queryable, userId: string): Promise<AccountRow> {
  return queryOneRow<AccountRow>(
    db,
    `SELECT users.id, status, date_of_birth AS "dateOfBirth", gold_until AS "goldUntil",
            game_id AS "activeGameId", hello_id AS "activeHelloId",
            (SELECT json_build_object(
                      'displayName', display_name, 'bio', bio, 'gender', gender, 'interests', interests,
                      'photoIds', photo_ids, 'isPaused', is_paused, 'isOpenToHellos', is_open_to_hellos,
                      'city', json_build_object('id', cities.id, 'name', name, 'region', region, 'country', country))
             FROM profiles JOIN cities ON cities.id = city_id
             WHERE profiles.user_id = $1) AS profile,
            (SELECT json_build_object('genders', genders, 'ageMin', age_min, 'ageMax', age_max, 'maxKm', max_km)
             FROM preferences
             WHERE preferences.user_id = $1) AS preferences
     FROM users
     LEFT JOIN active_participants ON active_participants.user_id = users.id
     WHERE users.id = $1`,
    [userId],
  );
}
