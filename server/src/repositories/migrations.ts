import { fileURLToPath } from 'node:url';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies the pending migrations, all of them unless `lastMigrationNumber` is given.
 * An advisory lock serializes processes that start together.
 */
export async function runMigrations(
  databaseUrl: string,
  logger: Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>,
  lastMigrationNumber?: number,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    // With `timestamp`, `count` is compared with the number that starts a migration's file name.
    timestamp: true,
    count: lastMigrationNumber,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
