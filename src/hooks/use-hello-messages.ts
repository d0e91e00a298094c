import type { NewHelloMessage } from '@charmade/contract/hellos';
import type { Message } from '@charmade/contract/messages';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { mergeHelloMessages } from '@/lib/hellos';
import type { PendingMessage } from '@/lib/pending-messages';
import { listHelloMessages, sendHelloMessage } from '@/repositories/hellos';
import { getServerTime } from '@/stores/server-clock';

// Makes up for an event that was lost while the socket stayed connected.
const POLL_INTERVAL_MS = 15_000;

interface HelloMessages {
  /** Oldest first. */
  messages: Message[];
  pendingMessages: PendingMessage[];
  loadError: Error | null;
  reload(): void;
  sendText(body: string): Promise<Message>;
}

/** A Hello is too short for an outbox, so a failed send rejects at once. */
export function useHelloMessages(helloId: string): HelloMessages {
  const { api, socket, queryClient } = useAppServices();
  const queryKey = ['hello-messages', helloId];
  const mergeWithCache = (received: Message[]): Message[] =>
    mergeHelloMessages(queryClient.getQueryData(queryKey), received);
  const cacheMessage = (message: Message): void => void queryClient.setQueryData(queryKey, mergeWithCache([message]));

  const {
    data: messages = [],
    error: loadError,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: async () => mergeWithCache(await listHelloMessages(api, helloId)),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const [pendingMessages, setPendingMessages] = useState<PendingMessage[]>([]);
  const sending = useMutation({
    mutationFn: (message: NewHelloMessage) => sendHelloMessage(socket, message),
    onMutate({ id, body }) {
      const createdAt = getServerTime().toISOString();
      setPendingMessages((pending) => [
        ...pending,
        { id, conversationId: helloId, content: { kind: 'text', body }, createdAt, state: 'sending' },
      ]);
    },
    onSuccess: cacheMessage,
    onSettled: (_message, _error, { id }) =>
      setPendingMessages((pending) => pending.filter((message) => message.id !== id)),
  });

  useSocketEvent('hello:message', (message) => {
    if (message.helloId === helloId) cacheMessage(message);
  });
  useOnSocketConnect(() => void refetch());

  function sendText(body: string): Promise<Message> {
    // A failed message may have been stored, so its retry keeps the id and cannot duplicate it.
    const isRetry = sending.isError && sending.variables.body === body;
    return sending.mutateAsync(isRetry ? sending.variables : { id: randomUUID(), helloId, body });
  }

  return { messages, pendingMessages, loadError, reload: refetch, sendText };
}
