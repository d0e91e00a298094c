import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

/** The card below the video. With large text its content scrolls, and `actions` stay in reach. */
export default function BottomPanel({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '55%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  content: { gap: spacing.xs, paddingVertical: spacing.xs },
});
