import type { Choice } from '@charmade/contract/private-choices';
import { describe, expect, it } from 'vitest';

import { createConnectedGame, createTestGame, type TestGame, type TestPlayer } from '../../../test/games';
import { getReplyBody } from '../../../test/http';
import { listAllMessages } from '../../../test/messages';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser } from '../../../test/users';
import { listBusyUserIds } from '../repositories/active-participants';
import { cluesById, listSeenClueIds, upsertSeenClues } from '../repositories/clues';

const server = await setUpTestServer();

async function playToChoice(): ReturnType<typeof createConnectedGame> {
  const connectedGame = await createConnectedGame(server);
  await connectedGame.game.playUntil('deciding');
  return connectedGame;
}

async function playStrangersToChoice(): Promise<{ game: TestGame; maya: TestUser; sam: TestUser }> {
  const [maya, sam] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const game = await createTestGame(server, [maya, sam]);
  await game.playUntil('deciding');
  return { game, maya, sam };
}

function submitChoice(game: TestGame, user: TestUser, choice: Choice): Promise<void> {
  return game.performAction(user, { type: 'choose', choice });
}

/** All that `viewer` can find out. The heartbeat's reply follows any event that was sent to the socket before. */
async function observeEverything(game: TestGame, viewer: TestPlayer, partner: TestUser): Promise<unknown> {
  return {
    heartbeat: await viewer.socket.sendEvent('game:heartbeat', { gameId: game.id }),
    events: viewer.socket.listPayloads('game:state'),
    snapshot: await getReplyBody(viewer, `/games/${game.id}`),
    account: await getReplyBody(viewer, '/me'),
    conversations: await getReplyBody(viewer, '/conversations'),
    busyUserIds: await listBusyUserIds(server.context.pool, [partner.id]),
  };
}

describe('privacy', () => {
  it.each(['yes', 'no'] as const)('lets nothing show the partner that a player has said %s', async (choice) => {
    const { game, maya, sam } = await playToChoice();
    const observations = await observeEverything(game, sam, maya);

    await submitChoice(game, maya, choice);

    expect(await observeEverything(game, sam, maya)).toEqual(observations);
  });

  it('does not report a partner who has left the choice screen as disconnected', async () => {
    const { game, sam } = await playToChoice();

    await server.advanceClock(25);

    expect(await sam.socket.sendEvent('game:heartbeat', { gameId: game.id })).toMatchObject({
      isPartnerConnected: true,
    });
  });

  it('answers a no at once', async () => {
    const { game, maya } = await playToChoice();

    await submitChoice(game, maya, 'no');

    const snapshot = await maya.socket.waitForEvent('game:state', ({ phase }) => phase === 'finished');
    expect(snapshot.decision).toEqual({ ownChoice: 'no', outcome: 'not_matched' });
  });

  it.each([
    [29.999, 'pending'],
    [30, 'not_matched'],
  ])('after %d s, shows a refused yes as %s', async (seconds, outcome) => {
    const { game, maya, sam } = await playToChoice();
    await submitChoice(game, maya, 'no');
    await submitChoice(game, sam, 'yes');

    await server.advanceClock(seconds);

    expect((await game.getSnapshot(sam)).decision).toEqual({ ownChoice: 'yes', outcome });
  });

  it.each(['yes', 'no'] as const)('frees a player who has said %s to leave the screen', async (choice) => {
    const { game, maya, sam } = await playToChoice();

    await submitChoice(game, maya, choice);

    expect(await getReplyBody(maya, '/me')).toMatchObject({ activeGameId: null });
    expect(await getReplyBody(sam, '/me')).toMatchObject({ activeGameId: game.id });
  });
});

describe('strangers', () => {
  it('get one Match, with the source game, from two simultaneous yeses', async () => {
    const { game, maya, sam } = await playStrangersToChoice();

    await Promise.all([maya, sam].map((user) => submitChoice(game, user, 'yes')));

    expect(await server.queryRows('SELECT source FROM matches')).toEqual([{ source: 'game' }]);
    expect(await game.getSnapshot(maya)).toMatchObject({
      decision: { outcome: 'matched' },
      conversationId: expect.any(String),
    });
  });

  it('get no chat when only one keeps talking', async () => {
    const { game, maya } = await playStrangersToChoice();

    await submitChoice(game, maya, 'yes');
    await server.advanceClock(30);

    expect(await getReplyBody(maya, '/conversations')).toMatchObject({ items: [] });
  });

  it('get no Match when one says yes and then blocks', async () => {
    const { game, maya, sam } = await playStrangersToChoice();
    await submitChoice(game, maya, 'yes');

    await maya.sendRequest('PUT', `/blocks/${sam.id}`);

    await expect(submitChoice(game, sam, 'yes')).rejects.toThrow('This game has ended.');
  });
});

describe("a matched pair's conversation", () => {
  it('gets the score after two yeses', async () => {
    const { game, maya, conversationId } = await playToChoice();

    await game.playUntil('finished');

    expect(await listAllMessages(maya, conversationId)).toMatchObject([
      { systemEvent: { type: 'game_score', score: 80, maxScore: 80 } },
    ]);
  });

  it.each([
    [29, 'open'],
    [30, 'paused'],
  ])('%i s into a choice with a no, is %s', async (seconds, state) => {
    const { game, maya, sam, conversationId } = await playToChoice();
    await submitChoice(game, maya, 'no');
    await submitChoice(game, sam, 'yes');

    await server.advanceClock(seconds);

    expect(await getReplyBody(sam, `/conversations/${conversationId}`)).toMatchObject({ state, isConsenting: true });
  });

  it('is unchanged by an abandoned game', async () => {
    const { game, maya, sam, conversationId } = await createConnectedGame(server);
    await game.playUntil('result', 4);

    await game.performAction(maya, { type: 'leave' });
    await server.advanceClock(60);

    expect(await getReplyBody(sam, `/conversations/${conversationId}`)).toMatchObject({
      state: 'open',
      lastMessage: null,
    });
  });
});

describe('clue history', () => {
  it('holds the rounds reached, and a swapped clue for the actor only', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('ready');
    await game.performAction(maya, { type: 'swap_clue', roundNumber: 1 });
    await game.playUntil('result', 2);

    await game.performAction(sam, { type: 'leave' });

    expect(await listSeenClueIds(server.context.pool, [maya.id])).toHaveLength(3);
    expect(await listSeenClueIds(server.context.pool, [sam.id])).toHaveLength(2);
  });

  it('rules out the clues that either player has seen', async () => {
    const [maya, sam] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const seenIds = [...cluesById.keys()].filter((id) => !['titanic', 'penguin'].includes(id));
    await upsertSeenClues(server.context.pool, maya.id, seenIds.slice(0, 200), server.clock.now());
    await upsertSeenClues(server.context.pool, sam.id, seenIds.slice(200), server.clock.now());
    const game = await createTestGame(server, [maya, sam]);

    await game.playUntil('result', 2);

    const { roundResults } = await game.getSnapshot(maya);
    expect(roundResults.map(({ clueText }) => clueText).toSorted()).toEqual(['Penguin', 'Titanic']);
  });
});
