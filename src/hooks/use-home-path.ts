import type { Href } from 'expo-router';

import { useAccountStage } from '@/hooks/use-account-stage';

/** Returns the first screen of the route group that is open to this account. */
export function useHomePath(): Href {
  const stage = useAccountStage();
  if (stage === 'signed_out') return '/welcome';
  if (stage === 'blocked') return '/blocked';
  if (stage === 'age_gate') return '/age-gate';
  return stage === 'profile_setup' ? '/profile-setup' : '/';
}
