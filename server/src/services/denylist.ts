import type { ServiceContext } from './context';
import { createKeyedHash } from '../lib/keyed-hash';
import type { Transaction } from '../repositories/database';
import { findDenylistEntry, updateDenylistSuccessor } from '../repositories/denylist';
import { findUserByEmail, updateUserStatus } from '../repositories/users';

export function hashEmail({ config }: ServiceContext, email: string): Buffer {
  return createKeyedHash(config.tokenSecret, 'denylist-email', email);
}

export function hashInstallationId({ config }: ServiceContext, installationId: string): Buffer {
  return createKeyedHash(config.tokenSecret, 'denylist-installation', installationId);
}

/** Gives a new account the status that the denylist holds for its address, if any. */
export async function applyDenylistToNewUser(
  context: ServiceContext,
  db: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  const emailHash = hashEmail(context, email);
  const entry = await findDenylistEntry(db, emailHash, context.clock.now());
  if (!entry) return;
  await updateDenylistSuccessor(db, emailHash, userId);
  await updateUserStatus(db, userId, entry.status, entry.expiresAt);
}

/** Returns the account with `email`, or else the deleted account that put that address on the denylist. */
export async function findUserIdByEmail(context: ServiceContext, email: string): Promise<string | null> {
  const user = await findUserByEmail(context.pool, email);
  if (user) return user.id;
  const entry = await findDenylistEntry(context.pool, hashEmail(context, email), context.clock.now());
  return entry?.userId ?? null;
}
