import type { BlockedStatus } from '@charmade/contract/errors';

import type { ServiceContext } from './context';
import { hashEmail } from './denylist';
import { endSharedActivity } from './shared-activity';
import { createUserNotFoundError } from '../lib/access';
import { ApiError } from '../lib/api-error';
import type { Transaction } from '../repositories/database';
import {
  deleteDenylistEntries,
  type DenylistReason,
  findSuccessorId,
  insertDenylistEntry,
  updateDenylistStatus,
} from '../repositories/denylist';
import { lockUser, updateUserStatus, type UserRow } from '../repositories/users';

type ModeratedStatus = 'active' | BlockedStatus;

async function updateDenylist(
  context: ServiceContext,
  db: Transaction,
  user: UserRow,
  status: ModeratedStatus,
): Promise<void> {
  if (status === 'active') {
    await deleteDenylistEntries(db, user.id, ['moderation', 'open_report']);
    return;
  }
  const updatedCount = await updateDenylistStatus(db, user.id, status);
  if (updatedCount === 0 && status === 'banned' && user.email) {
    const entry = { userId: user.id, reason: 'moderation', status, expiresAt: null } as const;
    await insertDenylistEntry(db, hashEmail(context, user.email), entry);
  }
}

/**
 * Applies a moderator's decision. A deleted account stays deleted: the decision then goes to its denylist entry,
 * and to the account that was created with its address since.
 */
export async function changeAccountStatus(
  context: ServiceContext,
  db: Transaction,
  userId: string,
  status: ModeratedStatus,
): Promise<void> {
  const user = await lockUser(db, userId);
  if (!user) throw createUserNotFoundError();
  if (user.ageLockExpiresAt) {
    throw new ApiError(409, 'status_unchangeable', 'The age gate locked this account. It can only be erased.');
  }

  const successorId = await findSuccessorId(db, userId);
  if (successorId) await changeAccountStatus(context, db, successorId, status);

  await updateDenylist(context, db, user, status);
  if (user.status === status) return;
  if (user.status !== 'deleted') await updateUserStatus(db, userId, status);
  db.afterCommit(() => context.emitter.disconnectUser(userId));
  await endSharedActivity(context, db, { userId, partnerId: null }, { keepsMatches: status !== 'banned' });
}

/** Takes the account's address off the denylist, and reactivates the account that was blocked for bringing it. */
export async function removeFromDenylist(
  context: ServiceContext,
  db: Transaction,
  userId: string,
  reasons: Exclude<DenylistReason, 'age_gate'>[],
): Promise<void> {
  for (const successorId of await deleteDenylistEntries(db, userId, reasons)) {
    await changeAccountStatus(context, db, successorId, 'active');
  }
}
