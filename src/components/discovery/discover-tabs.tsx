import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import CountBadge from '@/components/ui/count-badge';
import { useAppTheme } from '@/hooks/use-app-theme';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

const DISCOVER_TABS = ['Swipe', 'Browse', 'Sparks'] as const;
export type DiscoverTab = (typeof DISCOVER_TABS)[number];

export default function DiscoverTabs({
  selectedTab,
  sparkCount,
  onSelect,
}: {
  selectedTab: DiscoverTab;
  sparkCount: number;
  onSelect: (tab: DiscoverTab) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      {DISCOVER_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const badgeCount = tab === 'Sparks' ? sparkCount : 0;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={badgeCount > 0 ? `${tab}, ${badgeCount}` : tab}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={({ pressed }) => [styles.tab, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <View style={[styles.pill, { backgroundColor: isSelected ? colors.background : colors.surfaceVariant }]}>
              <AppText
                variant="titleMedium"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {tab}
              </AppText>
              <CountBadge count={badgeCount} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.pill },
  tab: { flex: 1, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
