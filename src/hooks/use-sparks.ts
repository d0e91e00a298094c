import type { Spark } from '@charmade/contract/sparks';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { type UnansweredList, useUnansweredList } from '@/hooks/use-unanswered-list';
import { CURSOR_PAGING_OPTIONS } from '@/lib/pages';
import { listSparks } from '@/repositories/sparks';
import { getSparkAnswerId } from '@/stores/answers';
import { SPARKS_QUERY_KEY } from '@/stores/discovery-cache';

export function useSparks(): UnansweredList<Spark> & { totalCount: number } {
  const { api } = useAppServices();
  const query = useInfiniteQuery({
    queryKey: SPARKS_QUERY_KEY,
    queryFn: ({ pageParam }) => listSparks(api, pageParam),
    ...CURSOR_PAGING_OPTIONS,
    meta: { isPersisted: true },
  });
  const list = useUnansweredList(query, getSparkAnswerId);
  // The first page is the oldest, so its count includes each loaded Spark that has been answered since.
  const loadedTotalCount = query.data?.pages[0]?.totalCount ?? 0;
  return { ...list, totalCount: list.hasMore ? loadedTotalCount - list.answeredItems.length : list.items.length };
}
