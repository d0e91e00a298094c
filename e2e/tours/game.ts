import { LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton, getDeviceSwitch, submitGuess } from '../../test/game-pages';
import { createTestGame } from '../../test/games';
import { createTestMatch } from '../../test/matches';
import { createTestUser } from '../../test/users';
import { closeSheet, getButton, getEnabledButton, getHeading } from '../controls';
import { denyDevicePermissions } from '../faults';

/** Every phase of a game that ends in two yeses, then the ending of one that does not. */
export async function tourGame({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server);
  const partner = await createTestUser(server, LONGEST_PROFILE);
  const conversationId = await createTestMatch(server, user, partner);
  const game = await createTestGame(server, [user, partner], { conversationId });
  await game.setClue(1, 'Pirates of the Caribbean');
  await game.setClue(2, 'Juggling');
  const page = await openApp(user, { path: `/games/${game.id}` });

  await inspectScreen('Pre-call', getButton(page, 'Join'));
  await denyDevicePermissions(page);
  await getDeviceSwitch(page, 'Camera').click();
  await inspectScreen('Camera permission', getButton(page, 'Open Settings'));
  await closeSheet(page, 'Not now');

  await game.playUntil('ready');
  await inspectScreen('Ready', getButton(page, 'Start'));
  await game.playUntil('acting');
  await game.performAction(partner, { type: 'guess', roundNumber: 1, text: 'a waiter in a hurry' });
  await inspectScreen('Acting', getEnabledButton(page, 'Give up'));
  await game.playUntil('result');
  await inspectScreen('Round result', getButton(page, /^Next/));
  await game.playUntil('ready', 2);
  await inspectScreen("Partner's turn", page.getByText('Watch closely'));
  await game.playUntil('acting', 2);
  await submitGuess(page, 'jugling');
  await inspectScreen('Guessing', page.getByText('So close'));
  await clickButton(page, 'Safety options');
  await closeSheet(page, 'Cancel');
  await inspectScreen('Hidden partner', getButton(page, 'Show again'));

  await game.playUntil('deciding');
  await inspectScreen('Final', getEnabledButton(page, 'Keep talking'));
  await clickButton(page, 'Keep talking');
  await inspectScreen('Final pending', getHeading(page, 'You said yes'));
  await game.playUntil('finished');
  await inspectScreen('Final matched', getButton(page, 'Open chat'));

  const secondGame = await createTestGame(server, [user, partner], { conversationId });
  await secondGame.playUntil('deciding');
  await getButton(page, 'Keep talking').waitFor();
  await clickButton(page, 'Leave');
  await inspectScreen('Final not matched', getHeading(page, 'Not this time'));
}
