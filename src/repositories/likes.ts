import {
  type LikeAllowance,
  likeAllowanceSchema,
  type LikeKind,
  type LikeReply,
  likeReplySchema,
} from '@charmade/contract/likes';
import { emptyReplySchema } from '@charmade/contract/primitives';

import type { ApiClient } from '@/repositories/api-client';

export function sendLike(api: ApiClient, userId: string, kind: LikeKind): Promise<LikeReply> {
  return api.sendRequest('PUT', `/likes/${userId}`, likeReplySchema, { data: { kind } });
}

export function getLikeAllowance(api: ApiClient): Promise<LikeAllowance> {
  return api.sendRequest('GET', '/likes/allowance', likeAllowanceSchema);
}

export async function deletePass(api: ApiClient, userId: string): Promise<void> {
  await api.sendRequest('DELETE', `/passes/${userId}`, emptyReplySchema);
}

export async function deleteAllPasses(api: ApiClient): Promise<void> {
  await api.sendRequest('DELETE', '/passes', emptyReplySchema);
}
