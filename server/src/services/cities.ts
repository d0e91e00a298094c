import type { City } from '@charmade/contract/cities';
import type { Page } from '@charmade/contract/pages';

import type { ServiceContext } from './context';
import { GAZETTEER_VERSION, readGazetteer } from '../adapters/gazetteer';
import { parseCityQuery } from '../lib/city-search';
import { analyzeCities, insertCities, insertCityImport, listMatchingCities } from '../repositories/cities';
import { runInTransaction } from '../repositories/database';

const IMPORT_BATCH_SIZE = 5_000;
const MAX_RESULT_COUNT = 25;

/** Imports the gazetteer once. A process that starts during the import waits for it. */
export function importCities(context: ServiceContext): Promise<void> {
  return runInTransaction(context.pool, async (db) => {
    const isFirstImport = await insertCityImport(db, GAZETTEER_VERSION);
    if (!isFirstImport) return;
    const cities = readGazetteer();
    for (let offset = 0; offset < cities.length; offset += IMPORT_BATCH_SIZE) {
      await insertCities(db, cities.slice(offset, offset + IMPORT_BATCH_SIZE));
    }
    await analyzeCities(db);
    db.afterCommit(() => context.logger.info({ cityCount: cities.length }, 'gazetteer imported'));
  });
}

export async function searchCities(context: ServiceContext, query: string): Promise<Page<City>> {
  return { items: await listMatchingCities(context.pool, parseCityQuery(query), MAX_RESULT_COUNT), nextCursor: null };
}
