import { describe, expect, it } from 'vitest';

import { createTestGame } from '../../../test/games';
import { createPendingInvite, listInviteStates, sendGameInvite } from '../../../test/invites';
import { createMatchedPair, createTestMatch } from '../../../test/matches';
import { pauseTestConversation } from '../../../test/messages';
import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { connectTestSocket } from '../../../test/sockets';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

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
    const { recipient, inviteId } = await createPendingInvite(server);

    const { body } = await recipient.sendRequest('GET', '/invites');

    expect(body.items).toMatchObject([{ id: inviteId, state: 'pending', direction: 'received' }]);
  });

  it('returns the same invite for a repeated request', async () => {
    const { sender, conversationId, inviteId } = await createPendingInvite(server);

    expect((await sendGameInvite(sender, conversationId)).body.id).toBe(inviteId);
  });

  it('refuses an invite of another kind while one is pending', async () => {
    const { sender, conversationId } = await createPendingInvite(server);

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

describe('a block', () => {
  it("cancels the pair's pending invite and no other", async () => {
    const { sender, recipient } = await createPendingInvite(server);
    await sendGameInvite(sender, await createTestMatch(server, sender, await createTestUser(server)));

    await sender.sendRequest('PUT', `/blocks/${recipient.id}`);

    const rows = await server.queryRows('SELECT state FROM invites ORDER BY sequence');
    expect(rows).toEqual([{ state: 'cancelled' }, { state: 'pending' }]);
  });

  it("removes the invite from the blocked user's list", async () => {
    const { sender, recipient } = await createPendingInvite(server);

    await recipient.sendRequest('PUT', `/blocks/${sender.id}`);

    expect(await listInviteStates(sender)).toEqual([]);
  });
});
