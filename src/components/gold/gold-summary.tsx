import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAccount } from '@/hooks/use-account';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { radii, spacing } from '@/theme/tokens';

const BENEFITS: { icon: AppIconName; text: string }[] = [
  { icon: 'eye-outline', text: 'See the names and profiles of your Sparks' },
  { icon: 'heart-multiple-outline', text: 'Unlimited likes, every day' },
  { icon: 'cancel', text: 'No ads' },
];

/** The benefits of Gold, and until when the member has it. */
export default function GoldSummary(): ReactNode {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowScreen();
  const goldUntil = useAccount().data?.goldUntil;
  return (
    <View style={[styles.card, { backgroundColor: colors.goldContainer }]}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText role="heading" variant={isNarrow ? 'headlineSmall' : 'headlineLarge'} color="onGoldContainer">
            {goldUntil ? 'You have Gold' : 'Steal the show'}
          </AppText>
          {goldUntil ? <AppText color="onGoldContainer">Until {format(goldUntil, 'd MMMM yyyy')}</AppText> : null}
        </View>
        <AppIcon name="creation" color={colors.onGoldContainer} size={32} />
      </View>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <AppIcon name={icon} color={colors.onGoldContainer} />
          <AppText variant="titleMedium" color="onGoldContainer" style={styles.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
