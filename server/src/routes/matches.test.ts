import { describe, expect, it } from 'vitest';

import { sendTestLike } from '../../../test/discovery';
import { createMatchedPair, createTestMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser } from '../../../test/users';

const server = await setUpTestServer();

async function createMutualLike() {
  const maya = await createTestUser(server, { displayName: 'Maya' });
  const sam = await createTestUser(server, { displayName: 'Sam' });
  const mayaSocket = await maya.connectSocket();
  await sendTestLike(maya, sam);
  const { body } = await sendTestLike(sam, maya);
  return { maya, sam, mayaSocket, match: body.match };
}

async function listUnseenMatches(user: TestUser): Promise<unknown[]> {
  const { body } = await user.sendRequest('GET', '/matches/unseen');
  return body.items;
}

describe('a mutual like', () => {
  it('describes the partner by id, name and photo only, in the event and in both replies', async () => {
    const { maya, sam, mayaSocket, match } = await createMutualLike();
    const partner = { id: sam.id, displayName: 'Sam', thumbnailUrl: expect.any(String) };
    const expectedMatch = { id: match.id, conversationId: match.conversationId, source: 'swipe', partner };

    expect(await mayaSocket.waitForEvent('match:created')).toEqual(expectedMatch);
    expect(await listUnseenMatches(maya)).toEqual([expectedMatch]);
    expect(await maya.sendRequest('GET', `/matches/${match.id}`)).toEqual({ status: 200, body: expectedMatch });
  });

  it('stays unseen for each user until that user marks it', async () => {
    const { maya, sam, match } = await createMutualLike();

    await maya.sendRequest('PUT', `/matches/${match.id}/seen`);

    expect(await listUnseenMatches(maya)).toEqual([]);
    expect(await listUnseenMatches(sam)).toHaveLength(1);
  });

  it.each<[string, (partner: TestUser, viewer: TestUser) => Promise<unknown>]>([
    ['blocks', (partner, viewer) => partner.sendRequest('PUT', `/blocks/${viewer.id}`)],
    ['deletes the account', (partner) => partner.sendRequest('DELETE', '/me')],
  ])('is hidden once the partner %s', async (_description, leaveMatch) => {
    const { maya, sam, match } = await createMutualLike();

    await leaveMatch(sam, maya);

    expect(await listUnseenMatches(maya)).toEqual([]);
    expect(await maya.sendRequest('GET', `/matches/${match.id}`)).toMatchObject({ status: 404 });
  });

  it('is hidden from a third user', async () => {
    const { match } = await createMutualLike();
    const outsider = await createTestUser(server);

    const reply = await outsider.sendRequest('GET', `/matches/${match.id}`);

    expect(reply).toMatchObject({ status: 404, body: { code: 'match_not_found' } });
  });
});

describe('a Match of another source', () => {
  it('sends a notification in place of the match screen', async () => {
    const maya = await createTestUser(server);
    const socket = await maya.connectSocket();

    const conversationId = await createTestMatch(server, maya, await createTestUser(server, { displayName: 'Sam' }));

    const notification = await socket.waitForEvent('notification:created');
    expect(notification).toMatchObject({ category: 'matches', body: 'You and Sam can chat now.', conversationId });
    expect(await listUnseenMatches(maya)).toEqual([]);
  });

  it('is created once for a pair', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);

    expect(await createTestMatch(server, secondUser, firstUser)).toBe(conversationId);
  });

  it("outlives a block of one user's other partner", async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    const otherPartner = await createTestUser(server);
    await createTestMatch(server, firstUser, otherPartner);

    await firstUser.sendRequest('PUT', `/blocks/${otherPartner.id}`);

    const { body } = await firstUser.sendRequest('GET', `/profiles/${secondUser.id}`);
    expect(body.conversationId).toBe(conversationId);
  });
});
