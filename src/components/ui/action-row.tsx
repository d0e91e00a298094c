import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { CONTROL_HEIGHT, spacing } from '@/theme/tokens';

/** A tappable row of a `RowGroup`. */
export default function ActionRow({
  icon,
  title,
  description,
  isDestructive = false,
  hasChevron = false,
  onPress,
  children,
  ...accessibilityProps
}: {
  icon: AppIconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  onPress: () => void;
  /** Content at the end of the row. */
  children?: ReactNode;
} & Pick<PressableProps, 'role' | 'aria-checked'>): ReactNode {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      {...accessibilityProps}
    >
      {!hasLargeText && <AppIcon name={icon} color={isDestructive ? colors.error : colors.primary} />}
      <View style={styles.text}>
        <AppText variant="titleMedium" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
      {hasChevron && <AppIcon name="chevron-right" color={colors.outline} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
