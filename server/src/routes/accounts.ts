import { accountSchema, supportContactSchema } from '@charmade/contract/accounts';
import { emptyReplySchema } from '@charmade/contract/primitives';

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
        summary: "Deletes the signed-in user's account and erases its data.",
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await deleteOwnAccount(context, request.userId);
      return {};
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
