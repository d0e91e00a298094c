import { useAccount } from '@/hooks/use-account';
import { useSessionStore } from '@/stores/session';

type AccountStage =
  'loading' | 'unreachable' | 'outdated' | 'signed_out' | 'blocked' | 'age_gate' | 'profile_setup' | 'member';

/** Decides which route group is open. It follows the server's record, so sign-up resumes at the same step. */
export function useAccountStage(): AccountStage {
  const { status, blockedStatus, isAppOutdated } = useSessionStore();
  const { data: account, isError } = useAccount();

  if (isAppOutdated) return 'outdated';
  if (status === 'restoring') return 'loading';
  if (status === 'signed_out') return 'signed_out';
  if (blockedStatus) return 'blocked';
  if (!account) return isError ? 'unreachable' : 'loading';
  if (!account.dateOfBirth) return 'age_gate';
  return account.profile ? 'member' : 'profile_setup';
}
