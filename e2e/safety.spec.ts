import type { Page } from '@playwright/test';

import { openAdminConsole } from './admin-console';
import { expect, type OpenApp, test } from './fixtures';
import { upsertStaff } from '../server/src/repositories/staff';
import { createTestMatch } from '../test/matches';
import { sendTestMessage } from '../test/messages';
import type { TestServer } from '../test/server';
import { waitForStaffCode } from '../test/staff';
import { createTestUser } from '../test/users';

const MODERATOR_EMAIL = 'moderator@charmade.test';

async function signInToConsole(server: TestServer, openApp: OpenApp): Promise<Page> {
  await upsertStaff(server.context.pool, MODERATOR_EMAIL, 'moderator');
  const page = await openAdminConsole(openApp);
  await page.getByLabel('Email address').fill(MODERATOR_EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('Code').fill(await waitForStaffCode(server, MODERATOR_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  return page;
}

test('a report goes from the phone to a ban in the console, with its markup shown as text', async ({
  server,
  openApp,
}) => {
  const maya = await createTestUser(server, { displayName: 'Maya' });
  const sam = await createTestUser(server, { displayName: '<b>Sam</b>', bio: '<i>Zoë & "friends"</i> 🎭' });
  const conversationId = await createTestMatch(server, maya, sam);
  await sendTestMessage(server, sam, conversationId, '<u>Send money</u>');
  const [mayaPage, samPage, consolePage] = await Promise.all([
    openApp(maya, { path: `/conversations/${conversationId}` }),
    openApp(sam, { path: '/chats' }),
    signInToConsole(server, openApp),
  ]);
  await expect(samPage.getByText('Maya')).toBeVisible();

  await mayaPage.getByRole('button', { name: 'Safety options' }).click();
  await mayaPage.getByRole('button', { name: 'Report', exact: true }).click();
  await mayaPage.getByRole('radio', { name: 'Scam or spam' }).click();
  await mayaPage.getByRole('textbox', { name: 'Add a note' }).fill('<h1>He asked twice</h1>');
  await mayaPage.getByRole('button', { name: 'Send report' }).click();
  await mayaPage.getByRole('button', { name: 'Not now' }).click();

  await consolePage.getByRole('link', { name: 'Reports queue' }).click();
  await consolePage.getByRole('link', { name: '<b>Sam</b>' }).click();
  for (const text of ['<i>Zoë & "friends"</i> 🎭', '<b>Sam</b>', '<u>Send money</u>', '<h1>He asked twice</h1>']) {
    await expect(consolePage.getByText(text).first()).toBeVisible();
  }
  await consolePage.getByRole('button', { name: 'Ban' }).click();
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Ban' }).click();

  await expect(consolePage.getByRole('status')).toHaveText('Banned the account.');
  await expect(samPage.getByRole('heading', { name: 'Your account is banned' })).toBeVisible();
  await expect(mayaPage.getByText('This chat has ended')).toBeVisible();
});
