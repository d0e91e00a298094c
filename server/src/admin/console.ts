import fastifyCookie from '@fastify/cookie';
import fastifyCsrfProtection from '@fastify/csrf-protection';
import fastifyFormbody from '@fastify/formbody';
import fastifyHelmet from '@fastify/helmet';

import { createErrorPageHandler } from './error-pages';
import { ANY_STAFF_ACCESS, registerStaffGuard } from './guard';
import { memberPages } from './members';
import { HOME_PAGES, registerViews } from './pages';
import { reportPages } from './reports';
import { rushSchedulePages } from './rush-schedule';
import { signInPages } from './sign-in';
import { ApiError } from '../lib/api-error';
import type { RoutePlugin } from '../routes/route-plugin';

const PAGE_ROUTES = [memberPages, reportPages, signInPages, rushSchedulePages];

// The console has no scripts, so the policy allows none.
const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: "'none'",
  styleSrc: "'self'",
  imgSrc: ["'self'", 'data:'],
  formAction: "'self'",
  baseUri: "'none'",
  frameAncestors: "'none'",
};

export const adminConsole: RoutePlugin = async (app, { context }) => {
  const isHttps = context.config.publicUrl.startsWith('https:');
  const cookieOptions = { path: '/admin', httpOnly: true, sameSite: 'lax', secure: isHttps } as const;

  await app.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
  });
  await app.register(fastifyCookie, { parseOptions: cookieOptions });
  await app.register(fastifyCsrfProtection, { cookieOpts: cookieOptions });
  app.removeAllContentTypeParsers();
  await app.register(fastifyFormbody);
  await registerViews(app);

  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  registerStaffGuard(app, context);
  // Runs before validation, which strips the token from the body.
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') done();
    else app.csrfProtection(request, reply, done);
  });

  app.setErrorHandler(createErrorPageHandler('error', "That didn't work"));
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', "We couldn't find that page.");
  });

  app.get('/', { config: ANY_STAFF_ACCESS }, (request, reply) => reply.redirect(HOME_PAGES[request.staff.role].path));
  for (const routes of PAGE_ROUTES) await app.register(routes, { context });
};
