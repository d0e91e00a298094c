import { type City, cityPageSchema } from '@charmade/contract/cities';

import type { ApiClient } from '@/repositories/api-client';

export async function searchCities(api: ApiClient, query: string): Promise<City[]> {
  const page = await api.sendRequest('GET', '/cities', cityPageSchema, { params: { query } });
  return page.items;
}
