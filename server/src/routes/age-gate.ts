import { accountSchema } from '@charmade/contract/accounts';
import { dateOfBirthSubmissionSchema } from '@charmade/contract/age';

import type { RoutePlugin } from './route-plugin';
import { submitDateOfBirth } from '../services/age-gate';

export const ageGateRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/me/date-of-birth',
    {
      config: { access: 'active' },
      schema: {
        summary: 'Saves the date of birth once, and locks the account of anyone under 18.',
        body: dateOfBirthSubmissionSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => submitDateOfBirth(context, request.userId, request.body),
  );
};
