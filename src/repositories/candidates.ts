import {
  type Candidate,
  candidatePageSchema,
  type DiscoverySuggestions,
  discoverySuggestionsSchema,
  type UserProfile,
  userProfileSchema,
} from '@charmade/contract/candidates';
import type { Page } from '@charmade/contract/pages';

import type { ApiClient } from '@/repositories/api-client';

export function listCandidates(api: ApiClient, cursor: string | null): Promise<Page<Candidate>> {
  return api.sendRequest('GET', '/candidates', candidatePageSchema, { params: { cursor } });
}

export function getDiscoverySuggestions(api: ApiClient): Promise<DiscoverySuggestions> {
  return api.sendRequest('GET', '/candidates/suggestions', discoverySuggestionsSchema);
}

export function getUserProfile(api: ApiClient, userId: string): Promise<UserProfile> {
  return api.sendRequest('GET', `/profiles/${encodeURIComponent(userId)}`, userProfileSchema);
}
