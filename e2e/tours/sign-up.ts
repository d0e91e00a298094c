import { closeSheet, getButton, getHeading, LONGEST_PROFILE, openTab, type TourContext } from './tour';
import { drawPortrait } from '../../dev/portraits';
import { setAccountStatus } from '../../test/account-status';
import { clickButton } from '../../test/game-pages';
import { addPhotos } from '../profile-setup';
import { requestCode } from '../sign-in';

const EMAIL = 'wilhelmina.alexandra.woolcombe@example.com';

/** Sign-up, the empty tabs of a first member, and the screen of a suspended account. */
export async function tourSignUp({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const page = await openApp(null);
  await inspectScreen('Welcome', getButton(page, 'Send me a code'));
  await requestCode(page, EMAIL);
  await inspectScreen('Code', getHeading(page, 'Check your email'));
  await page.getByLabel('Six-digit code').fill(server.inbox.getLatestCode(EMAIL));
  await inspectScreen('Age gate', getHeading(page, 'When were you born?'));
  await page.getByRole('textbox', { name: 'Day' }).pressSequentially('14031996');
  await clickButton(page, 'Continue');
  await inspectScreen('Age confirmation', getButton(page, 'Change the date'));
  await closeSheet(page, "Yes, that's right");

  await page.getByRole('radio', { name: 'Woman' }).click();
  await clickButton(page, 'Continue');
  await inspectScreen('Setup with errors', page.getByRole('alert').first());
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_PROFILE.displayName);
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'City' }).fill('leeds');
  await inspectScreen('Setup city', getButton(page, 'Leeds').first());
  await getButton(page, 'Leeds').first().click();
  await clickButton(page, 'Continue');
  await addPhotos(page, [await drawPortrait(EMAIL, 0, 480)]);
  await inspectScreen('Setup photos', getButton(page, 'Edit photo 1'));
  await clickButton(page, 'Continue');
  await inspectScreen('Setup interests', getButton(page, 'Start meeting people'));
  await clickButton(page, 'Start meeting people');

  await inspectScreen('Empty Discover', getButton(page, 'Edit preferences'));
  for (const [tabName, heading] of [
    ['Sparks', 'No Sparks yet'],
    ['Rush', 'No sessions yet'],
    ['Chats', 'No chats yet'],
  ] as const) {
    await openTab(page, tabName);
    await inspectScreen(`Empty ${tabName}`, getHeading(page, heading));
  }

  const [user] = await server.queryRows<{ id: string }>('SELECT id FROM users');
  await setAccountStatus(server, user!.id, 'suspended');
  await inspectScreen('Suspended', page.getByRole('link', { name: 'A mistake? Write to us' }));
}
