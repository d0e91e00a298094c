import type { Account } from '@charmade/contract/accounts';
import { DEFAULT_PREFERENCES } from '@charmade/contract/preferences';
import type { AvailabilityChange, ProfileInput } from '@charmade/contract/profiles';

import { getAccount } from './accounts';
import type { ServiceContext } from './context';
import { claimPhotos } from './photos';
import { lockActiveUser } from './user-lock';
import { ApiError } from '../lib/api-error';
import { isKnownCity } from '../repositories/cities';
import { runInTransaction } from '../repositories/database';
import { markProfilePhotosUnused } from '../repositories/photos';
import { hasPreferences, upsertPreferences } from '../repositories/preferences';
import { updateAvailability, upsertProfile } from '../repositories/profiles';

export async function saveProfile(context: ServiceContext, userId: string, profile: ProfileInput): Promise<Account> {
  if (!(await isKnownCity(context.pool, profile.cityId))) {
    throw new ApiError(400, 'city_not_found', "We don't know that city. Pick one from the list.");
  }
  const now = context.clock.now();
  await runInTransaction(context.pool, async (db) => {
    await lockActiveUser(db, userId);
    // Claiming the new list leaves only the removed photos unused.
    await markProfilePhotosUnused(db, userId, now);
    await claimPhotos(db, userId, profile.photoIds);
    await upsertProfile(db, userId, profile, now);
    if (!(await hasPreferences(db, userId))) await upsertPreferences(db, userId, DEFAULT_PREFERENCES);
  });
  return getAccount(context, userId);
}

export async function changeAvailability(
  context: ServiceContext,
  userId: string,
  change: AvailabilityChange,
): Promise<Account> {
  await updateAvailability(context.pool, userId, change);
  return getAccount(context, userId);
}
