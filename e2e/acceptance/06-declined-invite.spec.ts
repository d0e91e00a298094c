import { createMatchedPair } from '../../test/matches';
import { expect, test } from '../fixtures';

test('a declined invite creates no room, and its sender sees Declined', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const senderPage = await openApp(firstUser, { path: `/conversations/${conversationId}` });
  const recipientPage = await openApp(secondUser, { path: '/profile' });
  const sheetHeading = recipientPage.getByRole('heading', { name: 'Maya wants to play charades' });
  await senderPage.getByRole('button', { name: 'Play charades' }).click();
  await expect(sheetHeading).toBeVisible();

  await recipientPage.getByRole('button', { name: 'Decline' }).click();

  await expect(senderPage.getByText('Declined', { exact: true })).toBeVisible();
  await expect(sheetHeading).toBeHidden();
  expect(await server.queryRows('SELECT id FROM games')).toEqual([]);
});
