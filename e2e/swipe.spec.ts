import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Route } from '@playwright/test';

import { expect, test } from './fixtures';
import { startTouchDrag } from './touch';
import { createTestCandidates, setUsedLikeCount } from '../test/discovery';
import type { TestServer } from '../test/server';
import { createTestUser } from '../test/users';
import { waitUntil } from '../test/wait';

const SHORT_DRAG_X = 70;
const LONG_DRAG_X = 180;
const NETWORK_DELAY_MS = 2_000;
const SWIPE_INTERVAL_MS = 250;
const CENTERED_TRANSFORM = 'matrix(1, 0, 0, 1, 0, 0)';

async function listSavedKinds(server: TestServer): Promise<string[]> {
  const rows = await server.queryRows<{ kind: string }>('SELECT kind FROM likes ORDER BY kind');
  return rows.map(({ kind }) => kind);
}

async function countLoadedThumbnails(page: Page): Promise<number> {
  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  return new Set(urls.filter((url) => url.includes('/photos/thumbnail'))).size;
}

for (const [kind, direction] of [
  ['like', 1],
  ['pass', -1],
] as const) {
  test(`a drag sends a ${kind} only when it is long enough`, async ({ server, openApp }) => {
    await createTestCandidates(server, 2);
    const page = await openApp(await createTestUser(server));
    const topCard = page.getByTestId('top-card');
    await expect(topCard).toContainText('Person 1');

    const endShortDrag = await startTouchDrag(page, direction * SHORT_DRAG_X);
    await expect(topCard).not.toHaveCSS('transform', CENTERED_TRANSFORM);
    await endShortDrag();
    await expect(topCard).toHaveCSS('transform', CENTERED_TRANSFORM);
    await expect(topCard).toContainText('Person 1');

    const endLongDrag = await startTouchDrag(page, direction * LONG_DRAG_X);
    await expect(topCard.getByTestId(`${kind}-stamp`)).toHaveCSS('opacity', '1');
    const heldRoutes: Route[] = [];
    await page.route(/\/likes\/[\w-]{36}$/, (route) => void heldRoutes.push(route));
    await endLongDrag();
    await expect(topCard).toContainText('Person 2');
    const saveRoute = await waitUntil('the request that saves the swipe', () => heldRoutes[0]);
    await saveRoute.continue();
    await expect.poll(() => listSavedKinds(server)).toEqual([kind]);
  });
}

test('a card dragged past the daily limit returns, and the app says when likes do', async ({ server, openApp }) => {
  await createTestCandidates(server, 2);
  const viewer = await createTestUser(server);
  await setUsedLikeCount(server, viewer, 50);
  const page = await openApp(viewer);
  const topCard = page.getByTestId('top-card');
  await expect(topCard).toContainText('Person 1');

  const endDrag = await startTouchDrag(page, LONG_DRAG_X);
  await endDrag();

  await expect(page.getByText('Your 50 free likes come back at midnight, in')).toBeVisible();
  await expect(topCard).toContainText('Person 1');
  await expect(topCard).toHaveCSS('transform', CENTERED_TRANSFORM);
});

test('the next 30 cards and their photos are loaded before the first swipe', async ({ server, openApp }) => {
  await createTestCandidates(server, 30, { photoCount: 1 });
  const page = await openApp(await createTestUser(server), { reducedMotion: 'reduce' });
  const topCard = page.getByTestId('top-card');
  await expect.poll(() => countLoadedThumbnails(page)).toBe(30);
  // From here on, the server has no candidate and no photo to give.
  await server.queryRows('UPDATE profiles SET is_paused = true');
  await server.queryRows('DELETE FROM photos');

  for (let position = 1; position <= 30; position++) {
    await expect(topCard).toContainText(`Person ${position},`);
    await page.waitForFunction(
      '[...document.querySelectorAll("[data-testid=top-card] img")].some((image) => image.naturalWidth)',
    );
    await page.getByLabel('Pass', { exact: true }).dispatchEvent('click');
  }
});

test('with 2 s of delay on every API call and photo, 30 quick swipes from a cold start show no blank card', async ({
  server,
  openApp,
}) => {
  await createTestCandidates(server, 60, { photoCount: 1 });
  const page = await openApp(await createTestUser(server), { path: 'about:blank', reducedMotion: 'reduce' });
  const delaysByUrl = new Map<string, Promise<void>>();
  // Routing turns Chromium's cache off, so a repeated photo request shares the delay of the first one.
  await page.route('**/v1/**', async (route) => {
    const url = route.request().url();
    if (!url.includes('/photos/') || !delaysByUrl.has(url)) delaysByUrl.set(url, sleep(NETWORK_DELAY_MS));
    await delaysByUrl.get(url);
    await route.continue();
  });
  await page.goto('/');
  const topCard = page.getByTestId('top-card');
  await topCard.waitFor();
  const observation = await page.evaluateHandle(() => {
    const result = { wasDeckEmpty: false };
    const checkDeck = () => (result.wasDeckEmpty ||= !document.querySelector('[data-testid=top-card]'));
    new MutationObserver(checkDeck).observe(document.body, { subtree: true, childList: true });
    return result;
  });
  const positionsWithoutPhoto: number[] = [];

  for (let position = 1; position <= 30; position++) {
    await sleep(SWIPE_INTERVAL_MS);
    const hasPhoto = await topCard
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.some((image) => image.naturalWidth > 0));
    if (!hasPhoto) positionsWithoutPhoto.push(position);
    await page.getByLabel('Pass', { exact: true }).dispatchEvent('click');
    await expect(topCard).toContainText(`Person ${position + 1},`);
  }

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(await observation.jsonValue()).toEqual({ wasDeckEmpty: false });
  expect(positionsWithoutPhoto).toEqual([]);
});

test('a restart without a connection shows the cached cards that were not swiped', async ({ server, openApp }) => {
  await createTestCandidates(server, 2);
  const page = await openApp(await createTestUser(server));
  await page.getByRole('button', { name: 'Pass', exact: true }).click();
  await expect.poll(() => page.evaluate('JSON.stringify(sessionStorage).match(/Person \\d/g)')).toEqual(['Person 2']);

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();

  await expect(page.getByTestId('top-card')).toContainText('Person 2');
});

test('a photo that failed to load appears once the connection is back', async ({ server, openApp }) => {
  await createTestCandidates(server, 1, { photoCount: 1 });
  const page = await openApp(await createTestUser(server), { path: '/chats' });
  await page.route('**/v1/photos/**', (route) => route.abort());
  await page.getByRole('tab', { name: 'Discover' }).click();
  const topCard = page.getByTestId('top-card');
  const photo = topCard.locator('img[src*="/full/"]');
  // expo-image removes a photo that has failed, and keeps its placeholder.
  await expect(topCard.locator('img[src*="/thumbnail/"]')).toHaveCount(1);
  await expect(photo).toHaveCount(0);

  await page.unroute('**/v1/photos/**');

  await expect(photo).toHaveJSProperty('naturalWidth', 480);
});
