import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { getAccount } from '@/repositories/accounts';
import { ACCOUNT_QUERY_KEY } from '@/stores/account-cache';
import { useSessionStore } from '@/stores/session';

const CHECK_INTERVAL_MS = 60_000;

/** Reopens the app once a moderator has reinstated the account. A blocked account has no socket, so this polls. */
export function useReinstatementCheck(): void {
  const { api, queryClient } = useAppServices();
  useQuery({
    queryKey: ['reinstatement'],
    async queryFn() {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, await getAccount(api));
      useSessionStore.setState({ blockedStatus: null });
      return null;
    },
    enabled: useSessionStore(({ blockedStatus }) => blockedStatus !== null),
    refetchInterval: CHECK_INTERVAL_MS,
  });
}
