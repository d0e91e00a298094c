import type { Account } from '@charmade/contract/accounts';

import type { ServiceContext } from './context';
import { formatGoldUntil } from '../lib/gold';
import { toPhoto } from '../lib/photo-urls';
import { getAccountRow } from '../repositories/accounts';

export async function getAccount(context: ServiceContext, userId: string): Promise<Account> {
  const { profile, goldUntil, ...account } = await getAccountRow(context.pool, userId);
  const now = context.clock.now();
  return {
    ...account,
    goldUntil: formatGoldUntil(goldUntil, now),
    profile: profile && {
      ...profile,
      photos: profile.photoIds.map((photoId) => toPhoto(context.config, userId, photoId, now)),
    },
  };
}
