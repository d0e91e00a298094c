import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import UserAvatar from '@/components/ui/user-avatar';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useOwnThumbnailUrl } from '@/hooks/use-own-profile';
import { radii } from '@/theme/tokens';

const CYCLE_DURATION_MS = 3_600;
const RING_OFFSETS = [0, 1 / 3, 2 / 3];
const MAX_RING_OPACITY = 0.32;
const SIZE_TO_WINDOW_HEIGHT = 0.38;
const AVATAR_SCALE = 0.4;

function PulseRing({ cycle, offset }: { cycle: SharedValue<number>; offset: number }): ReactNode {
  const { colors } = useAppTheme();
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + offset) % 1;
    const scale = AVATAR_SCALE + progress * (1 - AVATAR_SCALE);
    return { opacity: MAX_RING_OPACITY * (1 - progress), transform: [{ scale }] };
  });
  return <Animated.View style={[styles.ring, { backgroundColor: colors.primary }, pulseStyle]} />;
}

/** The member's photo inside spreading rings, which stand still under reduced motion. */
export default function SearchPulse(): ReactNode {
  const { colors } = useAppTheme();
  const size = useWindowDimensions().height * SIZE_TO_WINDOW_HEIGHT;
  const photoUrl = useOwnThumbnailUrl();
  const cycle = useSharedValue(0);

  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
  }, [cycle]);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RING_OFFSETS.map((offset) => (
        <PulseRing key={offset} cycle={cycle} offset={offset} />
      ))}
      <UserAvatar url={photoUrl} size={size * AVATAR_SCALE} style={[styles.avatar, { borderColor: colors.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  avatar: { borderWidth: 4 },
});
