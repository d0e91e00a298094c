import type { PurchaseState } from '@charmade/contract/purchases';

/** What a store has signed about one transaction. */
export interface VerifiedReceipt {
  transactionId: string;
  productId: string;
  /** The account id that the app attached to the purchase. */
  userId: string;
  state: PurchaseState;
}

/** A store without its key has every receipt refused. Both keys are DER in base64. */
export interface StoreConfig {
  bundleId: string;
  appStoreEnvironment: string;
  appStoreRootCertificate: string | undefined;
  googlePlayPublicKey: string | undefined;
}
