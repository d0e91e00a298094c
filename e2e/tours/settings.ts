import { LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton } from '../../test/game-pages';
import { createTestUser } from '../../test/users';
import { closeSheet, getButton, getEnabledButton, getHeading } from '../controls';

/** The Profile tab and every screen that it leads to. */
export async function tourSettings({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server, LONGEST_PROFILE);
  const blockedUser = await createTestUser(server, LONGEST_PROFILE);
  await user.sendRequest('PUT', `/blocks/${blockedUser.id}`);
  const page = await openApp(user, { path: '/profile' });

  await inspectScreen('Profile', getButton(page, 'Edit profile'));
  await clickButton(page, 'Edit profile');
  await inspectScreen('Edit profile', getButton(page, 'Preview'));
  await clickButton(page, 'Preview');
  await inspectScreen('Card preview', getButton(page, 'Done'));
  await closeSheet(page, 'Done');
  await clickButton(page, 'Edit photo 2');
  await inspectScreen('Photo options', getButton(page, 'Make main photo'));
  await closeSheet(page, 'Make main photo');
  await clickButton(page, 'Leeds');
  await page.getByRole('textbox', { name: 'City' }).fill('london');
  await inspectScreen('Change city', getButton(page, 'London').first());
  await closeSheet(page, 'Cancel');
  await clickButton(page, 'Back');
  await inspectScreen('Discard changes', getEnabledButton(page, 'Discard'));
  await closeSheet(page, 'Discard');

  await clickButton(page, 'Settings');
  await inspectScreen('Settings', page.getByRole('link', { name: 'Get help' }));
  const supportLink = page.getByRole('link', { name: 'Questions? Write to us' });
  for (const [title, marker] of [
    ['Preferences', getButton(page, 'Save')],
    ['Notifications', page.getByRole('switch', { name: 'Matches' })],
    ['Community rules', supportLink],
    ['Privacy', supportLink],
  ] as const) {
    await clickButton(page, title);
    await inspectScreen(title, marker);
    await clickButton(page, 'Back');
  }

  await clickButton(page, 'Blocked users');
  await inspectScreen('Blocked users', getButton(page, /^Unblock/));
  await clickButton(page, /^Unblock/);
  await inspectScreen('Unblock', getButton(page, 'Unblock'));
  await closeSheet(page, 'Unblock');
  await inspectScreen('No blocked users', getHeading(page, "You haven't blocked anyone"));
  await clickButton(page, 'Back');
  await clickButton(page, 'Delete account');
  await inspectScreen('Delete account', getEnabledButton(page, 'Delete my account'));
}
