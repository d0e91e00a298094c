import { matchPageSchema, matchSchema } from '@charmade/contract/matches';
import { emptyReplySchema, idParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { getMatch, listUnseenMatches, markMatchSeen } from '../services/matches';

export const matchRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/matches/unseen',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Lists the oldest mutual likes whose match screen the user has not seen.',
        response: { 200: matchPageSchema },
      },
    },
    (request) => listUnseenMatches(context, request.userId),
  );

  app.get(
    '/matches/:id',
    {
      config: { access: 'profile' },
      schema: { summary: "Returns one of the user's Matches.", params: idParamsSchema, response: { 200: matchSchema } },
    },
    (request) => getMatch(context, request.userId, request.params.id),
  );

  app.put(
    '/matches/:id/seen',
    {
      config: { access: 'profile' },
      schema: {
        summary: "Records that the user has seen a Match's screen.",
        params: idParamsSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await markMatchSeen(context, request.userId, request.params.id);
      return {};
    },
  );
};
