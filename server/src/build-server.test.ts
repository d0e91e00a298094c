import { describe, expect, it } from 'vitest';

import { sendRequest } from '../../test/http';
import { setUpTestServer } from '../../test/server-suite';
import { createTestUser } from '../../test/users';

const server = await setUpTestServer({
  config: { minAppVersion: '1.2.0' },
  configure: ({ app }) => app.post('/v1/undeclared', async () => ({})),
});

describe('health routes', () => {
  it.each(['/health', '/ready'])('answers %s without a token', async (path) => {
    const response = await fetch(`${server.url}${path}`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });
});

describe('a route that declares no access level', () => {
  it('refuses a request without a token', async () => {
    const reply = await sendRequest(server, 'POST', '/undeclared');

    expect(reply).toEqual({ status: 401, body: { code: 'unauthorized', message: 'Please sign in again.' } });
  });

  it('refuses a user who has not passed the age gate', async () => {
    const user = await createTestUser(server, { dateOfBirth: null });

    const reply = await user.sendRequest('POST', '/undeclared');

    expect(reply).toMatchObject({ status: 403, body: { code: 'date_of_birth_required' } });
  });
});

describe('a request without a body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])('may name the content type %s', async (type) => {
    const user = await createTestUser(server);
    const headers = { authorization: `Bearer ${await user.createAccessToken()}`, 'content-type': type };

    const response = await fetch(`${server.url}/v1/me`, { method: 'DELETE', headers });

    expect(response.status).toBe(200);
  });
});

describe('the error format', () => {
  it('covers an unknown route', async () => {
    const reply = await sendRequest(server, 'GET', '/unknown');

    expect(reply).toEqual({ status: 404, body: { code: 'not_found', message: "We couldn't find that." } });
  });

  it('names the limit of an oversized body', async () => {
    const user = await createTestUser(server);

    const reply = await user.sendRequest('POST', '/undeclared', { text: 'x'.repeat(64 * 1024) });

    expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('64 KB') } });
  });
});

describe('MIN_APP_VERSION', () => {
  it.each([
    ['1.1.9', 426],
    ['1.2.0', 200],
    ['1.10.0', 200],
  ])('answers app version %s with %i', async (appVersion, expectedStatus) => {
    const response = await fetch(`${server.url}/health`, { headers: { 'x-app-version': appVersion } });

    expect(response.status).toBe(expectedStatus);
  });
});
