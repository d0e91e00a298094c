import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { createConnectionError } from '@/lib/request-error';
import { createOutboxStore } from '@/stores/outbox';
import { startOutboxSender } from '@/stores/outbox-sender';

import { createAppSocket } from '../../test/app-socket';
import { FakeTransport } from '../../test/fakes/fake-transport';
import { MemoryStorage } from '../../test/fakes/memory-storage';

const MESSAGE_FIELDS = { conversationId: 'conversation', createdAt: '2026-06-15T12:00:00.000Z' };
const PHOTO_CONTENT = { kind: 'photo', localPhoto: { uri: 'file:///photo.jpg', width: 30, height: 40 } } as const;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts an outbox that is offline until `socket.connect()`. Each text's id is its body. */
async function startOutbox(storage = new MemoryStorage()) {
  const transport = new FakeTransport();
  const store = createOutboxStore();
  const uploadPhoto = vi.fn(async () => ({ id: 'uploaded-photo' }));
  const stop = startOutboxSender({ store, storage, socket: await createAppSocket(transport, 'token'), uploadPhoto });
  onTestFinished(stop);
  return {
    socket: transport.socket,
    store,
    uploadPhoto,
    stop,
    enqueueTexts(...bodies: string[]) {
      for (const body of bodies)
        store.getState().enqueueMessage({ ...MESSAGE_FIELDS, id: body, content: { kind: 'text', body } });
    },
    enqueuePhoto: () => store.getState().enqueueMessage({ ...MESSAGE_FIELDS, id: 'photo', content: PHOTO_CONTENT }),
    listStates: () => store.getState().messages.map(({ state }) => state),
    listSentIds: () => transport.socket.sentEvents.map(({ payload }) => (payload as { id: string }).id),
  };
}

it.each([
  { failureCount: 2, elapsedMs: 15_999, expectedState: 'sending' },
  { failureCount: 3, elapsedMs: 16_000, expectedState: 'failed' },
])('an offline message is $expectedState after $failureCount failures', async ({ elapsedMs, expectedState }) => {
  const outbox = await startOutbox();

  outbox.enqueueTexts('first');
  await vi.advanceTimersByTimeAsync(elapsedMs);

  expect(outbox.listStates()).toEqual([expectedState]);
});

it('sends in order as soon as the socket connects', async () => {
  const outbox = await startOutbox();
  outbox.enqueueTexts('first', 'second');
  await vi.advanceTimersByTimeAsync(1_000);

  outbox.socket.connect();
  await vi.advanceTimersByTimeAsync(0);

  expect(outbox.listSentIds()).toEqual(['first', 'second']);
  expect(outbox.listStates()).toEqual([]);
});

it('sends the messages after a failed one', async () => {
  const outbox = await startOutbox();
  outbox.enqueueTexts('first', 'second');
  await vi.advanceTimersByTimeAsync(17_000);

  outbox.socket.connect();
  await vi.advanceTimersByTimeAsync(0);

  expect(outbox.listSentIds()).toEqual(['second']);
  expect(outbox.listStates()).toEqual(['failed']);
});

it('sends saved messages first at the next start', async () => {
  const storage = new MemoryStorage();
  const closedOutbox = await startOutbox(storage);
  closedOutbox.enqueueTexts('first', 'second');
  await vi.advanceTimersByTimeAsync(0);
  closedOutbox.stop();

  const outbox = await startOutbox(storage);
  outbox.enqueueTexts('third');
  outbox.socket.connect();
  await vi.runAllTimersAsync();

  expect(outbox.listSentIds()).toEqual(['first', 'second', 'third']);
});

it('holds nothing of the member once it has stopped', async () => {
  const storage = new MemoryStorage();
  const outbox = await startOutbox(storage);
  outbox.enqueueTexts('first');
  await vi.advanceTimersByTimeAsync(0);

  outbox.stop();
  await storage.clear();
  outbox.socket.connect();
  await vi.runAllTimersAsync();

  expect([outbox.listStates(), outbox.listSentIds(), [...storage.values]]).toEqual([[], [], []]);
});

it('starts empty when the saved outbox is unreadable', async () => {
  const storage = new MemoryStorage();
  await storage.setItem('outbox', '[{"id":');
  const outbox = await startOutbox(storage);

  outbox.socket.connect();
  outbox.enqueueTexts('first');
  await vi.runAllTimersAsync();

  expect(outbox.listSentIds()).toEqual(['first']);
});

it("fails a refused message at once, with the server's reason", async () => {
  const outbox = await startOutbox();
  outbox.socket.setAcknowledgement('message:send', { ok: false, code: 'conversation_paused', message: 'Paused.' });
  outbox.socket.connect();

  outbox.enqueueTexts('first');
  await vi.advanceTimersByTimeAsync(0);

  expect(outbox.store.getState().messages).toMatchObject([{ state: 'failed', errorMessage: 'Paused.' }]);
});

it('does not count the rate limit as a failure', async () => {
  const outbox = await startOutbox();
  outbox.socket.setAcknowledgement('message:send', { ok: false, code: 'rate_limited', message: 'Too fast.' });
  outbox.socket.connect();

  outbox.enqueueTexts('first');
  await vi.advanceTimersByTimeAsync(900);

  expect(outbox.listSentIds()).toHaveLength(5);
  expect(outbox.listStates()).toEqual(['sending']);
});

it('keeps a text behind a photo whose upload is retried', async () => {
  const outbox = await startOutbox();
  outbox.uploadPhoto.mockRejectedValueOnce(createConnectionError());
  outbox.socket.connect();

  outbox.enqueuePhoto();
  outbox.enqueueTexts('caption');
  await vi.runAllTimersAsync();

  expect(outbox.listSentIds()).toEqual(['photo', 'caption']);
});

it('uploads a photo once when only its message is retried', async () => {
  const outbox = await startOutbox();
  outbox.enqueuePhoto();
  await vi.advanceTimersByTimeAsync(0);

  outbox.socket.connect();
  await vi.runAllTimersAsync();

  expect(outbox.uploadPhoto).toHaveBeenCalledOnce();
  expect(outbox.socket.sentEvents).toMatchObject([{ payload: { kind: 'photo', photoId: 'uploaded-photo' } }]);
});
