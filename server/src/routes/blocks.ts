import { blockPageSchema } from '@charmade/contract/blocks';
import { pageQuerySchema } from '@charmade/contract/pages';
import { emptyReplySchema, idParamsSchema, userIdParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { blockUser, listBlocks, unblockUser, unmatchPartner } from '../services/blocks';

export const blockRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/blocks',
    {
      schema: {
        summary: 'Lists the users whom the signed-in user has blocked, newest first.',
        querystring: pageQuerySchema,
        response: { 200: blockPageSchema },
      },
    },
    (request) => listBlocks(context, request.userId, request.query.cursor),
  );

  app.put(
    '/blocks/:userId',
    {
      schema: {
        summary: 'Blocks a user, and ends the Match, invites, Hello and game that the two share.',
        params: userIdParamsSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await blockUser(context, request.userId, request.params.userId);
      return {};
    },
  );

  app.delete(
    '/blocks/:userId',
    {
      schema: {
        summary: 'Unblocks a user, without restoring a Match.',
        params: userIdParamsSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await unblockUser(context, request.userId, request.params.userId);
      return {};
    },
  );

  app.post(
    '/conversations/:id/unmatch',
    {
      schema: {
        summary: "Ends a conversation's Match for good, and hides its two users from each other.",
        params: idParamsSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await unmatchPartner(context, request.userId, request.params.id);
      return {};
    },
  );
};
