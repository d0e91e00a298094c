import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { listCandidateIds, sendTestLike } from '../../../test/discovery';
import { createTestGame } from '../../../test/games';
import { sendAcceptedInvite } from '../../../test/hellos';
import { getReplyBody } from '../../../test/http';
import { createTestMatch } from '../../../test/matches';
import { listAllMessages, sendTestMessage } from '../../../test/messages';
import { fetchPhotoStatus, uploadTestPhoto } from '../../../test/photos';
import { setUpTestServer } from '../../../test/server-suite';
import { signInTestStaff } from '../../../test/staff';
import { createTestUser, type TestUser } from '../../../test/users';

interface Users {
  viewer: TestUser;
  otherUser: TestUser;
}

interface Surface {
  /** Puts `otherUser` on the surface, and returns a function that reads what `viewer` has there. */
  setUp(users: Users): Promise<() => unknown>;
  expectedBefore: unknown;
  expectedAfter: unknown;
  /** Set where a deletion differs: it leaves the conversation and its messages. */
  expectedAfterDeletion?: unknown;
}

const server = await setUpTestServer();

const matchUsers = ({ viewer, otherUser }: Users) => createTestMatch(server, viewer, otherUser);

async function applySanction(user: TestUser, action: string): Promise<unknown> {
  const moderator = await signInTestStaff(server, 'moderator');
  return moderator.submitForm(`/members/${user.id}/actions`, { action });
}

const SEPARATIONS: Record<string, (users: Users) => Promise<unknown>> = {
  'a block by the viewer': ({ viewer, otherUser }) => viewer.sendRequest('PUT', `/blocks/${otherUser.id}`),
  'a block by the other user': ({ viewer, otherUser }) => otherUser.sendRequest('PUT', `/blocks/${viewer.id}`),
  'an unmatch': async (users) =>
    users.otherUser.sendRequest('POST', `/conversations/${await matchUsers(users)}/unmatch`),
  'a suspension': ({ otherUser }) => applySanction(otherUser, 'suspend'),
  'a ban': ({ otherUser }) => applySanction(otherUser, 'ban'),
  'a deletion': ({ otherUser }) => otherUser.sendRequest('DELETE', '/me'),
};

