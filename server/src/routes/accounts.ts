import { accountSchema } from '@charmade/contract/accounts';

import type { RoutePlugin } from './route-plugin';
import { getAccount } from '../services/accounts';

export const accountRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me',
    {
      config: { access: 'active' },
      schema: { summary: "Returns the signed-in user's account.", response: { 200: accountSchema } },
    },
    (request) => getAccount(context, request.userId),
  );
};
