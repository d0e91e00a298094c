import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/use-app-theme';
import { mediaColors, radii } from '@/theme/tokens';

const FILL_DURATION_MS = 600;

export default function ScoreBar({ score, maxScore }: { score: number; maxScore: number }): ReactNode {
  const { colors } = useAppTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * score) / maxScore}%`, { duration: FILL_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Shared score"
      aria-valuemin={0}
      aria-valuemax={maxScore}
      aria-valuenow={score}
      aria-valuetext={`${score} of ${maxScore} points`}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.success }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: mediaColors.control },
  fill: { height: '100%', borderRadius: radii.pill },
});
