import type { Choice } from '@charmade/contract/private-choices';
import { describe, expect, it } from 'vitest';

import { listCandidateIds, sendTestLike } from '../../../test/discovery';
import { createTestGame } from '../../../test/games';
import { createStrangers, startStrangerHello } from '../../../test/hellos';
import { setUpTestServer } from '../../../test/server-suite';
import type { TestSocket } from '../../../test/sockets';
import type { TestUser } from '../../../test/users';

const server = await setUpTestServer();

async function startHello() {
  const { helloId, ...pair } = await startStrangerHello(server);
  return {
    ...pair,
    openChoice: () => server.advanceClock(180),
    submitChoice: (socket: TestSocket, choice: Choice) => socket.sendEvent('hello:submit-choice', { helloId, choice }),
  };
}

async function startGame(origin: 'hello' | 'rush') {
  const pair = await createStrangers(server);
  const game = await createTestGame(server, [pair.firstUser, pair.secondUser], { origin });
  return {
    ...pair,
    openChoice: () => game.playUntil('deciding'),
    submitChoice: (socket: TestSocket, choice: Choice) =>
      socket.sendEvent('game:submit-choice', { gameId: game.id, choice }),
  };
}

const countSparks = async (user: TestUser) => (await user.sendRequest('GET', '/sparks')).body.totalCount;
const listConversations = async (user: TestUser) => (await user.sendRequest('GET', '/conversations')).body.items;

describe.each([
  ['a Hello', startHello],
  ['a game', () => startGame('hello')],
  ['a Rush date', () => startGame('rush')],
])('a like from before the choice that ends %s', (_description, startActivity) => {
  /** The first user has liked the second, and then makes `choice`, or none when that is null. */
  async function chooseAfterLike(choice: Choice | null) {
    const activity = await startActivity();
    await sendTestLike(activity.firstUser, activity.secondUser);
    await activity.secondSocket.waitForEvent('sparks:changed');
    await activity.openChoice();
    if (choice) await activity.submitChoice(activity.firstSocket, choice);
    return activity;
  }

  describe.each(['no', 'yes', null] as const)("when its sender's choice is %s", (choice) => {
    it.each([0, 30])('makes no Match with a like %i s later', async (delaySeconds) => {
      const { firstUser, secondUser } = await chooseAfterLike(choice);
      await server.advanceClock(delaySeconds);

      const { body } = await sendTestLike(secondUser, firstUser);

      await server.advanceClock(30);
      expect(body).toEqual({ match: null });
      expect(await listConversations(secondUser)).toEqual([]);
    });

    it('leaves Sparks at the deadline, and not before', async () => {
      const { secondUser, secondSocket } = await chooseAfterLike(choice);
      await server.advanceClock(29);
      expect(await countSparks(secondUser)).toBe(1);
      expect(secondSocket.listPayloads('sparks:changed')).toHaveLength(1);

      await server.advanceClock(1);

      expect(await countSparks(secondUser)).toBe(0);
      await expect.poll(() => secondSocket.listPayloads('sparks:changed')).toHaveLength(2);
    });
  });

  it('makes no Match after a block has cut the choice short', async () => {
    const { firstUser, secondUser } = await chooseAfterLike('no');
    await secondUser.sendRequest('PUT', `/blocks/${firstUser.id}`);
    await secondUser.sendRequest('DELETE', `/blocks/${firstUser.id}`);

    expect((await sendTestLike(secondUser, firstUser)).body).toEqual({ match: null });
  });

  it('does not keep two yeses from making a Match when it is returned meanwhile', async () => {
    const { firstUser, secondUser, secondSocket, submitChoice } = await chooseAfterLike('yes');
    await sendTestLike(secondUser, firstUser);

    await submitChoice(secondSocket, 'yes');

    expect(await listConversations(secondUser)).toMatchObject([{ state: 'open' }]);
  });

  it('can be sent again from discovery after the deadline', async () => {
    const { firstUser, secondUser } = await chooseAfterLike('yes');

    await server.advanceClock(30);

    expect(await listCandidateIds(firstUser)).toEqual([secondUser.id]);
  });

  it('leaves a paused chat after a no when it was returned before the choice opened', async () => {
    const { firstUser, secondUser, firstSocket, openChoice, submitChoice } = await startActivity();
    await sendTestLike(firstUser, secondUser);
    await sendTestLike(secondUser, firstUser);
    await openChoice();

    await submitChoice(firstSocket, 'no');

    await server.advanceClock(30);
    expect(await listConversations(secondUser)).toMatchObject([{ state: 'paused' }]);
  });
});
