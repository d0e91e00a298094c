import type { AccountStatus } from '@charmade/contract/accounts';
import type { BlockedStatus } from '@charmade/contract/errors';

import { ApiError } from './api-error';

/**
 * What an account needs to pass a guard, from least to most:
 * `signed_in` any account that is not deleted; `active` not locked, suspended or banned;
 * `adult` has passed the age gate; `profile` has also saved a profile.
 */
export type AccessLevel = 'signed_in' | 'active' | 'adult' | 'profile';

export interface AccountAccess {
  status: AccountStatus;
  hasDateOfBirth: boolean;
  hasProfile: boolean;
}

const BLOCKED_MESSAGES: Record<BlockedStatus, string> = {
  underage_locked: 'Charmade is for adults only.',
  suspended: 'Your account is suspended.',
  banned: 'Your account has been banned.',
};

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

export function createUserNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', "We couldn't find that member.");
}

export function createBlockedAccountError(status: BlockedStatus): ApiError {
  return new ApiError(403, 'account_blocked', BLOCKED_MESSAGES[status], status);
}

export function assertActive(account: { status: AccountStatus } | null): asserts account {
  if (!account || account.status === 'deleted') throw createUnauthorizedError();
  if (account.status !== 'active') throw createBlockedAccountError(account.status);
}

export function assertAccess(account: AccountAccess | null, level: AccessLevel): void {
  if (level === 'signed_in' && account && account.status !== 'deleted') return;

  assertActive(account);
  if (level === 'active') return;

  if (!account.hasDateOfBirth) throw new ApiError(403, 'date_of_birth_required', 'Tell us your date of birth first.');
  if (level === 'adult') return;

  if (!account.hasProfile) throw new ApiError(403, 'profile_required', 'Set up your profile first.');
}
