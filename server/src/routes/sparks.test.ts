import type { Spark } from '@charmade/contract/sparks';
import { describe, expect, it } from 'vitest';

import { createTestCandidates, listCandidateIds, sendTestLike } from '../../../test/discovery';
import { createTestMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser, type TestUserOptions } from '../../../test/users';

const server = await setUpTestServer();

const GOLD_OPTIONS = { goldUntil: '2026-07-01T00:00:00Z' };

async function createSpark(viewerOptions?: TestUserOptions) {
  const viewer = await createTestUser(server, viewerOptions);
  const sender = await createTestUser(server, { displayName: 'Maya Silva', bio: 'Mimes toasters.' });
  await sendTestLike(sender, viewer);
  const { body: page } = await viewer.sendRequest('GET', '/sparks');
  return { viewer, sender, page, sparkPath: `/sparks/${page.items[0].id}` };
}

describe('GET /sparks', () => {
  it('gives a free user only the age and a photo', async () => {
    const { sender, page } = await createSpark();

    expect(page).toEqual({
      items: [{ id: expect.any(String), age: 30, thumbnailUrl: expect.any(String), sender: null }],
      nextCursor: null,
      totalCount: 1,
    });
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`${sender.id}|Maya Silva|toasters`));
  });

  it("adds the sender's id and name for Gold", async () => {
    const { sender, page } = await createSpark(GOLD_OPTIONS);

    expect(page.items[0].sender).toEqual({ id: sender.id, displayName: 'Maya Silva' });
  });

  it('withholds the sender once Gold has lapsed', async () => {
    const { page } = await createSpark({ goldUntil: server.clock.now() });

    expect(page.items[0].sender).toBeNull();
  });

  it('pages through all Sparks, newest first', async () => {
    const viewer = await createTestUser(server, GOLD_OPTIONS);
    const senders = await createTestCandidates(server, 22);
    for (const sender of senders) await sendTestLike(sender, viewer);

    const { body: firstPage } = await viewer.sendRequest('GET', '/sparks');
    const { body: secondPage } = await viewer.sendRequest('GET', `/sparks?cursor=${firstPage.nextCursor}`);

    const senderIds = [...firstPage.items, ...secondPage.items].map((spark: Spark) => spark.sender?.id);
    expect(senderIds).toEqual(senders.map(({ id }) => id).toReversed());
    expect(secondPage).toMatchObject({ totalCount: 22, nextCursor: null });
  });

  it.each<[string, (viewer: TestUser, sender: TestUser) => Promise<unknown>]>([
    ['is blocked', (viewer, sender) => viewer.sendRequest('PUT', `/blocks/${sender.id}`)],
    ['blocks the viewer', (viewer, sender) => sender.sendRequest('PUT', `/blocks/${viewer.id}`)],
    ['is banned', (_viewer, { id }) => server.queryRows("UPDATE users SET status = 'banned' WHERE id = $1", [id])],
    ['deletes the account', (_viewer, sender) => sender.sendRequest('DELETE', '/me')],
    ['withdraws the like', (viewer, sender) => sendTestLike(sender, viewer, 'pass')],
    ['is passed on', (viewer, sender) => sendTestLike(viewer, sender, 'pass')],
    ['is matched in a Hello', (viewer, sender) => createTestMatch(server, viewer, sender)],
  ])('drops a Spark from the list and the count when its sender %s', async (_description, removeSpark) => {
    const { viewer, sender } = await createSpark();

    await removeSpark(viewer, sender);

    const { body } = await viewer.sendRequest('GET', '/sparks');
    expect(body).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  it('announces a new Spark with nothing about its sender', async () => {
    const viewer = await createTestUser(server);
    const socket = await viewer.connectSocket();

    await sendTestLike(await createTestUser(server), viewer);

    expect(await socket.waitForEvent('sparks:changed')).toEqual({});
  });
});

describe('PUT /sparks/:id', () => {
  it('makes a Match from a like, and returns the same Match when repeated', async () => {
    const { viewer, sparkPath } = await createSpark();

    const reply = await viewer.sendRequest('PUT', sparkPath, { kind: 'like' });

    expect(reply.body).toEqual({ match: { id: expect.any(String), conversationId: expect.any(String) } });
    expect(await viewer.sendRequest('PUT', sparkPath, { kind: 'like' })).toEqual(reply);
  });

  it('takes a passed sender out of the candidates too', async () => {
    const { viewer, sparkPath } = await createSpark();

    await viewer.sendRequest('PUT', sparkPath, { kind: 'pass' });

    expect(await listCandidateIds(viewer)).toEqual([]);
  });

  it("refuses another user's Spark", async () => {
    const { sparkPath } = await createSpark();
    const outsider = await createTestUser(server);

    expect(await outsider.sendRequest('PUT', sparkPath, { kind: 'like' })).toMatchObject({ status: 404 });
  });
});
