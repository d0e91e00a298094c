import { closeSheet, getButton, getHeading, LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton } from '../../test/game-pages';
import { createTestUser } from '../../test/users';

/** The Profile tab and every screen that it leads to. */
export async function tourSettings({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const member = await createTestUser(server, LONGEST_PROFILE);
  const blockedUser = await createTestUser(server, LONGEST_PROFILE);
  await member.sendRequest('PUT', `/blocks/${blockedUser.id}`);
  const page = await openApp(member, { path: '/profile' });

  await inspectScreen('Profile', getButton(page, 'Edit profile'));
  await clickButton(page, 'Edit profile');
  await inspectScreen('Edit profile', getButton(page, 'Preview'));
  await clickButton(page, 'Preview');
  await inspectScreen('Card preview', getButton(page, 'Done'));
  await closeSheet(page, 'Done');
  await clickButton(page, 'Edit photo 2');
  await inspectScreen('Photo options', getButton(page, 'Make main photo'));
  await closeSheet(page, 'Make main photo');
  await clickButton(page, 'Save');

  await clickButton(page, 'Settings');
  await inspectScreen('Settings', page.getByRole('link', { name: 'Get help' }));
  const supportLink = page.getByRole('link', { name: 'Questions? Write to us' });
  for (const [title, marker] of [
    ['Preferences', getButton(page, 'Save')],
    ['Notifications', page.getByRole('switch', { name: 'Matches' })],
    ['Blocked users', getButton(page, /^Unblock/)],
    ['Community rules', supportLink],
    ['Privacy', supportLink],
  ] as const) {
    await clickButton(page, title);
    await inspectScreen(title, marker);
    await clickButton(page, 'Back');
  }
  await clickButton(page, 'Delete account');
  await inspectScreen('Delete account', getHeading(page, 'Delete your account?'));
}
