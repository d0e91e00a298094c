import { idParamsSchema } from '@charmade/contract/primitives';
import { rushLobbySchema } from '@charmade/contract/rush';

import type { RoutePlugin } from './route-plugin';
import { checkIn, checkOut, getRushLobby } from '../services/rush';

const response = { 200: rushLobbySchema };

export const rushRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rush',
    { schema: { summary: "Lists the open and upcoming Rush sessions, with the user's check-ins.", response } },
    (request) => getRushLobby(context, request.userId),
  );

  app.put(
    '/rush/sessions/:id/check-in',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Joins the queue of an open Rush session, or returns to it after a date.',
        params: idParamsSchema,
        response,
      },
    },
    (request) => checkIn(context, request.userId, request.params.id),
  );

  app.delete(
    '/rush/sessions/:id/check-in',
    { schema: { summary: 'Leaves the queue of a Rush session.', params: idParamsSchema, response } },
    (request) => checkOut(context, request.userId, request.params.id),
  );
};
