import { describe, expect, it } from 'vitest';

import { applyGameDeadlines } from './game-deadlines';
import { extendReconnectDeadlines } from './game-heartbeats';
import { advanceGameClock, createConnectedGame, type TestGame, type TestPlayer } from '../../../test/games';
import { setUpTestServer } from '../../../test/server-suite';

const server = await setUpTestServer();

async function startRound(): ReturnType<typeof createConnectedGame> {
  const connectedGame = await createConnectedGame(server);
  await connectedGame.game.playUntil('acting');
  return connectedGame;
}

function sendHeartbeat({ socket }: TestPlayer, game: TestGame): Promise<unknown> {
  return socket.sendEvent('game:heartbeat', { gameId: game.id });
}

describe('the reply to a heartbeat', () => {
  it("holds each sender's own version", async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('ready');
    await game.performAction(maya, { type: 'swap_clue', roundNumber: 1 });

    const replies = await Promise.all([maya, sam, maya].map((player) => sendHeartbeat(player, game)));

    expect(replies).toEqual([4, 3, 4].map((version) => ({ ok: true, version, isPartnerConnected: true })));
  });

  it.each([
    [4, true],
    [4.1, false],
  ])('after %d s without one from the partner, has isPartnerConnected %s', async (seconds, isPartnerConnected) => {
    const { game, maya } = await startRound();

    await server.advanceClock(seconds);

    expect(await sendHeartbeat(maya, game)).toMatchObject({ isPartnerConnected });
  });

  it('is a refusal for a suspended account', async () => {
    const { game, maya } = await startRound();

    await server.queryRows("UPDATE users SET status = 'suspended' WHERE id = $1", [maya.id]);

    expect(await sendHeartbeat(maya, game)).toMatchObject({ ok: false, code: 'account_blocked', status: 'suspended' });
  });
});

describe('drops', () => {
  it('abandons the game when an open socket has been silent for over 20 s', async () => {
    const { maya, sam } = await startRound();

    await advanceGameClock(server, 20.001, [sam]);

    const snapshot = await maya.socket.waitForEvent('game:state', ({ phase }) => phase === 'abandoned');
    expect(snapshot.abandonReason).toBe('disconnected');
  });

  it('counts the 20 s from the last heartbeat, and keeps the clock running', async () => {
    const { game, sam } = await startRound();
    await advanceGameClock(server, 19, [sam]);

    await sendHeartbeat(sam, game);
    await advanceGameClock(server, 20, [sam]);

    expect(await game.getSnapshot(sam)).toMatchObject({ phase: 'acting', phaseEndsAt: '2026-06-15T12:01:00.000Z' });
  });

  it('does not let a late heartbeat save the game, although the job has not run', async () => {
    const { game, maya, sam } = await startRound();
    server.clock.advanceSeconds(21);

    await Promise.all([maya, sam].map((player) => sendHeartbeat(player, game)));

    expect(await game.getSnapshot(sam)).toMatchObject({ phase: 'abandoned' });
  });

  it.each(['waiting', 'deciding'] as const)('needs no heartbeats in %s', async (phase) => {
    const { game, sam } = await createConnectedGame(server);
    await game.playUntil(phase);

    await server.advanceClock(29);

    expect(await game.getSnapshot(sam)).toMatchObject({ phase });
  });

  it('does not count the time on Pre-call as silence', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await sendHeartbeat(maya, game);
    await server.advanceClock(100);
    await game.playUntil('ready');

    await server.advanceClock(19);

    expect(await game.getSnapshot(sam)).toMatchObject({ phase: 'acting' });
  });
});

describe('after an outage', () => {
  it.each([
    [10, 'acting'],
    [10.001, 'abandoned'],
  ])('%d s after a restart that took 30 s, the game is %s', async (seconds, phase) => {
    const { game, sam } = await startRound();
    server.clock.advanceSeconds(30);

    await extendReconnectDeadlines(server.context);
    await server.advanceClock(seconds);

    expect(await game.getSnapshot(sam)).toMatchObject({ phase });
  });

  it('does not count the time in which the job could not use the database', async () => {
    const { game, sam } = await startRound();
    await server.queryRows('ALTER TABLE games RENAME TO unavailable_games');
    await expect(applyGameDeadlines(server.context)).rejects.toThrow('relation "games" does not exist');
    await server.queryRows('ALTER TABLE unavailable_games RENAME TO games');

    await server.advanceClock(25);

    expect(await game.getSnapshot(sam)).toMatchObject({ phase: 'acting' });
  });
});
