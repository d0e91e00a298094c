import type { Candidate, DiscoverySuggestions, UserProfile } from '@charmade/contract/candidates';
import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { type UnansweredList, useUnansweredList } from '@/hooks/use-unanswered-list';
import { hasErrorCode } from '@/lib/request-error';
import { getDiscoverySuggestions, getUserProfile } from '@/repositories/candidates';
import { deleteAllPasses } from '@/repositories/likes';
import { resetAnswers, useAnswerStore } from '@/stores/answers';
import {
  CANDIDATE_LIST_QUERY_KEY,
  CANDIDATES_QUERY_KEY,
  createCandidateListQuery,
  findCachedCandidate,
  PROFILES_QUERY_KEY,
  removeCachedCandidate,
  SPARKS_QUERY_KEY,
} from '@/stores/discovery-cache';
import { refetchQueries } from '@/stores/query-refetch';
import { showErrorToast } from '@/stores/toasts';

const PRELOAD_THRESHOLD_COUNT = 20;

/** The list that Swipe and Browse share. It loads the next page well before the member reaches its end. */
export function useCandidates(): UnansweredList<Candidate> {
  const { api, queryClient } = useAppServices();
  const query = useInfiniteQuery(createCandidateListQuery(api));
  const list = useUnansweredList(query, ({ id }) => id);
  const { items, answeredItems, loadMore } = list;
  const answers = useAnswerStore((state) => state.answers);

  useEffect(() => {
    if (items.length <= PRELOAD_THRESHOLD_COUNT) loadMore();
  }, [items, loadMore]);

  // The cache outlives a restart and the answers do not, so saved answers must leave the cache.
  useEffect(() => {
    for (const { id } of answeredItems) if (answers[id]?.isSaved) removeCachedCandidate(queryClient, id);
  }, [answeredItems, answers, queryClient]);

  return list;
}

/** For an empty list. Once all answers are saved, and each time the screen returns, it refetches the list too. */
export function useDiscoverySuggestions(): DiscoverySuggestions | undefined {
  const { api, queryClient } = useAppServices();
  const isFocused = useIsFocused();
  const isSaving = useAnswerStore(({ answers }) => Object.values(answers).some((answer) => answer?.isSaved === false));
  const isEnabled = isFocused && !isSaving;

  useEffect(() => {
    if (isEnabled) void queryClient.invalidateQueries({ queryKey: CANDIDATE_LIST_QUERY_KEY }, { cancelRefetch: false });
  }, [isEnabled, queryClient]);

  return useQuery({
    queryKey: [...CANDIDATES_QUERY_KEY, 'suggestions'],
    queryFn: () => getDiscoverySuggestions(api),
    enabled: isEnabled,
    staleTime: 0,
  }).data;
}

export function useUndoAllPasses(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: () => deleteAllPasses(api),
    onSuccess() {
      resetAnswers();
      return queryClient.invalidateQueries({ queryKey: CANDIDATES_QUERY_KEY });
    },
    onError: (error) => showErrorToast(error),
  });
}

/** A candidate's profile shows at once, from the list, while the server confirms it. */
export function useUserProfile(userId: string): UseQueryResult<UserProfile> {
  const { api, queryClient } = useAppServices();
  // Read once: initial data that appears later would replace the server's refusal.
  const [candidate] = useState(() => findCachedCandidate(queryClient, userId));
  const query = useQuery<UserProfile>({
    queryKey: [...PROFILES_QUERY_KEY, userId],
    queryFn: () => getUserProfile(api, userId),
    initialData: candidate && { ...candidate, ownLikeKind: null, conversationId: null },
    staleTime: 0,
  });

  // No event reports a block, a ban or a deletion, so the card or Spark that led here is still listed.
  const isUnavailable = hasErrorCode(query.error, 'profile_not_found');
  useEffect(() => {
    if (!isUnavailable) return;
    removeCachedCandidate(queryClient, userId);
    void refetchQueries(queryClient, SPARKS_QUERY_KEY);
  }, [isUnavailable, queryClient, userId]);

  return query;
}
