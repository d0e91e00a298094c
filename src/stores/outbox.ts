import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PendingMessage } from '@/lib/pending-messages';

interface OutboxState {
  /** In the order in which they will be sent. */
  messages: PendingMessage[];
  enqueueMessage(message: Omit<PendingMessage, 'state'>): void;
  updateMessage(messageId: string, changes: Partial<PendingMessage>): void;
  removeMessage(messageId: string): void;
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>((setState, getState) => ({
    messages: [],
    enqueueMessage(message) {
      setState({ messages: [...getState().messages, { ...message, state: 'sending' }] });
    },
    updateMessage(messageId, changes) {
      const { messages } = getState();
      setState({
        messages: messages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
      });
    },
    removeMessage(messageId) {
      setState({ messages: getState().messages.filter(({ id }) => id !== messageId) });
    },
  }));
}

/** The signed-in member's unsent messages. `startOutboxSender` saves and sends them. */
export const outboxStore = createOutboxStore();
