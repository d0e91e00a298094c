import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import ProfilePhoto from '@/components/discovery/profile-photo';
import { tileStyles } from '@/components/discovery/tile-styles';
import MediaScrim from '@/components/ui/media-scrim';
import { PRESSED_OPACITY, spacing } from '@/theme/tokens';

/** A grid tile: a photo, with `children` as its caption. */
export default function PhotoTile({
  photoUrl,
  label,
  onPress,
  children,
}: {
  photoUrl: string | null | undefined;
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [tileStyles.tile, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <ProfilePhoto url={photoUrl} />
      <MediaScrim edge="bottom" style={styles.caption}>
        {children}
      </MediaScrim>
    </Pressable>
  );
}

const styles = StyleSheet.create({ caption: { padding: spacing.md, paddingTop: 44 } });
