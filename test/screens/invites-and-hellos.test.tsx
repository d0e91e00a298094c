import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { Invite } from '@charmade/contract/invites';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Alert, Platform, ToastAndroid } from 'react-native';

import { useSheetStore } from '@/stores/sheets';

import { MEMBER_ACCOUNT, renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const HELLO_ID = '00000000-0000-4000-8000-000000000010';
const HELLO_PATH = `/hellos/${HELLO_ID}`;
const MAYA = { id: '00000000-0000-4000-8000-000000000011', displayName: 'Maya', thumbnailUrl: null };

const ACTIVE_HELLO: HelloSnapshot = {
  helloId: HELLO_ID,
  version: 1,
  state: 'active',
  stateEndsAt: '2026-06-15T12:03:00.000Z',
  serverTime: '2026-06-15T12:00:00.000Z',
  partnerId: MAYA.id,
  partner: MAYA,
  decision: null,
  conversationId: null,
  gameId: null,
};

const DECIDING_HELLO: HelloSnapshot = {
  ...ACTIVE_HELLO,
  version: 2,
  state: 'deciding',
  stateEndsAt: '2026-06-15T12:03:30.000Z',
  serverTime: '2026-06-15T12:03:00.000Z',
  decision: { ownChoice: null, outcome: 'pending' },
};

const INVITE: Invite = {
  id: '00000000-0000-4000-8000-000000000012',
  kind: 'hello',
  state: 'pending',
  direction: 'received',
  partner: MAYA,
  conversationId: null,
  helloId: null,
  gameId: null,
  expiresAt: '2026-06-15T12:01:00.000Z',
  serverTime: '2026-06-15T12:00:00.000Z',
};

function createTransport(hello = ACTIVE_HELLO): FakeTransport {
  return new FakeTransport()
    .setReply(`GET ${HELLO_PATH}`, hello)
    .setReply(`GET ${HELLO_PATH}/messages`, { items: [], nextCursor: null });
}

async function renderInviteSheet(): Promise<FakeTransport> {
  const transport = createTransport().setReply('GET /invites', { items: [INVITE], nextCursor: null });
  renderApp('/profile', { transport });
  await screen.findByText('Maya wants to say Hello');
  return transport;
}

async function renderActiveHello(hello = ACTIVE_HELLO): Promise<FakeTransport> {
  const transport = createTransport(hello);
  renderApp('/profile', { transport, account: { ...MEMBER_ACCOUNT, activeHelloId: HELLO_ID } });
  await screen.findByRole('button', { name: 'Leave Hello' });
  return transport;
}

async function renderPhotoPicker(): Promise<{ transport: FakeTransport; cancelPicker: () => void }> {
  let cancelPicker = (): void => {};
  jest
    .mocked(launchImageLibraryAsync)
    .mockReturnValue(new Promise((resolve) => (cancelPicker = () => resolve({ canceled: true, assets: null }))));
  const transport = createTransport();
  renderApp('/edit-profile', { transport });
  fireEvent.press(await screen.findByRole('button', { name: 'Add photo 2' }));
  return { transport, cancelPicker };
}

async function reconnectSocket({ socket }: FakeTransport): Promise<void> {
  await act(async () => socket.disconnect());
  await act(async () => socket.connect());
}

// A picker that a test leaves open would keep the next test's sheets waiting.
beforeEach(() => useSheetStore.setState(useSheetStore.getInitialState()));

describe('the Invite sheet', () => {
  it('opens the Hello from the reply to Accept, without any event', async () => {
    const transport = await renderInviteSheet();
    transport.setReply(`POST /invites/${INVITE.id}/accept`, { ...INVITE, state: 'accepted', helloId: HELLO_ID });
    transport.setReply('GET /me', { ...MEMBER_ACCOUNT, activeHelloId: HELLO_ID });

    fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

    expect(await screen.findByText('Say hi to Maya')).toBeOnTheScreen();
  });

  it('stays open and shows the error when Accept fails', async () => {
    await renderInviteSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

    expect(await screen.findByRole('alert')).toHaveTextContent("Can't connect");
    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  it('closes when the sender cancels', async () => {
    const { socket } = await renderInviteSheet();

    act(() => socket.emitServerEvent('invite:state', { ...INVITE, state: 'cancelled' }));

    await waitFor(() => expect(screen.queryByText('Maya wants to say Hello')).not.toBeOnTheScreen());
  });

  it('catches up after a reconnect', async () => {
    const transport = await renderInviteSheet();
    transport.setReply('GET /invites', { items: [{ ...INVITE, id: HELLO_ID, kind: 'game' }], nextCursor: null });

    await reconnectSocket(transport);

    expect(await screen.findByText('Maya wants to play charades')).toBeOnTheScreen();
  });

  it("waits until the system's photo picker has closed", async () => {
    const { transport, cancelPicker } = await renderPhotoPicker();
    transport.setReply('GET /invites', { items: [INVITE], nextCursor: null });
    await reconnectSocket(transport);
    await act(() => jest.advanceTimersByTimeAsync(2_000));
    expect(screen.queryByText('Maya wants to say Hello')).not.toBeOnTheScreen();

    cancelPicker();

    expect(await screen.findByText('Maya wants to say Hello')).toBeOnTheScreen();
  });

  it('waits until a Hello has ended', async () => {
    const { socket } = await renderActiveHello();

    act(() => socket.emitServerEvent('invite:state', INVITE));
    act(() => socket.emitServerEvent('hello:state', DECIDING_HELLO));

    await screen.findByText('Keep talking?');
    expect(screen.queryByText('Maya wants to say Hello')).not.toBeOnTheScreen();
    act(() => socket.emitServerEvent('hello:state', { ...ACTIVE_HELLO, version: 4, state: 'closed' }));
    expect(await screen.findByText('Maya wants to say Hello')).toBeOnTheScreen();
  });
});

describe('the Hello screen', () => {
  it.each([
    ['received', 'Maya wants to play charades'],
    ['sent', 'Waiting for Maya…'],
  ])('shows a %s game invite in line', async (direction, expectedText) => {
    const items = [{ ...INVITE, kind: 'game', helloId: HELLO_ID, direction }];

    renderApp(HELLO_PATH, { transport: createTransport().setReply('GET /invites', { items, nextCursor: null }) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['You said yes', 'deciding', 'pending'],
    ["It's a match, chat opened", 'matched', 'matched'],
    ['Not this time', 'closed', 'not_matched'],
  ] as const)('shows "%s" after a yes, in state %s', async (title, state, outcome) => {
    renderApp(HELLO_PATH, {
      transport: createTransport({ ...DECIDING_HELLO, state, decision: { ownChoice: 'yes', outcome } }),
    });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('tells a matched pair that "Not this time" pauses their chat', async () => {
    const decision = { ownChoice: 'no', outcome: 'not_matched' } as const;

    renderApp(HELLO_PATH, { transport: createTransport({ ...DECIDING_HELLO, decision, conversationId: INVITE.id }) });

    expect(await screen.findByText(/Your chat pauses until you both say yes/)).toBeOnTheScreen();
  });

  it("counts down on the server's clock", async () => {
    await renderActiveHello({ ...ACTIVE_HELLO, serverTime: '2026-06-15T12:01:01.000Z' });

    expect(screen.getByRole('timer')).toHaveTextContent(/^1:5\d$/);
  });

  it('fetches the choice when the countdown runs out and no event arrives', async () => {
    const transport = await renderActiveHello({ ...ACTIVE_HELLO, serverTime: '2026-06-15T12:02:58.000Z' });
    transport.setReply(`GET ${HELLO_PATH}`, DECIDING_HELLO);

    await act(() => jest.advanceTimersByTimeAsync(3_000));

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('keeps the text of a late message in the input', async () => {
    const { socket } = await renderActiveHello();
    const refusal = { ok: false, code: 'hello_ended', message: 'Your three minutes are up.' };
    socket.setAcknowledgement('hello:send-message', refusal);
    fireEvent.changeText(screen.getByLabelText('Message'), 'One more thing');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('Your three minutes are up.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thing');
  });

  it('offers Retry when the messages fail to load', async () => {
    const transport = createTransport().setReply(
      `GET ${HELLO_PATH}/messages`,
      { code: 'unavailable', message: 'Try again.' },
      503,
    );

    renderApp(HELLO_PATH, { transport });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows a message that has not been acknowledged as sending', async () => {
    const { socket } = await renderActiveHello();
    socket.setAcknowledgement('hello:send-message', new Promise(() => {}));
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hi Maya');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  });

  it('tells the server after the reconnect that the member left while offline', async () => {
    const { socket } = await renderActiveHello();
    await act(async () => socket.disconnect());
    fireEvent.press(screen.getByRole('button', { name: 'Leave Hello' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));
    await screen.findByRole('tab', { name: 'Profile' });

    await act(async () => socket.connect());
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(socket.sentEvents).toContainEqual({ name: 'hello:leave', payload: { helloId: HELLO_ID } });
  });

  it('does not pull back a member who has left', async () => {
    const transport = await renderActiveHello();
    fireEvent.press(screen.getByRole('button', { name: 'Leave Hello' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));
    await screen.findByRole('tab', { name: 'Profile' });

    await reconnectSocket(transport);
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('a Hello that starts by itself', () => {
  async function startHelloAfterPress(buttonName: string, expectedText: string): Promise<FakeTransport> {
    const transport = createTransport();
    renderApp('/settings', { transport });
    fireEvent.press(await screen.findByRole('button', { name: buttonName }));
    await screen.findByText(expectedText);
    transport.setReply('GET /me', { ...MEMBER_ACCOUNT, activeHelloId: HELLO_ID });
    await reconnectSocket(transport);
    await screen.findByRole('button', { name: 'Leave Hello' });
    return transport;
  }

  async function leaveHello(): Promise<void> {
    fireEvent.press(screen.getByRole('button', { name: 'Leave Hello' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));
  }

  /** Spies on the one kind of notice that the platform shows above its photo picker. */
  function spyOnSystemNotice() {
    const spy = Platform.OS === 'android' ? jest.spyOn(ToastAndroid, 'show') : jest.spyOn(Alert, 'alert');
    return spy.mockReset();
  }

  it('is announced above an open photo picker', async () => {
    const showNotice = spyOnSystemNotice();
    const { transport } = await renderPhotoPicker();

    await act(async () => transport.socket.emitServerEvent('hello:state', ACTIVE_HELLO));

    expect(showNotice.mock.calls).toEqual([[expect.stringContaining('Your Hello has started'), expect.anything()]]);
  });

  it('opens without a notice once the photo picker has closed', async () => {
    const showNotice = spyOnSystemNotice();
    const { transport, cancelPicker } = await renderPhotoPicker();
    await act(async () => cancelPicker());

    await act(async () => transport.socket.emitServerEvent('hello:state', ACTIVE_HELLO));

    await screen.findByText('Say hi to Maya');
    expect(showNotice).not.toHaveBeenCalled();
  });

  it('hides an open sheet until the member is back', async () => {
    await startHelloAfterPress('Sign out', 'Sign out?');
    await waitFor(() => expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).not.toBeOnTheScreen());

    await leaveHello();

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
  });

  it('leaves the socket connected when it closes over Community rules', async () => {
    const { socket } = await startHelloAfterPress('Community rules', 'Be kind');

    await leaveHello();

    await screen.findByText('Be kind');
    expect(socket.connected).toBe(true);
  });
});
