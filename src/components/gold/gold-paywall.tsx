import type { GoldProductId } from '@charmade/contract/purchases';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Billing } from '@/adapters/billing';
import GoldSummary from '@/components/gold/gold-summary';
import PlanOption from '@/components/gold/plan-option';
import AppText from '@/components/ui/app-text';
import ErrorState from '@/components/ui/error-state';
import ErrorText from '@/components/ui/error-text';
import FormScreen from '@/components/ui/form-screen';
import PillButton from '@/components/ui/pill-button';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { useHasGold } from '@/hooks/use-account';
import { useGoldPlans, usePurchaseGold, useRestorePurchases } from '@/hooks/use-purchases';
import { getErrorMessage } from '@/lib/request-error';
import { radii, spacing } from '@/theme/tokens';

export default function GoldPaywall({ billing, header }: { billing: Billing; header: ReactNode }): ReactNode {
  const hasGold = useHasGold();
  const plans = useGoldPlans(billing);
  const purchase = usePurchaseGold(billing);
  const restore = useRestorePurchases(billing);
  const [selectedProductId, setSelectedProductId] = useState<GoldProductId>('gold_1_month');
  const selectedPlan = plans.data?.find(({ productId }) => productId === selectedProductId) ?? plans.data?.[0];
  const { error } = restore.submittedAt > purchase.submittedAt ? restore : purchase;

  const footer = (
    <>
      <ErrorText message={error && getErrorMessage(error)} isCentered />
      {selectedPlan && (
        <PillButton
          variant="gold"
          label={`${hasGold ? 'Add more Gold' : 'Get Gold'} for ${selectedPlan.price}`}
          isLoading={purchase.isPending}
          isDisabled={restore.isPending}
          onPress={() => purchase.mutate(selectedPlan.productId)}
        />
      )}
      <PillButton
        variant="text"
        label="Restore"
        isLoading={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={restore.mutate}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <GoldSummary />
      {plans.isPending && <SkeletonBlock style={styles.skeleton} />}
      {plans.isLoadingError && <ErrorState error={plans.error} onRetry={plans.refetch} />}
      {plans.data && (
        <View role="radiogroup" aria-label="Gold passes" style={styles.plans}>
          {plans.data.map((plan) => (
            <PlanOption
              key={plan.productId}
              plan={plan}
              isSelected={plan === selectedPlan}
              onSelect={() => setSelectedProductId(plan.productId)}
            />
          ))}
        </View>
      )}
      <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered>
        You pay once. A pass never renews by itself.
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  skeleton: { height: 98, borderRadius: radii.tile },
});
