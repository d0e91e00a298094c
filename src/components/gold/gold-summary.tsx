import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon, { type IconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAccount } from '@/hooks/use-account';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'eye-outline', text: 'See the names and profiles of your Sparks' },
  { icon: 'heart-multiple-outline', text: 'Unlimited likes, every day' },
  { icon: 'advertisements-off', text: 'No ads' },
];

/** The benefits of Gold, and until when the member has it. */
export default function GoldSummary(): ReactNode {
  const { colors } = useAppTheme();
  const goldUntil = useAccount().data?.goldUntil;
  return (
    <View style={[styles.card, { backgroundColor: colors.goldContainer }]}>
      <AppIcon name="creation" color={colors.onGoldContainer} size={36} />
      <View>
        <AppText role="heading" variant="headlineLarge" color="onGoldContainer">
          {goldUntil ? 'You have Gold' : 'Steal the show'}
        </AppText>
        {goldUntil ? <AppText color="onGoldContainer">Until {format(goldUntil, 'd MMMM yyyy')}</AppText> : null}
      </View>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <AppIcon name={icon} color={colors.onGoldContainer} />
          <AppText variant="titleMedium" color="onGoldContainer" style={styles.benefitText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.card },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
