import type { AppNotification } from '@charmade/contract/notifications';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NOTIFICATION_ICONS } from '@/components/notifications/notification-icons';
import AppText from '@/components/ui/app-text';
import IconBadge from '@/components/ui/icon-badge';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

export default function NotificationBanner({
  notification: { category, title, body },
  onPress,
  onDismiss,
}: {
  notification: AppNotification;
  onPress: () => void;
  onDismiss: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.banner, { top: insets.top, backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <Pressable
        role="link"
        aria-label={`${title}. ${body}`}
        onPress={onPress}
        style={({ pressed }) => [styles.content, pressed && { opacity: PRESSED_OPACITY }]}
      >
        {!hasLargeText && <IconBadge icon={NOTIFICATION_ICONS[category]} size={44} />}
        <View style={styles.text}>
          <AppText variant="titleMedium" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant" numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </Pressable>
      <RoundIconButton icon="close" label="Dismiss notification" onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.tile,
    boxShadow: '0 6px 24px rgba(23, 13, 24, 0.2)',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
