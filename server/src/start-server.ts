import type { Server } from './build-server';
import { runMigrations } from './repositories/migrations';
import { importCities } from './services/cities';
import { extendReconnectDeadlines } from './services/game-heartbeats';

/** Brings the database up to date, then listens. */
export async function startServer({ app, context }: Server): Promise<void> {
  const { databaseUrl, host, port } = context.config;
  await runMigrations(databaseUrl, context.logger);
  await importCities(context);
  await extendReconnectDeadlines(context);
  await app.listen({ host, port });
}
