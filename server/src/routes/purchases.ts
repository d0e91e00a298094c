import { purchaseResultSchema, receiptSchema } from '@charmade/contract/purchases';

import type { RoutePlugin } from './route-plugin';
import { redeemReceipt } from '../services/purchases';

export const purchaseRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/purchases',
    {
      schema: {
        summary: "Verifies a store's receipt and updates Gold. A repeated receipt changes nothing.",
        body: receiptSchema,
        response: { 200: purchaseResultSchema },
      },
    },
    (request) => redeemReceipt(context, request.userId, request.body),
  );
};
