import type { LikeKind } from '@charmade/contract/likes';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import OverlayText from '@/components/discovery/overlay-text';
import { SWIPE_THRESHOLD_RATIO } from '@/lib/swipe-gesture';
import { mediaColors, radii, spacing } from '@/theme/tokens';

/** Fades in as the card moves to its side, and is opaque where a release counts as a swipe. */
export default function SwipeStamp({ kind, offsetX }: { kind: LikeKind; offsetX: SharedValue<number> }): ReactNode {
  const { width } = useWindowDimensions();
  const thresholdX = width * SWIPE_THRESHOLD_RATIO * (kind === 'like' ? 1 : -1);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() / thresholdX, [0.15, 1], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden testID={`${kind}-stamp`} style={[styles.stamp, styles[kind], fadeStyle]}>
      <OverlayText variant="headlineLarge">{kind === 'like' ? 'LIKE' : 'PASS'}</OverlayText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: 44,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
  like: { left: spacing.xl, backgroundColor: mediaColors.success, transform: [{ rotate: '-14deg' }] },
  pass: { right: spacing.xl, backgroundColor: mediaColors.scrimOpaque, transform: [{ rotate: '14deg' }] },
});
