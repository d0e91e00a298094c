import type { City } from '@charmade/contract/cities';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { searchCities } from '@/repositories/cities';

/** Keeps the previous results on screen while the next ones load. */
export function useCitySearch(query: string): UseQueryResult<City[]> {
  const { api } = useAppServices();
  return useQuery({
    queryKey: ['cities', query],
    queryFn: () => searchCities(api, query),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
