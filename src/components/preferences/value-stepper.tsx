import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SliderThumb } from '@/components/preferences/value-slider';
import AppText from '@/components/ui/app-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import { spacing } from '@/theme/tokens';

/** Sets a slider's value exactly, and without dragging. */
export default function ValueStepper({ thumb, step }: { thumb: SliderThumb; step: number }): ReactNode {
  const { label, value, valueText, min, max, onChange } = thumb;
  return (
    <View style={styles.row}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <View style={styles.controls}>
        <RoundIconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          variant="tonal"
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <AppText variant="titleMedium" isCentered aria-live="polite" style={styles.value}>
          {valueText}
        </AppText>
        <RoundIconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          variant="tonal"
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginStart: 'auto' },
  value: { minWidth: 56 },
});
