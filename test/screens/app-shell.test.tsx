import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MEMBER_ACCOUNT, renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

it('shows the four tabs to a member', async () => {
  renderApp('/profile');

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(['Discover', 'Rush', 'Chats', 'Profile']);
});

it('opens the app when Retry reaches the server', async () => {
  const transport = new FakeTransport();
  renderApp('/', { transport });
  transport.setReply('GET /me', 'Bad Gateway', 502);
  await screen.findByText("Can't connect");
  transport.setReply('GET /me', MEMBER_ACCOUNT);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

it('asks for an update when the server refuses the app version', async () => {
  const transport = new FakeTransport();
  renderApp('/', { transport });
  transport.setReply('GET /me', { code: 'update_required', message: 'Update Charmade to keep playing.' }, 426);

  expect(await screen.findByText('Time for an update')).toBeOnTheScreen();
});

it('recovers from a crash in a screen with Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function CrashingAdSlot(): null {
    if (shouldThrow) throw new Error('The ad slot failed to render');
    return null;
  }
  const transport = new FakeTransport().setReply('GET /conversations', { items: [], nextCursor: null });
  renderApp('/chats', { transport, AdSlot: CrashingAdSlot });
  await screen.findByText('Something went wrong on this screen.');
  logError.mockRestore();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  fireEvent.press(await screen.findByRole('tab', { name: 'Chats' }));
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

describe('a link', () => {
  it('to /settings/privacy opens the privacy summary for a member', async () => {
    renderApp('/settings/privacy');

    expect(await screen.findByText('We never record video')).toBeOnTheScreen();
  });

  it.each([
    ['/conversations/..%2Fme', 'Chats'],
    ['/games/12', 'Discover'],
    ['/hellos/..%2Fme', 'Discover'],
    ['/profiles', 'Discover'],
  ])('to %s, which has no valid id, opens %s', async (path, tabName) => {
    renderApp(path);

    expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
  });

  it('to an unknown path leaves the running app on its screen', async () => {
    renderApp('/settings');
    await screen.findByText('Blocked users');

    await act(async () => router.navigate('/unknown'));

    expect(await screen.findByText('Blocked users')).toBeOnTheScreen();
  });

  it.each([
    ['games', 'game_not_found', 'This game has ended', 'Go to Chats', 'Chats'],
    ['hellos', 'hello_not_found', 'This Hello has ended', 'Go to Chats', 'Chats'],
    ['matches', 'match_not_found', "This match isn't available any more.", 'Go back', 'Discover'],
  ])('to an unknown id under /%s has a way back', async (resource, code, title, buttonName, tabName) => {
    const path = `/${resource}/00000000-0000-4000-8000-000000000099`;
    renderApp(path, { transport: new FakeTransport().setReply(`GET ${path}`, { code, message: 'Not found.' }, 404) });
    await screen.findByText(title);

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
  });
});
