import type { GameSnapshot, RoundResult } from '@charmade/contract/games';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';

import type { VideoPlatform } from '@/adapters/video-room';
import { redirectSystemPath } from '@/app/+native-intent';

import { pressButton } from './press-button';
import { renderApp } from './render-app';
import { fakeVideo } from '../../dev/fakes/fake-video';
import { FakeTransport } from '../fakes/fake-transport';

const gameId = '00000000-0000-4000-8000-0000000000a1';

const GUESSING: GameSnapshot = {
  gameId,
  version: 5,
  origin: 'chat',
  phase: 'acting',
  phaseEndsAt: '2026-06-15T12:01:00.000Z',
  serverTime: '2026-06-15T12:00:00.000Z',
  roomName: gameId,
  partner: { id: '00000000-0000-4000-8000-0000000000a2', displayName: 'Maya', thumbnailUrl: null },
  hasJoined: true,
  hasPartnerJoined: true,
  roundNumber: 1,
  roundCount: 4,
  role: 'guesser',
  clueText: null,
  clueCategory: 'Movie',
  clueWordCount: 1,
  canSwapClue: false,
  recentGuesses: [],
  hasAdvanced: false,
  roundResults: [],
  score: 0,
  decision: null,
  conversationId: '00000000-0000-4000-8000-0000000000a3',
  abandonReason: null,
};

const LAST_RESULT: RoundResult = {
  roundNumber: 4,
  role: 'guesser',
  clueText: 'Titanic',
  outcome: 'correct',
  correctGuess: 'titanic',
  remainingSeconds: 30,
  points: 15,
};

const WAITING = { phase: 'waiting', hasJoined: false } as const;
const DECIDING = { phase: 'deciding', decision: { ownChoice: null, outcome: 'pending' } } as const;

async function renderGame(changes: Partial<GameSnapshot> = {}, video: Partial<VideoPlatform> = {}) {
  const snapshot = { ...GUESSING, ...changes };
  const transport = new FakeTransport().setReply(`GET /games/${gameId}`, snapshot);
  const { socket } = transport;
  socket.setAcknowledgement('game:heartbeat', { ok: true, version: 5, isPartnerConnected: true });
  const { cacheStorage } = renderApp(`/games/${gameId}`, { transport, video: { ...fakeVideo, ...video } });
  await screen.findByRole('button', { name: /^Safety/ });
  return {
    transport,
    socket,
    cacheStorage,
    emitSnapshot: (nextChanges: Partial<GameSnapshot>) =>
      act(() => socket.emitServerEvent('game:state', { ...snapshot, version: 6, ...nextChanges })),
  };
}

function pressControl(role: 'button' | 'switch', name: string) {
  return act(async () => void fireEvent.press(screen.getByRole(role, { name })));
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function emitAppState(state: AppStateStatus) {
  const listenerCalls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listenerCalls.forEach(([name, listener]) => name === 'change' && listener(state)));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it.each<[string, Partial<GameSnapshot>]>([
  ['Maya acts first', WAITING],
  ["Maya's turn to act", { phase: 'ready' }],
  ['Swap clue', { phase: 'ready', role: 'actor', clueText: 'Titanic', canSwapClue: true }],
  ['Turn on your camera to act', { role: 'actor', clueText: 'Titanic' }],
  ['Movie · 1 word', {}],
  ['Next: your final score', { phase: 'result', roundNumber: 4, roundResults: [LAST_RESULT] }],
  ['Unmute to say hi', { phase: 'talking', origin: 'rush' }],
  ['Keep talking', { ...DECIDING, roundResults: [LAST_RESULT] }],
  ['Not interested', { ...DECIDING, origin: 'rush' }],
  ["It's a match, chat opened", { phase: 'finished', decision: { ownChoice: 'yes', outcome: 'matched' } }],
  ["The game didn't start", { phase: 'abandoned', abandonReason: 'not_joined' }],
])('shows "%s" in its phase', async (expectedText, changes) => {
  await renderGame(changes);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not render the video tiles for a timer tick or a keystroke', async () => {
  const VideoView = jest.fn(() => null);
  await renderGame({}, { VideoView });
  await pressControl('switch', 'Camera');
  await advanceSeconds(3);
  expect(screen.getAllByRole('img', { name: /video$/ })).toHaveLength(2);
  VideoView.mockClear();

  fireEvent.changeText(screen.getByLabelText('Your guess'), 'tit');
  await advanceSeconds(5);

  expect(screen.getByRole('timer')).toHaveTextContent('52');
  expect(VideoView).not.toHaveBeenCalled();
});

it('ignores a snapshot that is older than the one shown', async () => {
  const { emitSnapshot } = await renderGame();

  emitSnapshot({ version: 4, phase: 'ready' });
  await advanceSeconds(1);

  expect(screen.getByLabelText('Your guess')).toBeOnTheScreen();
});

it('fetches a lost snapshot when a heartbeat names a newer version', async () => {
  const { transport, socket } = await renderGame();
  transport.setReply(`GET /games/${gameId}`, { ...GUESSING, version: 6, phase: 'result', roundResults: [LAST_RESULT] });
  socket.setAcknowledgement('game:heartbeat', { ok: true, version: 6, isPartnerConnected: true });

  await advanceSeconds(2);

  expect(await screen.findByText('+15 points each')).toBeOnTheScreen();
});

it('announces a result to screen readers', async () => {
  await renderGame({ phase: 'result', roundResults: [LAST_RESULT] });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Correct, with 30 seconds left. The clue was Titanic. 15 points.',
  );
});

