import { LONGEST_PROFILE, type TourContext } from './tour';
import { drawPortrait } from '../../dev/portraits';
import { clickButton } from '../../test/game-pages';
import { closeSheet, getButton, getEnabledButton, getHeading, openTab } from '../controls';
import { addPhotos } from '../profile-setup';
import { requestCode } from '../sign-in';

const EMAIL = 'wilhelmina.alexandra.woolcombe@example.com';

/** Sign-up, and the empty tabs of the first user. */
export async function tourSignUp({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const page = await openApp(null);
  await inspectScreen('Welcome', getButton(page, 'Send me a code'));
  await requestCode(page, EMAIL);
  await inspectScreen('Code', getHeading(page, 'Check your email'));
  await page.getByLabel('Six-digit code').fill(server.inbox.getLatestCode(EMAIL));
  await inspectScreen('Age gate', getHeading(page, 'When were you born?'));
  await page.getByRole('textbox', { name: 'Day' }).pressSequentially('14031996');
  await clickButton(page, 'Continue');
  await inspectScreen('Age confirmation', getEnabledButton(page, "Yes, that's right"));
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
}
