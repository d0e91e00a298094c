import { clickButton } from '../../test/game-pages';
import { expect, test } from '../fixtures';
import { createGameInPhase } from '../games';

test('no new chat opens when only one player taps Keep talking', async ({ server, openApp }) => {
  const { maya, sam, conversationId, path } = await createGameInPhase(server, 'deciding');
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);

  await clickButton(samPage, 'Leave');
  await expect(samPage.getByRole('heading', { name: 'Not this time' })).toBeVisible();
  await clickButton(mayaPage, 'Keep talking');
  await expect(mayaPage.getByRole('heading', { name: 'You said yes' })).toBeVisible();
  await server.advanceClock(30);

  await expect(mayaPage.getByRole('heading', { name: 'Not this time' })).toBeVisible();
  await expect(mayaPage.getByRole('button', { name: 'Open chat' })).toBeHidden();
  const { body } = await maya.sendRequest('GET', '/conversations');
  expect(body.items).toMatchObject([{ id: conversationId, state: 'paused' }]);
});
