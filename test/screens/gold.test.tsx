import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './press-button';
import { MEMBER_ACCOUNT, renderApp } from './render-app';
import { FakeTransport } from '../fakes/fake-transport';

const RECEIPT = { store: 'app_store', signedTransaction: 'signed' };
const GOLD_UNTIL = '2099-07-15T12:00:00.000Z';

function renderPaywall(billingOverrides) {
  const transport = new FakeTransport();
  const billing = {
    listPlans: async () => [{ productId: 'gold_1_month', price: '£12.99' }],
    purchase: async () => RECEIPT,
    restore: async () => [RECEIPT],
    ...billingOverrides,
  };
  renderApp('/gold', { transport, billing });
  return transport;
}

it('says that purchases are not available without billing', async () => {
  renderApp('/gold', { billing: null });

  expect(await screen.findByText('Purchases are not available in this build.')).toBeOnTheScreen();
});

it('reports a purchase that the store refused', async () => {
  renderPaywall({ purchase: () => Promise.reject(new Error('Card declined')) });

  await pressButton('Get Gold for £12.99');

  expect(await screen.findByText("The store couldn't complete that purchase.")).toBeOnTheScreen();
});

it('sends nothing to the server for a cancelled purchase', async () => {
  const purchase = jest.fn(async () => null);
  const transport = renderPaywall({ purchase });

  await pressButton('Get Gold for £12.99');
  await waitFor(() => expect(purchase).toHaveBeenCalledWith('gold_1_month', MEMBER_ACCOUNT.id));
  await screen.findByRole('button', { name: 'Get Gold for £12.99', busy: false });

  expect(transport.sentRequests.map(({ route }) => route)).not.toContain('POST /purchases');
});

it('points to Restore when a paid receipt cannot reach the server', async () => {
  renderPaywall({});

  await pressButton('Get Gold for £12.99');

  expect(await screen.findByText("You've paid, but Gold isn't on yet. Tap Restore to finish.")).toBeOnTheScreen();
});

it('turns Gold on from a restored receipt', async () => {
  const transport = renderPaywall({});
  await screen.findByText('Steal the show');
  transport.setReply('POST /purchases', { state: 'paid', goldUntil: GOLD_UNTIL });
  transport.setReply('GET /me', { ...MEMBER_ACCOUNT, goldUntil: GOLD_UNTIL });

  await pressButton('Restore');

  expect(await screen.findByText('You have Gold')).toBeOnTheScreen();
  expect(transport.sentRequests).toContainEqual({ route: 'POST /purchases', body: RECEIPT });
});
