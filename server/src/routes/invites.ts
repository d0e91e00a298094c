import { invitePageSchema, inviteRequestSchema, inviteSchema } from '@charmade/contract/invites';
import { idParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import { acceptInvite, closeInvite } from '../services/invite-answers';
import { listRecentInvites, sendInvite } from '../services/invites';

const config = { access: 'profile' } as const;
const actionSchema = { params: idParamsSchema, response: { 200: inviteSchema } };

export const inviteRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/invites',
    {
      config,
      schema: {
        summary: 'Lists the invites sent and received in the last five minutes, which include all pending ones.',
        response: { 200: invitePageSchema },
      },
    },
    (request) => listRecentInvites(context, request.userId),
  );

  app.post(
    '/invites',
    {
      config,
      schema: {
        summary: "Sends an invite to a game or a Hello, or returns the pair's pending invite.",
        body: inviteRequestSchema,
        response: { 200: inviteSchema },
      },
    },
    (request) => sendInvite(context, request.userId, request.body),
  );

  app.post(
    '/invites/:id/accept',
    { config, schema: { summary: 'Accepts a received invite and starts its game or Hello.', ...actionSchema } },
    (request) => acceptInvite(context, request.userId, request.params.id),
  );

  app.post(
    '/invites/:id/decline',
    { config, schema: { summary: 'Declines a received invite.', ...actionSchema } },
    (request) => closeInvite(context, request.userId, request.params.id, 'declined'),
  );

  app.post(
    '/invites/:id/cancel',
    { config, schema: { summary: 'Cancels a sent invite.', ...actionSchema } },
    (request) => closeInvite(context, request.userId, request.params.id, 'cancelled'),
  );
};
