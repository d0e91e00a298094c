import type { Pool } from 'pg';
import { onTestFinished } from 'vitest';

import { createTestDatabase } from './database';
import { startTestServer, type TestServer } from './server';
import { createPool } from '../server/src/repositories/database';
import { runMigrations } from '../server/src/repositories/migrations';

const SILENT_LOGGER = { info: () => {}, warn: () => {}, error: () => {} };

interface OutdatedDatabase {
  /** For inserting rows in the earlier format. */
  pool: Pool;
  /** Starts a server on the database, which applies the remaining migrations. */
  startUpgradedServer(): Promise<TestServer>;
}

/**
 * Creates a database with the migrations up to `lastMigrationName`, such as `0014_notification_settings`.
 * Call it inside a test: the database and its server are removed when that test ends.
 */
export async function createOutdatedDatabase(lastMigrationName: string): Promise<OutdatedDatabase> {
  const database = await createTestDatabase();
  const pool = createPool(database.url, 1, SILENT_LOGGER);
  // Vitest runs these callbacks in reverse order of registration.
  onTestFinished(() => database.drop());
  onTestFinished(() => pool.end());
  await runMigrations(database.url, SILENT_LOGGER, Number.parseInt(lastMigrationName, 10));

  return {
    pool,
    async startUpgradedServer() {
      const server = await startTestServer({ config: { databaseUrl: database.url } });
      onTestFinished(() => server.stop());
      return server;
    },
  };
}
