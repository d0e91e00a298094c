import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { connectTestSocket } from '../../../test/sockets';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

// 200 events exceed the size of one NOTIFY.
it.each([2, 200])("delivers %i events once and in order to a user's sockets on two processes", async (eventCount) => {
  const user = await createTestUser(server);
  const peerServer = await startPeerServer(server);
  const sockets = [await user.connectSocket(), await connectTestSocket(peerServer, await user.createAccessToken())];
  const payloads = Array.from({ length: eventCount }, () => ({ conversationId: randomUUID() }));

  for (const payload of payloads) server.context.emitter.emitToUser(user.id, 'conversation:changed', payload);

  await expect
    .poll(() => sockets.map((socket) => socket.listPayloads('conversation:changed')))
    .toEqual([payloads, payloads]);
});

it("keeps one user's event from another user on another process", async () => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  const otherSocket = await connectTestSocket(await startPeerServer(server), await otherUser.createAccessToken());

  server.context.emitter.emitToUser(user.id, 'sparks:changed', {});
  server.context.emitter.emitToAll('rush:changed', {});

  await otherSocket.waitForEvent('rush:changed');
  expect(otherSocket.receivedEvents).toEqual([{ name: 'rush:changed', payload: {} }]);
});
