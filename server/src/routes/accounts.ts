import { accountSchema, supportContactSchema } from '@charmade/contract/accounts';

import type { RoutePlugin } from './route-plugin';
import { deleteOwnAccount } from '../services/account-erasure';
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

  app.delete(
    '/me',
    {
      config: { access: 'signed_in' },
      schema: {
        summary: "Deletes the signed-in user's account, erases its data, and returns the emptied account.",
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      await deleteOwnAccount(context, request.userId);
      return getAccount(context, request.userId);
    },
  );

  app.get(
    '/support',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Returns the support address, which blocked accounts need too.',
        response: { 200: supportContactSchema },
      },
    },
    async () => ({ email: context.config.supportEmail }),
  );
};
