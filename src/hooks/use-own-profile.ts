import type { Account } from '@charmade/contract/accounts';
import { calculateAge } from '@charmade/contract/age';
import { DEFAULT_PREFERENCES } from '@charmade/contract/preferences';
import type { AvailabilityChange, Gender, ProfileInput } from '@charmade/contract/profiles';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';

import { useAccount } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { savePreferences } from '@/repositories/preferences';
import { changeAvailability, saveProfile } from '@/repositories/profiles';
import { storeSavedAccount } from '@/stores/account-cache';
import { discardCandidates } from '@/stores/discovery-cache';
import { showErrorToast } from '@/stores/toasts';

/** Returns 0 during sign-out, while screens are still mounted. */
export function useOwnAge(): number {
  const { data: account, dataUpdatedAt } = useAccount();
  if (!account?.dateOfBirth) return 0;
  return calculateAge(account.dateOfBirth, formatISO(dataUpdatedAt, { representation: 'date' }));
}

export function useOwnThumbnailUrl(): string | undefined {
  return useAccount().data?.profile?.photos[0]?.thumbnailUrl;
}

export function useCreateProfile(): UseMutationResult<Account, Error, { profile: ProfileInput; genders: Gender[] }> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    async mutationFn({ profile, genders }) {
      // The profile goes last, because saving it ends setup.
      await savePreferences(api, { ...DEFAULT_PREFERENCES, genders });
      return saveProfile(api, profile);
    },
    onSuccess: (account) => storeSavedAccount(queryClient, account),
  });
}

export function useSaveProfile(): UseMutationResult<Account, Error, ProfileInput> {
  const { api, queryClient } = useAppServices();
  const savedCityId = useAccount().data?.profile?.city.id;
  return useMutation({
    mutationFn: (profile) => saveProfile(api, profile),
    async onSuccess(account, { cityId }) {
      await storeSavedAccount(queryClient, account);
      if (cityId !== savedCityId) discardCandidates(queryClient);
    },
  });
}

/** The switch moves at once, and moves back with a message when its save fails. */
export function useAvailabilitySwitch(name: keyof AvailabilityChange): {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
} {
  const { api, queryClient } = useAppServices();
  const isSavedOn = useAccount().data?.profile?.[name] ?? false;
  const {
    mutate,
    isPending,
    variables: isPendingOn,
  } = useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'availability' },
    mutationFn: (isOn: boolean) => changeAvailability(api, { [name]: isOn }),
    onSuccess: (account) => storeSavedAccount(queryClient, account),
    onError: showErrorToast,
  });
  return { isOn: isPending ? isPendingOn : isSavedOn, onChange: mutate };
}
