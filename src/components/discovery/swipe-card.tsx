import type { Candidate } from '@charmade/contract/candidates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import ProfileCard from '@/components/discovery/profile-card';
import SwipeStamp from '@/components/discovery/swipe-stamp';
import { type SwipeOptions, useSwipeGesture } from '@/hooks/use-swipe-gesture';
import { radii } from '@/theme/tokens';

const DEGREES_PER_SCREEN_WIDTH = 16;
const COVERED_CARD_SCALE = 0.95;
const SCALE_TIMING = { duration: 180 };

export default function SwipeCard({ candidate, ...options }: { candidate: Candidate } & SwipeOptions): ReactNode {
  const { isTop, exitKind } = options;
  const router = useRouter();
  const { width } = useWindowDimensions();
  const { gesture, offsetX, offsetY } = useSwipeGesture(options);
  const scale = useDerivedValue(() => withTiming<number>(isTop || exitKind ? 1 : COVERED_CARD_SCALE, SCALE_TIMING));
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${(offsetX.get() / width) * DEGREES_PER_SCREEN_WIDTH}deg` },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, styles.card, !isTop && styles.inactive, motionStyle]}
      >
        <ProfileCard
          profile={candidate}
          isDisabled={!isTop}
          onOpenProfile={() => router.navigate(`/profiles/${candidate.id}`)}
        />
        <SwipeStamp kind="like" offsetX={offsetX} />
        <SwipeStamp kind="pass" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' },
  inactive: { pointerEvents: 'none' },
});
