import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestGame } from '../../../test/games';
import type { HttpReply } from '../../../test/http';
import { createMatchedPair, createTestMatch } from '../../../test/matches';
import { listAllMessages, pauseTestConversation } from '../../../test/messages';
import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { connectTestSocket } from '../../../test/sockets';
import { createTestUser, type TestUser } from '../../../test/users';
import { expireInvites } from '../services/invite-expiry';

const server = await setUpTestServer();

function sendGameInvite(sender: TestUser, conversationId: string): Promise<HttpReply> {
  return sender.sendRequest('POST', '/invites', { kind: 'game', conversationId });
}

async function createPendingInvite() {
  const { firstUser: sender, secondUser: recipient, conversationId } = await createMatchedPair(server);
  const { body } = await sendGameInvite(sender, conversationId);
  return { sender, recipient, conversationId, inviteId: body.id, path: `/invites/${body.id}` };
}

async function listInviteStates(user: TestUser): Promise<string[]> {
  const { body } = await user.sendRequest('GET', '/invites');
  return body.items.map(({ state }: { state: string }) => state);
}

async function countGames(): Promise<number> {
  return (await server.queryRows('SELECT id FROM games')).length;
}

describe('sending an invite', () => {
  it('tells the recipient who invites, and until when', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    const socket = await secondUser.connectSocket();

    const { body } = await sendGameInvite(firstUser, conversationId);

    expect(await socket.waitForEvent('invite:state')).toEqual({
      id: body.id,
      kind: 'game',
      state: 'pending',
      direction: 'received',
      partner: { id: firstUser.id, displayName: 'Maya', thumbnailUrl: expect.any(String) },
      conversationId,
      helloId: null,
      gameId: null,
      expiresAt: '2026-06-15T12:01:00.000Z',
      serverTime: '2026-06-15T12:00:00.000Z',
    });
  });

  it('reaches a recipient who is connected to another process', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    const socket = await connectTestSocket(await startPeerServer(server), await secondUser.createAccessToken());

    const { body } = await sendGameInvite(firstUser, conversationId);

    expect((await socket.waitForEvent('invite:state')).id).toBe(body.id);
  });

  it('lists the invite for a recipient who was offline', async () => {
    const { recipient, inviteId } = await createPendingInvite();

    const { body } = await recipient.sendRequest('GET', '/invites');

    expect(body.items).toMatchObject([{ id: inviteId, state: 'pending', direction: 'received' }]);
  });

  it('returns the same invite for a repeated request', async () => {
    const { sender, conversationId, inviteId } = await createPendingInvite();

    expect((await sendGameInvite(sender, conversationId)).body.id).toBe(inviteId);
  });

  it('refuses an invite of another kind while one is pending', async () => {
    const { sender, conversationId } = await createPendingInvite();

    const reply = await sender.sendRequest('POST', '/invites', { kind: 'hello', conversationId });

    expect(reply).toMatchObject({ status: 409, body: { code: 'invite_pending' } });
  });

  it('leaves one invite when both invite at once', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);

    const replies = await Promise.all([firstUser, secondUser].map((user) => sendGameInvite(user, conversationId)));

    expect(replies.map(({ body }) => body.direction).toSorted()).toEqual(['received', 'sent']);
    expect(await listInviteStates(firstUser)).toEqual(['pending']);
  });

  it("refuses a user who is not one of the conversation's members", async () => {
    const { conversationId } = await createMatchedPair(server);

    expect((await sendGameInvite(await createTestUser(server), conversationId)).status).toBe(404);
  });

  it('refuses a paused conversation', async () => {
    const { firstUser, conversationId } = await createMatchedPair(server);
    await pauseTestConversation(server, conversationId, [firstUser]);

    expect((await sendGameInvite(firstUser, conversationId)).body.code).toBe('conversation_paused');
  });

  it('refuses a sender who is in a game', async () => {
    const { firstUser, conversationId } = await createMatchedPair(server);
    await createTestGame(server, [firstUser, await createTestUser(server)]);

    expect((await sendGameInvite(firstUser, conversationId)).body.code).toBe('user_busy');
  });

  it('does not reveal that the recipient is in a game with someone else', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await createTestGame(server, [secondUser, await createTestUser(server)]);

    expect((await sendGameInvite(firstUser, conversationId)).body.state).toBe('pending');
  });
});

