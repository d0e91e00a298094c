import { describe, expect, it } from 'vitest';

import { setAccountStatus } from '../../../test/account-status';
import { createMatchedPair, createTestMatch, type MatchedPair } from '../../../test/matches';
import { getUnreadCount, listAllMessages, pauseTestConversation, sendTestMessage } from '../../../test/messages';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

describe('a paused conversation', () => {
  it("looks the same to a member who did not say yes, whatever the partner's answer", async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await pauseTestConversation(server, conversationId, []);
    const replyAfterNo = await firstUser.sendRequest('GET', `/conversations/${conversationId}`);

    await pauseTestConversation(server, conversationId, [secondUser]);

    expect(replyAfterNo.body).toMatchObject({ state: 'paused', isConsenting: false });
    expect(await firstUser.sendRequest('GET', `/conversations/${conversationId}`)).toEqual(replyAfterNo);
  });

  it('stays paused after one yes', async () => {
    const { firstUser, conversationId } = await createMatchedPair(server);
    await pauseTestConversation(server, conversationId, []);

    await firstUser.sendRequest('PUT', `/conversations/${conversationId}/consent`);

    const { body } = await firstUser.sendRequest('GET', `/conversations/${conversationId}`);
    expect(body).toMatchObject({ state: 'paused', isConsenting: true });
  });

  it('sends the partner no event for a first yes', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await pauseTestConversation(server, conversationId, []);
    const partnerSocket = await secondUser.connectSocket();

    await firstUser.sendRequest('PUT', `/conversations/${conversationId}/consent`);

    // A later event shows that any earlier one would have arrived.
    const laterConversationId = await createTestMatch(server, secondUser, await createTestUser(server));
    await partnerSocket.waitForEvent('conversation:changed', (event) => event.conversationId === laterConversationId);
    expect(partnerSocket.listPayloads('conversation:changed')).toEqual([{ conversationId: laterConversationId }]);
  });

  it('reopens at the second yes, and tells the partner', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await pauseTestConversation(server, conversationId, [secondUser]);
    const partnerSocket = await secondUser.connectSocket();

    await firstUser.sendRequest('PUT', `/conversations/${conversationId}/consent`);

    expect(await partnerSocket.waitForEvent('conversation:changed')).toEqual({ conversationId });
    const { body } = await secondUser.sendRequest('GET', `/conversations/${conversationId}`);
    expect(body.state).toBe('open');
  });
});

describe('an ended conversation', () => {
  it.each<[string, (pair: MatchedPair) => Promise<unknown>]>([
    ['a block', ({ firstUser, secondUser }) => firstUser.sendRequest('PUT', `/blocks/${secondUser.id}`)],
    [
      'an unmatch',
      ({ firstUser, conversationId }) => firstUser.sendRequest('POST', `/conversations/${conversationId}/unmatch`),
    ],
    ['a ban', ({ firstUser }) => setAccountStatus(server, firstUser.id, 'banned')],
    ['a suspension', ({ firstUser }) => setAccountStatus(server, firstUser.id, 'suspended')],
    ['a lock', ({ firstUser }) => setAccountStatus(server, firstUser.id, 'underage_locked')],
  ])('shows nothing of the partner after %s', async (_cause, endConversation) => {
    const pair = await createMatchedPair(server);
    const { firstUser: partner, secondUser: viewer, conversationId } = pair;
    await sendTestMessage(server, partner, conversationId, 'Hi');
    const viewerSocket = await viewer.connectSocket();

    await endConversation(pair);

    await viewerSocket.waitForEvent('conversation:changed');
    const paths = ['', '/unread-count', `/${conversationId}`, `/${conversationId}/messages`];
    const replies = await Promise.all(paths.map((path) => viewer.sendRequest('GET', `/conversations${path}`)));
    expect(replies.map(({ body }) => body)).toEqual([
      { items: [], nextCursor: null },
      { unreadCount: 0 },
      { id: conversationId, state: 'ended', partnerId: partner.id },
      { code: 'conversation_ended', message: 'This chat has ended' },
    ]);
  });

  it('stays ended when a ban is lifted', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await setAccountStatus(server, firstUser.id, 'banned');

    await setAccountStatus(server, firstUser.id, 'active');

    expect((await secondUser.sendRequest('GET', `/conversations/${conversationId}`)).body.state).toBe('ended');
  });

  it('returns with its unread messages when a suspension is lifted', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, firstUser, conversationId, 'Hi');
    await setAccountStatus(server, firstUser.id, 'suspended');

    await setAccountStatus(server, firstUser.id, 'active');

    expect(await getUnreadCount(secondUser)).toBe(1);
  });
});

describe("a deleted partner's conversation", () => {
  it('stays in the list under "Deleted member"', async () => {
    const { firstUser, secondUser } = await createMatchedPair(server);

    await firstUser.sendRequest('DELETE', '/me');

    const { body } = await secondUser.sendRequest('GET', '/conversations');
    expect(body.items).toMatchObject([
      { state: 'partner_deleted', partner: { displayName: 'Deleted member', thumbnailUrl: null } },
    ]);
  });

  it('keeps its messages, without the photos', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, firstUser, conversationId, 'Hi');
    await sendTestMessage(server, firstUser, conversationId, { photoId: firstUser.photoIds[0]! });

    await firstUser.sendRequest('DELETE', '/me');

    expect(await listAllMessages(secondUser, conversationId)).toMatchObject([
      { body: 'Hi' },
      { kind: 'photo', photo: null },
    ]);
  });

  it('takes no new message', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);

    await firstUser.sendRequest('DELETE', '/me');

    await expect(sendTestMessage(server, secondUser, conversationId, 'Hi')).rejects.toMatchObject({
      code: 'partner_deleted',
    });
  });
});
