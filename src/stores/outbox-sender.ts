import { MAX_MESSAGES_PER_SECOND } from '@charmade/contract/messages';

import type { LocalPhoto } from '@/adapters/photo-library';
import type { KeyValueStorage } from '@/adapters/storage';
import { type PendingMessage, pendingMessageSchema } from '@/lib/pending-messages';
import { getErrorMessage, hasErrorCode, isTransientError } from '@/lib/request-error';
import { sendMessage } from '@/repositories/messages';
import type { SocketClient } from '@/repositories/socket-client';
import type { OutboxStore } from '@/stores/outbox';

const OUTBOX_KEY = 'outbox';
const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 8_000;
const RATE_LIMIT_DELAY_MS = 1_000 / MAX_MESSAGES_PER_SECOND;

async function readSavedMessages(storage: KeyValueStorage): Promise<PendingMessage[]> {
  return pendingMessageSchema.array().parse(JSON.parse((await storage.getItem(OUTBOX_KEY)) ?? '[]'));
}

/**
 * Restores the saved outbox, then saves each change and sends one message at a time, in order.
 * Returns the function that stops it and empties the store. The saved copy stays for the next start.
 */
export function startOutboxSender({
  store,
  storage,
  socket,
  uploadPhoto,
}: {
  store: OutboxStore;
  storage: KeyValueStorage;
  socket: SocketClient;
  uploadPhoto: (photo: LocalPhoto) => Promise<{ id: string }>;
}): () => void {
  const { updateMessage, removeMessage } = store.getState();
  let status: 'restoring' | 'running' | 'stopped' = 'restoring';
  let isSending = false;
  let endDelay: (() => void) | undefined;

  /** Resolves after `delayMs`, or as soon as the socket connects or the sender stops. */
  function waitForRetry(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, delayMs);
      endDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function sendOnce(messageId: string): Promise<void> {
    const message = store.getState().messages.find(({ id }) => id === messageId);
    if (!message) return;
    const { id, conversationId, content } = message;
    if (content.kind === 'text') return sendMessage(socket, { id, conversationId, ...content });

    const photoId = content.photoId ?? (await uploadPhoto(content.localPhoto)).id;
    if (status === 'stopped') return;
    updateMessage(id, { content: { ...content, photoId } });
    await sendMessage(socket, { id, conversationId, kind: 'photo', photoId });
  }

  /** Resolves with the error that made the message fail, or with null. */
  async function sendWithRetries(messageId: string): Promise<unknown> {
    let failureCount = 0;
    while (status === 'running') {
      try {
        await sendOnce(messageId);
        break;
      } catch (error) {
        const isRateLimited = hasErrorCode(error, 'rate_limited');
        const isTransient = isTransientError(error);
        if (isTransient) failureCount += 1;
        if (failureCount === MAX_FAILURE_COUNT || !(isTransient || isRateLimited)) return error;
        await waitForRetry(isRateLimited ? RATE_LIMIT_DELAY_MS : RETRY_DELAY_MS);
      }
    }
    return null;
  }

  async function sendNextMessage(): Promise<void> {
    const message = store.getState().messages.find(({ state }) => state === 'sending');
    if (!message || isSending) return;
    isSending = true;
    const error = await sendWithRetries(message.id);
    isSending = false;
    if (status === 'stopped') return;
    if (!error) return removeMessage(message.id);
    // The server deletes an upload that stays unused, so Retry uploads the photo again.
    const content = message.content.kind === 'photo' ? { ...message.content, photoId: undefined } : message.content;
    updateMessage(message.id, { state: 'failed', errorMessage: getErrorMessage(error), content });
  }

  const unsubscribeFromStore = store.subscribe(({ messages }) => {
    if (status !== 'running') return;
    // A full disk must not stop the messages from being sent.
    storage.setItem(OUTBOX_KEY, JSON.stringify(messages)).catch(() => {});
    void sendNextMessage();
  });
  const unsubscribeFromSocket = socket.subscribeToConnect(() => endDelay?.());

  void readSavedMessages(storage)
    .catch(() => [])
    .then((savedMessages) => {
      if (status === 'stopped') return;
      status = 'running';
      store.setState(({ messages }) => ({ messages: [...savedMessages, ...messages] }));
    });

  return () => {
    status = 'stopped';
    unsubscribeFromStore();
    unsubscribeFromSocket();
    endDelay?.();
    store.setState({ messages: [] });
  };
}
