import { expect, test } from './fixtures';
import { createTestGame } from '../test/games';
import { createMatchedPair } from '../test/matches';

test("a Play again invite reaches the ended game's screen and replaces it", async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const game = await createTestGame(server, [firstUser, secondUser], { conversationId });
  const page = await openApp(secondUser, { path: '/chats' });
  await expect(page).toHaveURL(`/games/${game.id}`);
  await game.playUntil('finished');
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();

  await firstUser.sendRequest('POST', '/invites', { kind: 'game', conversationId });
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/chats');
});
