import { startStrangerHello } from '../../test/hellos';
import { expect, test } from '../fixtures';

test('after three minutes the input locks and the choice appears', async ({ server, openApp }) => {
  const { firstUser } = await startStrangerHello(server);
  const page = await openApp(firstUser, { path: '/chats' });
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.fill('One more thing');
  await expect(page.getByRole('timer')).toHaveText(/^(3:00|2:\d\d)$/);

  await server.advanceClock(180);

  await expect(page.getByRole('timer', { name: 'Time left: 0:00' })).toBeVisible();
  await expect(input).not.toBeEditable();
  await expect(input).toHaveValue('One more thing');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Pass' })).toBeEnabled();
});
