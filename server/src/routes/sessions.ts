import { emptyReplySchema } from '@charmade/contract/primitives';
import {
  codeRequestSchema,
  credentialsSchema,
  refreshTokenBodySchema,
  sessionTokensSchema,
} from '@charmade/contract/sessions';

import type { RoutePlugin } from './route-plugin';
import { refreshSession, signIn, signOut } from '../services/sessions';
import { issueSignInCode } from '../services/sign-in-codes';

export const sessionRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/codes',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mails a six-digit sign-in code to an address.',
        body: codeRequestSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await issueSignInCode(context, { email: request.body.email, audience: 'member', ipAddress: request.ip });
      return {};
    },
  );

  app.post(
    '/auth/sessions',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchanges a sign-in code for tokens, and creates the account at its first sign-in.',
        body: credentialsSchema,
        response: { 200: sessionTokensSchema },
      },
    },
    (request) => signIn(context, request.body, request.ip),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchanges a refresh token for new tokens.',
        body: refreshTokenBodySchema,
        response: { 200: sessionTokensSchema },
      },
    },
    (request) => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Revokes a refresh token.',
        body: refreshTokenBodySchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await signOut(context, request.body.refreshToken);
      return {};
    },
  );
};
