import { addMinutes } from 'date-fns';

import { expect, test } from './fixtures';
import { createQueuedUser, createTestRushSession, waitForRushDate } from '../test/rush';
import { signInTestStaff } from '../test/staff';
import { createTestUser } from '../test/users';

/** The value of a `datetime-local` input, in the form's default zone, UTC. */
function formatInputTime(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

test('a scheduled session leads to a chat by mutual interest', async ({ server, openApp, page: adminPage }) => {
  const maya = await createTestUser(server, { displayName: 'Maya' });
  const sam = await createTestUser(server, { displayName: 'Sam' });
  const pages = await Promise.all([openApp(maya, { path: '/rush' }), openApp(sam, { path: '/rush' })]);
  const [mayaPage] = pages;
  await expect(mayaPage.getByText('No sessions yet')).toBeVisible();

  const { cookies } = await signInTestStaff(server, 'scheduler');
  await adminPage.context().addCookies([...cookies].map(([name, value]) => ({ name, value, url: server.url })));
  await adminPage.goto(`${server.url}/admin/rush`);
  await adminPage.getByLabel('Start time').fill(formatInputTime(addMinutes(server.clock.now(), 5)));
  await adminPage.getByLabel('End time').fill(formatInputTime(addMinutes(server.clock.now(), 60)));
  await adminPage.getByRole('button', { name: 'Save session' }).click();
  await expect(mayaPage.getByText('Next session')).toBeVisible();

  await server.advanceClock(5 * 60);
  for (const page of pages) await page.getByRole('button', { name: 'Check in', exact: true }).click();
  for (const page of pages) await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(mayaPage.getByText('Round 1 of 2')).toBeVisible();
  const game = await waitForRushDate(server, maya);
  await game.playUntil('deciding');
  for (const page of pages) {
    await page.getByRole('button', { name: 'Interested', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Finding someone…' })).toBeVisible();
  }

  await mayaPage.getByRole('tab', { name: /^Chats/ }).click();
  await expect(mayaPage.getByText('You scored 40 out of 40 together')).toBeVisible();
});

test('a member moves on to the next date after choosing, and is checked out by leaving it', async ({
  server,
  openApp,
}) => {
  const sessionId = await createTestRushSession(server);
  await createQueuedUser(server, sessionId, { displayName: 'Sam', gender: 'man', preferences: { genders: ['woman'] } });
  await createQueuedUser(server, sessionId, { displayName: 'Theo', gender: 'man' });
  const maya = await createTestUser(server);
  const page = await openApp(maya, { path: '/rush' });
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Charades with Sam' })).toBeVisible();
  await (await waitForRushDate(server, maya)).playUntil('deciding');

  await page.getByRole('button', { name: 'Not interested' }).click();
  await expect(page.getByRole('heading', { name: 'Charades with Theo' })).toBeVisible();
  await (await waitForRushDate(server, maya)).performAction(maya, { type: 'leave' });
  await page.getByRole('button', { name: 'Back to Rush' }).click();

  await expect(page.getByRole('button', { name: 'Check in', exact: true })).toBeVisible();
});