describe('the limit of five unaccepted invites an hour', () => {
  async function exhaustLimit() {
    const pair = await createMatchedPair(server);
    for (let inviteCount = 0; inviteCount < 5; inviteCount += 1) {
      const { body } = await sendGameInvite(pair.firstUser, pair.conversationId);
      expect((await pair.firstUser.sendRequest('POST', `/invites/${body.id}/cancel`)).status).toBe(200);
    }
    return pair;
  }

  it.each([
    [3599, 429],
    [3600, 200],
  ])('answers a sixth invite after %i s with %i', async (elapsedSeconds, expectedStatus) => {
    const { firstUser, conversationId } = await exhaustLimit();
    await server.advanceClock(elapsedSeconds);

    expect((await sendGameInvite(firstUser, conversationId)).status).toBe(expectedStatus);
  });

  it('does not apply to the other member', async () => {
    const { secondUser, conversationId } = await exhaustLimit();

    expect((await sendGameInvite(secondUser, conversationId)).status).toBe(200);
  });

  it('does not count an accepted invite', async () => {
    const { firstUser, conversationId } = await exhaustLimit();
    await server.queryRows("UPDATE invites SET state = 'accepted' WHERE id = (SELECT id FROM invites LIMIT 1)");

    expect((await sendGameInvite(firstUser, conversationId)).status).toBe(200);
  });
});

describe('answering an invite', () => {
  it.each(['match', 'chat'])('starts a game with origin %s, in which the sender acts first', async (origin) => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    const invite = await firstUser.sendRequest('POST', '/invites', { kind: 'game', conversationId, origin });

    const { body } = await secondUser.sendRequest('POST', `/invites/${invite.body.id}/accept`);

    const game = await firstUser.sendRequest('GET', `/games/${body.gameId}`);
    expect(game.body).toMatchObject({ origin, phase: 'waiting', role: 'actor', roundCount: 4, conversationId });
  });

  it('starts one game when the acceptance is sent twice', async () => {
    const { recipient, path } = await createPendingInvite();

    const replies = await Promise.all([1, 2].map(() => recipient.sendRequest('POST', `${path}/accept`)));

    expect(replies[0]).toEqual(replies[1]);
    expect(await countGames()).toBe(1);
  });

  it('tells the sender of a decline, and creates no game', async () => {
    const { sender, recipient, path } = await createPendingInvite();
    const socket = await sender.connectSocket();

    await recipient.sendRequest('POST', `${path}/decline`);

    await socket.waitForEvent('invite:state', ({ state }) => state === 'declined');
    expect(await countGames()).toBe(0);
  });

  it('refuses to accept a cancelled invite', async () => {
    const { sender, recipient, path } = await createPendingInvite();
    await sender.sendRequest('POST', `${path}/cancel`);

    expect((await recipient.sendRequest('POST', `${path}/accept`)).body.code).toBe('invite_cancelled');
  });

  it('refuses to cancel an accepted invite', async () => {
    const { sender, recipient, path } = await createPendingInvite();
    await recipient.sendRequest('POST', `${path}/accept`);

    expect((await sender.sendRequest('POST', `${path}/cancel`)).body.code).toBe('invite_accepted');
  });

  it('gives both one outcome when the sender cancels as the recipient accepts', async () => {
    const { sender, recipient, path } = await createPendingInvite();

    const [acceptance, cancellation] = await Promise.all([
      recipient.sendRequest('POST', `${path}/accept`),
      sender.sendRequest('POST', `${path}/cancel`),
    ]);

    expect([
      { statuses: [200, 409], states: ['accepted', 'accepted'], gameCount: 1 },
      { statuses: [409, 200], states: ['cancelled', 'cancelled'], gameCount: 0 },
    ]).toContainEqual({
      statuses: [acceptance.status, cancellation.status],
      states: [...(await listInviteStates(sender)), ...(await listInviteStates(recipient))],
      gameCount: await countGames(),
    });
  });

  it.each([
    ['sender', 'accept'],
    ['sender', 'decline'],
    ['recipient', 'cancel'],
    ['otherUser', 'accept'],
    ['otherUser', 'decline'],
    ['otherUser', 'cancel'],
  ] as const)('does not let the %s %s', async (role, action) => {
    const invite = { ...(await createPendingInvite()), otherUser: await createTestUser(server) };

    expect((await invite[role].sendRequest('POST', `${invite.path}/${action}`)).status).toBe(404);
  });

  it.each(['accept', 'decline', 'cancel'])('answers 404 to %s for an unknown id', async (action) => {
    const user = await createTestUser(server);

    expect((await user.sendRequest('POST', `/invites/${randomUUID()}/${action}`)).status).toBe(404);
  });

  it('keeps the invite pending when the recipient accepts during another game', async () => {
    const { recipient, path } = await createPendingInvite();
    await createTestGame(server, [recipient, await createTestUser(server)]);

    const reply = await recipient.sendRequest('POST', `${path}/accept`);

    expect(reply.body.code).toBe('user_busy');
    expect(await listInviteStates(recipient)).toEqual(['pending']);
  });

  it('refuses to accept once the conversation has paused', async () => {
    const { recipient, conversationId, path } = await createPendingInvite();
    await pauseTestConversation(server, conversationId, []);

    expect((await recipient.sendRequest('POST', `${path}/accept`)).body.code).toBe('conversation_paused');
  });

  it("cancels the sender's other invites when one is accepted", async () => {
    const { sender, recipient, path } = await createPendingInvite();
    await sendGameInvite(sender, await createTestMatch(server, sender, await createTestUser(server)));

    await recipient.sendRequest('POST', `${path}/accept`);

    expect(await listInviteStates(sender)).toEqual(['accepted', 'cancelled']);
  });
});

