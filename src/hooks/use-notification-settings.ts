import type { NotificationSettings } from '@charmade/contract/notifications';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { getNotificationSettings, saveNotificationSettings } from '@/repositories/notifications';
import { showErrorToast } from '@/stores/toasts';

const QUERY_KEY = ['notification-settings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { api } = useAppServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getNotificationSettings(api), meta: { isPersisted: true } });
}

/** `unsavedSettings` is set while a save is under way, so a switch moves at once and moves back on a failure. */
export function useSaveNotificationSettings(): {
  saveSettings: (settings: NotificationSettings) => void;
  unsavedSettings: NotificationSettings | undefined;
} {
  const { api, queryClient } = useAppServices();
  const { mutate, variables, isPending } = useMutation({
    // Saves in one scope run in order.
    scope: { id: 'notification-settings' },
    mutationFn: (settings: NotificationSettings) => saveNotificationSettings(api, settings),
    onSuccess: (settings) => queryClient.setQueryData(QUERY_KEY, settings),
    onError: showErrorToast,
  });
  return { saveSettings: mutate, unsavedSettings: isPending ? variables : undefined };
}
