import type { FastifyInstance } from 'fastify';

import type { AccessLevel } from '../lib/access';
import { authorizeToken } from '../services/access';
import type { ServiceContext } from '../services/context';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `adult`. `public` needs no token, and `staff` leaves the check to the admin console. */
    access?: AccessLevel | 'public' | 'staff';
  }

  interface FastifyRequest {
    /** The signed-in user. Empty on `public` and `staff` routes. */
    userId: string;
  }
}

const BEARER_TOKEN = /^Bearer (.+)$/i;

/** Closes every route to all but active adults, unless the route declares another `config.access`. */
export function registerAccessGuard(app: FastifyInstance, context: ServiceContext): void {
  app.decorateRequest('userId', '');
  app.addHook('preParsing', async (request) => {
    const { access = 'adult' } = request.routeOptions.config;
    if (request.is404 || access === 'public' || access === 'staff') return;
    const token = request.headers.authorization?.match(BEARER_TOKEN)?.[1];
    request.userId = (await authorizeToken(context, token, access)).userId;
  });
}
