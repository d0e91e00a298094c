import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';

/** Carries emits between server processes through LISTEN and NOTIFY. */
export function createPostgresAdapter(pool: pg.Pool, logger: FastifyBaseLogger): ReturnType<typeof createAdapter> {
  const adapterPool = {
    query: pool.query.bind(pool),
    // The adapter never releases a listening connection that has dropped, which would leak its pool slot.
    async connect(): Promise<pg.PoolClient> {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      return client;
    },
  };
  return createAdapter(adapterPool as pg.Pool, {
    errorHandler: (error) => logger.warn({ err: error }, 'socket adapter error'),
  });
}
