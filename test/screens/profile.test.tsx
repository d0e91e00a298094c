import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressButton } from './press-button';
import { MEMBER_ACCOUNT, renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

describe('Profile setup', () => {
  const account = { ...MEMBER_ACCOUNT, profile: null, preferences: null };

  it('names everything that the first step lacks', async () => {
    renderApp('/profile-setup', { account });

    await pressButton('Continue');

    expect(await screen.findByText('Your name needs at least 2 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose woman, man or nonbinary.')).toBeOnTheScreen();
    expect(screen.getByText("Choose who you'd like to meet.")).toBeOnTheScreen();
  });

  it('does not go past the photo step without a photo', async () => {
    const transport = new FakeTransport().setReply('GET /cities', {
      items: [MEMBER_ACCOUNT.profile.city],
      nextCursor: null,
    });
    renderApp('/profile-setup', { account, transport });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Sam');
    fireEvent.press(screen.getByRole('radio', { name: 'Man' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Women' }));
    await pressButton('Continue');
    fireEvent.changeText(await screen.findByLabelText('City'), 'lee');
    await pressButton('Leeds');
    await pressButton('Continue');
    await screen.findByText('Strike a pose');

    await pressButton('Continue');

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  it('previews the card with unsaved edits', async () => {
    renderApp('/edit-profile');
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'Fluent in mime.');

    await pressButton('Preview');

    expect(await screen.findByText('Fluent in mime.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    renderApp('/edit-profile');
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'Fluent in mime.');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes the keyboard when a sheet opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    renderApp('/edit-profile');

    await pressButton('Edit photo 1');

    await screen.findByText('Photo 1');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('Preferences', () => {
  it("saves values set by a screen reader's swipe and by a stepper", async () => {
    const transport = new FakeTransport().setReply('PUT /me/preferences', MEMBER_ACCOUNT);
    renderApp('/preferences', { transport });
    const slider = await screen.findByRole('adjustable', { name: 'Youngest' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await pressButton('Decrease furthest');

    await pressButton('Save');

    await waitFor(() =>
      expect(transport.sentRequests).toContainEqual({
        route: 'PUT /me/preferences',
        body: { genders: ['woman'], ageMin: 19, ageMax: 99, maxKm: 95 },
      }),
    );
  });
});

describe('Profile tab', () => {
  it('moves a switch back when its save fails', async () => {
    renderApp('/profile');

    fireEvent.press(await screen.findByRole('switch', { name: 'Pause discovery' }));

    expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Pause discovery', checked: false })).toBeOnTheScreen();
  });
});
