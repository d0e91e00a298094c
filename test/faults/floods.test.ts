import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { setUpFixtureServer } from './fixture-server';
import { getSharedSettings, spawnServerProcess } from './server-process';
import { sendRequest } from '../http';
import { createMatchedPair } from '../matches';
import { createTestImage } from '../photos';
import { connectTestSocket } from '../sockets';

const fixtureServer = await setUpFixtureServer();
const serverProcess = await spawnServerProcess({
  ...getSharedSettings(fixtureServer),
  NODE_OPTIONS: '--max-old-space-size=256',
});
afterAll(() => serverProcess.stop());
afterEach(() => expect(serverProcess.isRunning()).toBe(true));

async function connectSender() {
  const { firstUser, conversationId } = await createMatchedPair(fixtureServer);
  const accessToken = await firstUser.createAccessToken();
  const socket = await connectTestSocket(serverProcess, accessToken);
  return {
    socket,
    sendText: (body) => socket.sendEvent('message:send', { id: randomUUID(), conversationId, kind: 'text', body }),
    sendBody: async (path, body) => (await sendRequest(serverProcess, 'POST', path, { body, accessToken })).body,
  };
}

/** Sends `count` times at once, and returns the distinct error codes of the replies. */
async function sendFlood(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, () => send()));
  return [...new Set(replies.flatMap(({ code }) => code ?? []))];
}

describe('a process with a 256 MB heap', () => {
  it("acknowledges another user's message during a flood of 900, which it refuses", async () => {
    const flooder = await connectSender();
    const otherSender = await connectSender();

    const results = await Promise.all([sendFlood(900, () => flooder.sendText('Spam')), otherSender.sendText('Hi')]);

    expect(results).toEqual([['rate_limited'], { ok: true }]);
  });

  it('closes a socket that sends 10,000 events at once', async () => {
    const { sendText } = await connectSender();

    await expect(sendFlood(10_000, () => sendText('Spam'))).rejects.toThrow('socket has been disconnected');
  });

  it('closes a socket that sends an event of 50 MB', async () => {
    const { socket } = await connectSender();

    socket.client.emit('message:send', 'x'.repeat(50_000_000));
    await once(socket.client, 'disconnect');

    expect(socket.client.connected).toBe(false);
  });

  it('refuses 300 JSON bodies over 64 KB at once', async () => {
    const { sendBody } = await connectSender();
    const body = { text: 'x'.repeat(65 * 1024) };

    expect(await sendFlood(300, () => sendBody('/reports', body))).toEqual(['payload_too_large']);
  });

  it('refuses 40 photos over 10 MB at once', async () => {
    const { sendBody } = await connectSender();
    const bytes = Buffer.alloc(10 * 1024 * 1024 + 1);

    expect(await sendFlood(40, () => sendBody('/me/photos', bytes))).toEqual(['photo_too_large']);
  });

  it('refuses 40 photos of 64 megapixels at once', async () => {
    const { sendBody } = await connectSender();
    const png = await createTestImage(8_000, 8_000).png().toBuffer();

    expect(await sendFlood(40, () => sendBody('/me/photos', png))).toEqual(['photo_too_large']);
  });
});
