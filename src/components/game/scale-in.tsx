import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const START_SCALE = 0.6;
const SPRING_CONFIG = { duration: 350, dampingRatio: 0.55 };

/** Springs its content to full size on mount. Reanimated skips the spring when the phone asks for reduced motion. */
export default function ScaleIn({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const scale = useSharedValue(START_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, SPRING_CONFIG)), [scale]);
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
