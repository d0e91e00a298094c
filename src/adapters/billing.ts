import type { GoldProductId, Receipt } from '@charmade/contract/purchases';

export interface GoldPlan {
  productId: GoldProductId;
  /** Formatted by the store, in the member's currency. */
  price: string;
}

/** An app store's own billing. The server verifies every receipt that this returns. */
export interface Billing {
  listPlans(): Promise<GoldPlan[]>;
  /**
   * Resolves with null when the member cancels, and rejects when the store refuses. `accountId` must
   * go into the receipt: as `appAccountToken` in the App Store, as `obfuscatedAccountId` in Google Play.
   */
  purchase(productId: GoldProductId, accountId: string): Promise<Receipt | null>;
  /** Returns the receipts that the store holds for this phone's store account. */
  restore(): Promise<Receipt[]>;
}
