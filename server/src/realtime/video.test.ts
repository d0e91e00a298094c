import { randomUUID } from 'node:crypto';

import type { VideoSignal } from '@charmade/contract/video';
import { describe, expect, it } from 'vitest';

import { connectTestPlayer, createConnectedGame } from '../../../test/games';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

const signal: VideoSignal = {
  revision: { sessionId: randomUUID(), sequence: 1 },
  receivedRevision: null,
  isReplyRequested: true,
  state: { isCameraEnabled: true, isMicEnabled: false, negotiation: null },
};

const ROOM_NOT_FOUND = { ok: false, code: 'room_not_found', message: 'This call has ended.' };

it('names exactly one of the two players as the offerer', async () => {
  const { game, maya, sam } = await createConnectedGame(server);

  const replies = await Promise.all(
    [maya, sam].map(({ socket }) => socket.sendEvent('video:join', { roomName: game.id })),
  );

  expect(replies.map(({ isOfferer }) => isOfferer).sort()).toEqual([false, true]);
});

it('gives a player relay-only access to the configured TURN server', async () => {
  const { game, maya } = await createConnectedGame(server);

  const reply = await maya.socket.sendEvent('video:join', { roomName: game.id });

  expect(reply.iceConfiguration).toMatchObject({
    iceTransportPolicy: 'relay',
    iceServers: [{ urls: ['turn:127.0.0.1:3478'] }],
  });
});

it('relays a signal to the partner only', async () => {
  const { game, maya, sam } = await createConnectedGame(server);
  await maya.socket.sendEvent('game:join', { gameId: game.id });

  await maya.socket.sendEvent('video:signal', { roomName: game.id, signal });

  expect(await sam.socket.waitForEvent('video:signal')).toEqual({ roomName: game.id, signal });
  expect(maya.socket.listPayloads('video:signal')).toEqual([]);
});

it.each([
  ['maya', 'sam'],
  ['sam', 'maya'],
] as const)('refuses a signal from %s while only %s has joined', async (senderName, partnerName) => {
  const { game, [senderName]: sender, [partnerName]: partner } = await createConnectedGame(server);
  await partner.socket.sendEvent('game:join', { gameId: game.id });

  const reply = await sender.socket.sendEvent('video:signal', { roomName: game.id, signal });

  expect(reply).toMatchObject({ code: 'wrong_phase' });
});

it('refuses the 101st signal in a second', async () => {
  const { game, maya } = await createConnectedGame(server);
  await game.playUntil('ready');
  const sendSignal = () => maya.socket.sendEvent('video:signal', { roomName: game.id, signal });
  await Promise.all(Array.from({ length: 100 }, sendSignal));

  expect(await sendSignal()).toMatchObject({ code: 'rate_limited' });
});

describe.each(['video:join', 'video:signal'])('%s', (eventName) => {
  it('refuses a user who is in no game', async () => {
    const { game } = await createConnectedGame(server);
    const outsider = await connectTestPlayer(await createTestUser(server));

    expect(await outsider.socket.sendEvent(eventName, { roomName: game.id, signal })).toEqual(ROOM_NOT_FOUND);
  });

  it('refuses a player of another game', async () => {
    const { game } = await createConnectedGame(server);
    const { maya: outsider } = await createConnectedGame(server);

    expect(await outsider.socket.sendEvent(eventName, { roomName: game.id, signal })).toEqual(ROOM_NOT_FOUND);
  });

  it.each(['deciding', 'finished'] as const)('refuses a player once the game is %s', async (phase) => {
    const { game, maya } = await createConnectedGame(server);
    await game.playUntil(phase);

    expect(await maya.socket.sendEvent(eventName, { roomName: game.id, signal })).toEqual(ROOM_NOT_FOUND);
  });

  it('refuses a player whom the partner has blocked', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');
    await sam.sendRequest('PUT', `/blocks/${maya.id}`);

    expect(await maya.socket.sendEvent(eventName, { roomName: game.id, signal })).toEqual(ROOM_NOT_FOUND);
  });
});
