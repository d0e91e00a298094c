import { createTestUser } from '../../test/users';
import { expect, test } from '../fixtures';

test('a mutual like shows both members a Match and a conversation', async ({ server, openApp }) => {
  const maya = await createTestUser(server, { displayName: 'Maya' });
  const sam = await createTestUser(server, { displayName: 'Sam' });
  const [mayaPage, samPage] = await Promise.all([openApp(maya), openApp(sam)]);

  await mayaPage.getByRole('button', { name: 'Like', exact: true }).click();
  await expect(samPage.getByRole('tab', { name: 'Sparks, 1' })).toBeVisible();
  await samPage.getByRole('button', { name: 'Like', exact: true }).click();

  for (const [page, partnerName] of [
    [mayaPage, 'Sam'],
    [samPage, 'Maya'],
  ] as const) {
    await expect(page.getByText(`You and ${partnerName} like each other.`)).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('tab', { name: 'Chats' }).click();
    await expect(page.getByRole('button', { name: partnerName })).toBeVisible();
  }
});
