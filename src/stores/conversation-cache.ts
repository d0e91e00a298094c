import type { Conversation } from '@charmade/contract/conversations';
import type { Message } from '@charmade/contract/messages';
import type { Page } from '@charmade/contract/pages';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { addMessageToHistory, addMessageToList, markReadInList, type PageUpdate } from '@/lib/conversation-pages';
import { CURSOR_PAGING_OPTIONS, listPageItems } from '@/lib/pages';
import type { ApiClient } from '@/repositories/api-client';
import { listConversations } from '@/repositories/conversations';
import type { PagedQuery } from '@/stores/query-cache';
import { refetchQueries } from '@/stores/query-refetch';

/** How often visible chat data is read again. A lost event that no later event follows leaves no gap to detect. */
export const CONVERSATION_REFETCH_INTERVAL_MS = 60_000;

export const CONVERSATIONS_QUERY_KEY = ['conversations'];
const CONVERSATION_LIST_QUERY_KEY = [...CONVERSATIONS_QUERY_KEY, 'list'];
export const UNREAD_COUNT_QUERY_KEY = [...CONVERSATIONS_QUERY_KEY, 'unread-count'];

export function createConversationListQuery(api: ApiClient): PagedQuery<Conversation> {
  return {
    queryKey: CONVERSATION_LIST_QUERY_KEY,
    queryFn: ({ pageParam, signal }) => listConversations(api, pageParam, signal),
    ...CURSOR_PAGING_OPTIONS,
    meta: { isPersisted: true },
  };
}

export function getConversationQueryKey(conversationId: string): QueryKey {
  return [...CONVERSATIONS_QUERY_KEY, 'detail', conversationId];
}

export function getMessagesQueryKey(conversationId: string): QueryKey {
  return [...getConversationQueryKey(conversationId), 'messages'];
}

function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (pages: Page<Item>[]) => PageUpdate<Item>,
): void {
  const state = queryClient.getQueryState<InfiniteData<Page<Item>>>(queryKey);
  if (!state) return;
  if (state.data) {
    const { pages, needsRefetch } = update(state.data.pages);
    queryClient.setQueryData(queryKey, { ...state.data, pages });
    if (!needsRefetch && !state.isInvalidated && state.fetchStatus === 'idle') return;
  }
  void refetchQueries(queryClient, queryKey);
}

export function findListedConversation(queryClient: QueryClient, conversationId: string): Conversation | undefined {
  const list = queryClient.getQueryData<InfiniteData<Page<Conversation>>>(CONVERSATION_LIST_QUERY_KEY);
  return listPageItems(list?.pages).find(({ id }) => id === conversationId);
}

export function cacheMessage(queryClient: QueryClient, conversationId: string, message: Message, isOwn: boolean): void {
  updatePages<Message>(queryClient, getMessagesQueryKey(conversationId), (pages) =>
    addMessageToHistory(pages, message),
  );
  updatePages<Conversation>(queryClient, CONVERSATION_LIST_QUERY_KEY, (pages) =>
    addMessageToList(pages, conversationId, message),
  );
  if (!isOwn) void refetchQueries(queryClient, UNREAD_COUNT_QUERY_KEY);
}

export function cacheReadPosition(queryClient: QueryClient, conversationId: string, sequence: number): void {
  updatePages<Conversation>(queryClient, CONVERSATION_LIST_QUERY_KEY, (pages) =>
    markReadInList(pages, conversationId, sequence),
  );
  void refetchQueries(queryClient, UNREAD_COUNT_QUERY_KEY);
}

export async function refetchConversation(queryClient: QueryClient, conversationId: string): Promise<void> {
  const queryKeys = [getConversationQueryKey(conversationId), CONVERSATION_LIST_QUERY_KEY, UNREAD_COUNT_QUERY_KEY];
  await Promise.all(queryKeys.map((queryKey) => refetchQueries(queryClient, queryKey)));
}

export function refetchAllConversations(queryClient: QueryClient): Promise<void> {
  return refetchQueries(queryClient, CONVERSATIONS_QUERY_KEY);
}
