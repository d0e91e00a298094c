import { randomUUID } from 'node:crypto';

import { secondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { sendRequest } from '../../../test/http';
import { createOutdatedDatabase } from '../../../test/migrations';
import { startPeerServer } from '../../../test/peer-server';
import { TEST_SETTINGS } from '../../../test/server';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestSession, signInByEmail } from '../../../test/sessions';
import { connectTestSocket } from '../../../test/sockets';
import { createTestUser } from '../../../test/users';
import { createKeyedHash } from '../lib/keyed-hash';

const EMAIL = 'ana.silva@example.com';

const server = await setUpTestServer();

const refreshTokens = (refreshToken: string, target = server) =>
  sendRequest(target, 'POST', '/auth/refresh', { body: { refreshToken } });
const signOut = (refreshToken: string) => sendRequest(server, 'POST', '/auth/sign-out', { body: { refreshToken } });
const getAccount = (accessToken: string) => sendRequest(server, 'GET', '/me', { accessToken });
const startSession = async () => createTestSession(server, (await createTestUser(server, { hasProfile: false })).id);

/** Refreshes `refreshCount` times in turn, and returns the last refresh token. */
async function rotateToken(refreshToken: string, refreshCount: number, target = server): Promise<string> {
  if (refreshCount === 0) return refreshToken;
  const { body } = await refreshTokens(refreshToken, target);
  return rotateToken(body.refreshToken, refreshCount - 1, target);
}

