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
import { listPageItems } from '@/lib/pages';
import { consentToConversation, getConversation } from '@/repositories/conversations';
import {
  CONVERSATION_REFETCH_INTERVAL_MS,
  createConversationListQuery,
  findListedConversation,
  getConversationQueryKey,
  refetchConversation,
} from '@/stores/conversation-cache';

export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
  const { api } = useAppServices();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...createConversationListQuery(api),
    select: ({ pages }) => listPageItems(pages),
    refetchInterval: isFocused && CONVERSATION_REFETCH_INTERVAL_MS,
    refetchOnMount: 'always',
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
