import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { setUpFixtureServer } from '../../test/faults/fixture-server';
import { getSharedSettings, spawnServerProcess } from '../../test/faults/server-process';
import { sendRequest } from '../../test/http';
import { requestSignInCode, signInByEmail } from '../../test/sessions';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

const testServer = await setUpFixtureServer();
const settings = getSharedSettings(testServer);
const serverProcess = await spawnServerProcess(settings);
afterAll(() => serverProcess.stop());
const server = { url: serverProcess.url, inbox: testServer.inbox };

async function listDevRoutePaths(): Promise<string[]> {
  const fileNames = (await readdir(DEV_DIRECTORY)).filter((fileName) => fileName.endsWith('.ts'));
  const sources = await Promise.all(fileNames.map((fileName) => readFile(path.join(DEV_DIRECTORY, fileName), 'utf8')));
  return sources.flatMap((source) => source.match(/(?<=')(\/v1)?\/dev\/[^']+/g) ?? []);
}

describe('the production server', () => {
  it('refuses to start without the TURN settings', async () => {
    const start = spawnServerProcess({ ...settings, TURN_URLS: '', TURN_SECRET: '' });

    await expect(start).rejects.toThrow(/TURN_URLS is required\s+TURN_SECRET is required/);
  });

  it('signs in with the code that it mailed', async () => {
    const session = await signInByEmail(server, 'ana@example.com');

    expect(await session.sendRequest('GET', '/me')).toMatchObject({ status: 200, body: { dateOfBirth: null } });
  });

  it('accepts no fixed code', async () => {
    const email = 'maya@charmade.test';
    const mailedCode = await requestSignInCode(server, email);
    const fixedCodes = ['000000', '111111', '123456', '999999'].filter((code) => code !== mailedCode);

    for (const code of fixedCodes) {
      const reply = await sendRequest(server, 'POST', '/auth/sessions', { body: { email, code } });
      expect(reply.body.code, code).toBe('wrong_code');
    }
  });

  it.each(['GET', 'POST'])('has no %s route from dev/', async (method) => {
    const routePaths = await listDevRoutePaths();

    const responses = await Promise.all(routePaths.map((routePath) => fetch(server.url + routePath, { method })));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
  });

  // This test stops the process that the others share, so it stays last.
  it('exits cleanly on SIGTERM', async () => {
    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });
});
