import { likeAllowanceSchema, likeReplySchema, likeRequestSchema } from '@charmade/contract/likes';
import { emptyReplySchema, userIdParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { getLikeAllowance, sendLike, undoAllPasses, undoPass } from '../services/likes';

export const likeRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/likes/:userId',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Likes or passes on a user, and returns the Match when the like is mutual.',
        params: userIdParamsSchema,
        body: likeRequestSchema,
        response: { 200: likeReplySchema },
      },
    },
    (request) => sendLike(context, request.userId, request.params.userId, request.body.kind),
  );

  app.get(
    '/likes/allowance',
    {
      config: { access: 'profile' },
      schema: {
        summary: "Returns how many of today's free likes remain, and when they reset.",
        response: { 200: likeAllowanceSchema },
      },
    },
    (request) => getLikeAllowance(context, request.userId),
  );

  app.delete(
    '/passes/:userId',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Undoes the pass on a user.',
        params: userIdParamsSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await undoPass(context, request.userId, request.params.userId);
      return {};
    },
  );

  app.delete(
    '/passes',
    {
      config: { access: 'profile' },
      schema: { summary: "Undoes all of the signed-in user's passes.", response: { 200: emptyReplySchema } },
    },
    async (request) => {
      await undoAllPasses(context, request.userId);
      return {};
    },
  );
};
