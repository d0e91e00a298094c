import { describe, expect, it } from 'vitest';

import { expireInvites } from './invite-expiry';
import { createPendingInvite, listInviteStates, sendGameInvite } from '../../../test/invites';
import { listAllMessages, pauseTestConversation } from '../../../test/messages';
import { setUpTestServer } from '../../../test/server-suite';

const server = await setUpTestServer();

describe('expiry', () => {
  it.each([
    [59.999, 'pending'],
    [60, 'expired'],
  ])('after %d s leaves the invite %s', async (elapsedSeconds, expectedState) => {
    const { sender } = await createPendingInvite(server);

    await server.advanceClock(elapsedSeconds);

    expect(await listInviteStates(sender)).toEqual([expectedState]);
  });

  it('leaves the recipient one unread system message, even when two processes run the job', async () => {
    const { sender, recipient, conversationId } = await createPendingInvite(server);
    server.clock.advanceSeconds(60);

    await Promise.all([expireInvites(server.context), expireInvites(server.context)]);

    const { body } = await recipient.sendRequest('GET', `/conversations/${conversationId}`);
    expect(body).toMatchObject({
      unreadCount: 1,
      lastMessage: { sequence: 1, systemEvent: { type: 'missed_invite', inviteKind: 'game', inviterId: sender.id } },
    });
  });

  it('notifies the recipient', async () => {
    const { recipient, conversationId } = await createPendingInvite(server);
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
    const { recipient, path } = await createPendingInvite(server);
    server.clock.advanceSeconds(60);

    expect((await recipient.sendRequest('POST', `${path}/accept`)).body.code).toBe('invite_expired');
  });

  it('makes room for a new invite before the job has run', async () => {
    const { sender, conversationId } = await createPendingInvite(server);
    server.clock.advanceSeconds(60);

    await sendGameInvite(sender, conversationId);

    expect(await listInviteStates(sender)).toEqual(['expired', 'pending']);
  });

  it('adds no message to a conversation that has paused', async () => {
    const { recipient, conversationId } = await createPendingInvite(server);
    await pauseTestConversation(server, conversationId, []);

    await server.advanceClock(60);

    expect(await listAllMessages(recipient, conversationId)).toEqual([]);
  });
});
