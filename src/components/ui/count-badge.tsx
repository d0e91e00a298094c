import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for zero. The control around it states the count in its label. */
export default function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useAppTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <AppText variant="labelMedium" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
