import type { Message } from '@charmade/contract/messages';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PendingMessage } from '@/lib/pending-messages';
import { outboxStore } from '@/stores/outbox';
import { getServerTime } from '@/stores/server-clock';

interface ConversationOutbox {
  pendingMessages: PendingMessage[];
  sendMessage(content: PendingMessage['content']): void;
  retryMessage(messageId: string): void;
  discardMessage(messageId: string): void;
}

export function usePendingMessages(conversationId: string): PendingMessage[] {
  return useStore(
    outboxStore,
    useShallow(({ messages }) => messages.filter((message) => message.conversationId === conversationId)),
  );
}

export function useOutbox(conversationId: string, storedMessages: Message[]): ConversationOutbox {
  const pendingMessages = usePendingMessages(conversationId);
  const { enqueueMessage, updateMessage, removeMessage } = outboxStore.getState();

  // A message whose acknowledgements were all lost has failed here, although the server has stored it.
  useEffect(() => {
    for (const { id, state } of pendingMessages) {
      if (state === 'failed' && storedMessages.some((message) => message.id === id)) removeMessage(id);
    }
  }, [pendingMessages, storedMessages, removeMessage]);

  return {
    pendingMessages,
    sendMessage: (content) =>
      enqueueMessage({ id: randomUUID(), conversationId, content, createdAt: getServerTime().toISOString() }),
    retryMessage: (messageId) => updateMessage(messageId, { state: 'sending' }),
    discardMessage: removeMessage,
  };
}
