import { expect, test } from './fixtures';
import { TEST_CITIES } from '../test/cities';
import { createTestCandidates, sendTestLike } from '../test/discovery';
import { createTestUser } from '../test/users';

test('Browse keeps loading until its last page', async ({ server, openApp }) => {
  await createTestCandidates(server, 42);
  const page = await openApp(await createTestUser(server));
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('button', { name: 'Person 1,' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await page.getByRole('button', { name: 'Person 42,' }).count()).toBe(1);
  }).toPass();
});

test('a pass from a profile in Browse also leaves Swipe and Sparks', async ({ server, openApp }) => {
  const viewer = await createTestUser(server);
  await createTestUser(server, { displayName: 'Noor' });
  await sendTestLike(await createTestUser(server, { displayName: 'Maya' }), viewer);
  const page = await openApp(viewer);
  await expect(page.getByRole('tab', { name: 'Sparks, 1' })).toBeVisible();

  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('button', { name: /^Maya, / }).click();
  await page.getByRole('button', { name: 'Pass', exact: true }).click();

  await page.getByRole('tab', { name: 'Swipe' }).click();
  await expect(page.getByTestId('top-card')).toContainText('Noor');
  await expect(page.getByRole('tab', { name: 'Sparks', exact: true })).toBeVisible();
});

test('the empty state finds people by a wider distance, and again after a pass', async ({ server, openApp }) => {
  await createTestUser(server, { cityId: TEST_CITIES.birmingham.id });
  const page = await openApp(await createTestUser(server));

  await page.getByRole('button', { name: 'Widen to 150 km' }).click();
  await page.getByRole('button', { name: 'Pass', exact: true }).click();
  await page.getByRole('button', { name: 'See people you passed on' }).click();

  await expect(page.getByTestId('top-card')).toContainText('Birmingham · 148 km away');
});
