import type { Conversation, ConversationDetail } from '@charmade/contract/conversations';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAppServices } from '@/hooks/use-app-services';
import { CURSOR_PAGING_OPTIONS, listPageItems } from '@/lib/pages';
import { consentToConversation, getConversation, listConversations } from '@/repositories/conversations';
import {
  CONVERSATION_REFETCH_INTERVAL_MS,
  CONVERSATION_LIST_QUERY_KEY,
  findListedConversation,
  getConversationQueryKey,
  refetchConversation,
} from '@/stores/conversation-cache';

export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
  const { api } = useAppServices();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: CONVERSATION_LIST_QUERY_KEY,
    queryFn: ({ pageParam, signal }) => listConversations(api, pageParam, signal),
    ...CURSOR_PAGING_OPTIONS,
    select: ({ pages }) => listPageItems(pages),
    refetchInterval: isFocused && CONVERSATION_REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** Starts from the Chats list's copy, so the screen opens at once, offline too. */
export function useConversation(conversationId: string): UseQueryResult<ConversationDetail> {
  const { api, queryClient } = useAppServices();
  return useQuery({
    queryKey: getConversationQueryKey(conversationId),
    queryFn: () => getConversation(api, conversationId),
    initialData: () => findListedConversation(queryClient, conversationId),
    staleTime: 0,
    refetchInterval: CONVERSATION_REFETCH_INTERVAL_MS,
  });
}

export function useConversationConsent(conversationId: string): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: () => consentToConversation(api, conversationId),
    onSuccess: () => refetchConversation(queryClient, conversationId),
  });
}
