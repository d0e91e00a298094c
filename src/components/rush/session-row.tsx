import type { RushSession } from '@charmade/contract/rush';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { formatDateLength, formatTimeRange, formatUpcomingDay } from '@/lib/rush-text';
import { radii, spacing } from '@/theme/tokens';

export default function SessionRow({ session, now }: { session: RushSession; now: Date }): ReactNode {
  const { colors } = useAppTheme();
  const startsAt = new Date(session.startsAt);
  return (
    <View accessible style={styles.row}>
      <View style={[styles.dateTile, { backgroundColor: colors.secondaryContainer }]}>
        <AppText variant="labelMedium" color="onSecondaryContainer">
          {startsAt.toLocaleDateString(undefined, { month: 'short' })}
        </AppText>
        <AppText variant="titleLarge" color="onSecondaryContainer">
          {startsAt.getDate()}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="titleMedium">{formatUpcomingDay(startsAt, now)}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {formatTimeRange(session)} · {formatDateLength(session.dateSeconds)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  dateTile: { minWidth: 52, alignItems: 'center', padding: spacing.xs, borderRadius: radii.field },
  text: { flex: 1 },
});
