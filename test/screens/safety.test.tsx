import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './press-button';
import { renderApp } from './render-app';
import { OPEN_CONVERSATION } from '../chat-fixtures';
import { FakeTransport } from '../fakes/fake-transport';

const PARTNER_ID = OPEN_CONVERSATION.partner.id;
const CONVERSATION_ID = OPEN_CONVERSATION.id;
const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
const TIME = '2026-06-15T12:00:00.000Z';
const EMPTY_PAGE = { items: [], nextCursor: null };
const NOTE = 'She asked for money';

async function openSafetyMenu() {
  const transport = new FakeTransport().setReply(`GET ${CONVERSATION_PATH}/messages`, EMPTY_PAGE);
  transport.setReply(`GET ${CONVERSATION_PATH}`, OPEN_CONVERSATION);
  const { queryClient } = renderApp(CONVERSATION_PATH, { transport });
  await pressButton('Safety options');
  return { transport, queryClient };
}

async function fillReport(note = NOTE) {
  await pressButton('Report');
  fireEvent.press(screen.getByRole('radio', { name: 'Scam or spam' }));
  fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), note);
}

describe('the Report sheet', () => {
  it('asks for a reason', async () => {
    await openSafetyMenu();
    await pressButton('Report');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('names the limit of a note that is too long', async () => {
    await openSafetyMenu();
    await fillReport('x'.repeat(501));

    await pressButton('Send report');

    expect(await screen.findByText(/^Your note can be up to 500 characters\./)).toBeOnTheScreen();
  });

  it('keeps the note when the report fails to send', async () => {
    await openSafetyMenu();
    await fillReport();

    await pressButton('Send report');

    expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('keeps the id of a report for Retry', async () => {
    const { transport } = await openSafetyMenu();
    await fillReport();
    await pressButton('Send report');
    await screen.findByText("Can't connect");
    transport.setReply('POST /reports', {});

    await pressButton('Retry');

    await screen.findByText('Report sent');
    const [firstAttempt, secondAttempt] = transport.sentRequests.filter(({ route }) => route === 'POST /reports');
    expect(secondAttempt.body.id).toBe(firstAttempt.body.id);
  });

  it("asks before Android's back button discards the note", async () => {
    await openSafetyMenu();
    await fillReport();

    fireEvent(screen.getByText('Report Maya'), 'requestClose');
    await pressButton('Keep writing');

    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('sends the report and offers Block, although the chat ended while it was being written', async () => {
    const { transport, queryClient } = await openSafetyMenu();
    await fillReport();
    transport.setReply('POST /reports', {});
    transport.setReply(`GET ${CONVERSATION_PATH}`, { id: CONVERSATION_ID, state: 'ended', partnerId: PARTNER_ID });
    await act(() => queryClient.invalidateQueries());
    await screen.findByText('This chat has ended');

    await pressButton('Send report');

    expect(await screen.findByText(/Do you want to block Maya too\?/)).toBeOnTheScreen();
    expect(transport.sentRequests.find(({ route }) => route === 'POST /reports').body).toMatchObject({
      targetId: PARTNER_ID,
      conversationId: CONVERSATION_ID,
      reason: 'scam',
      text: NOTE,
    });
  });
});

it('unmatches after a confirmation', async () => {
  const { transport } = await openSafetyMenu();
  transport.setReply(`POST ${CONVERSATION_PATH}/unmatch`, {});
  await pressButton('Unmatch');
  await screen.findByText('Unmatch Maya?');

  await pressButton('Unmatch');

  expect(await screen.findByText('You unmatched Maya.')).toBeOnTheScreen();
});

it('removes an unblocked user from Blocked users', async () => {
  const transport = new FakeTransport().setReply(`DELETE /blocks/${PARTNER_ID}`, {});
  transport.setReply('GET /blocks', {
    items: [{ userId: PARTNER_ID, displayName: 'Maya', blockedAt: TIME }],
    nextCursor: null,
  });
  renderApp('/settings/blocked', { transport });
  await pressButton('Unblock Maya');
  transport.setReply('GET /blocks', EMPTY_PAGE);

  fireEvent.press(await screen.findByLabelText('Unblock'));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
