import { expect, test } from './fixtures';
import { sendHelloText, startStrangerHello } from '../test/hellos';

test('two yeses carry a Hello on in the conversation', async ({ server, openApp }) => {
  const { firstUser, secondSocket, helloId } = await startStrangerHello(server);
  const page = await openApp(firstUser);
  await page.getByRole('textbox', { name: 'Message' }).fill('Cats or dogs?');
  await page.getByRole('button', { name: 'Send' }).click();
  await secondSocket.waitForEvent('hello:message');
  await sendHelloText(secondSocket, helloId, 'Penguins');
  await expect(page.getByRole('button', { name: 'Sam: Penguins' })).toBeVisible();
  await server.advanceClock(180);

  await secondSocket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' });
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText("It's a match, chat opened")).toBeVisible();
  await page.getByRole('button', { name: 'Open chat' }).click();
  await expect(page).toHaveURL(/\/conversations\//);
  await expect(page.getByRole('group', { name: 'You: Cats or dogs?' })).toBeVisible();
});

test('a Hello can be reported with its messages after the other person has left', async ({ server, openApp }) => {
  const { firstUser, secondSocket, helloId } = await startStrangerHello(server);
  await sendHelloText(secondSocket, helloId, 'Send me money');
  const page = await openApp(firstUser);
  await expect(page.getByText('Send me money')).toBeVisible();
  await secondSocket.sendEvent('hello:leave', { helloId });
  await expect(page.getByText('This Hello has ended')).toBeVisible();

  await page.getByRole('button', { name: 'Safety options' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Report/ })
    .click();
  await page.getByRole('radio', { name: /scam/i }).click();
  await page.getByRole('button', { name: /^(Send|Submit)/ }).click();

  await expect
    .poll(() => server.queryRows("SELECT evidence -> 'helloMessages' AS messages FROM reports"))
    .toMatchObject([{ messages: [{ body: 'Send me money' }] }]);
});
