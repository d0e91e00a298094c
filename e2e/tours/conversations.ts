import { LONGEST_PROFILE, type TourContext } from './tour';
import { clickButton } from '../../test/game-pages';
import { createTestMatch } from '../../test/matches';
import { pauseTestConversation, sendTestMessage } from '../../test/messages';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { closeSheet, getButton, getEnabledButton, getHeading } from '../controls';

/** Chats, and a conversation with its safety sheet, from open to ended. */
export async function tourConversations({ server, openApp, inspectScreen }: TourContext): Promise<void> {
  const user = await createTestUser(server);
  const partner = await createTestUser(server, LONGEST_PROFILE);
  const otherPartner = await createTestUser(server, { displayName: 'Noor' });
  const otherConversationId = await createTestMatch(server, user, otherPartner);
  const conversationId = await createTestMatch(server, user, partner);
  await sendTestMessage(server, partner, conversationId, { photoId: (await uploadTestPhoto(partner)).id });
  await sendTestMessage(server, user, conversationId, 'That was a penguin? I had it down as a waiter in a hurry.');
  await sendTestMessage(server, partner, conversationId, 'Rematch?');
  const page = await openApp(user, { path: '/chats' });

  await inspectScreen('Chats', getButton(page, /Rematch/));
  await clickButton(page, /^Noor/);
  await inspectScreen('Empty conversation', getHeading(page, 'You matched with Noor'));
  await clickButton(page, 'Back');
  await clickButton(page, /Rematch/);
  await inspectScreen('Conversation', getButton(page, /: Rematch/));
  await clickButton(page, /^Tap to view photo/);
  await clickButton(page, /^Open photo/);
  await inspectScreen('Photo viewer', getButton(page, 'Close photo'));
  await clickButton(page, 'Close photo');

  await clickButton(page, 'Safety options');
  await inspectScreen('Safety menu', getButton(page, 'Unmatch'));
  await clickButton(page, 'Report');
  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await inspectScreen('Report', getButton(page, 'Send report'));
  await clickButton(page, 'Send report');
  await inspectScreen('Report sent', getEnabledButton(page, 'Block'));
  await closeSheet(page, 'Not now');

  await pauseTestConversation(server, conversationId, [partner]);
  await inspectScreen('Paused conversation', getButton(page, 'Keep talking'));
  await partner.sendRequest('PUT', `/blocks/${user.id}`);
  await inspectScreen('Ended conversation', getButton(page, 'Back to Chats'));
  await sendTestMessage(server, otherPartner, otherConversationId, LONGEST_PROFILE.bio);
  await inspectScreen('Banner', getButton(page, 'Dismiss notification'));
}
