import type { NewHelloMessage } from '@charmade/contract/hellos';
import type { Message } from '@charmade/contract/messages';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { mergeHelloMessages } from '@/lib/hellos';
import { listHelloMessages, sendHelloMessage } from '@/repositories/hellos';

// Makes up for an event that was lost while the socket stayed connected.
const POLL_INTERVAL_MS = 15_000;

/** A Hello's messages, oldest first. A Hello is too short for an outbox, so a failed send rejects at once. */
export function useHelloMessages(helloId: string): { messages: Message[]; sendText(body: string): Promise<Message> } {
  const { api, socket, queryClient } = useAppServices();
  const queryKey = ['hello-messages', helloId];
  const mergeWithCache = (received: Message[]): Message[] =>
    mergeHelloMessages(queryClient.getQueryData(queryKey), received);
  const cacheMessage = (message: Message): void => void queryClient.setQueryData(queryKey, mergeWithCache([message]));

  const { data: messages = [], refetch } = useQuery({
    queryKey,
    queryFn: async () => mergeWithCache(await listHelloMessages(api, helloId)),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const sending = useMutation({
    mutationFn: (message: NewHelloMessage) => sendHelloMessage(socket, message),
    onSuccess: cacheMessage,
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

  return { messages, sendText };
}
