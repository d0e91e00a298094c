import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { sendTestLike } from '../../../test/discovery';
import { waitForLockWaiters } from '../../../test/locks';
import { createMatchedPair } from '../../../test/matches';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser } from '../../../test/users';
import { runInTransaction } from '../repositories/database';
import { lockUsers } from '../repositories/users';

const server = await setUpTestServer();

/** Lists every kind of thing that any two users still share. */
function listSharedActivity(): Promise<{ kind: string }[]> {
  return server.queryRows(
    `SELECT 'match' AS kind FROM matches WHERE ended_at IS NULL
     UNION SELECT 'invite' FROM invites WHERE state = 'pending'
     UNION SELECT 'game' FROM games WHERE phase <> 'abandoned'
     UNION SELECT 'hello' FROM hellos WHERE state <> 'closed'
     UNION SELECT 'participant' FROM active_participants`,
  );
}

describe.each([
  { order: 'first', isBlockFirst: true },
  { order: 'second', isBlockFirst: false },
])('a block that gets the locks $order', ({ isBlockFirst }) => {
  /** Holds both users' locks until the block and the command wait for them in order. Returns the command's result. */
  async function raceWithBlock(
    blocker: TestUser,
    blocked: TestUser,
    sendCommand: () => Promise<unknown>,
  ): Promise<unknown> {
    const sendBlock = () => blocker.sendRequest('PUT', `/blocks/${blocked.id}`);
    const senders = isBlockFirst ? [sendBlock, sendCommand] : [sendCommand, sendBlock];
    const pendingReplies: Promise<unknown>[] = [];
    await runInTransaction(server.context.pool, async (db) => {
      await lockUsers(db, [blocker.id, blocked.id]);
      for (const send of senders) {
        pendingReplies.push(send());
        await waitForLockWaiters(server, pendingReplies.length);
      }
    });
    return (await Promise.all(pendingReplies))[senders.indexOf(sendCommand)];
  }

  it('wins against a message', async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    const socket = await sam.connectSocket();
    const message = { id: randomUUID(), conversationId, kind: 'text', body: 'Hi' };

    const acknowledgement = await raceWithBlock(maya, sam, () => socket.sendEvent('message:send', message));

    expect(acknowledgement).toMatchObject({ ok: !isBlockFirst });
    expect((await maya.sendRequest('GET', '/conversations')).body.items).toEqual([]);
    expect((await maya.sendRequest('GET', '/conversations/unread-count')).body.unreadCount).toBe(0);
  });

  it('wins against a like that would make a Match', async () => {
    const maya = await createTestUser(server);
    const sam = await createTestUser(server);
    await sendTestLike(maya, sam);

    await raceWithBlock(maya, sam, () => sendTestLike(sam, maya));

    expect(await listSharedActivity()).toEqual([]);
  });

  it('wins against a new invite', async () => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);

    await raceWithBlock(maya, sam, () => sam.sendRequest('POST', '/invites', { kind: 'game', conversationId }));

    expect(await listSharedActivity()).toEqual([]);
  });

  it.each(['game', 'hello'])('wins against an accepted %s invite', async (kind) => {
    const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
    const { body: invite } = await maya.sendRequest('POST', '/invites', { kind, conversationId });

    await raceWithBlock(maya, sam, () => sam.sendRequest('POST', `/invites/${invite.id}/accept`));

    expect(await listSharedActivity()).toEqual([]);
  });
});
