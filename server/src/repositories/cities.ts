import type { City } from '@charmade/contract/cities';

import { executeStatement, type Queryable } from './database';

export interface GazetteerCity extends City {
  population: number;
  latitude: number;
  longitude: number;
}

export async function insertCities(db: Queryable, cities: GazetteerCity[]): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO cities (id, name, region, country, population, latitude, longitude)
     SELECT id, name, region, country, population, latitude, longitude
     FROM json_populate_recordset(NULL::cities, $1)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(cities)],
  );
}
