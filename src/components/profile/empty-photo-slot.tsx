import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { TileSize } from '@/lib/photo-grid-layout';
import { PRESSED_OPACITY, radii } from '@/theme/tokens';

export default function EmptyPhotoSlot({
  photoNumber,
  size,
  isHighlighted,
  onPress,
}: {
  photoNumber: number;
  size: TileSize;
  isHighlighted: boolean;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const borderColor = isHighlighted ? colors.primary : colors.outline;
  const backgroundColor = isHighlighted ? colors.primaryContainer : colors.surface;
  return (
    <Pressable
      role="button"
      aria-label={`Add photo ${photoNumber}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.slot,
        size,
        { borderColor, backgroundColor },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <AppIcon name={isHighlighted ? 'image-plus' : 'plus'} color={borderColor} size={28} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.tile,
  },
});