describe('expiry', () => {
  it.each([
    [59.999, 'pending'],
    [60, 'expired'],
  ])('after %d s leaves the invite %s', async (elapsedSeconds, expectedState) => {
    const { sender } = await createPendingInvite();

    await server.advanceClock(elapsedSeconds);

    expect(await listInviteStates(sender)).toEqual([expectedState]);
  });

  it('leaves the recipient one unread system message, even when two processes run the job', async () => {
    const { sender, recipient, conversationId } = await createPendingInvite();
    server.clock.advanceSeconds(60);

    await Promise.all([expireInvites(server.context), expireInvites(server.context)]);

    const { body } = await recipient.sendRequest('GET', `/conversations/${conversationId}`);
    expect(body).toMatchObject({
      unreadCount: 1,
      lastMessage: { sequence: 1, systemEvent: { type: 'missed_invite', inviteKind: 'game', inviterId: sender.id } },
    });
  });

  it('notifies the recipient', async () => {
    const { recipient, conversationId } = await createPendingInvite();
    const socket = await recipient.connectSocket();

    await server.advanceClock(60);

    expect(await socket.waitForEvent('notification:created', ({ category }) => category === 'invites')).toEqual({
      category: 'invites',
      title: 'Maya',
      body: 'You missed an invite to play charades.',
      conversationId,
    });
  });

  it('refuses a late acceptance before the job has run', async () => {
    const { recipient, path } = await createPendingInvite();
    server.clock.advanceSeconds(60);

    expect((await recipient.sendRequest('POST', `${path}/accept`)).body.code).toBe('invite_expired');
  });

  it('makes room for a new invite before the job has run', async () => {
    const { sender, conversationId } = await createPendingInvite();
    server.clock.advanceSeconds(60);

    await sendGameInvite(sender, conversationId);

    expect(await listInviteStates(sender)).toEqual(['expired', 'pending']);
  });

  it('adds no message to a conversation that has paused', async () => {
    const { recipient, conversationId } = await createPendingInvite();
    await pauseTestConversation(server, conversationId, []);

    await server.advanceClock(60);

    expect(await listAllMessages(recipient, conversationId)).toEqual([]);
  });
});

describe('a block', () => {
  it("cancels the pair's pending invite and no other", async () => {
    const { sender, recipient } = await createPendingInvite();
    await sendGameInvite(sender, await createTestMatch(server, sender, await createTestUser(server)));

    await sender.sendRequest('PUT', `/blocks/${recipient.id}`);

    const rows = await server.queryRows('SELECT state FROM invites ORDER BY sequence');
    expect(rows).toEqual([{ state: 'cancelled' }, { state: 'pending' }]);
  });

  it("removes the invite from the blocked user's list", async () => {
    const { sender, recipient } = await createPendingInvite();

    await recipient.sendRequest('PUT', `/blocks/${sender.id}`);

    expect(await listInviteStates(sender)).toEqual([]);
  });
});
