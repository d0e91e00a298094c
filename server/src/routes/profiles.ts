import { accountSchema } from '@charmade/contract/accounts';
import { availabilityChangeSchema, profileInputSchema } from '@charmade/contract/profiles';

import type { RoutePlugin } from './route-plugin';
import { changeAvailability, saveProfile } from '../services/profiles';

export const profileRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/me/profile',
    {
      schema: {
        summary: "Creates or replaces the user's profile, and returns the account.",
        body: profileInputSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => saveProfile(context, request.userId, request.body),
  );

  app.patch(
    '/me/availability',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Switches Pause discovery or Open to Hellos, and returns the account.',
        body: availabilityChangeSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => changeAvailability(context, request.userId, request.body),
  );
};
