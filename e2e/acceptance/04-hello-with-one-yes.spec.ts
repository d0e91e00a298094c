import { isUserOnline } from '../../server/src/repositories/presence';
import { createTestUser } from '../../test/users';
import { expect, test } from '../fixtures';

test('a Hello between strangers with one yes opens no chat and reveals no choice', async ({ server, openApp }) => {
  const maya = await createTestUser(server, { displayName: 'Maya' });
  const sam = await createTestUser(server, { displayName: 'Sam', isOpenToHellos: true });
  const samPage = await openApp(sam, { path: '/chats' });
  await expect.poll(() => isUserOnline(server.context.pool, sam.id)).toBe(true);
  const mayaPage = await openApp(maya, { path: `/profiles/${sam.id}` });
  await mayaPage.getByRole('button', { name: '3-Minute Hello' }).click();
  await samPage.getByRole('button', { name: 'Accept' }).click();
  await expect(mayaPage.getByText('Say hi to Sam')).toBeVisible();
  await server.advanceClock(180);

  await mayaPage.getByRole('button', { name: 'Continue' }).click();
  await samPage.getByRole('button', { name: 'Pass' }).click();

  await expect(samPage.getByText('Not this time')).toBeVisible();
  await expect(mayaPage.getByText('You said yes')).toBeVisible();
  await server.advanceClock(30);
  await expect(mayaPage.getByText('Not this time')).toBeVisible();
  expect(await server.queryRows('SELECT id FROM conversations')).toEqual([]);
});
