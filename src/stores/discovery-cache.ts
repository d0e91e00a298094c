import type { Candidate } from '@charmade/contract/candidates';
import type { LikeAllowance } from '@charmade/contract/likes';
import type { Page } from '@charmade/contract/pages';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { CURSOR_PAGING_OPTIONS, listPageItems } from '@/lib/pages';
import type { ApiClient } from '@/repositories/api-client';
import { listCandidates } from '@/repositories/candidates';
import type { PagedQuery } from '@/stores/query-cache';

export const CANDIDATES_QUERY_KEY = ['candidates'];
export const CANDIDATE_LIST_QUERY_KEY = [...CANDIDATES_QUERY_KEY, 'list'];
export const SPARKS_QUERY_KEY = ['sparks'];
export const PROFILES_QUERY_KEY = ['profiles'];
export const LIKE_ALLOWANCE_QUERY_KEY = ['like-allowance'];
export const UNSEEN_MATCHES_QUERY_KEY = ['unseen-matches'];

type CandidatePages = InfiniteData<Page<Candidate>, string | null>;

export function createCandidateListQuery(api: ApiClient): PagedQuery<Candidate> {
  return {
    queryKey: CANDIDATE_LIST_QUERY_KEY,
    queryFn: ({ pageParam }) => listCandidates(api, pageParam),
    ...CURSOR_PAGING_OPTIONS,
    meta: { isPersisted: true },
  };
}

/** Drops the leading pages that `transform` leaves empty, so a refetch starts at the top and skips them. */
function updateCandidatePages(
  queryClient: QueryClient,
  transform: (candidates: Candidate[], pageIndex: number) => Candidate[],
): void {
  queryClient.setQueryData<CandidatePages>(CANDIDATE_LIST_QUERY_KEY, (data) => {
    if (!data) return data;
    const pages = data.pages.map((page, pageIndex) => ({ ...page, items: transform(page.items, pageIndex) }));
    const startIndex = pages.findIndex(({ items }, pageIndex) => items.length > 0 || pageIndex === pages.length - 1);
    return { pages: pages.slice(startIndex), pageParams: [null, ...data.pageParams.slice(startIndex + 1)] };
  });
}

export function findCachedCandidate(queryClient: QueryClient, userId: string): Candidate | undefined {
  const data = queryClient.getQueryData<CandidatePages>(CANDIDATE_LIST_QUERY_KEY);
  return listPageItems(data?.pages).find(({ id }) => id === userId);
}

export function removeCachedCandidate(queryClient: QueryClient, userId: string): void {
  updateCandidatePages(queryClient, (candidates) => candidates.filter(({ id }) => id !== userId));
}

export function prependCachedCandidate(queryClient: QueryClient, candidate: Candidate): void {
  // A fetch in flight would overwrite the change.
  void queryClient.cancelQueries({ queryKey: CANDIDATE_LIST_QUERY_KEY });
  updateCandidatePages(queryClient, (candidates, pageIndex) =>
    pageIndex === 0 ? [candidate, ...candidates] : candidates,
  );
}

export function decrementLikeAllowance(queryClient: QueryClient): void {
  queryClient.setQueryData<LikeAllowance>(LIKE_ALLOWANCE_QUERY_KEY, (allowance) =>
    allowance?.remainingCount ? { ...allowance, remainingCount: allowance.remainingCount - 1 } : undefined,
  );
}

/** Discards the cached and preloaded candidates, which were chosen for an earlier city or earlier preferences. */
export function discardCandidates(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: CANDIDATES_QUERY_KEY });
}
