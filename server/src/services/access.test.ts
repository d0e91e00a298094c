import { randomUUID } from 'node:crypto';

import { clientEvents } from '@charmade/contract/events';
import { describe, expect, it } from 'vitest';

import { setAccountStatus } from '../../../test/account-status';
import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { connectTestSocket } from '../../../test/sockets';
import { createTestUser, type TestUserOptions } from '../../../test/users';

// These take no access token: each needs nothing, or a code, refresh token or signature of its own.
const PUBLIC_ROUTES = [
  /^GET \/(health|ready|v1\/support|v1\/photos\/:size\/:token)$/,
  /^POST \/v1\/auth\/(codes|sessions|refresh|sign-out)$/,
  /^(GET|POST) \/admin\/(sign-in|sessions|console\.css)$/,
];

interface Caller {
  name: string;
  account: TestUserOptions | null;
  refusal: { statusCode: number; code: string; status?: string };
  openRoutes: string[];
}

const UNAUTHORIZED = { statusCode: 401, code: 'unauthorized' };

const CALLERS: Caller[] = [
  { name: 'no token', account: null, refusal: UNAUTHORIZED, openRoutes: [] },
  { name: 'deleted', account: { status: 'deleted' }, refusal: UNAUTHORIZED, openRoutes: [] },
  {
    name: 'no date of birth',
    account: { dateOfBirth: null },
    refusal: { statusCode: 403, code: 'date_of_birth_required' },
    openRoutes: ['GET /v1/me', 'DELETE /v1/me', 'PUT /v1/me/date-of-birth'],
  },
  ...(['underage_locked', 'suspended', 'banned'] as const).map((status) => ({
    name: status,
    account: { status },
    refusal: { statusCode: 403, code: 'account_blocked', status },
    openRoutes: ['DELETE /v1/me'],
  })),
];

const registeredRoutes: string[] = [];

const server = await setUpTestServer({
  configure: ({ app }) =>
    app.addHook('onRoute', ({ method, url }) => {
      // Fastify copies each GET route, with its guard, to a HEAD route.
      if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
    }),
});

async function createCallerToken({ account }: Caller): Promise<string | undefined> {
  if (!account) return undefined;
  return (await createTestUser(server, { ...account, hasProfile: false })).createAccessToken();
}

/** Calls the route with a new account, because an open route can delete it. */
async function isRouteRefused(route: string, caller: Caller): Promise<boolean> {
  const [method, path = ''] = route.replace(/:\w+/g, randomUUID()).split(' ');
  const token = await createCallerToken(caller);
  const headers = token ? { authorization: `Bearer ${token}` } : undefined;
  const response = await fetch(server.url + path, { method, headers, redirect: 'manual' });
  const text = await response.text();
  if (path.startsWith('/admin')) return response.headers.get('location') === '/admin/sign-in';

  const { statusCode, code, status } = caller.refusal;
  const reply = JSON.parse(text);
  return response.status === statusCode && reply.code === code && reply.status === status;
}

describe.each(CALLERS)('a caller with $name', (caller) => {
  const { code, status } = caller.refusal;

  it('is refused by every route outside the allowlist', async () => {
    const guardedRoutes = registeredRoutes.filter((route) => !PUBLIC_ROUTES.some((pattern) => pattern.test(route)));

    const refusals = await Promise.all(guardedRoutes.map((route) => isRouteRefused(route, caller)));

    expect(guardedRoutes).toContain('GET /v1/candidates');
    expect(guardedRoutes.filter((_route, index) => !refusals[index])).toEqual(caller.openRoutes);
  });

  it('cannot open a socket', async () => {
    const connection = connectTestSocket(server, await createCallerToken(caller));

    await expect(connection).rejects.toHaveProperty('data', { code, status, message: expect.any(String) });
  });
});

describe('an adult without a profile', () => {
  it.each([
    ['GET', '/candidates'],
    ['GET', '/profiles/:id'],
    ['PUT', '/likes/:id'],
    ['GET', '/sparks'],
    ['POST', '/invites'],
    ['PUT', '/rush/sessions/:id/check-in'],
  ] as const)('is refused %s %s', async (method, path) => {
    const user = await createTestUser(server, { hasProfile: false });

    const reply = await user.sendRequest(method, path.replace(':id', randomUUID()));

    expect(reply).toMatchObject({ status: 403, body: { code: 'profile_required' } });
  });
});

describe('a socket that is already open', () => {
  it.each(CALLERS.filter(({ account }) => account?.status))('has every event refused once $name', async (caller) => {
    const socket = await (await createTestUser(server)).connectSocket();
    await server.queryRows('UPDATE users SET status = $1', [caller.account?.status]);
    const { code, status } = caller.refusal;

    for (const eventName of Object.keys(clientEvents)) {
      const acknowledgement = await socket.sendEvent(eventName, { gameId: randomUUID() });
      expect(acknowledgement, eventName).toEqual({ ok: false, code, status, message: expect.any(String) });
    }
  });

  it.each(['underage_locked', 'suspended', 'banned', 'deleted'] as const)(
    'is closed on every process when the account becomes %s',
    async (status) => {
      const peerServer = await startPeerServer(server);
      const user = await createTestUser(server);
      const sockets = [await user.connectSocket(), await connectTestSocket(peerServer, await user.createAccessToken())];

      await (status === 'deleted' ? user.sendRequest('DELETE', '/me') : setAccountStatus(server, user.id, status));

      await expect.poll(() => sockets.map(({ client }) => client.connected)).toEqual([false, false]);
    },
  );
});
