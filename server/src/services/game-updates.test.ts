import { describe, expect, it } from 'vitest';

import { advanceGameClock, createConnectedGame, getTestGame } from '../../../test/games';
import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

async function createActingGame() {
  const { game, maya, sam } = await createConnectedGame(server);
  await game.playUntil('acting');
  const sendGuess = (text, roundNumber = 1, socket = sam.socket) =>
    socket.sendEvent('game:guess', { gameId: game.id, roundNumber, text });
  return { game, maya, sam, sendGuess };
}

describe('a guess in a game that this process has cached', () => {
  it('keeps a guess that another process has saved since', async () => {
    const { game, sam, sendGuess } = await createActingGame();
    const peerGame = getTestGame(await startPeerServer(server), game.id);
    await peerGame.performAction(sam, { type: 'guess', roundNumber: 1, text: 'Jaws' });

    await sendGuess('Frozen');

    expect(await game.getSnapshot(sam)).toMatchObject({ recentGuesses: [{ text: 'Jaws' }, { text: 'Frozen' }] });
  });

  it('is refused when another process has ended the round', async () => {
    const { game, maya, sendGuess } = await createActingGame();
    const peerGame = getTestGame(await startPeerServer(server), game.id);
    await peerGame.performAction(maya, { type: 'give_up', roundNumber: 1 });

    expect(await sendGuess('Titanic')).toMatchObject({ ok: false, code: 'wrong_phase' });
  });

  it('is accepted when another process has started its round', async () => {
    const { game, maya, sendGuess } = await createActingGame();
    await getTestGame(await startPeerServer(server), game.id).playUntil('acting', 2);

    expect(await sendGuess('not the clue', 2, maya.socket)).toEqual({ ok: true });
  });

  it('is accepted when the cached heartbeats are too old and the stored ones are not', async () => {
    const { sendGuess } = await createActingGame();
    await advanceGameClock(server, 15);
    server.clock.advanceSeconds(10);

    expect(await sendGuess('Jaws')).toEqual({ ok: true });
  });

  it('is refused from a user who is not a player', async () => {
    const { sendGuess } = await createActingGame();
    const stranger = await createTestUser(server);

    expect(await sendGuess('Titanic', 1, await stranger.connectSocket())).toMatchObject({ code: 'game_not_found' });
  });
});
