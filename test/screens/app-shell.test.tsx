import { fireEvent, screen } from '@testing-library/react-native';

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
