import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/use-app-services';
import { useCall } from '@/hooks/use-call';
import { mediaColors } from '@/theme/tokens';

// Fractions of the window's height. An actor needs to see their framing; a guesser needs to see the actor.
const HEIGHT_RATIOS = { actor: 0.2, default: 0.14, guesser: 0.12 };

/** The member's own picture. Its corners are square, because Android cannot round overlapping video views. */
export default function SelfTile({ size }: { size: keyof typeof HEIGHT_RATIOS }): ReactNode {
  const { VideoView } = useAppServices().video;
  const { height } = useWindowDimensions();
  const stream = useStore(useCall().room.store, (state) => state.localStream);

  if (!stream) return null;
  return (
    <View accessible role="img" aria-label="Your video" style={[styles.tile, { height: height * HEIGHT_RATIOS[size] }]}>
      <VideoView stream={stream} isLocal />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 3 / 4, borderWidth: 2, borderColor: mediaColors.text },
});
