import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import LikeLimitSheet from '@/components/discovery/like-limit-sheet';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { setAnswer } from '@/stores/answers';
import { CANDIDATE_LIST_QUERY_KEY, PROFILES_QUERY_KEY, SPARKS_QUERY_KEY } from '@/stores/discovery-cache';
import { refetchQueries } from '@/stores/query-refetch';

/** Keeps discovery's lists current on every screen, and shows the like limit wherever a like meets it. */
export default function DiscoveryHost(): ReactNode {
  const queryClient = useQueryClient();

  useOnSocketConnect(() => {
    void refetchQueries(queryClient, SPARKS_QUERY_KEY);
    void queryClient.refetchQueries({
      queryKey: CANDIDATE_LIST_QUERY_KEY,
      predicate: ({ state }) => state.status === 'error',
    });
  });
  useSocketEvent('sparks:changed', () => void refetchQueries(queryClient, SPARKS_QUERY_KEY));
  useSocketEvent('match:created', ({ partner }) => {
    setAnswer(partner.id, { kind: 'like', isSaved: true });
    void refetchQueries(queryClient, SPARKS_QUERY_KEY);
    void refetchQueries(queryClient, PROFILES_QUERY_KEY);
  });

  return <LikeLimitSheet />;
}
