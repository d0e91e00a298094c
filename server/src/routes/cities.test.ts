import type { City } from '@charmade/contract/cities';
import { beforeAll, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';
import { importCities } from '../services/cities';

const server = await setUpTestServer();
let importCount = 0;

beforeAll(async () => {
  await Promise.all([importCities(server.context), importCities(server.context)]);
  await importCities(server.context);
  importCount = server.logLines.filter((line) => line.includes('gazetteer imported')).length;
});

async function searchCities(query: string): Promise<string[]> {
  const user = await createTestUser(server, { hasProfile: false });
  const reply = await user.sendRequest('GET', `/cities?${new URLSearchParams({ query })}`);
  return reply.body.items.map(({ name, region, country }: City) => `${name} | ${region} | ${country}`);
}

it('imports once for two concurrent starts and a later one', () => {
  expect(importCount).toBe(1);
});

it.each([
  ['sao paulo', 'São Paulo | São Paulo | Brazil'],
  ['  SA\u0303O-PAULO ', 'São Paulo | São Paulo | Brazil'],
  ['lodz', 'Łódź | Łódź Voivodeship | Poland'],
  ['st johns', "St. John's | Newfoundland and Labrador | Canada"],
  ['Saint John’s', "St. John's | Newfoundland and Labrador | Canada"],
  ['bury st', 'Bury St Edmunds | England | United Kingdom'],
  ['Springfield, Illinois', 'Springfield | Illinois | United States'],
  ['springfield or usa', 'Springfield | Oregon | United States'],
  ['Frankfurt, Germany', 'Frankfurt am Main | Hesse | Germany'],
  ['hebden', 'Hebden Bridge | England | United Kingdom'],
  ['paris', 'Paris | Île-de-France | France'],
  ['new york', 'New York City | New York | United States'],
  ['München', 'Munich | Bavaria | Germany'],
])('finds "%s" first as %s', async (query, expectedCity) => {
  const [firstCity] = await searchCities(query);

  expect(firstCity).toBe(expectedCity);
});

it('also reads an abbreviation as the start of a longer word', async () => {
  expect(await searchCities('st')).toContain('Stockholm | Stockholm | Sweden');
});

it('puts a small town with the whole name ahead of many large cities', async () => {
  const [firstCity] = await searchCities('bar');

  expect(firstCity).toMatch(/^Bar \|/);
});

it('returns at most 25 cities', async () => {
  expect(await searchCities('san')).toHaveLength(25);
});

it.each(['', '%', '_', '\\', '🎭', 'constructor', 'zzzz'])('finds nothing for "%s"', async (query) => {
  expect(await searchCities(query)).toEqual([]);
});
