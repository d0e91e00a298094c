import type { Tabs } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import CountBadge from '@/components/ui/count-badge';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useUnreadCount } from '@/hooks/use-unread-count';
import { PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

const MAIN_TABS: { routeName: string; title: string; icon: AppIconName; selectedIcon: AppIconName }[] = [
  { routeName: 'index', title: 'Discover', icon: 'cards-outline', selectedIcon: 'cards' },
  { routeName: 'rush', title: 'Rush', icon: 'lightning-bolt-outline', selectedIcon: 'lightning-bolt' },
  { routeName: 'chats', title: 'Chats', icon: 'chat-outline', selectedIcon: 'chat' },
  { routeName: 'profile', title: 'Profile', icon: 'account-outline', selectedIcon: 'account' },
];

export default function TabBar({ state, navigation, insets }: TabBarProps): ReactNode {
  const { colors } = useAppTheme();
  const unreadCount = useUnreadCount();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      {MAIN_TABS.map(({ routeName, title, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const badgeCount = routeName === 'chats' ? unreadCount : 0;
        const colorRole = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={badgeCount > 0 ? `${title}, ${badgeCount} unread` : title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={({ pressed }) => [styles.tab, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <View
              style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
            >
              <AppIcon name={isSelected ? selectedIcon : icon} color={colors[colorRole]} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText variant="labelMedium" color={colorRole} maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  indicator: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: { position: 'absolute', top: -spacing.xs, start: spacing.xxl },
});
