import type { Account } from '@charmade/contract/accounts';
import type { DateOfBirthSubmission } from '@charmade/contract/age';
import { max } from 'date-fns';

import { getAccount } from './accounts';
import type { ServiceContext } from './context';
import { hashEmail, hashInstallationId } from './denylist';
import { createBlockedAccountError, createUnauthorizedError } from '../lib/access';
import { calculateAgeLockExpiry, resolveTimeZone } from '../lib/age-gate';
import { ApiError } from '../lib/api-error';
import { runInTransaction, type Transaction } from '../repositories/database';
import { findDenylistEntry, insertDenylistEntry } from '../repositories/denylist';
import { lockUser, updateDateOfBirth, updateUserStatus } from '../repositories/users';

/** Locks a minor's account, and any account from a minor's installation. Returns whether it did. */
async function applyAgeLock(
  context: ServiceContext,
  db: Transaction,
  applicant: { userId: string; email: string; installationId: string | undefined; minorUntil: Date | null },
): Promise<boolean> {
  const { userId, email, installationId, minorUntil } = applicant;
  const installationHash = installationId ? hashInstallationId(context, installationId) : null;
  const installationEntry = installationHash && (await findDenylistEntry(db, installationHash, context.clock.now()));
  const expiries = [minorUntil, installationEntry?.expiresAt].filter((expiry) => expiry instanceof Date);
  if (expiries.length === 0) return false;

  const entry = { userId, reason: 'age_gate', status: 'underage_locked', expiresAt: max(expiries) } as const;
  await updateUserStatus(db, userId, entry.status, entry.expiresAt);
  await insertDenylistEntry(db, hashEmail(context, email), entry);
  // Only a minor's date lists the installation, so erasing that one mistaken lock frees the phone.
  if (installationHash && minorUntil) {
    await insertDenylistEntry(db, installationHash, { ...entry, expiresAt: minorUntil });
  }
  return true;
}

/** Saves the date once. Returns an adult's account, and throws the 403 after a lock has been committed. */
export async function submitDateOfBirth(
  context: ServiceContext,
  userId: string,
  submission: DateOfBirthSubmission,
): Promise<Account> {
  const { dateOfBirth, installationId } = submission;
  const timeZone = resolveTimeZone(submission.timeZone);
  const minorUntil = calculateAgeLockExpiry(dateOfBirth, timeZone, context.clock.now());

  const isLocked = await runInTransaction(context.pool, async (db) => {
    const user = await lockUser(db, userId);
    if (!user?.email || user.status === 'deleted') throw createUnauthorizedError();
    if (user.status !== 'active') throw createBlockedAccountError(user.status);
    if (user.dateOfBirth === dateOfBirth) return false;
    if (user.dateOfBirth) {
      throw new ApiError(409, 'date_of_birth_saved', "Your date of birth is already saved, and can't be changed.");
    }
    await updateDateOfBirth(db, userId, dateOfBirth, timeZone);
    return applyAgeLock(context, db, { userId, email: user.email, installationId, minorUntil });
  });

  if (isLocked) throw createBlockedAccountError('underage_locked');
  return getAccount(context, userId);
}
