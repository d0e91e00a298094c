import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import ActionRow from '@/components/ui/action-row';
import type { AppIconName } from '@/components/ui/app-icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

/** An on/off setting. The whole row is the switch, which gives it a full-size touch target. */
export default function SwitchRow({
  icon,
  title,
  description,
  isOn,
  onChange,
}: {
  icon: AppIconName;
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ActionRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      title={title}
      description={description}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs, padding: spacing.xs, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
