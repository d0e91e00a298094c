import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a unique name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `charmade_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
