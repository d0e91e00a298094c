import { clickButton, expectIncomingFrames, getPartnerVideo, submitGuess, turnOnDevice } from '../../test/game-pages';
import { expect, test } from '../fixtures';
import { createGameInPhase } from '../games';

test('a player who joins with the camera off shows as a placeholder and can guess', async ({ server, openApp }) => {
  const { maya, sam, path } = await createGameInPhase(server, 'waiting');
  const [mayaPage, samPage] = await Promise.all([openApp(maya, { path }), openApp(sam, { path })]);
  await turnOnDevice(mayaPage, 'Camera');
  await clickButton(mayaPage, 'Join');

  await clickButton(samPage, 'Join');
  await expectIncomingFrames(samPage, 'Maya');
  await clickButton(mayaPage, 'Start');
  await submitGuess(samPage, 'a big boat');

  await expect(mayaPage.getByText('a big boat')).toBeVisible();
  await expect(mayaPage.getByText("Sam's camera is off")).toBeVisible();
  await expect(getPartnerVideo(mayaPage, 'Sam')).toBeHidden();
});
