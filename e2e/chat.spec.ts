import type { Page } from '@playwright/test';

import { dropConnection } from './faults';
import { expect, test } from './fixtures';
import { createMatchedPair } from '../test/matches';
import { listAllMessages, pauseTestConversation, sendTestMessage } from '../test/messages';
import { createTestImage } from '../test/photos';

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('the partner sees typing, then the message', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const path = `/conversations/${conversationId}`;
  const [senderPage, recipientPage] = await Promise.all([openApp(firstUser, { path }), openApp(secondUser, { path })]);
  await expect.poll(() => server.io.sockets.sockets.size).toBe(2);

  await senderPage.getByRole('textbox', { name: 'Message' }).fill('Rem');
  await expect(recipientPage.getByText('Typing…')).toBeVisible();
  await sendText(senderPage, 'Rematch?');

  await expect(recipientPage.getByRole('button', { name: 'Maya: Rematch?' })).toBeVisible();
  await expect(senderPage.getByText('Sent', { exact: true })).toBeVisible();
});

test('a new message is unread in the list and on the tab until it is opened', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const page = await openApp(secondUser, { path: '/chats' });
  await expect(page.getByText('New match. Say hi!')).toBeVisible();

  await sendTestMessage(server, firstUser, conversationId, 'Hi Sam');
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await page.getByRole('button', { name: 'Maya, 1 unread, Hi Sam' }).click();
  await expect(page.getByRole('button', { name: 'Maya: Hi Sam' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Maya, Hi Sam' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a photo arrives covered, and opens full screen once uncovered', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const path = `/conversations/${conversationId}`;
  const [senderPage, recipientPage] = await Promise.all([openApp(firstUser, { path }), openApp(secondUser, { path })]);
  const buffer = await createTestImage().png().toBuffer();

  const fileChooser = senderPage.waitForEvent('filechooser');
  await senderPage.getByRole('button', { name: 'Attach a photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await recipientPage.getByRole('button', { name: 'Tap to view photo from Maya' }).click();
  await recipientPage.getByRole('button', { name: 'Open photo from Maya' }).click();

  await expect(recipientPage.getByRole('img', { name: 'Full-size photo' }).last()).toHaveJSProperty('naturalWidth', 30);
});

test('scrolling up loads the earlier messages', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  for (let index = 0; index < 70; index++) await sendTestMessage(server, firstUser, conversationId, `Line ${index}`);
  const page = await openApp(secondUser, { path: `/conversations/${conversationId}` });
  await expect(page.getByRole('button', { name: 'Maya: Line 69' })).toBeInViewport();
  await page.mouse.move(200, 300);

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByRole('button', { name: 'Maya: Line 0' })).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('the latest message stays in view when the keyboard takes half of the screen', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  for (let index = 0; index < 20; index++) await sendTestMessage(server, firstUser, conversationId, `Line ${index}`);
  const page = await openApp(secondUser, { path: `/conversations/${conversationId}` });
  const latestMessage = page.getByRole('button', { name: 'Maya: Line 19' });
  await expect(latestMessage).toBeInViewport({ ratio: 1 });

  // A keyboard rises over several frames.
  for (const height of [740, 640, 540, 476]) await page.setViewportSize({ width: 375, height });

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeInViewport({ ratio: 1 });
  await expect(latestMessage).toBeInViewport({ ratio: 1 });
});

test('messages missed while offline appear after the reconnect', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const page = await openApp(secondUser, { path: `/conversations/${conversationId}` });
  await expect(page.getByText('You matched with Maya')).toBeVisible();
  await dropConnection(server, page);
  await sendTestMessage(server, firstUser, conversationId, 'Still there?');

  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Maya: Still there?' })).toBeVisible();
});

test('messages left in the outbox are sent in order at the next start', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const page = await openApp(firstUser, { path: '/health' });
  let isSocketRefused = true;
  await page.routeWebSocket(/socket\.io/, (route) => (isSocketRefused ? route.close() : route.connectToServer()));
  await page.goto(`/conversations/${conversationId}`);
  for (const text of ['One', 'Two', 'Three']) await sendText(page, text);
  await expect(page.getByText('Sending…')).toBeVisible();
  await page.goto('/health');

  isSocketRefused = false;
  await page.goto('/');

  await expect
    .poll(() => listAllMessages(secondUser, conversationId))
    .toMatchObject([{ body: 'One' }, { body: 'Two' }, { body: 'Three' }]);
});

test('a cold start shows the cached list while the server is unreachable', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  await sendTestMessage(server, firstUser, conversationId, 'See you at eight');
  const page = await openApp(secondUser, { path: '/chats' });
  await page.waitForFunction("JSON.stringify(sessionStorage).includes('See you at eight')");

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();

  await expect(page.getByText('See you at eight')).toBeVisible();
});

test('an open conversation ends at once when the partner blocks', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const page = await openApp(secondUser, { path: `/conversations/${conversationId}` });
  await expect(page.getByText('You matched with Maya')).toBeVisible();

  await firstUser.sendRequest('PUT', `/blocks/${secondUser.id}`);

  await expect(page.getByRole('heading', { name: 'This chat has ended' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByText('Maya')).toHaveCount(0);
});

test('Keep talking reopens a conversation that the partner said yes to', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  await pauseTestConversation(server, conversationId, [firstUser]);
  const page = await openApp(secondUser, { path: `/conversations/${conversationId}` });

  await page.getByRole('button', { name: 'Keep talking' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEditable();
});
