import { minutesInDay, secondsInHour } from 'date-fns/constants';

import { LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton, turnOnDevice } from '../../test/game-pages';
import { createQueuedUser, createTestRushSession, waitForRushDate } from '../../test/rush';
import { createTestUser } from '../../test/users';
import { closeSheet, getButton, getEnabledButton, getHeading } from '../controls';

/** A session from check-in to its end, with one whole date and one that the user leaves. */
export async function tourRush({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server);
  const sessionId = await createTestRushSession(server);
  await createTestRushSession(server, { startsInMinutes: 3 * minutesInDay });
  const page = await openApp(user, { path: '/rush' });

  await inspectScreen('Rush', getButton(page, 'Check in'));
  await clickButton(page, 'Check in');
  await inspectScreen('Rush queue', getEnabledButton(page, 'Leave the queue'));
  await createQueuedUser(server, sessionId, LONGEST_PROFILE);
  const game = await waitForRushDate(server, user);
  await turnOnDevice(page, 'Camera');
  await inspectScreen('Rush Pre-call', getButton(page, 'Join'));
  await game.playUntil('talking');
  await inspectScreen('Rush talk', getButton(page, 'End the date'));
  await game.playUntil('deciding');
  await inspectScreen('Rush choice', getEnabledButton(page, 'Interested'));
  await clickButton(page, 'Interested');

  await createQueuedUser(server, sessionId);
  await clickButton(page, 'Leave');
  await inspectScreen('Leave sheet', getButton(page, 'Leave game'));
  await closeSheet(page, 'Leave game');
  await inspectScreen('Abandoned game', getHeading(page, 'You left the game'));
  await clickButton(page, 'Back to Rush');
  await clickButton(page, 'Check in');
  await getButton(page, 'Leave the queue').waitFor();
  await server.advanceClock(secondsInHour);
  await inspectScreen('Session over', getHeading(page, 'Session over'));
}
