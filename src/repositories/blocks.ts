import { type Block, blockPageSchema } from '@charmade/contract/blocks';
import type { Page } from '@charmade/contract/pages';
import { emptyReplySchema } from '@charmade/contract/primitives';

import type { ApiClient } from '@/repositories/api-client';

export function listBlocks(api: ApiClient, cursor: string | null): Promise<Page<Block>> {
  return api.sendRequest('GET', '/blocks', blockPageSchema, { params: { cursor } });
}

export async function blockUser(api: ApiClient, userId: string): Promise<void> {
  await api.sendRequest('PUT', `/blocks/${userId}`, emptyReplySchema);
}

export async function unblockUser(api: ApiClient, userId: string): Promise<void> {
  await api.sendRequest('DELETE', `/blocks/${userId}`, emptyReplySchema);
}

export async function unmatchPartner(api: ApiClient, conversationId: string): Promise<void> {
  await api.sendRequest('POST', `/conversations/${conversationId}/unmatch`, emptyReplySchema, { data: {} });
}
