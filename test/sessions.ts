import type { SessionTokens } from '@charmade/contract/sessions';

import { getReplyBody, sendRequest, type HttpMethod, type HttpReply } from './http';
import type { TestServer } from './server';
import { createSession } from '../server/src/services/sessions';

type ServerWithInbox = Pick<TestServer, 'url' | 'inbox'>;

interface TestSession extends SessionTokens {
  sendRequest(method: HttpMethod, path: string, body?: unknown): Promise<HttpReply>;
}

/** Starts a session for an existing user, without a sign-in code. */
export function createTestSession({ context }: TestServer, userId: string): Promise<SessionTokens> {
  return createSession(context, context.pool, userId);
}

/** Asks for a sign-in code, and returns the one that the mail holds. */
export async function requestSignInCode(server: ServerWithInbox, email: string): Promise<string> {
  const reply = await sendRequest(server, 'POST', '/auth/codes', { body: { email } });
  if (reply.status !== 200) throw new Error(`POST /auth/codes answered ${reply.status} ${reply.body.code}`);
  return server.inbox.getLatestCode(email);
}

/** Signs in, or signs up, through the same routes as the app. */
export async function signInByEmail(server: ServerWithInbox, email: string): Promise<TestSession> {
  const code = await requestSignInCode(server, email);
  const reply = await sendRequest(server, 'POST', '/auth/sessions', { body: { email, code } });
  if (reply.status !== 200) throw new Error(`POST /auth/sessions answered ${reply.status} ${reply.body.code}`);
  const tokens: SessionTokens = reply.body;
  return {
    ...tokens,
    sendRequest: (method, path, body) => sendRequest(server, method, path, { body, accessToken: tokens.accessToken }),
  };
}

/** Signs in as `email`, and returns the status of the account that the address then has. */
export async function getStatusAfterSignIn(server: ServerWithInbox, email: string): Promise<string> {
  const { status } = await getReplyBody(await signInByEmail(server, email), '/me');
  return status;
}
