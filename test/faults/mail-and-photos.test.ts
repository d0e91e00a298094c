import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, it } from 'vitest';

import { setUpFixtureServer, spawnProcessForTest } from './fixture-server';
import { findFreePort, LOOPBACK_HOST } from './processes';
import { runInTransaction } from '../../server/src/repositories/database';
import { sendRequest } from '../http';
import { waitForLockWaiters } from '../locks';
import { countStoredPhotos, createTestImage } from '../photos';
import { createTestUser } from '../users';

const fixtureServer = await setUpFixtureServer();
const jpeg = await createTestImage().jpeg().toBuffer();

async function createUploaderToken() {
  const user = await createTestUser(fixtureServer, { hasProfile: false });
  return user.createAccessToken();
}

it('reports that SMTP is down, and keeps no code', async () => {
  const SMTP_URL = `smtp://${LOOPBACK_HOST}:${await findFreePort()}`;
  const serverProcess = await spawnProcessForTest(fixtureServer, { SMTP_URL });

  const reply = await sendRequest(serverProcess, 'POST', '/auth/codes', { body: { email: 'ana@example.com' } });

  expect(reply).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  expect(await fixtureServer.queryRows('SELECT FROM sign_in_codes')).toEqual([]);
});

it('reports an unwritable photo directory, and keeps no photo', async () => {
  // A path below a file is unwritable for root too, which ignores permissions.
  const serverProcess = await spawnProcessForTest(fixtureServer, { PHOTO_DIRECTORY: `${import.meta.filename}/photos` });
  const accessToken = await createUploaderToken();

  const reply = await sendRequest(serverProcess, 'POST', '/me/photos', { body: jpeg, accessToken });

  expect(reply).toMatchObject({ status: 503, body: { code: 'photo_storage_unavailable' } });
  expect(await countStoredPhotos(fixtureServer)).toEqual({ rowCount: 0, fileCount: 0 });
});

it('refuses an upload that is cut halfway, and keeps no photo', async () => {
  const serverProcess = await spawnProcessForTest(fixtureServer);
  const head = [
    'POST /v1/me/photos HTTP/1.1',
    `Host: ${LOOPBACK_HOST}`,
    `Authorization: Bearer ${await createUploaderToken()}`,
    'Content-Type: image/jpeg',
    `Content-Length: ${2 * jpeg.length}`,
  ];

  const connection = connect(serverProcess.port, LOOPBACK_HOST);
  connection.end(Buffer.concat([Buffer.from(`${head.join('\r\n')}\r\n\r\n`), jpeg]));
  const [response] = await once(connection, 'data');
  await serverProcess.stop();

  expect(String(response)).toMatch(/^HTTP\/1.1 400/);
  expect(await countStoredPhotos(fixtureServer)).toEqual({ rowCount: 0, fileCount: 0 });
});

it('deletes the files of an upload whose process was killed before the commit', async () => {
  const serverProcess = await spawnProcessForTest(fixtureServer);
  const accessToken = await createUploaderToken();
  await runInTransaction(fixtureServer.context.pool, async (db) => {
    await db.query({ text: 'SELECT FROM users FOR UPDATE' });
    sendRequest(serverProcess, 'POST', '/me/photos', { body: jpeg, accessToken }).catch(() => {});
    await waitForLockWaiters(fixtureServer, 1);
    await serverProcess.stop('SIGKILL');
  });
  expect(await countStoredPhotos(fixtureServer)).toEqual({ rowCount: 0, fileCount: 2 });
  fixtureServer.clock.advanceSeconds(900);

  await fixtureServer.runCleanupJobs();

  expect(await countStoredPhotos(fixtureServer)).toEqual({ rowCount: 0, fileCount: 0 });
});
