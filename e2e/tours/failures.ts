import type { TourContext } from './tour';
import { clickButton } from '../../test/game-pages';
import { createMatchedPair } from '../../test/matches';
import { createTestImage } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { getButton, getHeading, openTab } from '../controls';
import { dropConnection } from '../faults';

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong on our side. Please try again.' };

/** The tabs while their requests are pending, then failed requests. */
export async function tourFailedRequests({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const page = await openApp(await createTestUser(server), { path: '/health' });
  await page.route(/\/v1\/(candidates|rush|conversations)/, () => {});
  await page.goto('/');

  for (const tabName of ['Swipe', 'Browse', 'Rush', 'Chats']) {
    await openTab(page, tabName);
    await inspectScreen(`Loading ${tabName}`, page.getByTestId('skeleton').last());
  }

  await page.route('**/v1/**', (route) => route.fulfill({ status: 500, json: SERVER_ERROR }));
  await openTab(page, 'Profile');
  await clickButton(page, 'Preferences');
  await clickButton(page, 'Save');
  await inspectScreen('Failed save', page.getByRole('alert'));
  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await clickButton(page, 'Blocked users');
  await inspectScreen('Server error', getHeading(page, "That didn't load"));

  await page.route('**/v1/blocks*', (route) => route.abort());
  await clickButton(page, 'Retry');
  await inspectScreen('No connection', getHeading(page, "Can't connect"));

  const refusal = { code: 'update_required', message: 'Update Charmade.' };
  await page.route('**/v1/blocks*', (route) => route.fulfill({ status: 426, json: refusal }));
  await clickButton(page, 'Retry');
  await inspectScreen('Update', getHeading(page, 'Time for an update'));
}

/** A message that the server refuses, then one that waits for a connection. */
export async function tourFailedMessages({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const { firstUser, conversationId } = await createMatchedPair(server);
  const page = await openApp(firstUser, { path: `/conversations/${conversationId}` });
  const refusal = { code: 'invalid_photo', message: 'Choose a JPEG or PNG photo.' };
  await page.route('**/v1/me/photos', (route) => route.fulfill({ status: 400, json: refusal }));

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Attach a photo');
  const buffer = await createTestImage().png().toBuffer();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await inspectScreen('Failed message', getButton(page, 'Retry'));

  await dropConnection(server, page);
  await page.getByRole('textbox', { name: 'Message' }).fill('Still there?');
  await clickButton(page, 'Send');
  await inspectScreen('Offline conversation', page.getByRole('status'));
  await clickButton(page, 'Play charades');
  await inspectScreen('Toast', page.getByText("Can't connect", { exact: true }));
}
