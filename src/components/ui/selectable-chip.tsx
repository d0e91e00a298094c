import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

export default function SelectableChip({
  label,
  role,
  isSelected,
  isDisabled = false,
  onPress,
}: {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <AppText variant="titleSmall" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
