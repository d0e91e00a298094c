import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

export default function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.row}>
      {Array.from({ length: stepCount }, (_step, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.primary : colors.outlineVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
});
