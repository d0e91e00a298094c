import type { Match } from '@charmade/contract/matches';
import { useMutation, useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { getMatch, listUnseenMatches, markMatchSeen } from '@/repositories/matches';
import { UNSEEN_MATCHES_QUERY_KEY } from '@/stores/discovery-cache';
import { refetchQueries } from '@/stores/query-refetch';

const MARK_SEEN_MUTATION_KEY = ['mark-match-seen'];

/** The oldest mutual like whose screen has not opened, with the function that records its opening. */
export function useUnseenMatch(): { matchId: string | undefined; markSeen: (matchId: string) => void } {
  const { api, queryClient } = useAppServices();
  const { data: matches } = useQuery({
    queryKey: UNSEEN_MATCHES_QUERY_KEY,
    queryFn: () => listUnseenMatches(api),
  });
  // Kept for the whole session, so a Match opens only once even when this request fails.
  const { mutate: markSeen } = useMutation({
    mutationKey: MARK_SEEN_MUTATION_KEY,
    mutationFn: (matchId: string) => markMatchSeen(api, matchId),
    gcTime: Infinity,
  });
  const seenIds = useMutationState({
    filters: { mutationKey: MARK_SEEN_MUTATION_KEY },
    select: (mutation) => mutation.state.variables,
  });

  useOnSocketConnect(() => void refetchQueries(queryClient, UNSEEN_MATCHES_QUERY_KEY));
  useSocketEvent('match:created', (match) => {
    if (match.source !== 'swipe') return;
    queryClient.setQueryData<Match[]>(UNSEEN_MATCHES_QUERY_KEY, (unseenMatches = []) => [...unseenMatches, match]);
    void refetchQueries(queryClient, UNSEEN_MATCHES_QUERY_KEY);
  });

  return { matchId: matches?.find(({ id }) => !seenIds.includes(id))?.id, markSeen };
}

export function useMatch(matchId: string): UseQueryResult<Match> {
  const { api, queryClient } = useAppServices();
  return useQuery<Match>({
    queryKey: ['matches', matchId],
    queryFn: () => getMatch(api, matchId),
    initialData: () => queryClient.getQueryData<Match[]>(UNSEEN_MATCHES_QUERY_KEY)?.find(({ id }) => id === matchId),
    staleTime: 0,
  });
}
