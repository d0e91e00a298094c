import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { advanceGameClock, createConnectedGame } from '../../../test/games';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';
import { findGame, listGameGuesses } from '../repositories/games';

const server = await setUpTestServer();

describe('playing a round', () => {
  it('starts round 1 when both players have joined', async () => {
    const { game, maya, sam } = await createConnectedGame(server);

    await Promise.all([maya, sam].map(({ socket }) => socket.sendEvent('game:join', { gameId: game.id })));

    expect(await maya.socket.waitForEvent('game:state', ({ phase }) => phase === 'ready')).toMatchObject({
      roundNumber: 1,
      role: 'actor',
      clueText: 'Titanic',
      canSwapClue: true,
      phaseEndsAt: '2026-06-15T12:00:15.000Z',
    });
  });

  it('gives the guesser the category and the word count, and never the clue', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('ready');

    await maya.socket.sendEvent('game:start-round', { gameId: game.id, roundNumber: 1 });

    const snapshot = await sam.socket.waitForEvent('game:state', ({ phase }) => phase === 'acting');
    expect(snapshot).toMatchObject({ role: 'guesser', clueText: null, clueCategory: 'Movie', clueWordCount: 1 });
    expect(JSON.stringify(sam.socket.receivedEvents)).not.toMatch(/titanic/i);
  });

  it('gives the actor another clue on a swap', async () => {
    const { game, maya } = await createConnectedGame(server);
    await game.playUntil('ready');

    await maya.socket.sendEvent('game:swap-clue', { gameId: game.id, roundNumber: 1 });

    expect(await game.getSnapshot(maya)).toMatchObject({
      clueText: expect.not.stringMatching('Titanic'),
      canSwapClue: false,
    });
  });

  it('awards both players 15 points for " Titanic! " with 30 s left', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');
    await advanceGameClock(server, 30);

    await sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text: ' Titanic! ' });

    for (const { socket } of [maya, sam]) {
      expect(await socket.waitForEvent('game:state', ({ phase }) => phase === 'result')).toMatchObject({
        score: 15,
        clueText: 'Titanic',
        roundResults: [{ outcome: 'correct', correctGuess: 'Titanic!', remainingSeconds: 30, points: 15 }],
      });
    }
  });

  it('shows the actor each wrong guess, and marks a near miss', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');

    await sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text: 'Boat' });
    await sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text: 'the titanic' });

    const snapshot = await maya.socket.waitForEvent('game:state', ({ recentGuesses }) => recentGuesses.length === 2);
    expect(snapshot.recentGuesses).toEqual([
      { guessNumber: 1, text: 'Boat', isClose: false },
      { guessNumber: 2, text: 'the titanic', isClose: true },
    ]);
  });

  it('ends the round without points when the actor gives up', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');

    await maya.socket.sendEvent('game:give-up', { gameId: game.id, roundNumber: 1 });

    expect(await game.getSnapshot(sam)).toMatchObject({
      phase: 'result',
      roundResults: [{ clueText: 'Titanic', outcome: 'given_up', correctGuess: null, points: 0 }],
    });
  });

  it('swaps the roles when both tap Next at once', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('result');

    const payload = { gameId: game.id, roundNumber: 1 };
    await Promise.all([maya, sam].map(({ socket }) => socket.sendEvent('game:advance-round', payload)));

    expect(await game.getSnapshot(sam)).toMatchObject({ phase: 'ready', roundNumber: 2, role: 'actor' });
  });

  it('accepts only one of a correct guess and a simultaneous give-up', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');

    const replies = await Promise.all([
      sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text: 'Titanic' }),
      maya.socket.sendEvent('game:give-up', { gameId: game.id, roundNumber: 1 }),
    ]);

    expect(replies.map(({ ok }) => ok).toSorted()).toEqual([false, true]);
  });

  it('abandons the game when a player leaves', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting');

    await maya.socket.sendEvent('game:leave', { gameId: game.id });

    const snapshot = await sam.socket.waitForEvent('game:state', ({ phase }) => phase === 'abandoned');
    expect(snapshot).toMatchObject({ abandonReason: 'left', decision: null, phaseEndsAt: null });
  });
});

