import { HELLO_SECONDS } from '@charmade/contract/hellos';

import { closeSheet, getButton, getHeading, LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton } from '../../test/game-pages';
import { sendHelloText } from '../../test/hellos';
import { createTestMatch } from '../../test/matches';
import { sendTestMessage } from '../../test/messages';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';

/** Chats, a conversation with its safety sheet and invites, and a Hello. */
export async function tourChats({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const member = await createTestUser(server);
  const partner = await createTestUser(server, LONGEST_PROFILE);
  const partnerSocket = await partner.connectSocket();
  await createTestMatch(server, member, await createTestUser(server, { displayName: 'Noor' }));
  const conversationId = await createTestMatch(server, member, partner);
  await sendTestMessage(server, partner, conversationId, { photoId: (await uploadTestPhoto(partner)).id });
  await sendTestMessage(server, member, conversationId, 'That was a penguin? I had it down as a waiter in a hurry.');
  await sendTestMessage(server, partner, conversationId, 'Rematch?');
  const page = await openApp(member, { path: '/chats' });

  await inspectScreen('Chats', getButton(page, /Rematch/));
  await clickButton(page, /Rematch/);
  await inspectScreen('Conversation', getButton(page, /: Rematch/));
  await clickButton(page, 'Safety options');
  await inspectScreen('Safety menu', getButton(page, 'Unmatch'));
  await clickButton(page, 'Report');
  await inspectScreen('Report', getButton(page, 'Send report'));
  await closeSheet(page, 'Cancel');

  await clickButton(page, 'Play charades');
  await inspectScreen('Sent invite', getButton(page, 'Cancel invite'));
  await clickButton(page, 'Cancel invite');
  await getButton(page, 'Cancel invite').waitFor({ state: 'detached' });
  await partner.sendRequest('POST', '/invites', { kind: 'hello', conversationId });
  await inspectScreen('Received invite', getButton(page, 'Accept'));
  await closeSheet(page, 'Accept');

  await inspectScreen('Empty Hello', getHeading(page, /^Say hi/));
  const { helloId } = await partnerSocket.waitForEvent('hello:state');
  await sendHelloText(partnerSocket, helloId, 'Cats or dogs?');
  await server.advanceClock(HELLO_SECONDS);
  await inspectScreen('Hello choice', page.getByRole('button', { name: 'Continue', disabled: false }));
  await clickButton(page, 'Continue');
  await inspectScreen('Hello pending', getHeading(page, 'You said yes'));
  await partnerSocket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' });
  await inspectScreen('Hello matched', getButton(page, 'Open chat'));
}
