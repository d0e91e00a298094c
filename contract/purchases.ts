import { z } from 'zod';

import { timestampSchema } from './primitives';

/** The ids under which the passes are sold, the same in both stores. */
export const goldProductIdSchema = z.enum(['gold_1_week', 'gold_1_month', 'gold_3_months']);
export type GoldProductId = z.infer<typeof goldProductIdSchema>;

export const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('app_store'), signedTransaction: z.string() }),
  z.object({ store: z.literal('google_play'), purchaseJson: z.string(), signature: z.string() }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseResultSchema = z.object({
  state: z.enum(['pending', 'paid', 'failed', 'refunded']),
  /** Null without Gold. */
  goldUntil: timestampSchema.nullable(),
});
export type PurchaseResult = z.infer<typeof purchaseResultSchema>;
export type PurchaseState = PurchaseResult['state'];
