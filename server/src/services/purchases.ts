import { goldProductIdSchema, type PurchaseResult, type Receipt } from '@charmade/contract/purchases';

import type { ServiceContext } from './context';
import { lockActiveUser } from './user-lock';
import { verifyAppStoreReceipt } from '../adapters/app-store-receipts';
import { verifyGooglePlayReceipt } from '../adapters/google-play-receipts';
import type { VerifiedReceipt } from '../adapters/verified-receipt';
import { ApiError } from '../lib/api-error';
import { applyReceiptState, formatGoldUntil } from '../lib/gold';
import { runInTransaction } from '../repositories/database';
import { getGoldGrant, saveGoldGrant } from '../repositories/purchases';

async function verifyReceipt({ config, logger }: ServiceContext, receipt: Receipt): Promise<VerifiedReceipt> {
  try {
    return receipt.store === 'app_store'
      ? await verifyAppStoreReceipt(config.stores, receipt.signedTransaction)
      : verifyGooglePlayReceipt(config.stores, receipt.purchaseJson, receipt.signature);
  } catch (error) {
    logger.warn({ err: error, store: receipt.store }, 'receipt refused');
    throw new ApiError(400, 'invalid_receipt', "We couldn't confirm that purchase with the store.");
  }
}

/** Records a store's receipt and updates the user's Gold. Sending a receipt again changes nothing. */
export async function redeemReceipt(
  context: ServiceContext,
  userId: string,
  receipt: Receipt,
): Promise<PurchaseResult> {
  const verified = await verifyReceipt(context, receipt);
  const { data: productId } = goldProductIdSchema.safeParse(verified.productId);
  if (!productId) throw new ApiError(400, 'invalid_receipt', "That purchase isn't a Gold pass.");
  if (verified.state === 'failed') throw new ApiError(400, 'invalid_receipt', "That purchase didn't go through.");
  if (verified.userId !== userId) {
    throw new ApiError(400, 'invalid_receipt', 'That purchase was made for another Charmade account.');
  }

  const now = context.clock.now();
  const providerRef = `${receipt.store}:${verified.transactionId}`;
  const { state, goldUntil } = await runInTransaction(context.pool, async (db) => {
    await lockActiveUser(db, userId);
    const grant = applyReceiptState(await getGoldGrant(db, userId, providerRef), productId, verified.state, now);
    await saveGoldGrant(db, { userId, providerRef, productId }, grant, now);
    return grant;
  });
  return { state, goldUntil: formatGoldUntil(goldUntil, now) };
}
