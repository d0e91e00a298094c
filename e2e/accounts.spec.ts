import { expect, test } from './fixtures';
import { requestCode, signIn, submitDateOfBirth } from './sign-in';
import { createMatchedPair } from '../test/matches';
import { sendTestMessage } from '../test/messages';
import { createTestUser } from '../test/users';

test('sign-up resumes at the same step after each restart', async ({ server, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, ' Ana.Silva@Example.com ');
  const code = server.inbox.getLatestCode('ana.silva@example.com');

  await page.reload();
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'When were you born?' })).toBeVisible();

  await page.reload();
  await submitDateOfBirth(page, '1996-03-14');
  await expect(page).toHaveURL('/profile-setup');

  await page.goto('/');
  await expect(page).toHaveURL('/profile-setup');
});

test("the age gate's focus moves through the fields in the locale's order", async ({ server, openApp }) => {
  const page = await openApp(await createTestUser(server, { dateOfBirth: null }), { locale: 'en-US' });
  await expect(page.getByRole('textbox', { name: 'Month' })).toBeFocused();

  await page.keyboard.type('7/3/1996');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText("Born 3 July 1996. This can't be changed later.")).toBeVisible();
});

test('the next member on the same phone finds nothing of the first', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  await sendTestMessage(server, secondUser, conversationId, 'A received secret');
  const nextUser = await createTestUser(server);
  const page = await openApp(firstUser, { path: '/chats' });
  const readStorage = (): Promise<string> => page.evaluate('JSON.stringify(sessionStorage)');
  // Without a socket, the message stays in the outbox.
  await page.routeWebSocket(/socket\.io/, (webSocket) => webSocket.close());
  await page.reload();
  await page.getByText('A received secret').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('An unsent secret');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect.poll(readStorage).toMatch(/^(?=.*A received secret)(?=.*An unsent secret)(?=.*Maya)/);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await signIn(page, server, nextUser.email);

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await expect.poll(readStorage).toContain(nextUser.id);
  expect(await readStorage()).not.toMatch(new RegExp(`secret|${conversationId}`));
});
