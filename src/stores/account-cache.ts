import type { Account } from '@charmade/contract/accounts';
import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';

import { getAccount } from '@/repositories/accounts';
import type { ApiClient } from '@/repositories/api-client';

export const ACCOUNT_QUERY_KEY = ['account'];

export function createAccountQuery(api: ApiClient): FetchQueryOptions<Account> {
  return { queryKey: ACCOUNT_QUERY_KEY, queryFn: () => getAccount(api), meta: { isPersisted: true } };
}

/** Caches the reply of a save. A reply that arrives after its user has signed out is dropped. */
export async function storeSavedAccount(queryClient: QueryClient, account: Account): Promise<void> {
  if (queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.id !== account.id) return;
  // A fetch that started before the save would overwrite it.
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
}