describe('stored guesses', () => {
  it('keeps every guess with its round and its guesser', async () => {
    const { game, maya, sam } = await createConnectedGame(server);
    await game.playUntil('acting', 2);

    await maya.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 2, text: '<b>"No idea" 🤷' });

    expect(await listGameGuesses(server.context.pool, game.id)).toMatchObject([
      { roundNumber: 1, guesserId: sam.id, text: 'Titanic' },
      { roundNumber: 2, guesserId: maya.id, text: '<b>"No idea" 🤷' },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    { phase: 'waiting', sender: 'maya', event: 'game:start-round', code: 'wrong_phase' },
    { phase: 'ready', sender: 'maya', event: 'game:join', code: 'wrong_phase' },
    { phase: 'ready', sender: 'sam', event: 'game:start-round', code: 'wrong_role' },
    { phase: 'ready', sender: 'sam', event: 'game:swap-clue', code: 'wrong_role' },
    { phase: 'ready', sender: 'sam', event: 'game:guess', code: 'wrong_phase' },
    { phase: 'acting', sender: 'maya', event: 'game:guess', code: 'wrong_role' },
    { phase: 'acting', sender: 'maya', event: 'game:start-round', code: 'wrong_phase' },
    { phase: 'acting', sender: 'maya', event: 'game:swap-clue', code: 'wrong_phase' },
    { phase: 'acting', sender: 'sam', event: 'game:give-up', code: 'wrong_role' },
    { phase: 'acting', sender: 'sam', event: 'game:advance-round', code: 'wrong_phase' },
    { phase: 'result', sender: 'sam', event: 'game:guess', code: 'wrong_phase' },
    { phase: 'result', sender: 'sam', event: 'game:submit-choice', code: 'wrong_phase' },
    { phase: 'deciding', sender: 'sam', event: 'game:leave', code: 'wrong_phase' },
    { phase: 'finished', sender: 'sam', event: 'game:submit-choice', code: 'wrong_phase' },
  ] as const)('refuses $event from $sender in $phase, and changes nothing', async ({ phase, sender, event, code }) => {
    const { game, ...players } = await createConnectedGame(server);
    await game.playUntil(phase);
    const storedGame = await findGame(server.context.pool, game.id);

    const payload = { gameId: game.id, roundNumber: 1, text: 'Titanic', choice: 'no' };
    const reply = await players[sender].socket.sendEvent(event, payload);

    expect(reply).toMatchObject({ ok: false, code });
    expect(await findGame(server.context.pool, game.id)).toEqual(storedGame);
  });

  it.each([
    { phase: 'waiting', event: 'game:join', code: 'already_joined' },
    { phase: 'ready', event: 'game:swap-clue', code: 'already_swapped' },
    { phase: 'result', event: 'game:advance-round', code: 'already_advanced' },
    { phase: 'deciding', event: 'game:submit-choice', code: 'already_chosen' },
  ] as const)('refuses a repeated $event, and changes nothing', async ({ phase, event, code }) => {
    const { game, maya } = await createConnectedGame(server);
    await game.playUntil(phase);
    const payload = { gameId: game.id, roundNumber: 1, choice: 'yes' };
    await maya.socket.sendEvent(event, payload);
    const storedGame = await findGame(server.context.pool, game.id);

    const reply = await maya.socket.sendEvent(event, payload);

    expect(reply).toMatchObject({ ok: false, code });
    expect(await findGame(server.context.pool, game.id)).toEqual(storedGame);
  });

  it('does not count a late guess for the next round', async () => {
    const { game, sam } = await createConnectedGame(server);
    await game.setClue(3, 'Titanic');
    await game.playUntil('acting', 3);

    const reply = await sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text: 'Titanic' });

    expect(reply).toEqual({ ok: false, code: 'wrong_round', message: 'That was for round 1, not this one.' });
  });

  it.each(['game:join', 'game:heartbeat', 'game:guess', 'game:leave'])(
    "answers %s for another pair's game as for an unknown game",
    async (event) => {
      const { game } = await createConnectedGame(server);
      const socket = await (await createTestUser(server)).connectSocket();

      for (const gameId of [game.id, randomUUID()]) {
        const reply = await socket.sendEvent(event, { gameId, roundNumber: 1, text: 'Titanic' });
        expect(reply).toEqual({ ok: false, code: 'game_not_found', message: "We can't find that game." });
      }
    },
  );

  it.each([
    ['   ', "A guess can't be empty."],
    ['a'.repeat(101), 'A guess can be up to 100 characters.'],
    ['Tita\0nic', "A guess has a character that we can't save."],
  ])('refuses the guess %j', async (text, message) => {
    const { game, sam } = await createConnectedGame(server);
    await game.playUntil('acting');

    const reply = await sam.socket.sendEvent('game:guess', { gameId: game.id, roundNumber: 1, text });

    expect(reply).toEqual({ ok: false, code: 'invalid_input', message });
  });

  it.each([
    [0, { ok: false, code: 'rate_limited', message: 'You can send up to 5 guesses a second.' }],
    [1, { ok: true }],
  ])('answers a sixth guess, %i s after five others, with %j', async (elapsedSeconds, expectedReply) => {
    const { game, sam } = await createConnectedGame(server);
    await game.playUntil('acting');
    const payload = { gameId: game.id, roundNumber: 1, text: 'Boat' };

    await Promise.all(Array.from({ length: 5 }, () => sam.socket.sendEvent('game:guess', payload)));
    expect((await game.getSnapshot(sam)).recentGuesses).toHaveLength(5);
    await server.advanceClock(elapsedSeconds);

    expect(await sam.socket.sendEvent('game:guess', payload)).toEqual(expectedReply);
  });
});
