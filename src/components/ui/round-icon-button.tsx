import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { DISABLED_OPACITY, mediaColors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii } from '@/theme/tokens';

export default function RoundIconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  style,
  ...accessibilityProps
}: {
  icon: AppIconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use over a photo or video. */
  variant?: 'plain' | 'tonal' | 'outlined' | 'primary' | 'inverse' | 'overlay';
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
} & Pick<PressableProps, 'role' | 'aria-checked'>): ReactNode {
  const { colors } = useAppTheme();
  const { iconColor, backgroundColor } = {
    plain: { iconColor: colors.onSurface, backgroundColor: 'transparent' },
    tonal: { iconColor: colors.onSurface, backgroundColor: colors.surfaceVariant },
    outlined: { iconColor: colors.onSurface, backgroundColor: colors.surface },
    primary: { iconColor: colors.onPrimary, backgroundColor: colors.primary },
    inverse: { iconColor: colors.background, backgroundColor: colors.onSurface },
    overlay: { iconColor: mediaColors.text, backgroundColor: mediaColors.scrim },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, backgroundColor },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        pressed && styles.pressed,
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
      {...accessibilityProps}
    >
      <AppIcon name={icon} color={iconColor} size={size / 2} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.94 }] },
});
