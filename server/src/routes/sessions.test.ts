import { secondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { sendRequest } from '../../../test/http';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestSession, signInByEmail } from '../../../test/sessions';
import { createTestUser } from '../../../test/users';

const EMAIL = 'ana.silva@example.com';

const server = await setUpTestServer();

const refreshTokens = (refreshToken: string) =>
  sendRequest(server, 'POST', '/auth/refresh', { body: { refreshToken } });
const signOut = (refreshToken: string) => sendRequest(server, 'POST', '/auth/sign-out', { body: { refreshToken } });
const getAccount = (accessToken: string) => sendRequest(server, 'GET', '/me', { accessToken });
const startSession = async () => createTestSession(server, (await createTestUser(server, { hasProfile: false })).id);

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

describe('POST /auth/sign-out', () => {
  it("ends that session and none of the user's others", async () => {
    const sessions = [await signInByEmail(server, EMAIL), await signInByEmail(server, EMAIL)] as const;

    await signOut(sessions[0].refreshToken);

    const replies = await Promise.all(sessions.map(({ refreshToken }) => refreshTokens(refreshToken)));
    expect(replies.map(({ status }) => status)).toEqual([401, 200]);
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
