import { randomUUID } from 'node:crypto';

import type { TourContext } from './tour';
import { setAccountStatus } from '../../test/account-status';
import { createTestUser } from '../../test/users';
import { getButton } from '../controls';

/** Links to unknown ids, then the screen of each blocked account status. */
export async function tourRefusals({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server);
  const page = await openApp(user, { path: '/health' });

  for (const resource of ['games', 'hellos', 'profiles']) {
    await page.goto(`/${resource}/${randomUUID()}`);
    await inspectScreen(`Unknown id under /${resource}`, getButton(page, /^Go /));
  }

  for (const status of ['underage_locked', 'suspended', 'banned'] as const) {
    await setAccountStatus(server, user.id, status);
    await page.goto('/');
    await inspectScreen(`Account ${status}`, page.getByRole('link', { name: 'A mistake? Write to us' }));
  }
}
