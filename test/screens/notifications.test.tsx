import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MEMBER_ACCOUNT, renderApp } from './render-app';
import { FakePushGateway } from '../../dev/fakes/fake-push-gateway';
import { FakeTransport } from '../fakes/fake-transport';

const SETTINGS = { matches: true, messages: false, invites: true, rush: true };
const RUSH_NOTIFICATION = { category: 'rush', title: 'Rush is open', body: 'Check in now.', conversationId: null };

async function renderSettings(settings = SETTINGS) {
  const transport = new FakeTransport().setReply('GET /me/notification-settings', settings);
  const pushGateway = new FakePushGateway();
  renderApp('/settings/notifications', { transport, pushGateway });
  await screen.findByRole('switch', { name: 'Matches' });
  const emitNotification = (notification) =>
    act(() => transport.socket.emitServerEvent('notification:created', notification));
  return { transport, pushGateway, emitNotification };
}

afterEach(() => {
  AppState.currentState = 'active';
});

describe('the Notifications screen', () => {
  it('saves a changed switch', async () => {
    const { transport } = await renderSettings();
    const expectedSettings = { ...SETTINGS, messages: true };
    transport.setReply('PUT /me/notification-settings', expectedSettings);

    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));

    expect(await screen.findByRole('switch', { name: 'Messages', checked: true })).toBeOnTheScreen();
    expect(transport.sentRequests).toContainEqual({ route: 'PUT /me/notification-settings', body: expectedSettings });
  });

  it('moves a switch back when its save fails', async () => {
    await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));

    expect(await screen.findByRole('alert', { name: "Can't connect" })).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Messages', checked: false })).toBeOnTheScreen();
  });
});

describe('a notification', () => {
  it('opens its screen from its banner', async () => {
    const { emitNotification } = await renderSettings();
    emitNotification(RUSH_NOTIFICATION);

    fireEvent.press(screen.getByRole('link', { name: 'Rush is open. Check in now.' }));

    expect(await screen.findByRole('tab', { name: 'Rush', selected: true })).toBeOnTheScreen();
  });

  it('returns to the tabs underneath, and opens no second set', async () => {
    const { emitNotification } = await renderSettings();
    emitNotification(RUSH_NOTIFICATION);

    fireEvent.press(screen.getByRole('link', { name: 'Rush is open. Check in now.' }));

    await screen.findByRole('tab', { name: 'Rush', selected: true });
    expect(screen.getAllByRole('tab', { name: 'Rush', includeHiddenElements: true })).toHaveLength(1);
  });

  it('shows no banner when its category is off', async () => {
    const { emitNotification } = await renderSettings();

    emitNotification({ ...RUSH_NOTIFICATION, category: 'messages' });

    expect(screen.queryByText('Rush is open')).toBeNull();
  });

  it('is withdrawn when its conversation ends', async () => {
    const { transport, emitNotification } = await renderSettings({ ...SETTINGS, messages: true });
    const conversationId = '00000000-0000-4000-8000-000000000010';
    emitNotification({ category: 'messages', title: 'Maya', body: 'Send me money', conversationId });
    await screen.findByText('Send me money');

    act(() => transport.socket.emitServerEvent('conversation:changed', { conversationId }));

    expect(screen.queryByText('Send me money')).toBeNull();
  });

  it('goes to the push gateway while the app is in the background', async () => {
    const { pushGateway, emitNotification } = await renderSettings();
    AppState.currentState = 'background';

    emitNotification(RUSH_NOTIFICATION);

    expect(pushGateway).toEqual({ registeredAccountIds: [MEMBER_ACCOUNT.id], sentNotifications: [RUSH_NOTIFICATION] });
  });
});
