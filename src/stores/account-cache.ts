import type { Account } from '@charmade/contract/accounts';
import type { QueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '@/stores/app-services';

/** Caches the reply of a save. A reply that arrives after its user has signed out is dropped. */
export async function storeSavedAccount(queryClient: QueryClient, account: Account): Promise<void> {
  if (queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.id !== account.id) return;
  // A fetch that started before the save would overwrite it.
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
}

/** Discards the cached and preloaded candidates, which were chosen for an earlier city or earlier preferences. */
export function discardCandidates(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: ['candidates'] });
}
