import {
  type Conversation,
  type ConversationDetail,
  conversationDetailSchema,
  conversationPageSchema,
  unreadCountSchema,
} from '@charmade/contract/conversations';
import type { Page } from '@charmade/contract/pages';
import { emptyReplySchema } from '@charmade/contract/primitives';

import type { ApiClient } from '@/repositories/api-client';

export function listConversations(
  api: ApiClient,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<Conversation>> {
  return api.sendRequest('GET', '/conversations', conversationPageSchema, { params: { cursor }, signal });
}

export function getConversation(api: ApiClient, conversationId: string): Promise<ConversationDetail> {
  return api.sendRequest('GET', `/conversations/${conversationId}`, conversationDetailSchema);
}

export async function getUnreadCount(api: ApiClient, signal: AbortSignal): Promise<number> {
  const { unreadCount } = await api.sendRequest('GET', '/conversations/unread-count', unreadCountSchema, { signal });
  return unreadCount;
}

export async function markConversationRead(api: ApiClient, conversationId: string, sequence: number): Promise<void> {
  await api.sendRequest('PUT', `/conversations/${conversationId}/read-position`, emptyReplySchema, {
    data: { sequence },
  });
}

export async function consentToConversation(api: ApiClient, conversationId: string): Promise<void> {
  await api.sendRequest('PUT', `/conversations/${conversationId}/consent`, emptyReplySchema);
}
