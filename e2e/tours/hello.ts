import { HELLO_SECONDS } from '@charmade/contract/hellos';

import { LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton } from '../../test/game-pages';
import { sendHelloText } from '../../test/hellos';
import { createTestMatch } from '../../test/matches';
import { createTestUser } from '../../test/users';
import { closeSheet, getButton, getEnabledButton, getHeading } from '../controls';

/** Invites in both directions, and the Hello that follows one. */
export async function tourHello({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server);
  const partner = await createTestUser(server, LONGEST_PROFILE);
  const partnerSocket = await partner.connectSocket();
  const conversationId = await createTestMatch(server, user, partner);
  const page = await openApp(user, { path: `/conversations/${conversationId}` });

  await clickButton(page, 'Play charades');
  await inspectScreen('Sent invite', getButton(page, 'Cancel invite'));
  await clickButton(page, 'Cancel invite');
  await inspectScreen('Cancelled invite', getButton(page, 'Dismiss'));
  await partner.sendRequest('POST', '/invites', { kind: 'hello', conversationId });
  await inspectScreen('Received invite', getButton(page, 'Accept'));
  await closeSheet(page, 'Accept');

  await inspectScreen('Empty Hello', getHeading(page, /^Say hi/));
  const { helloId } = await partnerSocket.waitForEvent('hello:state');
  await sendHelloText(partnerSocket, helloId, 'Cats or dogs?');
  await partner.sendRequest('POST', '/invites', { kind: 'game', helloId });
  await inspectScreen('Hello with an invite', getButton(page, 'Accept'));
  await server.advanceClock(HELLO_SECONDS);
  await inspectScreen('Hello choice', getEnabledButton(page, 'Continue'));
  await clickButton(page, 'Continue');
  await inspectScreen('Hello pending', getHeading(page, 'You said yes'));
  await partnerSocket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' });
  await inspectScreen('Hello matched', getButton(page, 'Open chat'));
}
