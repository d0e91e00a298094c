import type { Choice } from '@charmade/contract/private-choices';
import type { Page } from '@playwright/test';

import { getTestGame } from '../../test/games';
import { startStrangerHello } from '../../test/hellos';
import type { TestServer } from '../../test/server';
import { expect, type OpenApp, test } from '../fixtures';

/** Maya accepts a game inside a Hello with a stranger, and taps Keep talking after round 4. Returns her page. */
async function finishGameFromHello(server: TestServer, openApp: OpenApp, partnerChoice: Choice): Promise<Page> {
  const { firstUser, secondUser, secondSocket, helloId } = await startStrangerHello(server);
  await secondUser.sendRequest('POST', '/invites', { kind: 'game', helloId });
  const page = await openApp(firstUser, { path: `/hellos/${helloId}` });
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('heading', { name: 'Charades with Sam' })).toBeVisible();

  const game = getTestGame(server, (await secondSocket.waitForEvent('game:state')).gameId);
  await game.playUntil('deciding');
  await game.performAction(secondUser, { type: 'choose', choice: partnerChoice });
  await page.getByRole('button', { name: 'Keep talking' }).click();
  return page;
}

test('one Keep talking between strangers opens no chat', async ({ server, openApp }) => {
  const page = await finishGameFromHello(server, openApp, 'no');
  await expect(page.getByText('You said yes')).toBeVisible();

  await server.advanceClock(30);

  await expect(page.getByText('Not this time')).toBeVisible();
  expect(await server.queryRows('SELECT id FROM matches UNION ALL SELECT id FROM conversations')).toEqual([]);
});

test('two Keep talkings between strangers make a Match and open a chat', async ({ server, openApp }) => {
  const page = await finishGameFromHello(server, openApp, 'yes');

  await page.getByRole('button', { name: 'Open chat' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEditable();
  expect(await server.queryRows('SELECT source FROM matches')).toEqual([{ source: 'game' }]);
});
