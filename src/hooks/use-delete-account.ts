import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { deleteAccount } from '@/repositories/accounts';
import { showToast } from '@/stores/toasts';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, endSession } = useAppServices();
  return useMutation({
    mutationFn: () => deleteAccount(api),
    async onSuccess() {
      await endSession();
      showToast('Your account is deleted.');
    },
  });
}
