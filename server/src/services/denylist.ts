import type { BlockedStatus } from '@charmade/contract/errors';

import type { ServiceContext } from './context';
import { createKeyedHash } from '../lib/keyed-hash';
import type { Transaction } from '../repositories/database';
import { lockDeletedAddress, updateDeletedAddressSuccessor } from '../repositories/deleted-addresses';
import { findDenylistEntry, insertDenylistEntry, updateDenylistSuccessor } from '../repositories/denylist';
import { findUserByEmail, lockUser, updateUserStatus } from '../repositories/users';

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
  // This waits for a concurrent `denylistDeletedAddress`, whose entry the next statement then reads.
  await updateDeletedAddressSuccessor(db, emailHash, userId);
  const entry = await findDenylistEntry(db, emailHash, context.clock.now());
  if (!entry) return;
  await updateDenylistSuccessor(db, emailHash, userId);
  await updateUserStatus(db, userId, entry.status, entry.expiresAt);
}

/** Puts the kept address of the deleted account `userId` on the denylist, with the account that now has that address. */
export async function denylistDeletedAddress(db: Transaction, userId: string, status: BlockedStatus): Promise<void> {
  const address = await lockDeletedAddress(db, userId);
  if (!address) return;
  const successor = address.successorId ? await lockUser(db, address.successorId) : null;
  // A successor keeps its own ban or age lock, and a deleted one keeps its own denylist entry.
  const isInherited = successor && !successor.ageLockExpiresAt && !['banned', 'deleted'].includes(successor.status);
  const entry = { userId, reason: 'moderation', status, expiresAt: null } as const;
  await insertDenylistEntry(db, address.emailHash, entry, isInherited ? successor.id : null);
}

/** Returns the account with `email`, or else the deleted account that put that address on the denylist. */
export async function findUserIdByEmail(context: ServiceContext, email: string): Promise<string | null> {
  const user = await findUserByEmail(context.pool, email);
  if (user) return user.id;
  const entry = await findDenylistEntry(context.pool, hashEmail(context, email), context.clock.now());
  return entry?.userId ?? null;
}
