import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { formatCountdown } from '@/lib/countdown';
import type { ColorRole } from '@/theme/colors';

const RING_SIZE = 52;
const STROKE_WIDTH = 4;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

export default function CountdownRing({
  remainingSeconds,
  totalSeconds,
  color = 'primary',
}: {
  remainingSeconds: number;
  totalSeconds: number;
  color?: ColorRole;
}): ReactNode {
  const { colors } = useAppTheme();
  const arcLength = (CIRCUMFERENCE * remainingSeconds) / totalSeconds;
  const hasMinutes = remainingSeconds > secondsInMinute;
  return (
    <View accessible role="timer" aria-label={`Seconds left: ${remainingSeconds}`} style={styles.ring}>
      <View style={styles.circles}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} fill={colors.background} stroke={colors.outlineVariant} />
          <Circle {...CIRCLE_PROPS} fill="none" stroke={colors[color]} strokeDasharray={[arcLength, CIRCUMFERENCE]} />
        </Svg>
      </View>
      <AppText variant={hasMinutes ? 'titleSmall' : 'titleLarge'} maxFontSizeMultiplier={1.2}>
        {hasMinutes ? formatCountdown(remainingSeconds) : remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its right; the rotation starts the arc at the top.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
