import { selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DRAG_DELAY_MS } from '@/components/profile/draggable-tile';
import UploadStatus from '@/components/profile/upload-status';
import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { DraftPhoto } from '@/hooks/use-profile-form';
import { mediaColors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

export default function DraftPhotoTile({
  photo,
  photoNumber,
  onPress,
  onRemove,
}: {
  photo: DraftPhoto;
  photoNumber: number;
  onPress: () => void;
  onRemove: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <Pressable
        role="button"
        aria-label={photo.errorMessage ? `Photo ${photoNumber} didn't upload` : `Edit photo ${photoNumber}`}
        onPress={() => onPress()}
        // A long press starts a drag, and having this handler stops it from also counting as a tap.
        onLongPress={() => void selectionAsync()}
        delayLongPress={DRAG_DELAY_MS - 50}
        style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
      >
        <Image source={photo.thumbnailUrl} accessibilityLabel="" draggable={false} style={styles.fill} />
      </Pressable>
      {!photo.id && <UploadStatus photo={photo} />}
      {photoNumber === 1 && (
        <View style={styles.mainBadge}>
          <AppText variant="labelMedium" maxFontSizeMultiplier={1.3} style={styles.mainLabel}>
            Main
          </AppText>
        </View>
      )}
      <Pressable
        role="button"
        aria-label={`Remove photo ${photoNumber}`}
        onPress={() => onRemove()}
        style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
      >
        <View style={styles.removeIcon}>
          <AppIcon name="close" color={mediaColors.text} size={16} />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.tile, overflow: 'hidden' },
  fill: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  mainBadge: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.accent,
    pointerEvents: 'none',
  },
  mainLabel: { color: mediaColors.text },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: mediaColors.scrim },
});
