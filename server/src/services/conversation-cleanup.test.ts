import { expect, it } from 'vitest';

import { createMatchedPair, createTestMatch } from '../../../test/matches';
import { sendTestMessage } from '../../../test/messages';
import { countStoredPhotos, uploadTestPhoto } from '../../../test/photos';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

async function runCleanupAfterDays(dayCount: number): Promise<void> {
  server.clock.advanceSeconds(dayCount * 86_400);
  await server.runCleanupJobs();
}

it.each([
  [29, 1],
  [30, 0],
])('%i days after a block, stores %i of its messages', async (dayCount, expectedCount) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  await sendTestMessage(server, firstUser, conversationId, 'Hi');
  await secondUser.sendRequest('PUT', `/blocks/${firstUser.id}`);

  await runCleanupAfterDays(dayCount);

  expect(await server.queryRows('SELECT FROM messages')).toHaveLength(expectedCount);
});

it.each([
  [1, 1],
  [2, 0],
])(
  '30 days after %i of its members deleted their account, stores %i of its messages',
  async (deletedCount, expectedCount) => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    await sendTestMessage(server, firstUser, conversationId, 'Hi');
    for (const user of [firstUser, secondUser].slice(0, deletedCount)) await user.sendRequest('DELETE', '/me');

    await runCleanupAfterDays(30);

    expect(await server.queryRows('SELECT FROM messages')).toHaveLength(expectedCount);
  },
);

it('ends a Match whose members delete their accounts at once', async () => {
  const { firstUser, secondUser } = await createMatchedPair(server);

  await Promise.all([firstUser, secondUser].map((user) => user.sendRequest('DELETE', '/me')));

  expect(await server.queryRows('SELECT FROM matches WHERE ended_at IS NULL')).toEqual([]);
});

it("deletes an ended conversation's photos, except those on a profile", async () => {
  const { firstUser, conversationId } = await createMatchedPair(server);
  const chatPhoto = await uploadTestPhoto(firstUser);
  for (const photoId of [chatPhoto.id, ...firstUser.photoIds]) {
    await sendTestMessage(server, firstUser, conversationId, { photoId });
  }
  await firstUser.sendRequest('POST', `/conversations/${conversationId}/unmatch`);

  await runCleanupAfterDays(30);

  expect(await countStoredPhotos(server)).toEqual({ rowCount: 2, fileCount: 4 });
});

it('keeps a photo that another conversation shows', async () => {
  const { firstUser, conversationId } = await createMatchedPair(server);
  const otherConversationId = await createTestMatch(server, firstUser, await createTestUser(server));
  const { id: photoId } = await uploadTestPhoto(firstUser);
  for (const id of [conversationId, otherConversationId]) await sendTestMessage(server, firstUser, id, { photoId });
  await firstUser.sendRequest('POST', `/conversations/${conversationId}/unmatch`);

  await runCleanupAfterDays(30);

  expect(await server.queryRows('SELECT photo_id FROM messages')).toEqual([{ photo_id: photoId }]);
});
