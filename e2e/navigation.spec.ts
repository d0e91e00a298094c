import { expect, test } from './fixtures';
import { createTestUser } from '../test/users';

test('an unknown link opens Discover for a member', async ({ server, openApp }) => {
  const page = await openApp(await createTestUser(server), { path: '/no-such-screen' });

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('a link to a member screen opens Welcome when signed out', async ({ openApp }) => {
  const page = await openApp(null, { path: '/chats' });

  await expect(page).toHaveURL('/welcome');
});
