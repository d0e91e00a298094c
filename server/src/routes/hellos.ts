import { helloAvailabilitySchema, helloSnapshotSchema } from '@charmade/contract/hellos';
import { messagePageSchema } from '@charmade/contract/messages';
import { pageQuerySchema } from '@charmade/contract/pages';
import { idParamsSchema, userIdParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { listHelloMessages } from '../services/hello-messages';
import { getHelloAvailability } from '../services/hello-requests';
import { getHello } from '../services/hellos';

const config = { access: 'profile' } as const;

export const helloRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/hellos/:id',
    {
      config,
      schema: {
        summary: "Returns the viewer's snapshot of a Hello.",
        params: idParamsSchema,
        response: { 200: helloSnapshotSchema },
      },
    },
    (request) => getHello(context, request.userId, request.params.id),
  );

  app.get(
    '/hellos/:id/messages',
    {
      config,
      schema: {
        summary: "Lists a Hello's messages, newest first.",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    (request) => listHelloMessages(context, request.userId, request.params.id, request.query.cursor),
  );

  app.get(
    '/hello-availability/:userId',
    {
      config,
      schema: {
        summary: 'Returns whether the viewer can request a Hello with a stranger now.',
        params: userIdParamsSchema,
        response: { 200: helloAvailabilitySchema },
      },
    },
    (request) => getHelloAvailability(context, request.userId, request.params.userId),
  );
};
