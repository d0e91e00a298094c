import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it } from 'vitest';

import type { NetworkProxy } from './network-proxies';
import { createRelayedGame, type RelayedGame, startFirstRound } from './relayed-game';
import { clickButton, expectIncomingFrames, getDeviceSwitch, submitGuess } from '../game-pages';

async function expectFramesInBothDirections({ offerer, answerer }: RelayedGame) {
  await expectIncomingFrames(offerer.page, answerer.displayName);
  await expectIncomingFrames(answerer.page, offerer.displayName);
}

async function startRoundWithVideo() {
  const game = await createRelayedGame();
  await startFirstRound(game);
  await expectFramesInBothDirections(game);
  return game;
}

async function dropNetwork(proxies: NetworkProxy[], durationMs: number) {
  for (const proxy of proxies) proxy.suspend();
  await sleep(durationMs);
  for (const proxy of proxies) proxy.resume();
}

it('plays through coturn, and tells each player only relay candidates', async () => {
  const { offerer, answerer } = await startRoundWithVideo();

  for (const { receivedFrames } of [offerer, answerer]) {
    const candidateTypes = new Set(receivedFrames.join().match(/typ \w+( raddr \S+)?/g));
    expect([...candidateTypes]).toEqual(['typ relay raddr 0.0.0.0']);
  }
});

it.each(['offerer', 'answerer'] as const)(
  'resumes the round and the video after the %s drops for 10 s',
  async (role) => {
    const game = await startRoundWithVideo();
    const { offerer, answerer, turnProxy } = game;

    await Promise.all([
      dropNetwork([game[role].serverProxy, turnProxy], 10_000),
      offerer.page.getByText('Reconnecting…').waitFor(),
      answerer.page.getByText('Reconnecting…').waitFor(),
    ]);

    await expectFramesInBothDirections(game);
    expect(await getDeviceSwitch(game[role].page, 'Microphone').isChecked()).toBe(false);
    await submitGuess(answerer.page, 'titanic');
    await expect.poll(() => offerer.page.getByText(/^Correct/).isVisible()).toBe(true);
  },
);

it('abandons the game for both when a network is silent for 25 s', async () => {
  const { offerer, answerer, turnProxy } = await startRoundWithVideo();

  await dropNetwork([answerer.serverProxy, turnProxy], 25_000);

  expect(await offerer.page.getByText('The connection dropped').isVisible()).toBe(true);
  await expect.poll(() => answerer.page.getByText('The connection dropped').isVisible()).toBe(true);
});

it('offers Retry when the relay is unreachable, which connects once it is back', async () => {
  const game = await createRelayedGame();
  game.turnProxy.suspend();
  await startFirstRound(game);
  await game.answerer.page.getByText("Video can't connect").waitFor();

  await clickButton(game.answerer.page, 'Retry');
  game.turnProxy.resume();

  await expectFramesInBothDirections(game);
});
