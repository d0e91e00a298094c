import { describe, expect, it } from 'vitest';

import { runRushSessions } from './rush-pairing';
import { TEST_CITIES } from '../../../test/cities';
import { advanceGameClock, createTestGame, type TestGame, type TestPlayer } from '../../../test/games';
import { createTestMatch } from '../../../test/matches';
import { startPeerServer } from '../../../test/peer-server';
import {
  createQueuedUser,
  createTestRushSession,
  listRushPairs,
  sendCheckIn,
  waitForRushDate,
} from '../../../test/rush';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUserOptions } from '../../../test/users';
import { runInTransaction } from '../repositories/database';
import { tryLockPairing } from '../repositories/rush-sessions';

const server = await setUpTestServer();

async function queueAdaAndBen(): Promise<{ sessionId: string; ada: TestPlayer; ben: TestPlayer }> {
  const sessionId = await createTestRushSession(server);
  const ada = await createQueuedUser(server, sessionId, { displayName: 'Ada' });
  const ben = await createQueuedUser(server, sessionId, { displayName: 'Ben' });
  return { sessionId, ada, ben };
}

async function pairAdaAndBen(): Promise<{ sessionId: string; ada: TestPlayer; ben: TestPlayer; game: TestGame }> {
  const queue = await queueAdaAndBen();
  return { ...queue, game: await waitForRushDate(server, queue.ada) };
}

describe('pairing', () => {
  it('sends both users a two-round game that they have 30 s to join', async () => {
    const { ada, ben } = await queueAdaAndBen();

    await server.advanceClock(0);

    for (const { socket } of [ada, ben]) {
      expect(await socket.waitForEvent('game:state')).toMatchObject({
        origin: 'rush',
        phase: 'waiting',
        roundCount: 2,
        phaseEndsAt: '2026-06-15T12:00:30.000Z',
      });
    }
  });

  it.each<[string, TestUserOptions]>([
    ['gender', { preferences: { genders: ['man'] } }],
    ['age', { preferences: { ageMin: 31 } }],
    ['distance', { cityId: TEST_CITIES.york.id, preferences: { maxKm: 30 } }],
  ])('skips a user whose %s preference excludes the others', async (_preference, options) => {
    const sessionId = await createTestRushSession(server);
    await createQueuedUser(server, sessionId, { displayName: 'Ada' });
    await createQueuedUser(server, sessionId, { displayName: 'Ben', ...options });
    await createQueuedUser(server, sessionId, { displayName: 'Cleo' });

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([['Ada', 'Cleo']]);
  });

  it('does not pair users who are already matched', async () => {
    const { ada, ben } = await queueAdaAndBen();
    await createTestMatch(server, ada, ben);

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([]);
  });

  it('skips a user who is offline', async () => {
    const sessionId = await createTestRushSession(server);
    await sendCheckIn(await createTestUser(server), sessionId);
    await createQueuedUser(server, sessionId);

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([]);
  });

  it('skips a user who has left the queue', async () => {
    const { sessionId, ada } = await queueAdaAndBen();
    await ada.sendRequest('DELETE', `/rush/sessions/${sessionId}/check-in`);

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([]);
  });

  it('skips a user who is still on the choice screen of another game', async () => {
    const { ada } = await queueAdaAndBen();
    const otherGame = await createTestGame(server, [ada, await createTestUser(server)]);
    await otherGame.playUntil('deciding');

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([]);
  });

  it('keeps the position of a user who checks in twice', async () => {
    const { sessionId, ada } = await queueAdaAndBen();
    await createQueuedUser(server, sessionId, { displayName: 'Cleo' });
    await sendCheckIn(ada, sessionId);

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([['Ada', 'Ben']]);
  });

  it.each([
    [210, 1],
    [209, 0],
  ])('with %i s of the session left, starts %i dates', async (remainingSeconds, expectedCount) => {
    await queueAdaAndBen();

    await server.advanceClock(3600 - remainingSeconds);

    expect(await listRushPairs(server)).toHaveLength(expectedCount);
  });
});

describe('after a date', () => {
  it('goes on to free talk until the date length is over, counted from the second Join', async () => {
    const { game, ada } = await pairAdaAndBen();
    await server.advanceClock(10);
    await game.playUntil('talking');
    const talkingSnapshot = await game.getSnapshot(ada);

    await advanceGameClock(server, 180);

    expect(talkingSnapshot.phaseEndsAt).toBe('2026-06-15T12:03:10.000Z');
    expect(await game.getSnapshot(ada)).toMatchObject({ phase: 'deciding' });
  });

  it('never repeats a pair', async () => {
    const { sessionId, game, ada, ben } = await pairAdaAndBen();
    await game.performAction(ada, { type: 'leave' });
    await Promise.all([ada, ben].map((user) => sendCheckIn(user, sessionId)));

    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([['Ada', 'Ben']]);
  });

  it('returns a user to the front when the partner does not join within 30 s', async () => {
    const { sessionId, game, ben } = await pairAdaAndBen();
    await game.performAction(ben, { type: 'join' });
    await server.advanceClock(30);
    await createQueuedUser(server, sessionId, { displayName: 'Cleo' });
    await createQueuedUser(server, sessionId, { displayName: 'Dev' });

    await sendCheckIn(ben, sessionId);
    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([
      ['Ada', 'Ben'],
      ['Ben', 'Cleo'],
    ]);
  });

  it('matches a mutual yes while the first chooser is already on the next date', async () => {
    const { sessionId, game, ada, ben } = await pairAdaAndBen();
    await createQueuedUser(server, sessionId, { displayName: 'Cleo' });
    await game.playUntil('deciding');
    await game.performAction(ada, { type: 'choose', choice: 'yes' });
    await sendCheckIn(ada, sessionId);
    const nextGame = await waitForRushDate(server, ada);

    await game.performAction(ben, { type: 'choose', choice: 'yes' });

    expect(await ada.socket.waitForEvent('match:created')).toMatchObject({ source: 'rush', partner: { id: ben.id } });
    expect((await ada.sendRequest('GET', '/me')).body.activeGameId).toBe(nextGame.id);
  });
});

describe('with two server processes', () => {
  it('leaves a session alone while another process holds its lock', async () => {
    const { sessionId } = await queueAdaAndBen();

    await runInTransaction(server.context.pool, async (db) => {
      await tryLockPairing(db, sessionId);
      await runRushSessions(server.context);
    });

    expect(await listRushPairs(server)).toEqual([]);
  });

  it('pairs each user once when both run at the same time', async () => {
    const { sessionId } = await queueAdaAndBen();
    await createQueuedUser(server, sessionId, { displayName: 'Cleo' });
    await createQueuedUser(server, sessionId, { displayName: 'Dev' });
    const peerServer = await startPeerServer(server);

    await Promise.all([server, peerServer].map(({ context }) => runRushSessions(context)));

    expect(await listRushPairs(server)).toEqual([
      ['Ada', 'Ben'],
      ['Cleo', 'Dev'],
    ]);
  });
});
