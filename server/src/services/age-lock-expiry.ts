import { eraseAccount } from './account-erasure';
import type { ServiceContext } from './context';
import { runInTransaction } from '../repositories/database';
import { deleteExpiredDenylistEntries } from '../repositories/denylist';
import { listExpiredAgeLockUserIds } from '../repositories/users';

/** Erases each account that the age gate locked once its owner is 18, so they can sign up as an adult. */
export async function eraseExpiredAgeLocks(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  for (const userId of await listExpiredAgeLockUserIds(context.pool, now)) {
    await runInTransaction(context.pool, (db) => eraseAccount(context, db, userId));
  }
  await deleteExpiredDenylistEntries(context.pool, now);
}
