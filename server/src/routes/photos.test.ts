import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';

import { secondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawPortrait } from '../../../dev/portraits';
import { countStoredPhotos, createTestImage, fetchPhotoStatus, uploadTestPhoto } from '../../../test/photos';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser } from '../../../test/users';
import { createPhotoUrl } from '../lib/photo-urls';

const TEN_MEGABYTES = 10_485_760;

const server = await setUpTestServer();
const portrait = await drawPortrait('photos', 0, 300);

function createUploader(): Promise<TestUser> {
  return createTestUser(server, { hasProfile: false });
}

async function downloadPhoto(url: string): Promise<Buffer> {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

function createFirstPhotoUrl(viewer: TestUser, owner: TestUser): string {
  return createPhotoUrl(server.context.config, viewer.id, owner.photoIds[0]!, 'full', server.clock.now());
}

describe('POST /me/photos', () => {
  it('stores a full size and a thumbnail as JPEG', async () => {
    const user = await createUploader();

    const { body } = await user.sendRequest('POST', '/me/photos', await createTestImage(2400, 1800).png().toBuffer());

    expect(await sharp(await downloadPhoto(body.url)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 1200,
    });
    expect(await sharp(await downloadPhoto(body.thumbnailUrl)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 480,
    });
  });

  it.each(['url', 'thumbnailUrl'])(
    'serves a rotated photo with GPS tags upright and without metadata at %s',
    async (key) => {
      const user = await createUploader();
      const jpeg = await createTestImage(400, 300)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 47/1 47/1' } })
        .jpeg()
        .toBuffer();

      const { body } = await user.sendRequest('POST', '/me/photos', jpeg);

      const { width, height, exif, icc, xmp, orientation } = await sharp(await downloadPhoto(body[key])).metadata();
      expect({ width, height, exif, icc, xmp, orientation }).toEqual({ width: 300, height: 400 });
    },
  );

  it.each(['image/heic', 'application/json', 'text/plain', 'image', null])(
    'accepts a JPEG with content type %s',
    async (contentType) => {
      const user = await createUploader();
      const headers = new Headers({ authorization: `Bearer ${await user.createAccessToken()}` });
      if (contentType) headers.set('content-type', contentType);

      const response = await fetch(`${server.url}/v1/me/photos`, {
        method: 'POST',
        headers,
        body: new Uint8Array(portrait),
      });

      expect(response.status).toBe(200);
    },
  );

  it('converts two of six concurrent uploads at a time', async () => {
    const user = await createUploader();
    const png = await createTestImage(3000, 3000).png().toBuffer();
    const conversionCounts: number[] = [];
    const timer = setInterval(() => conversionCounts.push(sharp.counters().process), 1);

    await Promise.all(Array.from({ length: 6 }, () => user.sendRequest('POST', '/me/photos', png)));

    clearInterval(timer);
    expect(Math.max(...conversionCounts)).toBe(2);
  });

  it('accepts exactly 10 MB', async () => {
    const user = await createUploader();

    const reply = await user.sendRequest('POST', '/me/photos', Buffer.concat([portrait], TEN_MEGABYTES));

    expect(reply.status).toBe(200);
  });

  it.each([
    ['a text file', () => Buffer.from('not a photo'), 400, 'Photos need to be JPEG or PNG.'],
    ['no body', () => undefined, 400, 'Photos need to be JPEG or PNG.'],
    ['a WebP', () => createTestImage().webp().toBuffer(), 400, 'Photos need to be JPEG or PNG.'],
    [
      'a truncated JPEG',
      () => portrait.subarray(0, portrait.length / 2),
      400,
      'That photo is damaged or incomplete. Try another one.',
    ],
    [
      'a JPEG signature alone',
      () => portrait.subarray(0, 3),
      400,
      'That photo is damaged or incomplete. Try another one.',
    ],
    ['10 MB plus one byte', () => Buffer.concat([portrait], TEN_MEGABYTES + 1), 413, 'Photos can be up to 10 MB.'],
    [
      'over 50 megapixels',
      () => createTestImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      'Photos can be up to 50 megapixels.',
    ],
  ])('refuses %s and stores nothing', async (_description, createBody, status, message) => {
    const user = await createUploader();

    const reply = await user.sendRequest('POST', '/me/photos', await createBody());

    expect(reply).toMatchObject({ status, body: { message } });
    expect(await countStoredPhotos(server)).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it('stores nothing when the connection closes before the declared length has arrived', async () => {
    const user = await createUploader();
    const headers = {
      authorization: `Bearer ${await user.createAccessToken()}`,
      'content-length': portrait.length * 2,
    };
    const upload = createHttpRequest(`${server.url}/v1/me/photos`, { method: 'POST', headers }).on('error', () => {});
    upload.write(portrait);
    const [incomingRequest] = await once(server.app.server, 'request');
    await once(incomingRequest, 'resume');

    upload.destroy();
    await once(incomingRequest, 'error');
    await uploadTestPhoto(user);

    expect(await countStoredPhotos(server)).toEqual({ rowCount: 1, fileCount: 2 });
  });

  it('answers 503 and keeps no record when the directory is unwritable', async () => {
    const user = await createUploader();
    const { photoDirectory } = server.context.config;
    // A file in place of the directory also stops root, which ignores permissions.
    await rm(photoDirectory, { recursive: true });
    await writeFile(photoDirectory, '');

    const reply = await user.sendRequest('POST', '/me/photos', portrait);

    await rm(photoDirectory);
    await mkdir(photoDirectory);
    expect(reply).toMatchObject({ status: 503, body: { code: 'photo_storage_unavailable' } });
    expect(await countStoredPhotos(server)).toEqual({ rowCount: 0, fileCount: 0 });
    expect(server.logLines.splice(0).join()).toContain('photo files could not be written');
  });
});

describe('signed photo URLs', () => {
  it("holds neither member's id nor the photo's id", async () => {
    const [viewer, owner] = [await createTestUser(server), await createTestUser(server)];

    const url = createFirstPhotoUrl(viewer, owner);

    const readableText = url + Buffer.from(url.split('/').at(-1)!, 'base64url').toString('hex');
    expect([viewer.id, owner.id, ...owner.photoIds].filter((id) => readableText.includes(id.slice(-12)))).toEqual([]);
  });

  it('stays the same for the rest of the day', async () => {
    const user = await createTestUser(server);
    const url = createFirstPhotoUrl(user, user);

    server.clock.advanceSeconds(11 * secondsInHour);

    expect(createFirstPhotoUrl(user, user)).toBe(url);
  });

  it('can be cached by the phone but not by a proxy', async () => {
    const user = await createTestUser(server);

    const { headers } = await fetch(createFirstPhotoUrl(user, user), { method: 'HEAD' });

    expect(headers.get('cache-control')).toBe('private, max-age=86400, immutable');
  });

  it.each([
    [35, 200],
    [36, 404],
  ])('%i hours after noon answers %i', async (hours, expectedStatus) => {
    const url = createFirstPhotoUrl(await createTestUser(server), await createTestUser(server));

    server.clock.advanceSeconds(hours * secondsInHour);

    expect(await fetchPhotoStatus(url)).toBe(expectedStatus);
  });

  it.each([
    ['changed', (url: string) => url.slice(0, -1) + (url.endsWith('A') ? 'B' : 'A')],
    ['shortened', (url: string) => url.slice(0, -32)],
    ['not base64', (url: string) => `${url.slice(0, -64)}!`],
  ])('refuses a token that is %s', async (_description, changeUrl) => {
    const user = await createTestUser(server);

    expect(await fetchPhotoStatus(changeUrl(createFirstPhotoUrl(user, user)))).toBe(404);
  });

  it.each(['viewer', 'owner'] as const)('stops working when the %s blocks the other', async (role) => {
    const [viewer, owner] = [await createTestUser(server), await createTestUser(server)];
    const userIds = role === 'viewer' ? [viewer.id, owner.id] : [owner.id, viewer.id];

    await server.queryRows('INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)', [
      ...userIds,
      server.clock.now(),
    ]);

    expect(await fetchPhotoStatus(createFirstPhotoUrl(viewer, owner))).toBe(404);
  });

  it.each([
    ['owner', 'suspended'],
    ['owner', 'banned'],
    ['viewer', 'suspended'],
    ['viewer', 'banned'],
  ] as const)('stops working when the %s is %s', async (role, status) => {
    const users = { viewer: await createTestUser(server), owner: await createTestUser(server) };

    await server.queryRows('UPDATE users SET status = $2 WHERE id = $1', [users[role].id, status]);

    expect(await fetchPhotoStatus(createFirstPhotoUrl(users.viewer, users.owner))).toBe(404);
  });
});
