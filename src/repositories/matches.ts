import { type Match, matchPageSchema, matchSchema } from '@charmade/contract/matches';
import { emptyReplySchema } from '@charmade/contract/primitives';

import type { ApiClient } from '@/repositories/api-client';

export async function listUnseenMatches(api: ApiClient): Promise<Match[]> {
  const page = await api.sendRequest('GET', '/matches/unseen', matchPageSchema);
  return page.items;
}

export function getMatch(api: ApiClient, matchId: string): Promise<Match> {
  return api.sendRequest('GET', `/matches/${encodeURIComponent(matchId)}`, matchSchema);
}

export async function markMatchSeen(api: ApiClient, matchId: string): Promise<void> {
  await api.sendRequest('PUT', `/matches/${matchId}/seen`, emptyReplySchema);
}
