import { assertActive } from '../lib/access';
import type { Transaction } from '../repositories/database';
import { lockUser } from '../repositories/users';

/** Locks the user and checks the account again, so that a request which races a deletion stores nothing. */
export async function lockActiveUser(db: Transaction, userId: string): Promise<void> {
  assertActive(await lockUser(db, userId));
}