it('returns an undelivered guess to the field', async () => {
  const { socket } = await renderGame();
  act(() => socket.disconnect());

  fireEvent.changeText(screen.getByLabelText('Your guess'), 'titanic');
  await pressControl('button', 'Submit');

  expect(await screen.findByDisplayValue('titanic')).toBeOnTheScreen();
});

describe('leaving while offline', () => {
  const LEAVE_EVENT = { name: 'game:leave', payload: { gameId } };

  async function leaveWhileOffline() {
    const game = await renderGame();
    act(() => game.socket.disconnect());
    await pressControl('button', 'Leave');
    await pressControl('button', 'Leave game');
    return game;
  }

  it('ends the game on this phone at once', async () => {
    await leaveWhileOffline();

    expect(screen.getByText('You left the game')).toBeOnTheScreen();
  });

  it('reaches the server at the reconnect, after the ending screen has closed', async () => {
    const { socket } = await leaveWhileOffline();
    await pressControl('button', 'Done');
    await screen.findByRole('tab', { name: 'Discover' });

    await act(async () => socket.connect());

    expect(socket.sentEvents).toContainEqual(LEAVE_EVENT);
  });

  it('reaches the server after a restart', async () => {
    const { cacheStorage } = await leaveWhileOffline();
    screen.unmount();
    const transport = new FakeTransport();

    renderApp('/', { transport, cacheStorage });

    await waitFor(() => expect(transport.socket.sentEvents).toContainEqual(LEAVE_EVENT));
  });

  it.each([
    ['acknowledged', { ok: true }],
    ['refused as too late', { ok: false, code: 'wrong_phase', message: 'This game has ended.' }],
  ])('is not repeated once it is %s', async (_title, acknowledgement) => {
    const { socket } = await leaveWhileOffline();
    socket.setAcknowledgement('game:leave', acknowledgement);
    await act(async () => socket.connect());

    await act(async () => socket.connect());

    expect(socket.sentEvents.filter(({ name }) => name === 'game:leave')).toEqual([LEAVE_EVENT]);
  });
});

it.each(['Keep talking', 'Leave'])('does not take a late tap on the previous screen as %s', async (label) => {
  const { socket, emitSnapshot } = await renderGame({ phase: 'result', roundNumber: 4, roundResults: [LAST_RESULT] });
  emitSnapshot(DECIDING);
  await screen.findByText('Keep talking');

  await pressControl('button', label);

  expect(socket.sentEvents.map(({ name }) => name)).not.toContain('game:submit-choice');
});

it('asks for a permission only at the tap on its toggle', async () => {
  const requestPermission = jest.fn(async () => true);
  await renderGame(WAITING, { requestPermission });

  await pressControl('switch', 'Microphone');

  expect(requestPermission.mock.calls).toEqual([['mic']]);
});

it('ignores the background during a permission request on Android only, where the dialog pauses the app', async () => {
  await renderGame(WAITING, { requestPermission: async (device) => device === 'camera' || new Promise(() => {}) });
  await pressControl('switch', 'Camera');
  await pressControl('switch', 'Microphone');

  emitAppState('background');

  expect(screen.getByRole('switch', { name: 'Camera', checked: Platform.OS === 'android' })).toBeOnTheScreen();
});

it('leaves a device off when its permission is granted in the background', async () => {
  await renderGame(WAITING, { requestPermission: async () => true });
  AppState.currentState = 'background';

  await pressControl('switch', 'Camera');

  expect(screen.getByRole('switch', { name: 'Camera' })).not.toBeChecked();
});

it.each<[string, Partial<GameSnapshot>]>([
  ['after the choice', { phase: 'deciding', decision: { ownChoice: 'yes', outcome: 'pending' } }],
  ['when the partner never joins', { phase: 'abandoned', abandonReason: 'not_joined' }],
])('returns from a date to the Rush tab %s', async (_title, changes) => {
  const { emitSnapshot } = await renderGame({ origin: 'rush' });

  emitSnapshot(changes);

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Rush' })).toBeSelected());
});

it.each([
  ['acting', null],
  ['abandoned', 'charmade://chats'],
] as const)('resolves a link that arrives in phase %s to %s', async (phase, expectedPath) => {
  await renderGame({ phase });

  expect(redirectSystemPath({ path: 'charmade://chats' })).toBe(expectedPath);
});

it('returns from a date to the unsaved form that it interrupted', async () => {
  const date: GameSnapshot = { ...GUESSING, ...WAITING, origin: 'rush' };
  const transport = new FakeTransport().setReply(`GET /games/${gameId}`, date);
  renderApp('/rush', { transport });
  await pressButton('Preferences');
  await pressButton('Decrease furthest');
  act(() => transport.socket.emitServerEvent('game:state', date));
  await pressButton('Leave');
  await pressButton('Leave game');

  await pressButton('Back to Rush');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('asks before the back button leaves the game', async () => {
    await renderGame();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Leave the game?')).toBeOnTheScreen();
  });
}
