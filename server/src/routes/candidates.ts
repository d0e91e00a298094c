import { candidatePageSchema, discoverySuggestionsSchema, userProfileSchema } from '@charmade/contract/candidates';
import { pageQuerySchema } from '@charmade/contract/pages';
import { userIdParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { getDiscoverySuggestions, getUserProfile, listCandidates } from '../services/candidates';

export const candidateRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/candidates',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Lists the users who pass the discovery filter, by nearest city and then newest profile.',
        querystring: pageQuerySchema,
        response: { 200: candidatePageSchema },
      },
    },
    (request) => listCandidates(context, request.userId, request.query.cursor),
  );

  app.get(
    '/candidates/suggestions',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Tells whether a wider distance, or undoing all passes, would find candidates.',
        response: { 200: discoverySuggestionsSchema },
      },
    },
    (request) => getDiscoverySuggestions(context, request.userId),
  );

  app.get(
    '/profiles/:userId',
    {
      config: { access: 'profile' },
      schema: {
        summary: "Returns another user's full profile.",
        params: userIdParamsSchema,
        response: { 200: userProfileSchema },
      },
    },
    (request) => getUserProfile(context, request.userId, request.params.userId),
  );
};
