import { readdir } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../../test/database-search';
import { sendTestLike } from '../../../test/discovery';
import { createTestGame } from '../../../test/games';
import { sendAcceptedInvite } from '../../../test/hellos';
import { sendRequest } from '../../../test/http';
import { raceWithErasure } from '../../../test/locks';
import { createMatchedPair } from '../../../test/matches';
import { listAllMessages, sendTestMessage } from '../../../test/messages';
import { uploadTestPhoto } from '../../../test/photos';
import { createTestReport } from '../../../test/reports';
import { createTestRushSession, sendCheckIn } from '../../../test/rush';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestSession, signInByEmail } from '../../../test/sessions';
import { createTestUser, type TestUser } from '../../../test/users';

const MARKERS = {
  email: 'marker.address@example.com',
  displayName: 'Marker Name',
  bio: 'Marker bio',
  dateOfBirth: '1987-11-23',
  timeZone: 'Pacific/Chatham',
};
const NOTIFICATION_SETTINGS = { matches: true, messages: true, invites: true, rush: false };

// These rows also belong to another member or to moderators. They keep the deleted user's id and no marker.
const SHARED_TABLES = [
  'conversation_members',
  'deleted_addresses',
  'denylist_entries',
  'games',
  'hellos',
  'invites',
  'matches',
  'messages',
  'reports',
  'rush_dates',
  'staff_actions',
  'users',
];

const server = await setUpTestServer();

/** Creates a user who holds the markers, has used every feature, and is in a Hello. */
async function createMarkedUser() {
  const user = await createTestUser(server, { ...MARKERS, photoCount: 2 });
  const [partner, formerPartner, blocker] = [
    await createTestUser(server),
    await createTestUser(server),
    await createTestUser(server),
  ];
  await signInByEmail(server, user.email);
  await sendCheckIn(user, await createTestRushSession(server));
  await user.sendRequest('PUT', '/me/notification-settings', NOTIFICATION_SETTINGS);
  await server.queryRows(
    `INSERT INTO purchases (user_id, product, provider_ref, state, granted_seconds, created_at)
     VALUES ($1, 'gold', 'store-transaction', 'paid', 60, $2)`,
    [user.id, server.clock.now()],
  );

  await Promise.all([partner, formerPartner, blocker].map((sender) => sendTestLike(sender, user)));
  const { conversationId } = (await sendTestLike(user, partner)).body.match;
  const formerMatch = (await sendTestLike(user, formerPartner)).body.match;
  await sendTestLike(user, blocker);
  await user.sendRequest('POST', `/conversations/${formerMatch.conversationId}/unmatch`);
  await blocker.sendRequest('PUT', `/blocks/${user.id}`);

  const [chatPhoto, unusedPhoto] = [await uploadTestPhoto(user), await uploadTestPhoto(user)];
  await sendTestMessage(server, user, conversationId, { photoId: chatPhoto.id });
  const game = await createTestGame(server, [user, partner], { conversationId });
  await game.playUntil('result', 1);
  await game.performAction(user, { type: 'leave' });
  await sendAcceptedInvite(user, partner, { kind: 'hello', conversationId });

  return { user, partner, photoIds: [...user.photoIds, chatPhoto.id, unusedPhoto.id] };
}

async function listPersonalTables(userId: string): Promise<string[]> {
  const tables = await findTablesContaining(server, [userId]);
  return tables.filter((table) => !SHARED_TABLES.includes(table));
}

async function countPhotoFiles(photoIds: string[]): Promise<number> {
  const filePaths = await readdir(server.context.config.photoDirectory, { recursive: true });
  return filePaths.filter((filePath) => photoIds.some((photoId) => filePath.includes(photoId))).length;
}

it('the marked user has a row in every personal table, so a new table cannot escape these tests', async () => {
  const { user } = await createMarkedUser();

  const tables = await server.queryRows<{ name: string }>(
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid IN ('users'::regclass, 'profiles'::regclass) AND conrelid::regclass::text <> ALL ($1)`,
    [SHARED_TABLES],
  );

  expect(await listPersonalTables(user.id)).toEqual(tables.map(({ name }) => name).sort());
});

describe('DELETE /me', () => {
  it('leaves no marker in any table', async () => {
    const { user, photoIds } = await createMarkedUser();

    await user.sendRequest('DELETE', '/me');

    expect(await findTablesContaining(server, [...Object.values(MARKERS), ...photoIds])).toEqual([]);
  });

  it("leaves the user's id in shared tables only", async () => {
    const { user } = await createMarkedUser();

    await user.sendRequest('DELETE', '/me');

    expect(await listPersonalTables(user.id)).toEqual([]);
  });

  it('leaves no photo file', async () => {
    const { user, photoIds } = await createMarkedUser();
    expect(await countPhotoFiles(photoIds)).toBe(8);

    await user.sendRequest('DELETE', '/me');

    expect(await countPhotoFiles(photoIds)).toBe(0);
  });

  it('leaves the markers of a reported user in the evidence only', async () => {
    const { user, partner } = await createMarkedUser();
    await createTestReport(partner, user);

    await user.sendRequest('DELETE', '/me');

    expect(await findTablesContaining(server, Object.values(MARKERS))).toEqual(['reports']);
  });

  it('leaves the text messages under "Deleted member", without the photos', async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, firstUser, conversationId, 'Good game!');
    await sendTestMessage(server, firstUser, conversationId, { photoId: (await uploadTestPhoto(firstUser)).id });

    await firstUser.sendRequest('DELETE', '/me');

    const conversations = await secondUser.sendRequest('GET', '/conversations');
    expect(conversations.body.items).toMatchObject([
      { partner: { displayName: 'Deleted member', thumbnailUrl: null } },
    ]);
    expect(await listAllMessages(secondUser, conversationId)).toMatchObject([
      { body: 'Good game!' },
      { kind: 'photo', photo: null },
    ]);
  });

  it('replies with the emptied account', async () => {
    const user = await createTestUser(server);

    const { body } = await user.sendRequest('DELETE', '/me');

    expect(body).toMatchObject({ id: user.id, status: 'deleted', dateOfBirth: null, profile: null, preferences: null });
  });

  it('ends the sessions on other phones', async () => {
    const user = await createTestUser(server);
    const { refreshToken } = await createTestSession(server, user.id);

    await user.sendRequest('DELETE', '/me');

    expect((await sendRequest(server, 'POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
  });
});

it.each<[string, (user: TestUser, otherUser: TestUser) => Promise<unknown>]>([
  [
    'a change of notification settings',
    (user) => user.sendRequest('PUT', '/me/notification-settings', NOTIFICATION_SETTINGS),
  ],
  ['a block by the user', (user, otherUser) => user.sendRequest('PUT', `/blocks/${otherUser.id}`)],
])('%s that races the deletion stores nothing', async (_description, sendWrite) => {
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

  await raceWithErasure(server, user.id, () => sendWrite(user, otherUser));

  expect(await listPersonalTables(user.id)).toEqual([]);
});
