import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './press-button';
import { MEMBER_ACCOUNT, renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

const NEW_ACCOUNT = { ...MEMBER_ACCOUNT, dateOfBirth: null, profile: null, preferences: null };

async function requestCode(transport: FakeTransport): Promise<void> {
  renderApp('/', { account: null, transport });
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'ana@example.com');
  await pressButton('Send me a code');
}

async function enterDate(fields: { Day: string; Month: string; Year: string }): Promise<void> {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Continue');
}

function renderBlockedApp(status: string): FakeTransport {
  const transport = new FakeTransport().setReply('GET /support', { email: 'help@charmade.test' });
  renderApp('/', { transport });
  return transport.setReply('GET /me', { code: 'account_blocked', message: 'Blocked.', status }, 403);
}

describe('Welcome', () => {
  it("offers Retry when it can't connect, and keeps the address", async () => {
    const transport = new FakeTransport();
    await requestCode(transport);
    await screen.findByText("Can't connect");
    transport.setReply('POST /auth/codes', {});

    await pressButton('Retry');

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  });

  it('shows a wrong code as a form error, and empties the field', async () => {
    const transport = new FakeTransport()
      .setReply('POST /auth/codes', {})
      .setReply('POST /auth/sessions', { code: 'wrong_code', message: "That code doesn't match." }, 400);
    await requestCode(transport);

    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '004 217');

    expect(await screen.findByText("That code doesn't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('lets an address at its hourly limit enter a code that was mailed earlier', async () => {
    const refusal = { code: 'rate_limited', message: 'We can send 5 codes an hour to one address.' };
    const transport = new FakeTransport().setReply('POST /auth/codes', refusal, 429);
    await requestCode(transport);
    await pressButton('I already have a code');

    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '004217');

    await screen.findByText("Can't connect");
    expect(transport.sentRequests.at(-1)).toMatchObject({
      route: 'POST /auth/sessions',
      body: { email: 'ana@example.com', code: '004217' },
    });
  });

  it('offers a new code after a countdown', async () => {
    await requestCode(new FakeTransport().setReply('POST /auth/codes', {}));
    await screen.findByText('You can ask for a new code in 0:30');

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  });

  it.each([
    ['Community rules', 'Be kind'],
    ['Privacy', 'What others see'],
  ])('links to %s', async (label, expectedHeading) => {
    renderApp('/', { account: null });

    await pressButton(label);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the age gate', () => {
  it('names the cause of a typing error', async () => {
    renderApp('/', { account: NEW_ACCOUNT });

    await enterDate({ Day: '31', Month: '4', Year: '1996' });

    expect(await screen.findByText('April has 30 days.')).toBeOnTheScreen();
  });

  it("sends the confirmed date with the phone's time zone", async () => {
    const transport = new FakeTransport();
    renderApp('/', { account: NEW_ACCOUNT, transport });
    await enterDate({ Day: '3', Month: '7', Year: '1996' });

    await pressButton("Yes, that's right");

    await screen.findByText("Can't connect");
    expect(transport.sentRequests.at(-1)).toMatchObject({
      route: 'PUT /me/date-of-birth',
      body: { dateOfBirth: '1996-07-03', timeZone: 'America/New_York' },
    });
  });

  it('signs out, also while offline', async () => {
    renderApp('/', { account: NEW_ACCOUNT });

    await pressButton('Account options');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('the blocked screen', () => {
  it.each([
    ['underage_locked', 'Charmade is for adults'],
    ['suspended', 'Your account is suspended'],
    ['banned', 'Your account is banned'],
  ])('explains the status %s, with the support address', async (status, expectedHeading) => {
    renderBlockedApp(status);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(await screen.findByText('help@charmade.test')).toBeOnTheScreen();
  });

  it('closes within a minute of a reinstatement', async () => {
    const transport = renderBlockedApp('suspended');
    await screen.findByText('help@charmade.test');

    transport.setReply('GET /me', MEMBER_ACCOUNT);
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
  });
});

describe('Delete account in Settings', () => {
  async function deleteAccount(transport: FakeTransport): Promise<void> {
    renderApp('/settings', { transport });
    await pressButton('Delete account');
    await pressButton('Delete my account');
  }

  it('does not take a second tap on its row as the confirmation', async () => {
    renderApp('/settings');

    await pressButton('Delete account');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('returns to Welcome', async () => {
    await deleteAccount(new FakeTransport().setReply('DELETE /me', {}));

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  it('shows a failure and stays signed in', async () => {
    await deleteAccount(
      new FakeTransport().setReply('DELETE /me', { code: 'unavailable', message: 'Try later.' }, 503),
    );

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  });
});
