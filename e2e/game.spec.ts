import type { Locator } from '@playwright/test';
import { addMinutes } from 'date-fns';

import { expect, test } from './fixtures';
import { createGameInPhase } from './games';
import { clickButton, expectIncomingFrames, getDeviceSwitch, getPartnerVideo, turnOnDevice } from '../test/game-pages';
import { advanceGameClock } from '../test/games';

async function checkOverlap(first: Locator, second: Locator): Promise<boolean> {
  const getRect = (locator: Locator) => locator.evaluate((element) => element.getBoundingClientRect());
  const firstRect = await getRect(first);
  const { left, right, top, bottom } = await getRect(second);
  return firstRect.left < right && firstRect.right > left && firstRect.top < bottom && firstRect.bottom > top;
}

test('a restart returns to the same round, role, clue and time, on a phone whose clock is wrong', async ({
  server,
  openApp,
}) => {
  const { maya } = await createGameInPhase(server, 'acting');
  await advanceGameClock(server, 18);
  const page = await openApp(maya);
  await page.clock.setFixedTime(addMinutes(server.clock.now(), 5));

  await page.goto('/');

  await expect(page.getByRole('heading', { name: "You're acting" })).toBeVisible();
  await expect(page.getByText('Round 1 of 4')).toBeVisible();
  await expect(page.getByText('Titanic')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('42');
});

test('the actor, the timer and the focused guess field fit above the keyboard', async ({ server, openApp }) => {
  const { maya, sam, path } = await createGameInPhase(server, 'acting');
  // What a keyboard of 260 pt leaves of a 375 x 667 screen.
  const viewport = { width: 375, height: 407 };
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path, viewport })]);
  await turnOnDevice(mayaPage, 'Camera');
  const guessField = samPage.getByRole('textbox', { name: 'Your guess' });

  await guessField.fill('titanik');
  await guessField.press('Enter');

  const hint = samPage.getByText('So close: “titanik”');
  for (const element of [hint, getPartnerVideo(samPage, 'Maya'), samPage.getByRole('timer'), guessField]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
  await expect(guessField).toBeFocused();
});

test('the longest guesses and the own tile leave the partner status clear on a small phone', async ({
  server,
  openApp,
}) => {
  const { game, maya, sam, path } = await createGameInPhase(server, 'acting');
  const page = await openApp(maya, { path, viewport: { width: 320, height: 548 }, reducedMotion: 'reduce' });
  await turnOnDevice(page, 'Camera');

  for (const word of ['duck ', 'swan ']) {
    await game.performAction(sam, { type: 'guess', roundNumber: 1, text: word.repeat(20) });
  }

  const status = page.getByText("Sam's camera is off");
  for (const element of [page.getByText(/^swan/), page.getByText(/^duck/), page.getByLabel('Your video')]) {
    expect(await checkOverlap(element, status), `${element} overlaps the status`).toBe(false);
  }
  await expect(status).toBeInViewport({ ratio: 1 });
});

test('video returns after either player reloads, with their own devices off', async ({ server, openApp }) => {
  const { maya, sam, path } = await createGameInPhase(server, 'acting');
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  await turnOnDevice(mayaPage, 'Camera');
  await turnOnDevice(mayaPage, 'Microphone');
  await expectIncomingFrames(samPage, 'Maya');

  await samPage.reload();
  await expectIncomingFrames(samPage, 'Maya');
  await turnOnDevice(samPage, 'Camera');
  await mayaPage.reload();

  await expectIncomingFrames(mayaPage, 'Sam');
  await expect(getDeviceSwitch(mayaPage, 'Microphone')).not.toBeChecked();
  await expect(samPage.getByText("Maya's camera is off")).toBeVisible();
});

test('Play again invites a partner who is still on the Final screen', async ({ server, openApp }) => {
  const { game, maya, sam, path } = await createGameInPhase(server, 'ready', 4);
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  for (const page of [mayaPage, samPage]) await turnOnDevice(page, 'Camera');
  await game.playUntil('finished');

  await clickButton(mayaPage, 'Play again');
  await clickButton(samPage, 'Accept');

  await expect(samPage.getByRole('heading', { name: 'Charades with Maya' })).toBeVisible();
  await expect(mayaPage.getByRole('heading', { name: 'Charades with Sam' })).toBeVisible();
  await expect(getDeviceSwitch(mayaPage, 'Camera')).not.toBeChecked();
});
