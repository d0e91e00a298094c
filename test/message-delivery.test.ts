// The app's outbox and socket client against the real server, on a connection that fails at seeded points.
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { createServerTransport } from '@/adapters/server-transport';
import { createOutboxStore } from '@/stores/outbox';
import { startOutboxSender } from '@/stores/outbox-sender';

import { createAppSocket } from './app-socket';
import { MemoryStorage } from './fakes/memory-storage';
import { createMatchedPair } from './matches';
import { getUnreadCount, listAllMessages } from './messages';
import { setUpTestServer } from './server-suite';
import type { TestUser } from './users';
import { waitUntil } from './wait';

const MESSAGE_COUNT = 500;
const TIMEOUT_MS = 120_000;
const FAULTS = ['drop_before_send', 'drop_during_send', 'lost_acknowledgement', 'restart'] as const;

const server = await setUpTestServer();

/** Gives one message in eight one or two faults. A third would fail it, and later messages would then pass it. */
function generateFaults(seed: number): (typeof FAULTS)[number][][] {
  const faults = fc.array(fc.constantFrom(...FAULTS), { minLength: 1, maxLength: 2 });
  const faultsOfMessage = fc.oneof({ arbitrary: fc.constant([]), weight: 7 }, { arbitrary: faults, weight: 1 });
  return fc.sample(faultsOfMessage, { seed, numRuns: MESSAGE_COUNT }).map((sample) => [...sample]);
}

/** Sends the bodies "0" to "499" through the outbox, and resolves when it is empty. */
async function sendThroughFaults(user: TestUser, conversationId: string, seed: number) {
  const remainingFaults = generateFaults(seed);
  const injectedFaults = new Set<string>();
  const receivedIds: string[] = [];
  const transport = createServerTransport(server.url, '1.0.0');
  const socket = await createAppSocket(transport, await user.createAccessToken());
  const store = createOutboxStore();
  const dependencies = { store, socket, storage: new MemoryStorage(), uploadPhoto: () => expect.unreachable() };
  let stopSender = startOutboxSender(dependencies);
  onTestFinished(() => stopSender());

  const emitWithAck = transport.socket.emitWithAck.bind(transport.socket);
  transport.socket.emitWithAck = async (name, payload) => {
    // The rate limit follows the server's clock, which otherwise stands still.
    server.clock.advanceSeconds(0.25);
    const fault = remainingFaults[Number((payload as { body: string }).body)]?.shift();
    if (!fault) return emitWithAck(name, payload);

    injectedFaults.add(fault);
    if (fault === 'lost_acknowledgement') await emitWithAck(name, payload);
    if (fault === 'drop_during_send' || fault === 'restart') emitWithAck(name, payload).catch(() => {});
    if (fault === 'restart') {
      stopSender();
      stopSender = startOutboxSender(dependencies);
    }
    socket.reconnect();
    throw new Error(`Injected fault: ${fault}`);
  };

  socket.subscribeToEvent('message:created', ({ id, senderId }) => senderId !== user.id && receivedIds.push(id));
  socket.connect();
  for (let index = 0; index < MESSAGE_COUNT; index++) {
    const content = { kind: 'text', body: String(index) } as const;
    store
      .getState()
      .enqueueMessage({ id: randomUUID(), conversationId, content, createdAt: server.clock.now().toISOString() });
  }
  await waitUntil('the outbox to empty', () => store.getState().messages.length === 0, TIMEOUT_MS).finally(
    socket.disconnect,
  );
  return { user, receivedIds, injectedFaults };
}

it(
  'delivers 500 messages each way once and in order, through drops, lost acknowledgements and restarts',
  { timeout: TIMEOUT_MS },
  async () => {
    const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
    const expectedBodies = Array.from({ length: MESSAGE_COUNT }, (_, index) => String(index));

    const results = await Promise.all([
      sendThroughFaults(firstUser, conversationId, 1),
      sendThroughFaults(secondUser, conversationId, 2),
    ]);

    for (const { user, receivedIds, injectedFaults } of results) {
      const history = await listAllMessages(user, conversationId);
      expect(injectedFaults).toEqual(new Set(FAULTS));
      expect(history.filter(({ senderId }) => senderId !== user.id).map(({ body }) => body)).toEqual(expectedBodies);
      expect(receivedIds).toEqual([...new Set(receivedIds)]);
      expect(await getUnreadCount(user)).toBe(500);
    }
  },
);
