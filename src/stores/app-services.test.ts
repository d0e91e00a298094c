import { AxiosError } from 'axios';
import type { FastifyRequest } from 'fastify';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { createServerTransport } from '@/adapters/server-transport';
import { deleteAccount, getAccount } from '@/repositories/accounts';
import { type AppServices, createAppServices } from '@/stores/app-services';
import { useSessionStore } from '@/stores/session';

import { ACCOUNT_QUERY_KEY } from './account-cache';
import { setAccountStatus } from '../../test/account-status';
import { MemoryStorage } from '../../test/fakes/memory-storage';
import { setUpTestServer } from '../../test/server-suite';
import { createTestSession } from '../../test/sessions';
import { createTestUser } from '../../test/users';

const ACCESS_TOKEN_SECONDS = 15 * 60;

type Interceptor = (request: FastifyRequest) => unknown;

const requestedRoutes: string[] = [];
/** Each runs after the server has handled a request to its route, and before the reply leaves. */
const interceptors = new Map<string, Interceptor>();

const server = await setUpTestServer({
  configure: ({ app }) =>
    app.addHook('onSend', async (request) => {
      const route = `${request.method} ${request.url}`;
      requestedRoutes.push(route);
      await interceptors.get(route)?.(request);
    }),
});

beforeEach(() => {
  interceptors.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
});

const dropConnection: Interceptor = (request) => request.socket.destroy();

/** Holds back the next reply of `route`. Resolves, once that reply is ready, with the function that releases it. */
function holdNextReply(route: string): Promise<() => void> {
  return new Promise((resolve) => {
    interceptors.set(route, () => {
      interceptors.delete(route);
      return new Promise<void>((releaseReply) => resolve(releaseReply));
    });
  });
}

async function startApp(secureStorage = new MemoryStorage()) {
  const cacheStorage = new MemoryStorage();
  const services = createAppServices({
    transport: createServerTransport(server.url, '1.0.0'),
    secureStorage,
    cacheStorage,
    clearPhotoCache: vi.fn(async () => {}),
  } as Partial<AppDependencies> as AppDependencies);
  onTestFinished(() => services.socket.disconnect());
  await services.restoreSession();
  return { ...services, secureStorage, cacheStorage };
}

async function signInNewUser(app: AppServices): Promise<string> {
  const { id } = await createTestUser(server, { hasProfile: false });
  await app.startSession(await createTestSession(server, id));
  requestedRoutes.length = 0;
  return id;
}

async function startSignedInApp() {
  const app = await startApp();
  return { ...app, userId: await signInNewUser(app) };
}

describe('an expired access token', () => {
  async function startAppWithExpiredToken() {
    const app = await startSignedInApp();
    server.clock.advanceSeconds(ACCESS_TOKEN_SECONDS);
    return app;
  }

  it('causes one refresh for five requests, which all succeed', async () => {
    const { api, userId } = await startAppWithExpiredToken();

    const accounts = await Promise.all(Array.from({ length: 5 }, () => getAccount(api)));

    expect(accounts.map(({ id }) => id)).toEqual(Array(5).fill(userId));
    expect(requestedRoutes.filter((route) => route === 'POST /v1/auth/refresh')).toHaveLength(1);
  });

  it('is replaced in storage, so a restart needs no refresh', async () => {
    const { api, secureStorage } = await startAppWithExpiredToken();
    await getAccount(api);
    requestedRoutes.length = 0;

    const { queryClient } = await startApp(secureStorage);

    await expect.poll(() => queryClient.isFetching()).toBe(0);
    expect(requestedRoutes.toSorted()).toEqual(['GET /v1/candidates', 'GET /v1/me']);
  });

  it('is refreshed for a socket handshake', async () => {
    const { socket } = await startAppWithExpiredToken();

    socket.connect();

    await expect.poll(socket.isConnected).toBe(true);
  });

  it("keeps the session when the network loses the refresh's reply", async () => {
    const { api, userId } = await startAppWithExpiredToken();
    interceptors.set('POST /v1/auth/refresh', dropConnection);
    await expect(getAccount(api)).rejects.toThrow("Can't connect");

    interceptors.clear();

    expect(await getAccount(api)).toMatchObject({ id: userId });
  });

  it('signs out and clears the tokens and caches when the refresh is refused', async () => {
    const { api, secureStorage, queryClient } = await startAppWithExpiredToken();
    await server.queryRows('DELETE FROM sessions');

    await expect(getAccount(api)).rejects.toThrow();

    expect(useSessionStore.getState().status).toBe('signed_out');
    expect(secureStorage.values.size).toBe(0);
    expect(queryClient.getQueryData(ACCOUNT_QUERY_KEY)).toBeUndefined();
  });
});

