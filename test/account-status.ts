import type { BlockedStatus } from '@charmade/contract/errors';

import type { TestServer } from './server';
import { runInTransaction } from '../server/src/repositories/database';
import { changeAccountStatus } from '../server/src/services/account-status';

/** Changes an account's status, with all the effects of a moderator's decision. */
export function setAccountStatus(
  { context }: TestServer,
  userId: string,
  status: 'active' | BlockedStatus,
): Promise<void> {
  return runInTransaction(context.pool, (db) => changeAccountStatus(context, db, userId, status));
}
