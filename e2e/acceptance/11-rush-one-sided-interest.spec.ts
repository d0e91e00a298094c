import { createTestRushSession, waitForRushDate } from '../../test/rush';
import { createTestUser } from '../../test/users';
import { expect, test } from '../fixtures';

test('one-sided interest in Rush opens no chat for either member', async ({ server, openApp }) => {
  await createTestRushSession(server);
  const maya = await createTestUser(server, { displayName: 'Maya' });
  const sam = await createTestUser(server, { displayName: 'Sam' });
  const pages = await Promise.all([openApp(maya, { path: '/rush' }), openApp(sam, { path: '/rush' })]);
  const [mayaPage, samPage] = pages;
  for (const page of pages) await page.getByRole('button', { name: 'Check in', exact: true }).click();
  for (const page of pages) await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
  await (await waitForRushDate(server, maya)).playUntil('deciding');

  await mayaPage.getByRole('button', { name: 'Interested', exact: true }).click();
  await samPage.getByRole('button', { name: 'Not interested' }).click();
  for (const page of pages) await expect(page.getByRole('heading', { name: 'Finding someone…' })).toBeVisible();
  await server.advanceClock(30);

  for (const user of [maya, sam]) expect((await user.sendRequest('GET', '/conversations')).body.items).toEqual([]);
});
