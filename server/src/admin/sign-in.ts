import { codeRequestSchema, credentialsSchema } from '@charmade/contract/sessions';

import { createErrorPageHandler } from './error-pages';
import { ANY_STAFF_ACCESS, SESSION_COOKIE, SIGN_IN_PATH } from './guard';
import { redirectWithNotice, renderPage } from './pages';
import type { RoutePlugin } from '../routes/route-plugin';
import { requestStaffCode, signInStaff, signOutStaff } from '../services/staff-sessions';

const EMAIL_PAGE_TITLE = 'Staff sign-in';
const CODE_PAGE_TITLE = 'Check your email';

const renderEmailError = createErrorPageHandler('sign-in', EMAIL_PAGE_TITLE);
const renderCodeError = createErrorPageHandler('sign-in-code', CODE_PAGE_TITLE);

export const signInPages: RoutePlugin = async (app, { context }) => {
  app.get('/sign-in', { config: { access: 'public' } }, (_request, reply) =>
    renderPage(reply, 'sign-in', { title: EMAIL_PAGE_TITLE, form: {} }),
  );

  app.post(
    '/sign-in',
    {
      config: { access: 'public' },
      schema: { body: codeRequestSchema },
      // At the hourly limit, a code that was mailed earlier can still be entered.
      errorHandler: (error, request, reply) =>
        error.code === 'rate_limited'
          ? renderCodeError(error, request, reply)
          : renderEmailError(error, request, reply),
    },
    async (request, reply) => {
      await requestStaffCode(context, request.body.email, request.ip);
      return renderPage(reply, 'sign-in-code', { title: CODE_PAGE_TITLE, form: request.body });
    },
  );

  app.post(
    '/sessions',
    {
      config: { access: 'public' },
      schema: { body: credentialsSchema },
      errorHandler: renderCodeError,
    },
    async (request, reply) => {
      const token = await signInStaff(context, request.body, request.ip);
      return reply.setCookie(SESSION_COOKIE, token).redirect('/admin', 303);
    },
  );

  app.post('/sign-out', { config: ANY_STAFF_ACCESS }, async (request, reply) => {
    await signOutStaff(context, request.cookies[SESSION_COOKIE] ?? '');
    return redirectWithNotice(reply.clearCookie(SESSION_COOKIE), SIGN_IN_PATH, "You're signed out.");
  });
};
