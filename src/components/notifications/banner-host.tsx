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
  return (
    <NotificationBanner
      notification={notification}
      onPress={() => router.navigate(getNotificationPath(notification))}
      onDismiss={dismissBanner}
    />
  );
}
