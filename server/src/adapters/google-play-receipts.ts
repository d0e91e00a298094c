import { verify } from 'node:crypto';

import type { PurchaseState } from '@charmade/contract/purchases';
import { z } from 'zod';

import type { StoreConfig, VerifiedReceipt } from './verified-receipt';

// The values of purchaseState in the signed JSON, which differ from the Billing Library's constants.
const PURCHASE_STATES: Record<number, PurchaseState> = { 0: 'paid', 2: 'refunded', 4: 'pending' };

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.int(),
  purchaseToken: z.string(),
  obfuscatedAccountId: z.string().toLowerCase(),
});

/** Verifies the RSA signature over `purchaseJson` exactly as received. Throws an error that names the failed check. */
export function verifyGooglePlayReceipt(config: StoreConfig, purchaseJson: string, signature: string): VerifiedReceipt {
  if (!config.googlePlayPublicKey) throw new Error('GOOGLE_PLAY_PUBLIC_KEY is not set');
  const publicKey = { key: Buffer.from(config.googlePlayPublicKey, 'base64'), format: 'der', type: 'spki' } as const;
  if (!verify('sha1', Buffer.from(purchaseJson), publicKey, Buffer.from(signature, 'base64'))) {
    throw new Error('signature does not match GOOGLE_PLAY_PUBLIC_KEY');
  }

  const purchase = purchaseSchema.parse(JSON.parse(purchaseJson));
  if (purchase.packageName !== config.bundleId) {
    throw new Error(`packageName must be ${config.bundleId}, received ${purchase.packageName}`);
  }
  return {
    transactionId: purchase.purchaseToken,
    productId: purchase.productId,
    userId: purchase.obfuscatedAccountId,
    state: PURCHASE_STATES[purchase.purchaseState] ?? 'failed',
  };
}
