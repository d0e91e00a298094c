import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import NotificationBanner from '@/components/notifications/notification-banner';
import { useBanners } from '@/hooks/use-banners';
import { getNotificationPath } from '@/lib/banners';

const BANNER_DURATION_MS = 5_000;

export default function BannerHost(): ReactNode {
  const router = useRouter();
  const { notification, dismissBanner } = useBanners();
  const handleTimeout = useEffectEvent(dismissBanner);

  useEffect(() => {
    if (!notification) return;
    AccessibilityInfo.announceForAccessibility(`${notification.title}. ${notification.body}`);
    const timer = setTimeout(() => handleTimeout(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  const path = getNotificationPath(notification);
  // From a screen above the tabs, `navigate` would open a second set of tabs.
  const shouldReturnToTabs = (): boolean => !notification.conversationId && router.canDismiss();
  return (
    <NotificationBanner
      notification={notification}
      onPress={() => (shouldReturnToTabs() ? router.dismissTo(path) : router.navigate(path))}
      onDismiss={dismissBanner}
    />
  );
}
