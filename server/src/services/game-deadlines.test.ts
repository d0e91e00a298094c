import { describe, expect, it } from 'vitest';

import { applyGameDeadlines } from './game-deadlines';
import { performGameAction } from './games';
import { advanceGameClock, createConnectedGame, createTestGame, type TestGame } from '../../../test/games';
import { startPeerServer } from '../../../test/peer-server';
import { listLoggedErrors } from '../../../test/server';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

async function createWaitingGame(): Promise<TestGame> {
  const options = { hasProfile: false };
  return createTestGame(server, [await createTestUser(server, options), await createTestUser(server, options)]);
}

function countGamesByPhase(): Promise<unknown> {
  return server.queryRows('SELECT phase, revision, count(*)::int FROM games GROUP BY phase, revision ORDER BY phase');
}

describe('phase deadlines', () => {
  it.each([
    { phase: 'waiting', roundNumber: 1, seconds: 120, nextPhase: 'abandoned' },
    { phase: 'ready', roundNumber: 1, seconds: 15, nextPhase: 'acting' },
    { phase: 'acting', roundNumber: 4, seconds: 60, nextPhase: 'result' },
    { phase: 'result', roundNumber: 3, seconds: 8, nextPhase: 'ready' },
    { phase: 'result', roundNumber: 4, seconds: 8, nextPhase: 'deciding' },
    { phase: 'deciding', roundNumber: 4, seconds: 30, nextPhase: 'finished' },
  ] as const)(
    'sends $nextPhase after $seconds s of $phase in round $roundNumber',
    async ({ phase, roundNumber, seconds, nextPhase }) => {
      const { game, sam } = await createConnectedGame(server);
      await game.playUntil(phase, roundNumber);
      await advanceGameClock(server, seconds - 0.001);
      const lastSnapshot = await game.getSnapshot(sam);

      await advanceGameClock(server, 0.001);

      const nextSnapshot = await sam.socket.waitForEvent('game:state', ({ version }) => version > lastSnapshot.version);
      expect([lastSnapshot.phase, nextSnapshot.phase]).toEqual([phase, nextPhase]);
    },
  );

  it('leaves the next round alone when the deadline of a round that ended early passes', async () => {
    const { game, sam } = await createConnectedGame(server);
    await game.playUntil('acting', 1);
    await advanceGameClock(server, 10);
    await game.playUntil('acting', 2);

    await advanceGameClock(server, 55);

    expect(await game.getSnapshot(sam)).toMatchObject({
      phase: 'acting',
      roundNumber: 2,
      phaseEndsAt: '2026-06-15T12:01:10.000Z',
    });
  });

  it('refuses a guess after the deadline, although the job has not run', async () => {
    const { game, sam } = await createConnectedGame(server);
    await game.playUntil('acting');
    await advanceGameClock(server, 59);
    server.clock.advanceSeconds(1);

    const reply = await sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text: 'Titanic' });

    expect(reply).toEqual({ ok: false, code: 'wrong_phase', message: 'This round is over.' });
  });

  it('scores a correct guess that was received in time, although the job ended the round first', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');
    await advanceGameClock(server, 59.999);
    const source = { userId: sam.id, receivedAt: server.clock.now() };
    await advanceGameClock(server, 0.1);

    await performGameAction(server.context, source, game.id, { type: 'guess', roundNumber: 1, text: 'Titanic' });

    expect(await game.getSnapshot(maya)).toMatchObject({
      phase: 'result',
      roundResults: [{ outcome: 'correct', points: 11 }],
    });
  });

  it('scores a guess by the time at which it was received, rounded up', async () => {
    const { game, sam } = await createConnectedGame(server);
    await game.playUntil('acting');
    await advanceGameClock(server, 29.999);
    const source = { userId: sam.id, receivedAt: server.clock.now() };
    await advanceGameClock(server, 10);

    await performGameAction(server.context, source, game.id, { type: 'guess', roundNumber: 1, text: 'Titanic' });

    expect(await game.getSnapshot(sam)).toMatchObject({ roundResults: [{ remainingSeconds: 31, points: 16 }] });
  });
});

describe('the deadline job', () => {
  it('updates each of many due games once, with two processes', async () => {
    await Promise.all(Array.from({ length: 40 }, createWaitingGame));
    const peerServer = await startPeerServer(server);
    server.clock.advanceSeconds(120);

    await Promise.all([server, peerServer].map(({ context }) => applyGameDeadlines(context)));

    expect(await countGamesByPhase()).toEqual([{ phase: 'abandoned', revision: 1, count: 40 }]);
  });

  it('logs a game that fails, and updates the others', async () => {
    const [brokenGame] = await Promise.all([createWaitingGame(), createWaitingGame()]);
    await server.queryRows("UPDATE games SET state = state - 'rounds' WHERE id = $1", [brokenGame.id]);

    await server.advanceClock(120);

    expect(await countGamesByPhase()).toMatchObject([{ phase: 'abandoned' }, { phase: 'waiting' }]);
    expect(listLoggedErrors(server)).toEqual([expect.stringContaining(brokenGame.id)]);
    server.logLines.length = 0;
  });
});
