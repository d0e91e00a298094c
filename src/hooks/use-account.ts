import type { Account } from '@charmade/contract/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { createAccountQuery } from '@/stores/account-cache';
import { useSessionStore } from '@/stores/session';

/** The signed-in member's account. Its data is undefined during sign-out, while screens are still mounted. */
export function useAccount(): UseQueryResult<Account> {
  const { api } = useAppServices();
  const isEnabled = useSessionStore(({ status, blockedStatus }) => status === 'signed_in' && !blockedStatus);
  return useQuery({ ...createAccountQuery(api), enabled: isEnabled });
}

export function useHasGold(): boolean {
  return Boolean(useAccount().data?.goldUntil);
}
