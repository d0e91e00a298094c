import type { Account } from '@charmade/contract/accounts';
import type { Preferences } from '@charmade/contract/preferences';

import { getAccount } from './accounts';
import type { ServiceContext } from './context';
import { lockActiveUser } from './user-lock';
import { runInTransaction } from '../repositories/database';
import { upsertPreferences } from '../repositories/preferences';

export async function savePreferences(
  context: ServiceContext,
  userId: string,
  preferences: Preferences,
): Promise<Account> {
  await runInTransaction(context.pool, async (db) => {
    await lockActiveUser(db, userId);
    await upsertPreferences(db, userId, { ...preferences, genders: [...new Set(preferences.genders)] });
  });
  return getAccount(context, userId);
}
