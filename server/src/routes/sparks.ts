import { likeReplySchema, likeRequestSchema } from '@charmade/contract/likes';
import { pageQuerySchema } from '@charmade/contract/pages';
import { idParamsSchema } from '@charmade/contract/primitives';
import { sparkPageSchema } from '@charmade/contract/sparks';

import type { RoutePlugin } from './route-plugin';
import { answerSpark, listSparks } from '../services/sparks';

export const sparkRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/sparks',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Lists the unanswered likes that the user has received, newest first; only Gold sees their senders.',
        querystring: pageQuerySchema,
        response: { 200: sparkPageSchema },
      },
    },
    (request) => listSparks(context, request.userId, request.query.cursor),
  );

  app.put(
    '/sparks/:id',
    {
      config: { access: 'profile' },
      schema: {
        summary: "Likes back or passes on a Spark's sender.",
        params: idParamsSchema,
        body: likeRequestSchema,
        response: { 200: likeReplySchema },
      },
    },
    (request) => answerSpark(context, request.userId, request.params.id, request.body.kind),
  );
};
