import { type LikeKind, type LikeReply, likeReplySchema } from '@charmade/contract/likes';
import { type SparkPage, sparkPageSchema } from '@charmade/contract/sparks';

import type { ApiClient } from '@/repositories/api-client';

export function listSparks(api: ApiClient, cursor: string | null): Promise<SparkPage> {
  return api.sendRequest('GET', '/sparks', sparkPageSchema, { params: { cursor } });
}

export function sendSparkAnswer(api: ApiClient, sparkId: string, kind: LikeKind): Promise<LikeReply> {
  return api.sendRequest('PUT', `/sparks/${sparkId}`, likeReplySchema, { data: { kind } });
}
