import { userInfo } from 'node:os';

import pg from 'pg';

const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

function getServerUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= userInfo().username;
  if (url.pathname.length <= 1) url.pathname = '/postgres';
  return url;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryServer(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const url = getServerUrl();
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}).\n` +
        'Start it, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/postgres.',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists. */
export async function createDatabase(databaseName: string): Promise<void> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount) return;
  await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
