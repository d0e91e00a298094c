import type { ServiceContext } from './context';
import { hashEmail } from './denylist';
import { deleteUserPhotos } from './photo-cleanup';
import { endSharedActivity } from './shared-activity';
import { ApiError } from '../lib/api-error';
import { anonymizeUser, deletePersonalRows, lockErasures } from '../repositories/account-erasure';
import { runInTransaction, type Transaction } from '../repositories/database';
import { insertDeletedAddress } from '../repositories/deleted-addresses';
import {
  deleteDenylistEntries,
  findPredecessorId,
  insertDenylistEntry,
  listDenylistReasons,
} from '../repositories/denylist';
import { deleteDiscoveryData } from '../repositories/likes';
import { endMatchesWithDeletedUsers } from '../repositories/matches';
import { hasOpenReport } from '../repositories/reports';
import { lockUser, lockUsers, type UserRow } from '../repositories/users';

/** Erases all personal data and ends all live activity. Denylist entries and report evidence stay. */
export async function eraseAccount(context: ServiceContext, db: Transaction, userId: string): Promise<void> {
  await lockUsers(db, [userId]);
  await anonymizeUser(db, userId);
  await deletePersonalRows(db, userId);
  await deleteDiscoveryData(db, userId);
  db.afterCommit(() => context.emitter.disconnectUser(userId));
  await endSharedActivity(context, db, { userId, partnerId: null }, { keepsMatches: true });
  await deleteUserPhotos(context, db, userId);
  await lockErasures(db);
  // A conversation with no reader left starts its retention period.
  await endMatchesWithDeletedUsers(db, userId, context.clock.now());
}

/** Denylists the address of a blocked or reported account, so deleting it escapes no moderator's decision. */
async function denylistAddress(db: Transaction, { id: userId, status }: UserRow, emailHash: Buffer): Promise<void> {
  if (status === 'deleted') return;
  const reasons = await listDenylistReasons(db, userId);
  if (reasons.length > 0) return;

  if (status !== 'active') {
    await insertDenylistEntry(db, emailHash, { userId, reason: 'moderation', status, expiresAt: null });
  } else if (await hasOpenReport(db, userId)) {
    await insertDenylistEntry(db, emailHash, { userId, reason: 'open_report', status: 'suspended', expiresAt: null });
  }
}

export async function deleteOwnAccount(context: ServiceContext, userId: string): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    const user = await lockUser(db, userId);
    if (user?.email && !user.ageLockExpiresAt) {
      const emailHash = hashEmail(context, user.email);
      await insertDeletedAddress(db, userId, emailHash, context.clock.now());
      await denylistAddress(db, user, emailHash);
    }
    await eraseAccount(context, db, userId);
  });
}

/** Erases an account that the age gate locked, with its denylist entries, so an adult who mistyped can sign up again. */
export async function eraseMistakenLock(context: ServiceContext, db: Transaction, userId: string): Promise<void> {
  await lockUsers(db, [userId]);
  const reasons = await listDenylistReasons(db, userId);
  if (!reasons.includes('age_gate'))
    throw new ApiError(409, 'not_age_locked', "The age gate didn't lock this account.");

  const originalUserId = (await findPredecessorId(db, userId)) ?? userId;
  const successorIds = await deleteDenylistEntries(db, originalUserId, ['age_gate']);
  for (const lockedUserId of [originalUserId, ...successorIds]) await eraseAccount(context, db, lockedUserId);
}
