import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { radii, spacing } from '@/theme/tokens';

const TONE_COLORS = {
  neutral: { fill: 'background', label: 'onSurface' },
  accent: { fill: 'secondaryContainer', label: 'onSecondaryContainer' },
  gold: { fill: 'goldContainer', label: 'onGoldContainer' },
} as const;

/** A short label that stays readable over video. */
export default function OverlayChip({
  text,
  tone = 'neutral',
  isLarge = false,
  isBusy = false,
}: {
  text: string;
  tone?: keyof typeof TONE_COLORS;
  isLarge?: boolean;
  isBusy?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const { fill, label } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor: colors[fill] }]}>
      {isBusy && !hasLargeText && <ActivityIndicator color={colors[label]} aria-hidden />}
      <AppText
        variant={isLarge ? 'headlineMedium' : 'titleSmall'}
        color={label}
        numberOfLines={isLarge ? 2 : 1}
        maxFontSizeMultiplier={isLarge ? 1 : 1.3}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
  large: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.card },
  text: { flexShrink: 1 },
});