it("retries a request that timed out once, then reports that it can't connect", async () => {
  const { api, transport } = await startSignedInApp();
  let attemptCount = 0;
  transport.http.defaults.adapter = async () => {
    attemptCount += 1;
    throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
  };

  await expect(getAccount(api)).rejects.toThrow("Can't connect");

  expect(attemptCount).toBe(2);
});

it('learns of a ban when the server closes the socket', async () => {
  const { socket, userId } = await startSignedInApp();
  socket.connect();
  await expect.poll(socket.isConnected).toBe(true);

  await setAccountStatus(server, userId, 'banned');

  await expect.poll(() => useSessionStore.getState().blockedStatus).toBe('banned');
});

describe('the end of a session', () => {
  it('clears the photo cache', async () => {
    const app = await startSignedInApp();

    await app.endSession();

    expect(app.clearPhotoCache).toHaveBeenCalledOnce();
  });

  it('succeeds when the photo cache cannot be cleared', async () => {
    const app = await startSignedInApp();
    vi.mocked(app.clearPhotoCache).mockRejectedValue(new Error('The directory is locked'));

    await app.endSession();

    expect(app.tokenStore.getTokens()).toBeNull();
  });
});

describe('after another member has signed in on the same phone', () => {
  /** Returns the outcome of `sendRequest`, whose reply from `route` arrives after the change of member. */
  async function switchUserDuringRequest(app: AppServices, route: string, sendRequest: () => Promise<unknown>) {
    const heldReply = holdNextReply(route);
    const outcome = sendRequest().catch((error: unknown) => error);
    const releaseReply = await heldReply;
    await app.endSession();
    const secondUserId = await signInNewUser(app);
    releaseReply();
    return { secondUserId, outcome: await outcome };
  }

  it('no cache of the first remains', async () => {
    const app = await startSignedInApp();
    app.queryClient.setQueryData(['conversations'], 'private chat');
    await app.cacheStorage.setItem('outbox', 'private message');

    await app.endSession();
    await signInNewUser(app);

    expect(app.queryClient.getQueryData(['conversations'])).toBeUndefined();
    expect(await app.cacheStorage.getItem('outbox')).toBeNull();
  });

  it.each(['DELETE /v1/me', 'POST /v1/auth/refresh'])(
    "the first member's request that waited for %s is not retried as the second",
    async (route) => {
      const app = await startSignedInApp();
      server.clock.advanceSeconds(ACCESS_TOKEN_SECONDS);

      const { secondUserId } = await switchUserDuringRequest(app, route, () => deleteAccount(app.api));

      expect(await getAccount(app.api)).toMatchObject({ id: secondUserId, status: 'active' });
    },
  );

  it("the first member's late reply is withheld", async () => {
    const app = await startSignedInApp();

    const { outcome } = await switchUserDuringRequest(app, 'GET /v1/me', () => getAccount(app.api));

    expect(outcome).toMatchObject({ code: 'session_ended' });
  });

  it("the first member's late 403 does not block the second", async () => {
    const app = await startSignedInApp();
    await setAccountStatus(server, app.userId, 'banned');

    await switchUserDuringRequest(app, 'GET /v1/me', () => getAccount(app.api));

    expect(useSessionStore.getState().blockedStatus).toBeNull();
  });
});
