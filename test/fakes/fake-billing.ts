import { type Receipt, receiptSchema } from '@charmade/contract/purchases';
import axios from 'axios';
import { Platform } from 'react-native';

import type { Billing, GoldPlan } from '@/adapters/billing';

const PLANS: GoldPlan[] = [
  { productId: 'gold_1_week', price: '£4.99' },
  { productId: 'gold_1_month', price: '£12.99' },
  { productId: 'gold_3_months', price: '£29.99' },
];

/** Charges nothing. Its receipts are signed by the development server at `apiUrl`. */
export function createFakeBilling(apiUrl: string): Billing {
  const store = Platform.OS === 'android' ? 'google_play' : 'app_store';
  const receipts: Receipt[] = [];
  return {
    listPlans: async () => PLANS,
    async purchase(productId, accountId) {
      const response = await axios.post(`${apiUrl}/dev/receipts`, { store, productId, userId: accountId });
      const receipt = receiptSchema.parse(response.data);
      receipts.push(receipt);
      return receipt;
    },
    restore: async () => receipts,
  };
}
