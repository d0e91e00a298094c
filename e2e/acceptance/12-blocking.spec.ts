import { randomUUID } from 'node:crypto';

import { createMatchedPair } from '../../test/matches';
import { createTestUser } from '../../test/users';
import { expect, test } from '../fixtures';

test('a member who is blocked during a chat disappears and can no longer send messages', async ({
  server,
  openApp,
}) => {
  await createTestUser(server, { displayName: 'Noor' });
  const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
  const path = `/conversations/${conversationId}`;
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  await samPage.getByRole('textbox', { name: 'Message' }).fill('Hello?');
  await samPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(mayaPage.getByText('Hello?')).toBeVisible();

  await mayaPage.getByRole('button', { name: 'Safety options' }).click();
  await mayaPage.getByRole('button', { name: 'Block' }).click();
  await expect(mayaPage.getByRole('heading', { name: 'Block Sam?' })).toBeVisible();
  await mayaPage.getByRole('button', { name: 'Block' }).click();

  await mayaPage.getByRole('tab', { name: 'Browse' }).click();
  await expect(mayaPage.getByRole('button', { name: /^Noor/ })).toBeVisible();
  await expect(mayaPage.getByRole('button', { name: /^Sam/ })).toBeHidden();
  await mayaPage.getByRole('tab', { name: 'Chats' }).click();
  await expect(mayaPage.getByText('No chats yet')).toBeVisible();

  await expect(samPage.getByText('This chat has ended')).toBeVisible();
  await expect(samPage.getByRole('textbox', { name: 'Message' })).toBeHidden();
  const samSocket = await sam.connectSocket();
  const message = { id: randomUUID(), conversationId, kind: 'text', body: 'Still there?' };
  expect(await samSocket.sendEvent('message:send', message)).toMatchObject({ ok: false });
});
