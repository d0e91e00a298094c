import type { Message } from '@charmade/contract/messages';
import { focusManager, useInfiniteQuery, type UseInfiniteQueryResult, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useIsSocketConnected } from '@/hooks/use-socket';
import { CURSOR_PAGING_OPTIONS, listPageItems } from '@/lib/pages';
import { markConversationRead } from '@/repositories/conversations';
import { listMessages } from '@/repositories/messages';
import { cacheReadPosition, CONVERSATION_REFETCH_INTERVAL_MS, getMessagesQueryKey } from '@/stores/conversation-cache';

/** The loaded history, oldest first. The next page holds older messages. */
export function useMessages(conversationId: string): UseInfiniteQueryResult<Message[]> {
  const { api } = useAppServices();
  return useInfiniteQuery({
    queryKey: getMessagesQueryKey(conversationId),
    queryFn: ({ pageParam, signal }) => listMessages(api, conversationId, pageParam, signal),
    ...CURSOR_PAGING_OPTIONS,
    select: ({ pages }) => listPageItems(pages).reverse(),
    staleTime: 0,
    refetchInterval: CONVERSATION_REFETCH_INTERVAL_MS,
  });
}

/** Marks `messages` as read while the member can see them: the screen is on top and the app in the foreground. */
export function useReadPosition(conversationId: string, partnerId: string, messages: Message[]): void {
  const { api, queryClient } = useAppServices();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isConnected = useIsSocketConnected();
  const lastReceivedId = messages.findLast(({ senderId }) => senderId === partnerId)?.id;

  const { mutate: saveReadPosition } = useMutation({
    mutationFn: (sequence: number) => markConversationRead(api, conversationId, sequence),
    onSuccess: (_reply, sequence) => cacheReadPosition(queryClient, conversationId, sequence),
  });
  const markAllRead = useEffectEvent(() => saveReadPosition(messages.at(-1)?.sequence ?? 0));

  useEffect(() => {
    if (lastReceivedId && isScreenFocused && isAppActive && isConnected) markAllRead();
  }, [lastReceivedId, isScreenFocused, isAppActive, isConnected]);
}
