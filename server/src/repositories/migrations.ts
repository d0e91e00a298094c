import { fileURLToPath } from 'node:url';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. An advisory lock serializes processes that start together. */
export async function runMigrations(
  databaseUrl: string,
  logger: Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