const SURFACES: Record<string, Surface> = {
  'Swipe and Browse': {
    async setUp({ viewer }) {
      return async () => (await listCandidateIds(viewer)).length;
    },
    expectedBefore: 1,
    expectedAfter: 0,
  },
  Sparks: {
    async setUp({ viewer, otherUser }) {
      await sendTestLike(otherUser, viewer);
      return () => getReplyBody(viewer, '/sparks');
    },
    expectedBefore: { items: [expect.anything()], totalCount: 1, nextCursor: null },
    expectedAfter: { items: [], totalCount: 0, nextCursor: null },
  },
  'the profile': {
    async setUp({ viewer, otherUser }) {
      return async () => (await viewer.sendRequest('GET', `/profiles/${otherUser.id}`)).status;
    },
    expectedBefore: 200,
    expectedAfter: 404,
  },
  'the match screen': {
    async setUp({ viewer, otherUser }) {
      await sendTestLike(viewer, otherUser);
      await sendTestLike(otherUser, viewer);
      return async () => (await getReplyBody(viewer, '/matches/unseen')).items.length;
    },
    expectedBefore: 1,
    expectedAfter: 0,
  },
  'photo URLs': {
    async setUp(users) {
      const { viewer, otherUser } = users;
      const conversationId = await matchUsers(users);
      await sendTestMessage(server, otherUser, conversationId, { photoId: (await uploadTestPhoto(otherUser)).id });
      const { photos } = await getReplyBody(viewer, `/profiles/${otherUser.id}`);
      const [message] = await listAllMessages(viewer, conversationId);
      return () => Promise.all([photos[0].url, photos[0].thumbnailUrl, message?.photo?.url].map(fetchPhotoStatus));
    },
    expectedBefore: [200, 200, 200],
    expectedAfter: [404, 404, 404],
  },
  Chats: {
    async setUp(users) {
      const conversationId = await matchUsers(users);
      await sendTestMessage(server, users.otherUser, conversationId, 'Hi');
      return async () => ({
        listedName: (await getReplyBody(users.viewer, '/conversations')).items[0]?.partner.displayName,
        body: (await getReplyBody(users.viewer, `/conversations/${conversationId}/messages`)).items?.[0]?.body,
        ...(await getReplyBody(users.viewer, '/conversations/unread-count')),
      });
    },
    expectedBefore: { listedName: 'Sam', body: 'Hi', unreadCount: 1 },
    expectedAfter: { unreadCount: 0 },
    expectedAfterDeletion: { listedName: 'Deleted member', body: 'Hi', unreadCount: 1 },
  },
  'an open conversation': {
    async setUp(users) {
      const conversationId = await matchUsers(users);
      const socket = await users.viewer.connectSocket();
      const message = { conversationId, kind: 'text', body: 'Hi' };
      return async () => ({
        canSend: (await socket.sendEvent('message:send', { ...message, id: randomUUID() })).ok,
        state: (await getReplyBody(users.viewer, `/conversations/${conversationId}`)).state,
        isNotified: socket.listPayloads('conversation:changed').length > 0,
      });
    },
    expectedBefore: { canSend: true, state: 'open', isNotified: false },
    expectedAfter: { canSend: false, state: 'ended', isNotified: true },
    expectedAfterDeletion: { canSend: false, state: 'partner_deleted', isNotified: true },
  },
  'a pending invite': {
    async setUp(users) {
      const socket = await users.viewer.connectSocket();
      await users.otherUser.sendRequest('POST', '/invites', { kind: 'game', conversationId: await matchUsers(users) });
      return async () => ({
        state: socket.listPayloads('invite:state').at(-1)?.state,
        isNamed: (await getReplyBody(users.viewer, '/invites')).items[0]?.partner.displayName === 'Sam',
      });
    },
    expectedBefore: { state: 'pending', isNamed: true },
    expectedAfter: { state: 'cancelled', isNamed: false },
  },
  'a Hello': {
    async setUp(users) {
      const socket = await users.viewer.connectSocket();
      const request = { kind: 'hello', conversationId: await matchUsers(users) } as const;
      const { helloId } = await sendAcceptedInvite(users.otherUser, users.viewer, request);
      return async () => ({
        state: socket.listPayloads('hello:state').at(-1)?.state,
        isNamed: (await getReplyBody(users.viewer, `/hellos/${helloId}`)).partner?.displayName === 'Sam',
      });
    },
    expectedBefore: { state: 'active', isNamed: true },
    expectedAfter: { state: 'closed', isNamed: false },
  },
  'a live game': {
    async setUp(users) {
      const socket = await users.viewer.connectSocket();
      const conversationId = await matchUsers(users);
      const game = await createTestGame(server, [users.viewer, users.otherUser], { conversationId });
      await game.playUntil('acting');
      return async () => ({
        phase: socket.listPayloads('game:state').at(-1)?.phase,
        isNamed: (await getReplyBody(users.viewer, `/games/${game.id}`)).partner.displayName === 'Sam',
      });
    },
    expectedBefore: { phase: 'acting', isNamed: true },
    expectedAfter: { phase: 'abandoned', isNamed: false },
  },
};

describe.each(Object.entries(SEPARATIONS))('%s', (separationName, separateUsers) => {
  it.each(Object.entries(SURFACES))('removes the other user from %s', async (_surfaceName, surface) => {
    const { expectedBefore, expectedAfter, expectedAfterDeletion = expectedAfter } = surface;
    const viewer = await createTestUser(server);
    const otherUser = await createTestUser(server, { displayName: 'Sam' });
    const readSurface = await surface.setUp({ viewer, otherUser });
    await expect.poll(readSurface).toEqual(expectedBefore);

    await separateUsers({ viewer, otherUser });

    await expect.poll(readSurface).toEqual(separationName === 'a deletion' ? expectedAfterDeletion : expectedAfter);
  });
});
