import type { TestServer } from './server';

/** Returns the names of the tables in which any row holds any of `values`, as text or as bytes. */
export async function findTablesContaining(server: TestServer, values: string[]): Promise<string[]> {
  const patterns = values.flatMap((value) => [`%${value}%`, `%${Buffer.from(value).toString('hex')}%`]);
  const tables = await server.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const searches = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} AS record WHERE record::text ILIKE ANY ($1)`,
  );
  const rows = await server.queryRows<{ name: string }>(searches.join(' UNION '), [patterns]);
  return rows.map(({ name }) => name).sort();
}
