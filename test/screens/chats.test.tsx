import type { ConversationDetail } from '@charmade/contract/conversations';
import type { Message } from '@charmade/contract/messages';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { createMessage, OPEN_CONVERSATION } from '../chat-fixtures';
import { FakeTransport } from '../fakes/fake-transport';

const { id: conversationId, partner } = OPEN_CONVERSATION;
const CONVERSATION_PATH = `/conversations/${conversationId}`;

function createTransport(conversation: ConversationDetail, messages: Message[] = []): FakeTransport {
  return new FakeTransport()
    .setReply('GET /conversations', { items: [conversation], nextCursor: null })
    .setReply(`GET ${CONVERSATION_PATH}`, conversation)
    .setReply(`GET ${CONVERSATION_PATH}/messages`, { items: messages, nextCursor: null });
}

it('explains an empty Chats list', async () => {
  renderApp('/chats', {
    transport: new FakeTransport().setReply('GET /conversations', { items: [], nextCursor: null }),
  });

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it('keeps a draft when the member leaves the conversation and returns', async () => {
  renderApp('/chats', { transport: createTransport(OPEN_CONVERSATION) });
  fireEvent.press(await screen.findByRole('button', { name: /^Maya, / }));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Maya, / }));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('refuses an oversized message and keeps its text', async () => {
  const text = 'a'.repeat(2001);
  renderApp(CONVERSATION_PATH, { transport: createTransport(OPEN_CONVERSATION) });
  fireEvent.changeText(await screen.findByLabelText('Message'), text);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('A message can be up to 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

describe('a failed message', () => {
  async function failMessage() {
    const transport = createTransport(OPEN_CONVERSATION);
    transport.socket.setAcknowledgement('message:send', { ok: false, code: 'conversation_paused', message: 'Paused.' });
    const services = renderApp(CONVERSATION_PATH, { transport });
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Hi');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText('Not sent. Paused.');
    return { transport, services };
  }

  it('is sent again by Retry', async () => {
    const { transport } = await failMessage();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

    expect(transport.socket.sentEvents.filter(({ name }) => name === 'message:send')).toHaveLength(2);
  });

  it('is gone for the next member who signs in', async () => {
    const { services } = await failMessage();

    await act(() => services.endSession());
    await act(() => services.startSession({ accessToken: 'other-access', refreshToken: 'other-refresh' }));
    fireEvent.press(await screen.findByRole('tab', { name: 'Chats' }));

    expect(await screen.findByText('New match. Say hi!')).toBeOnTheScreen();
  });
});

it('fetches a message whose event was lost when the next one arrives', async () => {
  const transport = createTransport(OPEN_CONVERSATION, [createMessage(1)]);
  renderApp(CONVERSATION_PATH, { transport });
  await screen.findByText('Message 1');
  const items = [createMessage(3), createMessage(2), createMessage(1)];
  transport.setReply(`GET ${CONVERSATION_PATH}/messages`, { items, nextCursor: null });

  act(() => transport.socket.emitServerEvent('message:created', { ...createMessage(3), conversationId }));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('opens the viewer for an uncovered photo', async () => {
  const photo = { id: conversationId, url: 'https://charmade.test/a.jpg', thumbnailUrl: 'https://charmade.test/b.jpg' };
  const messages = [createMessage(1, { kind: 'photo', body: null, photo })];
  renderApp(CONVERSATION_PATH, { transport: createTransport(OPEN_CONVERSATION, messages) });

  fireEvent.press(await screen.findByRole('button', { name: 'Tap to view photo from Maya' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open photo from Maya' }));

  expect(await screen.findByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});

it('answers a missed Hello invite with a Hello invite', async () => {
  const systemEvent = { type: 'missed_invite', inviteKind: 'hello', inviterId: partner.id } as const;
  const transport = createTransport(OPEN_CONVERSATION, [createMessage(1, { kind: 'system', body: null, systemEvent })]);
  renderApp(CONVERSATION_PATH, { transport });
  const inviteBackButton = await screen.findByRole('button', { name: 'Invite back' });

  await act(async () => fireEvent.press(inviteBackButton));

  expect(transport.sentRequests).toContainEqual({ route: 'POST /invites', body: { kind: 'hello', conversationId } });
});

it.each<[string, ConversationDetail]>([
  ['This chat is paused', { ...OPEN_CONVERSATION, state: 'paused' }],
  ['This member has left Charmade', { ...OPEN_CONVERSATION, state: 'partner_deleted', isConsenting: false }],
  ['This chat has ended', { id: conversationId, state: 'ended', partnerId: partner.id }],
])('shows "%s" with no way to write, invite or say yes', async (notice, conversation) => {
  renderApp(CONVERSATION_PATH, { transport: createTransport(conversation) });

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Send|Play charades|Keep talking/ })).toEqual([]);
});
