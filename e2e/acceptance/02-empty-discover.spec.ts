import { TEST_CITIES } from '../../test/cities';
import { createTestUser } from '../../test/users';
import { expect, test } from '../fixtures';

test('Discover shows the empty state when nobody is in range', async ({ server, openApp }) => {
  await createTestUser(server, { cityId: TEST_CITIES.tokyo.id });

  const page = await openApp(await createTestUser(server));

  await expect(page.getByText('No one new nearby. Widen your preferences.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit preferences' })).toBeVisible();
});
