import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { ColorRole } from '@/theme/colors';
import { CONTROL_HEIGHT, DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from '@/theme/tokens';

type Variant = 'primary' | 'gold' | 'danger' | 'outlined' | 'text';

const VARIANT_COLORS: Record<Variant, { label: ColorRole; fill?: ColorRole }> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  gold: { label: 'onGoldContainer', fill: 'goldContainer' },
  danger: { label: 'onError', fill: 'error' },
  outlined: { label: 'onSurface' },
  text: { label: 'primary' },
};

export default function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: AppIconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  const roles = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        roles.fill && { backgroundColor: colors[roles.fill] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[roles.label]} aria-label="Loading" />}
      {!isLoading && icon && <AppIcon name={icon} color={colors[roles.label]} size={20} />}
      <AppText variant="titleMedium" color={roles.label} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    // A pill at one line. A label that wraps keeps these corners, so it stays inside the fill.
    borderRadius: CONTROL_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
