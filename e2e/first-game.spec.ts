import type { Page } from '@playwright/test';

import { expect, type OpenApp, test } from './fixtures';
import { completeProfileSetup } from './profile-setup';
import { signIn, submitDateOfBirth } from './sign-in';
import { clickButton, expectIncomingFrames, submitGuess, turnOnDevice } from '../test/game-pages';
import type { TestServer } from '../test/server';

async function signUp(server: TestServer, openApp: OpenApp, displayName: string): Promise<Page> {
  const page = await openApp(null);
  await signIn(page, server, `${displayName.toLowerCase()}@example.com`);
  await submitDateOfBirth(page, '1996-03-14');
  await completeProfileSetup(page, displayName);
  return page;
}

async function playRound(actorPage: Page, guesserPage: Page): Promise<void> {
  await clickButton(actorPage, 'Start');
  await submitGuess(guesserPage, await actorPage.getByTestId('clue').innerText());
  for (const page of [actorPage, guesserPage]) {
    await expect(page.getByText('+20 points each')).toBeVisible();
    await clickButton(page, /^Next/);
  }
}

test('two new members sign up, match, and play four rounds over live video', async ({ server, openApp }) => {
  test.slow();
  const mayaPage = await signUp(server, openApp, 'Maya');
  const priyaPage = await signUp(server, openApp, 'Priya');
  const pages = [mayaPage, priyaPage];

  await test.step('match', async () => {
    await clickButton(priyaPage, 'Like');
    // Maya's empty Discover loaded before Priya had a profile.
    await mayaPage.reload();
    await clickButton(mayaPage, 'Like');
    for (const page of pages) await expect(page.getByRole('heading', { name: "It's a match" })).toBeVisible();
  });

  await test.step('invite and join', async () => {
    await clickButton(mayaPage, 'Play charades');
    await clickButton(priyaPage, 'Accept');
    for (const page of pages) {
      await turnOnDevice(page, 'Camera');
      await clickButton(page, 'Join');
    }
  });

  for (const stepTitle of ['rounds 1 and 2', 'rounds 3 and 4']) {
    await test.step(stepTitle, async () => {
      await expectIncomingFrames(priyaPage, 'Maya');
      await playRound(mayaPage, priyaPage);
      await expectIncomingFrames(mayaPage, 'Priya');
      await playRound(priyaPage, mayaPage);
    });
  }

  await test.step('keep talking', async () => {
    for (const page of pages) {
      await expect(page.getByText('80 / 80')).toBeVisible();
      await clickButton(page, 'Keep talking');
    }
    for (const page of pages) await clickButton(page, 'Open chat');
    await expect(priyaPage.getByText('You scored 80 out of 80 together')).toBeVisible();
    await clickButton(mayaPage, 'Back');
    await mayaPage.getByRole('tab', { name: 'Chats' }).click();
    await expect(mayaPage.getByRole('button', { name: /^Priya, .*You scored 80 out of 80/ })).toBeVisible();
  });
});
