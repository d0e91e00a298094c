import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { createTestGame } from '../test/games';
import { createMatchedPair } from '../test/matches';
import { createTestUser } from '../test/users';

// Includes hidden elements, so it also finds an ad in a tab under the current screen.
function getAds(page: Page) {
  return page.getByRole('link', { name: /^Ad:/, includeHidden: true });
}

test('buying Gold from Sparks reveals the names', async ({ server, openApp }) => {
  const member = await createTestUser(server);
  const likeSender = await createTestUser(server, { displayName: 'Noor' });
  await likeSender.sendRequest('PUT', `/likes/${member.id}`, { kind: 'like' });
  await likeSender.sendRequest('PATCH', '/me/availability', { isPaused: true });
  const page = await openApp(member);
  await page.getByRole('tab', { name: /^Sparks/ }).click();
  await page.getByRole('button', { name: 'See names with Gold' }).click();

  await page.getByRole('radio', { name: /^1 week/ }).click();
  await page.getByRole('button', { name: 'Get Gold for £4.99' }).click();
  await page.getByRole('heading', { name: 'You have Gold' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('Noor')).toBeVisible();
});

test('ads return when Gold lapses', async ({ server, openApp }) => {
  const member = await createTestUser(server, { goldUntil: new Date(server.clock.now().getTime() + 1_000) });
  const page = await openApp(member, { path: '/chats' });
  await page.getByRole('heading', { name: 'No chats yet' }).waitFor();
  await expect(getAds(page)).toHaveCount(0);

  await server.advanceClock(1);

  await expect(getAds(page)).toBeVisible();
});

test('no ad stays mounted under Pre-call', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const page = await openApp(firstUser, { path: '/chats' });
  await getAds(page).waitFor();

  await createTestGame(server, [firstUser, secondUser], { conversationId });
  await page.getByRole('button', { name: 'Join' }).waitFor();

  await expect(getAds(page)).toHaveCount(0);
});
