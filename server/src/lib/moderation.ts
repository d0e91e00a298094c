import type { AccountStatus } from '@charmade/contract/accounts';
import { z } from 'zod';

const SANCTIONS = ['suspend', 'lock_underage', 'ban'] as const;

export const SANCTION_STATUSES = { suspend: 'suspended', lock_underage: 'underage_locked', ban: 'banned' } as const;

export const accountActionSchema = z.enum([...SANCTIONS, 'reinstate', 'release_address', 'erase_lock']);
export type AccountAction = z.infer<typeof accountActionSchema>;

interface AddressState {
  isDenylisted: boolean;
  isLockedByAgeGate: boolean;
  /** The account is deleted and reported, and the hash of its address is still kept. */
  canDenylistAddress: boolean;
}

/** Lists what a moderator can do to an account. For a deleted one, a sanction goes to its denylisted address. */
export function listAccountActions(
  status: AccountStatus,
  { isDenylisted, isLockedByAgeGate, canDenylistAddress }: AddressState,
): AccountAction[] {
  if (isLockedByAgeGate) return ['erase_lock'];
  if (status === 'deleted' && isDenylisted) return ['release_address', 'ban'];
  if (status === 'deleted') return canDenylistAddress ? ['suspend', 'ban'] : [];
  const sanctions = SANCTIONS.filter((sanction) => SANCTION_STATUSES[sanction] !== status);
  return status === 'active' ? sanctions : ['reinstate', ...sanctions];
}

export const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.infer<typeof reportStateSchema>;
export type ResolvedReportState = Exclude<ReportState, 'open'>;
