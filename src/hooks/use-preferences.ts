import type { Account } from '@charmade/contract/accounts';
import type { Preferences } from '@charmade/contract/preferences';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { savePreferences } from '@/repositories/preferences';
import { storeSavedAccount } from '@/stores/account-cache';
import { discardCandidates } from '@/stores/discovery-cache';

export function useSavePreferences(): UseMutationResult<Account, Error, Preferences> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (preferences) => savePreferences(api, preferences),
    async onSuccess(account) {
      await storeSavedAccount(queryClient, account);
      discardCandidates(queryClient);
    },
  });
}
