import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/use-app-theme';
import { radii } from '@/theme/tokens';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder. `style` gives it the size and shape of the content that is loading. */
export default function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      testID="skeleton"
      style={[{ backgroundColor: colors.outlineVariant, borderRadius: radii.field }, style, pulseStyle]}
    />
  );
}
