import { closeSheet, getButton, getHeading, LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton, submitGuess } from '../../test/game-pages';
import { createTestGame } from '../../test/games';
import { createTestMatch } from '../../test/matches';
import { createQueuedUser, createTestRushSession, waitForRushDate } from '../../test/rush';
import { createTestUser } from '../../test/users';

export async function tourGame({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const member = await createTestUser(server);
  const partner = await createTestUser(server, LONGEST_PROFILE);
  const conversationId = await createTestMatch(server, member, partner);
  const game = await createTestGame(server, [member, partner], { conversationId });
  await game.setClue(1, 'Pirates of the Caribbean');
  await game.setClue(2, 'Juggling');
  const page = await openApp(member, { path: `/games/${game.id}` });

  await inspectScreen('Pre-call', getButton(page, 'Join'));
  await game.playUntil('ready');
  await inspectScreen('Ready', getButton(page, 'Start'));
  await game.playUntil('acting');
  await game.performAction(partner, { type: 'guess', roundNumber: 1, text: 'a waiter in a hurry' });
  await inspectScreen('Acting', page.getByRole('button', { name: 'Give up', disabled: false }));
  await game.playUntil('result');
  await inspectScreen('Round result', getButton(page, /^Next/));
  await game.playUntil('acting', 2);
  await submitGuess(page, 'jugling');
  await inspectScreen('Guessing', page.getByText('So close'));
  await game.playUntil('deciding');
  await inspectScreen('Final', getButton(page, 'Keep talking'));
  await game.playUntil('finished');
  await inspectScreen('Final matched', getButton(page, 'Open chat'));
}

export async function tourRush({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const member = await createTestUser(server);
  const sessionId = await createTestRushSession(server);
  await createTestRushSession(server, { startsInMinutes: 3 * 24 * 60 });
  const page = await openApp(member, { path: '/rush' });

  await inspectScreen('Rush', getButton(page, 'Check in'));
  await clickButton(page, 'Check in');
  await inspectScreen('Rush queue', getButton(page, 'Leave the queue'));
  await createQueuedUser(server, sessionId, LONGEST_PROFILE);
  const game = await waitForRushDate(server, member);
  await inspectScreen('Rush Pre-call', getButton(page, 'Join'));
  await game.playUntil('talking');
  await inspectScreen('Rush talk', getButton(page, 'End the date'));
  await game.playUntil('deciding');
  await clickButton(page, 'Interested');

  await createQueuedUser(server, sessionId);
  await clickButton(page, 'Leave');
  await closeSheet(page, 'Leave game');
  await inspectScreen('Abandoned game', getHeading(page, 'You left the game'));
}
