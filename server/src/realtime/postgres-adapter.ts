import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';

/** Carries emits between server processes. `onRecovery` runs when it listens again after a dropped connection. */
export function createPostgresAdapter(
  pool: pg.Pool,
  logger: FastifyBaseLogger,
  onRecovery: () => void,
): ReturnType<typeof createAdapter> {
  let hasDropped = false;
  const adapterPool = {
    query: pool.query.bind(pool),
    // The adapter never releases a listening connection that has dropped, which would leak its pool slot.
    async connect(): Promise<pg.PoolClient> {
      const client = await pool.connect();
      client.once('end', () => {
        hasDropped = true;
        client.release(true);
      });
      // `drain` follows the adapter's LISTEN statement.
      if (hasDropped) client.once('drain', onRecovery);
      return client;
    },
  };
  return createAdapter(adapterPool as pg.Pool, {
    errorHandler: (error) => logger.warn({ err: error }, 'socket adapter error'),
  });
}
