import { createMatchedPair } from '../../test/matches';
import { expect, test } from '../fixtures';

test('an invite that nobody answers for 60 seconds expires', async ({ server, openApp }) => {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const path = `/conversations/${conversationId}`;
  const senderPage = await openApp(firstUser, { path });
  await senderPage.getByRole('button', { name: 'Play charades' }).click();
  await expect(senderPage.getByText('Waiting for Sam…')).toBeVisible();
  const recipientPage = await openApp(secondUser, { path });
  await expect(recipientPage.getByRole('button', { name: 'Accept' })).toBeVisible();

  await server.advanceClock(60);

  await expect(senderPage.getByText('Expired', { exact: true })).toBeVisible();
  await expect(recipientPage.getByRole('button', { name: 'Accept' })).toBeHidden();
  await expect(recipientPage.getByRole('button', { name: 'Invite back' })).toBeVisible();
});
