import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import IconBadge from '@/components/ui/icon-badge';
import RemoteImage from '@/components/ui/remote-image';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { TimelineItem } from '@/lib/message-timeline';
import { PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

const PHOTO_SIZE = 208;

export default function PhotoBubble({
  item: { id, photoUrl, isOwn, state },
  partnerName,
  isCovered,
  onPress,
}: {
  item: TimelineItem;
  partnerName: string;
  /** A covered photo is not downloaded. */
  isCovered: boolean;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const surface = [styles.bubble, { backgroundColor: colors.surfaceVariant }];

  if (!photoUrl) {
    return (
      <View style={[surface, styles.removed]}>
        <AppIcon name="image-off-outline" color={colors.onSurfaceVariant} size={20} />
        <AppText color="onSurfaceVariant" style={styles.removedLabel}>
          Photo removed
        </AppText>
      </View>
    );
  }

  const photoName = isOwn ? 'your photo' : `photo from ${partnerName}`;
  return (
    <Pressable
      role="button"
      aria-label={isCovered ? `Tap to view ${photoName}` : `Open ${photoName}`}
      disabled={state !== 'sent'}
      onPress={() => onPress()}
      style={({ pressed }) => [surface, styles.photo, pressed && { opacity: PRESSED_OPACITY }]}
    >
      {isCovered ? (
        <>
          <IconBadge icon="eye-outline" />
          <AppText variant="titleMedium" isCentered>
            Tap to view photo
          </AppText>
        </>
      ) : (
        <>
          <AppIcon name="image-outline" color={colors.outline} size={32} />
          <RemoteImage source={photoUrl} recyclingKey={id} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs / 2,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, justifyContent: 'center', overflow: 'hidden' },
  removed: { flexShrink: 1, flexDirection: 'row', paddingHorizontal: spacing.lg },
  removedLabel: { flexShrink: 1 },
});
