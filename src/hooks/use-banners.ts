import type { AppNotification } from '@charmade/contract/notifications';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';
import { useNotificationSettings } from '@/hooks/use-notification-settings';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { enqueueBanner, getNotificationPath } from '@/lib/banners';

/** Receives the notifications that the member wants. Their banners wait until a game or a Hello is over. */
export function useBanners(): { notification: AppNotification | undefined; dismissBanner: () => void } {
  const { pushGateway } = useAppServices();
  const accountId = useAccount().data?.id;
  const { data: settings, refetch: refetchSettings } = useNotificationSettings();
  const pathname = usePathname();
  const isLiveScreenOpen = useIsLiveScreenOpen();
  const [queue, setQueue] = useState<AppNotification[]>([]);

  useEffect(() => {
    if (accountId) pushGateway?.register(accountId);
  }, [pushGateway, accountId]);

  useOnSocketConnect(() => {
    if (!settings) void refetchSettings();
  });

  useSocketEvent('notification:created', (notification) => {
    if (!settings?.[notification.category]) return;
    if (AppState.currentState === 'background') pushGateway?.send(notification);
    else setQueue((currentQueue) => enqueueBanner(currentQueue, notification));
  });

  // The conversation may have ended, and a waiting banner must not show the message of someone who is now blocked.
  useSocketEvent('conversation:changed', ({ conversationId }) =>
    setQueue((currentQueue) =>
      currentQueue.filter((queued) => queued.category !== 'messages' || queued.conversationId !== conversationId),
    ),
  );

  // The member is already looking at what these announce.
  const unseen = queue.filter((notification) => getNotificationPath(notification) !== pathname);
  if (unseen.length < queue.length) setQueue(unseen);

  return {
    notification: isLiveScreenOpen ? undefined : unseen[0],
    dismissBanner: () => setQueue((currentQueue) => currentQueue.slice(1)),
  };
}
