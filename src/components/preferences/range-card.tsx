import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ValueSlider from '@/components/preferences/value-slider';
import ValueStepper from '@/components/preferences/value-stepper';
import FormHeading from '@/components/profile/form-heading';
import RowGroup from '@/components/ui/row-group';
import { spacing } from '@/theme/tokens';

export default function RangeCard({
  title,
  ...sliderProps
}: { title: string } & ComponentProps<typeof ValueSlider>): ReactNode {
  const { lowerThumb, upperThumb, step } = sliderProps;
  return (
    <RowGroup>
      <View style={styles.content}>
        <FormHeading title={title} />
        <ValueSlider {...sliderProps} />
        <View style={styles.steppers}>
          {lowerThumb && <ValueStepper thumb={lowerThumb} step={step} />}
          <ValueStepper thumb={upperThumb} step={step} />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg }, steppers: { gap: spacing.sm } });
