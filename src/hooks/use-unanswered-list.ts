import type { Page } from '@charmade/contract/pages';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { listPageItems } from '@/lib/pages';
import { useAnswerStore } from '@/stores/answers';

export interface UnansweredList<Item> {
  items: Item[];
  /** The loaded items that `items` omits. */
  answeredItems: Item[];
  /** True while the server may have items that are not loaded. */
  hasMore: boolean;
  error: Error | null;
  loadMore(): void;
  refresh(): Promise<{ error: Error | null }>;
}

/** Flattens a paged query, without the items that the member has liked or passed. */
export function useUnansweredList<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
  getAnswerId: (item: Item) => string,
): UnansweredList<Item> {
  const { data, error, isSuccess, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const answers = useAnswerStore((state) => state.answers);
  // A user whose position changes between two requests can be on both pages.
  const itemsById = new Map(listPageItems(data?.pages).map((item) => [getAnswerId(item), item]));
  const loadedItems = [...itemsById.values()];

  return {
    items: loadedItems.filter((item) => !answers[getAnswerId(item)]),
    answeredItems: loadedItems.filter((item) => answers[getAnswerId(item)]),
    hasMore: !isSuccess || hasNextPage,
    error: isFetching ? null : error,
    loadMore() {
      if (isSuccess && hasNextPage && !isFetching) void fetchNextPage();
    },
    refresh: () => refetch(),
  };
}
