import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAppTheme } from '@/hooks/use-app-theme';
import { clampNumber } from '@/lib/numbers';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

const THUMB_SIZE = 28;

export interface SliderThumb {
  label: string;
  value: number;
  valueText: string;
  /** The limits of this thumb, which the other thumb of a range narrows. */
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A track with one thumb, or two for a range. A touch anywhere on it moves the nearer thumb. */
export default function ValueSlider({
  lowerThumb,
  upperThumb,
  step,
}: {
  lowerThumb?: SliderThumb;
  upperThumb: SliderThumb;
  step: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedThumbLabel, setDraggedThumbLabel] = useState<string | null>(null);
  const thumbs = lowerThumb ? [lowerThumb, upperThumb] : [upperThumb];
  const trackMin = (lowerThumb ?? upperThumb).min;
  const trackSpan = upperThumb.max - trackMin;

  const toValue = (touchX: number): number => trackMin + ((touchX - THUMB_SIZE / 2) / trackWidth) * trackSpan;
  const toPercentage = (value: number): number => ((value - trackMin) / trackSpan) * 100;

  function findNearerThumb(touchX: number): SliderThumb {
    return lowerThumb && toValue(touchX) < (lowerThumb.value + upperThumb.value) / 2 ? lowerThumb : upperThumb;
  }

  function moveThumb({ x }: { x: number }): void {
    const { min, max, value, onChange } = thumbs.find(({ label }) => label === draggedThumbLabel) ?? findNearerThumb(x);
    const newValue = clampNumber(Math.round(toValue(x) / step) * step, min, max);
    if (newValue !== value) onChange(newValue);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-spacing.xs, spacing.xs])
      .onBegin(({ x }) => setDraggedThumbLabel(findNearerThumb(x).label))
      .onUpdate(moveThumb)
      .onFinalize(() => setDraggedThumbLabel(null)),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.touchArea}>
        <View
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={[styles.track, { backgroundColor: colors.outlineVariant }]}
        >
          <View
            style={[
              styles.selection,
              {
                left: `${toPercentage(lowerThumb?.value ?? trackMin)}%`,
                right: `${100 - toPercentage(upperThumb.value)}%`,
                backgroundColor: colors.primary,
              },
            ]}
          />
          {thumbs.map(({ label, value, valueText, min, max, onChange }) => (
            <View
              key={label}
              accessible
              accessibilityRole="adjustable"
              aria-label={label}
              aria-valuemin={min}
              aria-valuemax={max}
              aria-valuenow={value}
              aria-valuetext={valueText}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent }) =>
                onChange(clampNumber(nativeEvent.actionName === 'increment' ? value + step : value - step, min, max))
              }
              style={[styles.thumbTarget, { left: `${toPercentage(value)}%` }]}
            >
              <View style={[styles.thumb, { backgroundColor: colors.primary, borderColor: colors.surface }]} />
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: spacing.xs, justifyContent: 'center', borderRadius: radii.pill },
  selection: { position: 'absolute', height: spacing.xs, borderRadius: radii.pill },
  thumbTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 2, borderRadius: radii.pill },
});
