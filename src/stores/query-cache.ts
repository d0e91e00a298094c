import type { Page } from '@charmade/contract/pages';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryClient, type QueryKey, type UseInfiniteQueryOptions } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { CacheStorage } from '@/adapters/storage';

const STALE_TIME_MS = 30_000;
const PERSISTED_CACHE_MAX_AGE_MS = 24 * 60 * 60 * 1000;
// Increase this when the shape of a persisted reply changes. The old cache is then fetched again.
const CACHE_FORMAT_VERSION = '1';

export type PagedQuery<Item> = Pick<
  UseInfiniteQueryOptions<Page<Item>, Error, unknown, QueryKey, string | null>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'meta'
>;

export function createQueryClient(): QueryClient {
  // The API client already retries a slow request, and reports a missing connection as an error.
  const options = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: { ...options, staleTime: STALE_TIME_MS }, mutations: options } });
}

function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Reduces a paged list to its first page with items, so a restored list is refetched from its start. */
function keepFirstPage(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  const page = data.pages.find(({ items }) => items.length > 0) ?? data.pages.at(-1);
  return { pages: [page], pageParams: data.pageParams.slice(0, 1) };
}

/** Restores the queries marked `meta: { isPersisted: true }`, and saves them from then on. */
export async function restoreQueryCache(queryClient: QueryClient, storage: CacheStorage): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'query-cache' }),
    maxAge: PERSISTED_CACHE_MAX_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      serializeData: keepFirstPage,
    },
  });
  await restoration;
  await queryClient.invalidateQueries();
}
