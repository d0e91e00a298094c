import type { City } from '@charmade/contract/cities';

import { executeStatement, queryExists, queryRows, type Queryable, type Transaction } from './database';
import type { GazetteerCity } from '../adapters/gazetteer';
import { type CitySearchTerm, toSearchArea, toSearchName } from '../lib/city-search';

/** Returns false when the version is recorded already. It waits for a concurrent transaction that is recording it. */
export async function insertCityImport(db: Transaction, gazetteerVersion: number): Promise<boolean> {
  const rowCount = await executeStatement(db, 'INSERT INTO city_imports VALUES ($1) ON CONFLICT DO NOTHING', [
    gazetteerVersion,
  ]);
  return rowCount > 0;
}

/** Stores the rows in name order, so that a prefix search reads adjacent pages. */
export async function insertCities(db: Queryable, cities: GazetteerCity[]): Promise<void> {
  const rows = cities.map(({ regionAliases = '', countryAliases = '', ...city }) => ({
    ...city,
    search_name: toSearchName(city.name),
    search_area: toSearchArea([city.region, regionAliases, city.country, countryAliases]),
  }));
  await executeStatement(
    db,
    `INSERT INTO cities (id, name, region, country, population, latitude, longitude, search_name, search_area)
     SELECT id, name, region, country, population, latitude, longitude, search_name, search_area
     FROM json_populate_recordset(NULL::cities, $1)
     ORDER BY search_name
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(rows)],
  );
}

export async function analyzeCities(db: Queryable): Promise<void> {
  await executeStatement(db, 'ANALYZE cities');
}

export function isKnownCity(db: Queryable, cityId: number): Promise<boolean> {
  return queryExists(db, 'SELECT FROM cities WHERE id = $1', [cityId]);
}

const SELECT_PREFIX_MATCHES = `
  SELECT id, name, region, country, population, search_name = name_prefix AS is_whole_name
  FROM cities
  WHERE search_name >= name_prefix AND search_name < name_prefix || U&'\\+10FFFF' AND search_area LIKE area_pattern`;

/**
 * Whole names come first, so that larger cities with a longer name never crowd out a small town.
 * The small towns are read only when the larger cities, which have their own index, are too few.
 */
export function listMatchingCities(db: Queryable, terms: CitySearchTerm[], limit: number): Promise<City[]> {
  return queryRows<City>(
    db,
    `SELECT id, name, region, country
     FROM unnest($1::text[], $2::text[]) AS terms (name_prefix, area_pattern), LATERAL (
       WITH large_cities AS (${SELECT_PREFIX_MATCHES} AND population >= 20000 ORDER BY population DESC LIMIT $3)
       TABLE large_cities
       UNION ALL (${SELECT_PREFIX_MATCHES} AND search_name = name_prefix)
       UNION ALL (${SELECT_PREFIX_MATCHES} AND (SELECT count(*) FROM large_cities) < $3
                  ORDER BY population DESC LIMIT $3)
     ) AS matching_cities
     GROUP BY id, name, region, country, population
     ORDER BY bool_or(is_whole_name) DESC, population DESC, id
     LIMIT $3`,
    [terms.map(({ namePrefix }) => namePrefix), terms.map(({ areaPattern }) => areaPattern), limit],
  );
}
