import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestGame } from '../../../test/games';
import { countGames, createPendingInvite, listInviteStates, sendGameInvite } from '../../../test/invites';
import { createMatchedPair, createTestMatch } from '../../../test/matches';
import { pauseTestConversation } from '../../../test/messages';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

describe('answering an invite', () => {
  it.each(['match', 'chat'])('starts a game with origin %s, in which the sender acts first', async (origin) => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    const invite = await firstUser.sendRequest('POST', '/invites', { kind: 'game', conversationId, origin });

    const { body } = await secondUser.sendRequest('POST', `/invites/${invite.body.id}/accept`);

    const game = await firstUser.sendRequest('GET', `/games/${body.gameId}`);
    expect(game.body).toMatchObject({ origin, phase: 'waiting', role: 'actor', roundCount: 4, conversationId });
  });

  it('starts one game when the acceptance is sent twice', async () => {
    const { recipient, path } = await createPendingInvite(server);

    const replies = await Promise.all([1, 2].map(() => recipient.sendRequest('POST', `${path}/accept`)));

    expect(replies[0]).toEqual(replies[1]);
    expect(await countGames(server)).toBe(1);
  });

  it('tells the sender of a decline', async () => {
    const { sender, recipient, path } = await createPendingInvite(server);
    const socket = await sender.connectSocket();

    await recipient.sendRequest('POST', `${path}/decline`);

    expect(await socket.waitForEvent('invite:state', ({ state }) => state !== 'pending')).toMatchObject({
      state: 'declined',
    });
  });

  it('creates no game for a decline', async () => {
    const { recipient, path } = await createPendingInvite(server);

    await recipient.sendRequest('POST', `${path}/decline`);

    expect(await countGames(server)).toBe(0);
  });

  it('refuses to accept a cancelled invite', async () => {
    const { sender, recipient, path } = await createPendingInvite(server);
    await sender.sendRequest('POST', `${path}/cancel`);

    expect((await recipient.sendRequest('POST', `${path}/accept`)).body.code).toBe('invite_cancelled');
  });

  it('refuses to cancel an accepted invite', async () => {
    const { sender, recipient, path } = await createPendingInvite(server);
    await recipient.sendRequest('POST', `${path}/accept`);

    expect((await sender.sendRequest('POST', `${path}/cancel`)).body.code).toBe('invite_accepted');
  });

  it('gives both one outcome when the sender cancels as the recipient accepts', async () => {
    const { sender, recipient, path } = await createPendingInvite(server);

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
      gameCount: await countGames(server),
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
    const invite = { ...(await createPendingInvite(server)), otherUser: await createTestUser(server) };

    expect((await invite[role].sendRequest('POST', `${invite.path}/${action}`)).status).toBe(404);
  });

  it.each(['accept', 'decline', 'cancel'])('answers 404 to %s for an unknown id', async (action) => {
    const user = await createTestUser(server);

    expect((await user.sendRequest('POST', `/invites/${randomUUID()}/${action}`)).status).toBe(404);
  });

  it('keeps the invite pending when the recipient accepts during another game', async () => {
    const { recipient, path } = await createPendingInvite(server);
    await createTestGame(server, [recipient, await createTestUser(server)]);

    const reply = await recipient.sendRequest('POST', `${path}/accept`);

    expect(reply.body.code).toBe('user_busy');
    expect(await listInviteStates(recipient)).toEqual(['pending']);
  });

  it('refuses to accept once the conversation has paused', async () => {
    const { recipient, conversationId, path } = await createPendingInvite(server);
    await pauseTestConversation(server, conversationId, []);

    expect((await recipient.sendRequest('POST', `${path}/accept`)).body.code).toBe('conversation_paused');
  });

  it("cancels the sender's other invites when one is accepted", async () => {
    const { sender, recipient, path } = await createPendingInvite(server);
    await sendGameInvite(sender, await createTestMatch(server, sender, await createTestUser(server)));

    await recipient.sendRequest('POST', `${path}/accept`);

    expect(await listInviteStates(sender)).toEqual(['accepted', 'cancelled']);
  });
});
