import { type PurchaseResult, purchaseResultSchema, type Receipt } from '@charmade/contract/purchases';

import type { ApiClient } from '@/repositories/api-client';

export function redeemReceipt(api: ApiClient, receipt: Receipt): Promise<PurchaseResult> {
  return api.sendRequest('POST', '/purchases', purchaseResultSchema, { data: receipt });
}
