import { expect, it } from 'vitest';

import { executeStatement, runInTransaction } from './database';
import { setUpTestServer } from '../../../test/server-suite';

const INSERT_USER = 'INSERT INTO users (created_at) VALUES (now())';

const server = await setUpTestServer();

it('reports the first of the statements that fail together', async () => {
  const transaction = runInTransaction(server.context.pool, (db) =>
    Promise.all([executeStatement(db, 'SELECT 1 / $1', [0]), executeStatement(db, INSERT_USER)]),
  );

  await expect(transaction).rejects.toThrow('division by zero');
});

it('stores nothing of a branch that goes on after another has failed', async () => {
  let branch;

  await runInTransaction(server.context.pool, (db) => {
    branch = executeStatement(db, INSERT_USER).then(() => executeStatement(db, INSERT_USER));
    return Promise.all([branch, Promise.reject(new Error('refused'))]);
  }).catch(() => Promise.allSettled([branch]));

  expect(await server.queryRows('SELECT FROM users')).toEqual([]);
});
