import type { RoundResult } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

export default function RoundList({
  results,
  partnerName,
}: {
  results: RoundResult[];
  partnerName: string;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View role="list" style={[styles.list, { backgroundColor: colors.surface }]}>
      {results.map(({ roundNumber, clueText, role, points }) => (
        <View key={roundNumber} accessible role="listitem" style={styles.row}>
          <View style={styles.labels}>
            <AppText variant="titleMedium">{clueText}</AppText>
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {role === 'actor' ? 'You' : partnerName} acted
            </AppText>
          </View>
          <AppText variant="titleMedium" color={points > 0 ? 'success' : 'onSurfaceVariant'}>
            {points > 0 ? `+${points}` : points}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
