import { accountSchema } from '@charmade/contract/accounts';
import { preferencesSchema } from '@charmade/contract/preferences';

import type { RoutePlugin } from './route-plugin';
import { savePreferences } from '../services/preferences';

export const preferenceRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/me/preferences',
    {
      schema: {
        summary: "Replaces the user's discovery preferences, and returns the account.",
        body: preferencesSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => savePreferences(context, request.userId, request.body),
  );
};
