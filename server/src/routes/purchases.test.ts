import { secondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { createTestStore } from '../../../dev/test-store';
import { raceWithErasure } from '../../../test/locks';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const trustedStore = await createTestStore();
const untrustedStore = await createTestStore();
// The clock starts at 2026-06-15T12:00:00Z.
const server = await setUpTestServer({ config: { stores: trustedStore.config } });

async function getGoldUntil(user) {
  return (await user.sendRequest('GET', '/me')).body.goldUntil;
}

async function sendReceipt(user, purchase, signingStore = trustedStore) {
  const receipt = await signingStore.signReceipt({ userId: user.id, productId: 'gold_1_week', ...purchase });
  return user.sendRequest('POST', '/purchases', receipt);
}

async function expectRefusal(user, reply) {
  expect(reply).toMatchObject({ status: 400, body: { code: 'invalid_receipt' } });
  expect(await getGoldUntil(user)).toBeNull();
  expect(await server.queryRows('SELECT FROM purchases')).toEqual([]);
}

describe.each(['app_store', 'google_play'])('a receipt from %s', (store) => {
  it.each([
    ['gold_1_week', '2026-06-22T12:00:00.000Z'],
    ['gold_1_month', '2026-07-15T12:00:00.000Z'],
    ['gold_3_months', '2026-09-15T12:00:00.000Z'],
  ])('for %s gives Gold until %s', async (productId, expectedGoldUntil) => {
    const user = await createTestUser(server);

    await sendReceipt(user, { store, productId });

    expect(await getGoldUntil(user)).toBe(expectedGoldUntil);
  });

  it.each([
    ['adds to the Gold that remains', '2026-06-20T12:00:00Z', '2026-06-27T12:00:00.000Z'],
    ['starts now when Gold has lapsed', '2026-06-01T12:00:00Z', '2026-06-22T12:00:00.000Z'],
  ])('%s', async (_description, goldUntil, expectedGoldUntil) => {
    const user = await createTestUser(server, { goldUntil });

    const reply = await sendReceipt(user, { store });

    expect(reply.body).toEqual({ state: 'paid', goldUntil: expectedGoldUntil });
  });

  it('counts once when it is sent five times at once', async () => {
    const user = await createTestUser(server);

    await Promise.all(Array.from({ length: 5 }, () => sendReceipt(user, { store, transactionId: '1' })));

    expect(await getGoldUntil(user)).toBe('2026-06-22T12:00:00.000Z');
  });

  it('takes back only its own time when it shows a refund, however often it is sent', async () => {
    const user = await createTestUser(server, { goldUntil: '2026-06-30T12:00:00Z' });
    await sendReceipt(user, { store, transactionId: '1' });
    await sendReceipt(user, { store, transactionId: '1', isRefunded: true });

    const reply = await sendReceipt(user, { store, transactionId: '1', isRefunded: true });

    expect(reply.body).toEqual({ state: 'refunded', goldUntil: '2026-06-30T12:00:00.000Z' });
  });

  it('gives nothing after its refund has been seen', async () => {
    const user = await createTestUser(server);
    await sendReceipt(user, { store, transactionId: '1', isRefunded: true });

    const reply = await sendReceipt(user, { store, transactionId: '1' });

    expect(reply.body).toEqual({ state: 'refunded', goldUntil: null });
  });

  it('is refused when other keys signed it', async () => {
    const user = await createTestUser(server);

    await expectRefusal(user, await sendReceipt(user, { store }, untrustedStore));
  });

  it('is refused when another user bought it', async () => {
    const buyer = await createTestUser(server);
    const user = await createTestUser(server);

    await expectRefusal(user, await sendReceipt(user, { store, userId: buyer.id }));
  });
});

it.each([
  ['app_store', { bundleId: 'com.example.other' }],
  ['app_store', { environment: 'Production' }],
  ['app_store', { productId: 'coins_100' }],
  ['app_store', { appAccountToken: undefined }],
  ['google_play', { packageName: 'com.example.other' }],
  ['google_play', { purchaseState: 1 }],
  ['google_play', { obfuscatedAccountId: undefined }],
])('refuses a receipt from %s with %o', async (store, overrides) => {
  const user = await createTestUser(server);

  await expectRefusal(user, await sendReceipt(user, { store, overrides }));
});

describe('a pending purchase', () => {
  const purchase = { store: 'google_play', transactionId: '1' };

  it('gives no Gold', async () => {
    const user = await createTestUser(server);

    const reply = await sendReceipt(user, { ...purchase, overrides: { purchaseState: 4 } });

    expect(reply.body).toEqual({ state: 'pending', goldUntil: null });
  });

  it('gives Gold once it is paid', async () => {
    const user = await createTestUser(server);
    await sendReceipt(user, { ...purchase, overrides: { purchaseState: 4 } });

    const reply = await sendReceipt(user, purchase);

    expect(reply.body).toEqual({ state: 'paid', goldUntil: '2026-06-22T12:00:00.000Z' });
  });
});

it.each([
  [7 * secondsInDay - 1, '2026-06-22T12:00:00.000Z'],
  [7 * secondsInDay, null],
])("reports a week's pass after %i s as %s", async (elapsedSeconds, expectedGoldUntil) => {
  const user = await createTestUser(server);
  await sendReceipt(user, { store: 'app_store' });

  await server.advanceClock(elapsedSeconds);

  expect(await getGoldUntil(user)).toBe(expectedGoldUntil);
});

it("stores no purchase that races the account's deletion", async () => {
  const user = await createTestUser(server);

  await raceWithErasure(server, user.id, () => sendReceipt(user, { store: 'google_play' }));

  expect(await server.queryRows('SELECT FROM purchases')).toEqual([]);
});
