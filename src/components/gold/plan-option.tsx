import type { GoldProductId } from '@charmade/contract/purchases';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { GoldPlan } from '@/adapters/billing';
import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

const PLAN_NAMES: Record<GoldProductId, string> = {
  gold_1_week: '1 week',
  gold_1_month: '1 month',
  gold_3_months: '3 months',
};

export default function PlanOption({
  plan,
  isSelected,
  onSelect,
}: {
  plan: GoldPlan;
  isSelected: boolean;
  onSelect: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const name = PLAN_NAMES[plan.productId];
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${plan.price}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.gold : colors.outlineVariant },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <AppIcon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? colors.gold : colors.outline}
      />
      <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="titleMedium">{plan.price}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  name: { marginTop: spacing.xs },
});
