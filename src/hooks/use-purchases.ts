import type { GoldProductId } from '@charmade/contract/purchases';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Billing, GoldPlan } from '@/adapters/billing';
import { useAppServices } from '@/hooks/use-app-services';
import { hasErrorCode, RequestError } from '@/lib/request-error';
import { redeemReceipt } from '@/repositories/purchases';
import { ACCOUNT_QUERY_KEY, createAccountQuery } from '@/stores/account-cache';
import { showToast } from '@/stores/toasts';

export function useGoldPlans(billing: Billing): UseQueryResult<GoldPlan[]> {
  return useQuery({ queryKey: ['gold-plans'], queryFn: () => billing.listPlans() });
}

export function usePurchaseGold(billing: Billing): UseMutationResult<void, Error, GoldProductId> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    async mutationFn(productId) {
      const account = await queryClient.ensureQueryData(createAccountQuery(api));
      const receipt = await billing.purchase(productId, account.id).catch(() => {
        throw new RequestError('purchase_refused', "The store couldn't complete that purchase.");
      });
      if (!receipt) return;

      const { state } = await redeemReceipt(api, receipt).catch((error: unknown) => {
        if (hasErrorCode(error, 'invalid_receipt')) throw error;
        throw new RequestError('purchase_unconfirmed', "You've paid, but Gold isn't on yet. Tap Restore to finish.");
      });
      await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      showToast(state === 'paid' ? 'Welcome to Gold!' : 'Your payment is on its way. Tap Restore once it has cleared.');
    },
  });
}

export function useRestorePurchases(billing: Billing): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    async mutationFn() {
      for (const receipt of await billing.restore()) {
        // The store also returns the receipts of other members who have used this phone.
        await redeemReceipt(api, receipt).catch((error: unknown) => {
          if (!hasErrorCode(error, 'invalid_receipt')) throw error;
        });
      }
      const { goldUntil } = await queryClient.fetchQuery({ ...createAccountQuery(api), staleTime: 0 });
      showToast(goldUntil ? 'Your Gold is up to date.' : "We didn't find a pass to restore.");
    },
  });
}
