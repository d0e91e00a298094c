import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { TimelineItem } from '@/lib/message-timeline';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

const TAIL_RADIUS = 6;

export default function TextBubble({
  item: { body, isOwn, continuesGroup },
  partnerName,
  onOpenMenu,
}: {
  item: TimelineItem;
  partnerName: string;
  /** Called for a tap or a long press. The member's own messages have no menu. */
  onOpenMenu?: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const topRadius = continuesGroup ? TAIL_RADIUS : radii.tile;
  const senderStyle = isOwn
    ? { backgroundColor: colors.primary, borderTopEndRadius: topRadius, borderBottomEndRadius: TAIL_RADIUS }
    : { backgroundColor: colors.surfaceVariant, borderTopStartRadius: topRadius, borderBottomStartRadius: TAIL_RADIUS };
  const bubble = (
    <View style={[styles.bubble, senderStyle]}>
      <AppText color={isOwn ? 'onPrimary' : 'onSurface'} selectable={isOwn} style={styles.text}>
        {body}
      </AppText>
    </View>
  );

  if (!onOpenMenu) {
    return (
      <View accessible role="group" aria-label={`You: ${body}`} style={styles.target}>
        {bubble}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${partnerName}: ${body}`}
      accessibilityHint="Opens Report and Block"
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }]}
    >
      {bubble}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '80%', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs / 2 },
  bubble: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xs / 2,
    borderRadius: radii.tile,
  },
  text: { maxWidth: '100%' },
});
