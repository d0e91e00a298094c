import type { RushLobby, RushSession } from '@charmade/contract/rush';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './press-button';
import { renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

const OPEN_SESSION: RushSession = {
  id: '00000000-0000-4000-8000-000000000010',
  state: 'open',
  startsAt: '2026-06-15T12:00:00.000Z',
  endsAt: '2026-06-15T13:00:00.000Z',
  pairingEndsAt: '2026-06-15T12:56:30.000Z',
  dateSeconds: 180,
  checkInState: null,
};
const CHECK_IN_PATH = `/rush/sessions/${OPEN_SESSION.id}/check-in`;

function createLobby(changes: Partial<RushSession> = {}): RushLobby {
  return { sessions: [{ ...OPEN_SESSION, ...changes }], activeGameId: null, serverTime: '2026-06-15T12:10:00.000Z' };
}

function renderLobby(lobby: RushLobby): FakeTransport {
  const transport = new FakeTransport()
    .setReply('GET /rush', lobby)
    .setReply(`PUT ${CHECK_IN_PATH}`, createLobby({ checkInState: 'waiting' }))
    .setReply(`DELETE ${CHECK_IN_PATH}`, createLobby({ checkInState: 'left' }));
  renderApp('/rush', { transport });
  return transport;
}

it('offers no check-in before a session opens', async () => {
  renderLobby(createLobby({ state: 'scheduled' }));

  await screen.findByText('Next session');

  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

it('lists the later sessions', async () => {
  const lobby = createLobby();
  const laterSession: RushSession = {
    ...OPEN_SESSION,
    id: '00000000-0000-4000-8000-000000000011',
    state: 'scheduled',
    dateSeconds: 300,
  };

  renderLobby({ ...lobby, sessions: [...lobby.sessions, laterSession] });

  expect(await screen.findByText(/5.minute dates/)).toBeOnTheScreen();
});

it('shows "Finding someone…" after a check-in', async () => {
  renderLobby(createLobby());

  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

  expect(await screen.findByText('Finding someone…')).toBeOnTheScreen();
});

it('shows why a check-in was refused', async () => {
  const refusal = { code: 'rush_closed', message: 'This session is over.' };
  renderLobby(createLobby()).setReply(`PUT ${CHECK_IN_PATH}`, refusal, 409);

  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

  expect(await screen.findByText('This session is over.')).toBeOnTheScreen();
});

it('does not take a second tap on Check in as Leave the queue', async () => {
  renderLobby(createLobby());

  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

  expect(await screen.findByRole('button', { name: 'Leave the queue' })).toBeDisabled();
});

it('offers Check in again after leaving the queue', async () => {
  renderLobby(createLobby({ checkInState: 'waiting' }));

  await pressButton('Leave the queue');

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

it('returns to the queue by itself after a date', async () => {
  const { sentRequests } = renderLobby(createLobby({ checkInState: 'paired' }));

  await waitFor(() => expect(sentRequests.map(({ route }) => route)).toContain(`PUT ${CHECK_IN_PATH}`));
});

it('shows "Session over" when the session closes during the wait', async () => {
  const transport = renderLobby(createLobby({ checkInState: 'waiting' }));
  await screen.findByText('Finding someone…');
  transport.setReply('GET /rush', createLobby({ state: 'closed', checkInState: 'waiting' }));

  act(() => transport.socket.emitServerEvent('rush:changed', {}));

  expect(await screen.findByText('Session over')).toBeOnTheScreen();
});
