import type { PhotoSize } from '@charmade/contract/photos';

import { eraseMistakenLock } from './account-erasure';
import { changeAccountStatus, removeFromDenylist } from './account-status';
import type { ServiceContext } from './context';
import { denylistDeletedAddress } from './denylist';
import { deletePhotos } from './photo-cleanup';
import { logStaffAction } from './staff-actions';
import { createUserNotFoundError } from '../lib/access';
import { ApiError } from '../lib/api-error';
import { type AccountAction, listAccountActions, SANCTION_STATUSES } from '../lib/moderation';
import type { Staff } from '../lib/staff';
import { type Queryable, runInTransaction } from '../repositories/database';
import { hasReportedDeletedAddress } from '../repositories/deleted-addresses';
import { listDenylistReasons, findPredecessorId } from '../repositories/denylist';
import { findModeratedUser, type ModeratedUserRow } from '../repositories/evidence';
import { isPhotoOpenToModerators } from '../repositories/evidence';
import { type DetailedReportRow, listReportsAgainst, markReportsActioned } from '../repositories/reports';
import { listStaffActions, type StaffActionRow } from '../repositories/staff-actions';
import { lockUsers } from '../repositories/users';

interface ModeratedUser extends ModeratedUserRow {
  isDenylisted: boolean;
  availableActions: AccountAction[];
}

interface UserDetail {
  user: ModeratedUser;
  /** The deleted account whose denylisted address this one signed up with. */
  predecessorId: string | null;
  reports: DetailedReportRow[];
  staffActions: StaffActionRow[];
}

async function getModeratedUser(db: Queryable, userId: string): Promise<ModeratedUser> {
  const user = await findModeratedUser(db, userId);
  if (!user) throw createUserNotFoundError();
  const denylistReasons = await listDenylistReasons(db, userId);
  const isDenylisted = denylistReasons.length > 0;
  const isLockedByAgeGate = denylistReasons.includes('age_gate');
  const canDenylistAddress = user.status === 'deleted' && (await hasReportedDeletedAddress(db, userId));
  return {
    ...user,
    isDenylisted,
    availableActions: listAccountActions(user.status, { isDenylisted, isLockedByAgeGate, canDenylistAddress }),
  };
}

export async function getUserDetail({ pool }: ServiceContext, userId: string): Promise<UserDetail> {
  return {
    user: await getModeratedUser(pool, userId),
    predecessorId: await findPredecessorId(pool, userId),
    reports: await listReportsAgainst(pool, userId),
    staffActions: await listStaffActions(pool, userId),
  };
}

/** A sanction resolves the open reports up to `lastSeenSequenceNumber`, so one that arrived since stays in the queue. */
export async function applyAccountAction(
  context: ServiceContext,
  staff: Staff,
  userId: string,
  { action, lastSeenSequenceNumber }: { action: AccountAction; lastSeenSequenceNumber: number },
): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    await lockUsers(db, [userId]);
    const { status, isDenylisted, availableActions } = await getModeratedUser(db, userId);
    if (!availableActions.includes(action)) {
      throw new ApiError(
        409,
        'action_unavailable',
        "That doesn't apply to this account as it is now. Reload its page.",
      );
    }

    if (action === 'erase_lock') await eraseMistakenLock(context, db, userId);
    else if (action === 'release_address') await removeFromDenylist(context, db, userId, ['moderation', 'open_report']);
    else if (action === 'reinstate') await changeAccountStatus(context, db, userId, 'active');
    else {
      if (status === 'deleted' && !isDenylisted) await denylistDeletedAddress(db, userId, SANCTION_STATUSES[action]);
      await changeAccountStatus(context, db, userId, SANCTION_STATUSES[action]);
      await markReportsActioned(db, userId, lastSeenSequenceNumber, context.clock.now());
    }
    await logStaffAction(context, db, staff, { action, userId });
  });
}

export async function removeProfilePhoto(
  context: ServiceContext,
  staff: Staff,
  userId: string,
  photoId: string,
): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    await lockUsers(db, [userId]);
    const { profile } = await getModeratedUser(db, userId);
    if (!profile?.photoIds.includes(photoId)) throw new ApiError(404, 'not_found', "That photo isn't on this profile.");
    await deletePhotos(context, db, [photoId]);
    await logStaffAction(context, db, staff, { action: 'remove_photo', userId, subjectId: photoId });
  });
}

export async function readModeratedPhoto(
  { pool, photoStore }: ServiceContext,
  userId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const jpeg = (await isPhotoOpenToModerators(pool, userId, photoId)) && (await photoStore.readPhoto(photoId, size));
  if (!jpeg) throw new ApiError(404, 'not_found', "We couldn't find that photo.");
  return jpeg;
}
