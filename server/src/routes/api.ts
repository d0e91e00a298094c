import { accountRoutes } from './accounts';
import { ageGateRoutes } from './age-gate';
import { blockRoutes } from './blocks';
import { candidateRoutes } from './candidates';
import { cityRoutes } from './cities';
import { conversationRoutes } from './conversations';
import { gameRoutes } from './games';
import { helloRoutes } from './hellos';
import { inviteRoutes } from './invites';
import { likeRoutes } from './likes';
import { matchRoutes } from './matches';
import { notificationRoutes } from './notifications';
import { photoRoutes } from './photos';
import { preferenceRoutes } from './preferences';
import { profileRoutes } from './profiles';
import { purchaseRoutes } from './purchases';
import { reportRoutes } from './reports';
import type { RoutePlugin } from './route-plugin';
import { rushRoutes } from './rush';
import { sessionRoutes } from './sessions';
import { sparkRoutes } from './sparks';

const RESOURCE_ROUTES = [
  accountRoutes,
  ageGateRoutes,
  blockRoutes,
  candidateRoutes,
  cityRoutes,
  conversationRoutes,
  gameRoutes,
  helloRoutes,
  inviteRoutes,
  likeRoutes,
  matchRoutes,
  notificationRoutes,
  photoRoutes,
  preferenceRoutes,
  profileRoutes,
  purchaseRoutes,
  reportRoutes,
  rushRoutes,
  sessionRoutes,
  sparkRoutes,
];

export const apiRoutes: RoutePlugin = async (app, { context }) => {
  // Many HTTP clients name a content type even when they send no body, which Fastify would refuse.
  app.addHook('onRequest', async ({ headers }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  });
  for (const routes of RESOURCE_ROUTES) await app.register(routes, { context });
};
