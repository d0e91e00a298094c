import type { Photo } from '@charmade/contract/photos';
import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ProfilePhoto from '@/components/discovery/profile-photo';
import TapArea from '@/components/discovery/tap-area';
import { usePhotoPrefetch } from '@/hooks/use-photo-prefetch';
import { mediaColors, radii, spacing } from '@/theme/tokens';

/** Fills its parent with one photo at a time. A tap on either side pages through them. */
export default function PhotoPager({
  photos,
  isDisabled = false,
}: {
  photos: Photo[];
  isDisabled?: boolean;
}): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[photoIndex];
  const nextPhoto = photos[photoIndex + 1];
  usePhotoPrefetch(nextPhoto && !isDisabled ? [nextPhoto.url] : []);

  function showAdjacentPhoto(indexOffset: number): void {
    setSelectedIndex((photoIndex + indexOffset + photos.length) % photos.length);
    void selectionAsync();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.pager]}>
      <ProfilePhoto url={photo?.url} placeholderUrl={photo?.thumbnailUrl} />
      {photos.length > 1 && (
        <>
          <TapArea label="Previous photo" isDisabled={isDisabled} onTap={() => showAdjacentPhoto(-1)} />
          <TapArea label="Next photo" isDisabled={isDisabled} onTap={() => showAdjacentPhoto(1)} />
          <View accessible role="img" aria-label={`Photo ${photoIndex + 1} of ${photos.length}`} style={styles.bars}>
            {photos.map(({ id }, index) => (
              <View key={id} style={[styles.bar, index !== photoIndex && styles.inactiveBar]} />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row' },
  bars: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.text,
    boxShadow: `0 0 1px ${mediaColors.scrim}`,
  },
  inactiveBar: { opacity: 0.45 },
});