describe('an access token', () => {
  it.each([
    [899, 200],
    [900, 401],
  ])('is answered after %i s with %i', async (elapsedSeconds, expectedStatus) => {
    const { accessToken } = await startSession();
    server.clock.advanceSeconds(elapsedSeconds);

    expect((await getAccount(accessToken)).status).toBe(expectedStatus);
  });

  it("is refused with another token's signature", async () => {
    const [header, payload] = (await startSession()).accessToken.split('.');
    const signature = (await startSession()).accessToken.split('.').at(-1);

    expect((await getAccount([header, payload, signature].join('.'))).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const { refreshToken } = await startSession();
    server.clock.advanceSeconds(900);

    const { body } = await refreshTokens(refreshToken);

    expect((await getAccount(body.accessToken)).status).toBe(200);
  });

  it('repeats a refresh whose reply was lost', async () => {
    const { refreshToken } = await startSession();
    const lostReply = await refreshTokens(refreshToken);

    expect(await refreshTokens(refreshToken)).toEqual({ status: 200, body: lostReply.body });
  });

  it('repeats a refresh whose reply was lost a month ago', async () => {
    const refreshToken = await rotateToken((await startSession()).refreshToken, 1);
    await refreshTokens(refreshToken);
    server.clock.advanceSeconds(30 * secondsInDay);

    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });

  it('gives concurrent refreshes with one token the same reply', async () => {
    const refreshToken = await rotateToken((await startSession()).refreshToken, 1);

    const replies = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(refreshToken)));

    expect(replies).toEqual(Array(5).fill({ status: 200, body: replies[0]?.body }));
  });

  it('refuses a token once the next one has been used', async () => {
    const { refreshToken } = await startSession();
    const { body } = await refreshTokens(refreshToken);
    await refreshTokens(body.refreshToken);

    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it.each([
    [89, 200],
    [90, 401],
  ])('answers a token that was last used %i days ago with %i', async (idleDays, expectedStatus) => {
    const { refreshToken } = await startSession();
    server.clock.advanceSeconds(30 * secondsInDay);
    const { body } = await refreshTokens(refreshToken);
    server.clock.advanceSeconds(idleDays * secondsInDay);

    expect((await refreshTokens(body.refreshToken)).status).toBe(expectedStatus);
  });
});

describe('a superseded refresh token', () => {
  it.each([0, 3])('that %i refreshes preceded ends its session 20 refreshes later', async (refreshCount) => {
    const replayedToken = await rotateToken((await startSession()).refreshToken, refreshCount);
    const latestToken = await rotateToken(replayedToken, 20);

    await refreshTokens(replayedToken);

    expect((await refreshTokens(latestToken)).status).toBe(401);
  });

  it.each([
    [59, 200],
    [60, 401],
  ])("that arrives %i s after the next one leaves the session's refresh a %i", async (delaySeconds, expectedStatus) => {
    const { refreshToken } = await startSession();
    const latestToken = await rotateToken(refreshToken, 2);
    server.clock.advanceSeconds(delaySeconds);

    await refreshTokens(refreshToken);

    expect((await refreshTokens(latestToken)).status).toBe(expectedStatus);
  });

  it("ends none of the user's other sessions", async () => {
    const [replayedSession, otherSession] = [await signInByEmail(server, EMAIL), await signInByEmail(server, EMAIL)];
    const otherToken = await rotateToken(otherSession.refreshToken, 1);
    await rotateToken(replayedSession.refreshToken, 3);

    await refreshTokens(replayedSession.refreshToken);

    expect((await refreshTokens(otherToken)).status).toBe(200);
  });
});

describe.each([
  ['a sign-out', signOut],
  ['a replay', (refreshToken: string) => rotateToken(refreshToken, 3).then(() => refreshTokens(refreshToken))],
])('a session that %s ends', (_description, endSession) => {
  it('loses its socket, on another process too', async () => {
    const { accessToken, refreshToken } = await startSession();
    const { client } = await connectTestSocket(await startPeerServer(server), accessToken);

    await endSession(refreshToken);

    await expect.poll(() => client.connected).toBe(false);
  });

  it('cannot open a socket with an unexpired access token', async () => {
    const { body: tokens } = await refreshTokens((await startSession()).refreshToken);

    await endSession(tokens.refreshToken);

    await expect(connectTestSocket(server, tokens.accessToken)).rejects.toHaveProperty('data.code', 'unauthorized');
  });

  it("leaves the socket of the user's other session open", async () => {
    const { id } = await createTestUser(server, { hasProfile: false });
    const socket = await connectTestSocket(server, (await createTestSession(server, id)).accessToken);

    await endSession((await createTestSession(server, id)).refreshToken);

    expect(await socket.sendEvent('game:join', {})).toMatchObject({ code: 'invalid_input' });
  });
});

describe('a socket that stays open', () => {
  it('outlasts its access token and a refresh', async () => {
    const { accessToken, refreshToken } = await startSession();
    const socket = await connectTestSocket(server, accessToken);
    server.clock.advanceSeconds(secondsInDay);

    await refreshTokens(refreshToken);
    await server.runCleanupJobs();

    expect(await socket.sendEvent('game:join', {})).toMatchObject({ code: 'invalid_input' });
  });

  it('is closed by the cleanup job once its session has expired', async () => {
    const socket = await connectTestSocket(server, (await startSession()).accessToken);
    await socket.sendEvent('game:join', {});
    server.clock.advanceSeconds(90 * secondsInDay);

    await server.runCleanupJobs();

    await expect.poll(() => socket.client.connected).toBe(false);
  });
});

describe('a session of release 1.0.0', () => {
  const secret = TEST_SETTINGS.TOKEN_SECRET;
  const clientToken = 'Zm9ydHktdGhyZWUtY2hhcmFjdGVycy1vZi1iYXNlNjQ';
  const nextToken = createKeyedHash(secret, 'refresh-token-rotation', clientToken).toString('base64url');

  async function startServerWithSession(storedToken: string) {
    const database = await createOutdatedDatabase('0014_notification_settings');
    const userId = randomUUID();
    await database.pool.query("INSERT INTO users (id, auth_id, created_at) VALUES ($1, $2, '2026-06-01')", [
      userId,
      EMAIL,
    ]);
    await database.pool.query(
      "INSERT INTO sessions (refresh_token_hash, user_id, expires_at) VALUES ($1, $2, '2026-08-30')",
      [createKeyedHash(secret, 'refresh-token', storedToken), userId],
    );
    return database.startUpgradedServer();
  }

  it.each([
    ['received', clientToken],
    ['lost', nextToken],
  ])('keeps refreshing when its last reply was %s', async (_description, storedToken) => {
    const upgradedServer = await startServerWithSession(storedToken);

    const refreshToken = await rotateToken(clientToken, 1, upgradedServer);

    expect((await refreshTokens(refreshToken, upgradedServer)).status).toBe(200);
  });

  it('ends when its token is replayed', async () => {
    const upgradedServer = await startServerWithSession(clientToken);
    const latestToken = await rotateToken(clientToken, 3, upgradedServer);

    await refreshTokens(clientToken, upgradedServer);

    expect((await refreshTokens(latestToken, upgradedServer)).status).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it("ends that session and none of the user's others", async () => {
    const sessions = [await signInByEmail(server, EMAIL), await signInByEmail(server, EMAIL)] as const;

    await signOut(sessions[0].refreshToken);

    const replies = await Promise.all(sessions.map(({ refreshToken }) => refreshTokens(refreshToken)));
    expect(replies.map(({ status }) => status)).toEqual([401, 200]);
  });

  it('ends a session that another client has refreshed since', async () => {
    const { refreshToken } = await startSession();
    const latestToken = await rotateToken(refreshToken, 2);

    await signOut(refreshToken);

    expect((await refreshTokens(latestToken)).status).toBe(401);
  });

  it('ends a session whose last refresh reply was lost', async () => {
    const { refreshToken } = await startSession();
    const lostReply = await refreshTokens(refreshToken);

    await signOut(refreshToken);

    expect((await refreshTokens(lostReply.body.refreshToken)).status).toBe(401);
  });
});

describe('the cleanup job', () => {
  it.each([
    [3599, { codeCount: 1, sessionCount: 1 }],
    [3600, { codeCount: 0, sessionCount: 1 }],
    [90 * secondsInDay, { codeCount: 0, sessionCount: 0 }],
  ])('leaves, %i s after a sign-in, %j', async (elapsedSeconds, expectedCounts) => {
    await signInByEmail(server, EMAIL);
    server.clock.advanceSeconds(elapsedSeconds);

    await server.runCleanupJobs();

    const rows = await server.queryRows(
      `SELECT (SELECT count(*)::int FROM sign_in_codes) AS "codeCount",
              (SELECT count(*)::int FROM sessions) AS "sessionCount"`,
    );
    expect(rows).toEqual([expectedCounts]);
  });
});

it('logs no address, code, token or date of birth during sign-up', async () => {
  const session = await signInByEmail(server, EMAIL);
  await session.sendRequest('PUT', '/me/date-of-birth', { dateOfBirth: '1996-03-14', timeZone: 'Europe/London' });
  await refreshTokens(session.refreshToken);
  const secrets = [EMAIL, server.inbox.getLatestCode(EMAIL), session.accessToken, session.refreshToken, '1996-03-14'];

  // Numbers are left out, because a timestamp can hold the code's digits by chance.
  const loggedStrings = server.logLines.join('').replace(/:[\d.]+/g, '');

  expect(loggedStrings).toContain('/v1/me/date-of-birth');
  expect(secrets.filter((secret) => loggedStrings.includes(secret))).toEqual([]);
});
