import { gameSnapshotSchema } from '@charmade/contract/games';
import { idParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { getGameSnapshot } from '../services/games';

export const gameRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/games/:id',
    {
      schema: {
        summary: "Returns the signed-in player's snapshot of a game.",
        params: idParamsSchema,
        response: { 200: gameSnapshotSchema },
      },
    },
    (request) => getGameSnapshot(context, request.userId, request.params.id),
  );
};
