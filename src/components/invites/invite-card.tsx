import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

/** Shows and announces the state of an invite within a screen. */
export default function InviteCard({
  title,
  detail,
  leading,
  trailing,
  style,
  children,
}: {
  title: string;
  detail: string;
  leading: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(`${title}. ${detail}`);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="titleMedium">{title}</AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.sm, padding: spacing.sm, borderWidth: 1, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginStart: spacing.md },
});
