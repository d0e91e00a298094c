import type { TestServer } from './server';
import { waitUntil } from './wait';
import { runInTransaction, type Transaction } from '../server/src/repositories/database';
import { lockUsers } from '../server/src/repositories/users';
import { eraseAccount } from '../server/src/services/account-erasure';

/** Resolves once exactly `expectedCount` connections to the server's database wait for a lock. */
export async function waitForLockWaiters(server: TestServer, expectedCount: number): Promise<void> {
  await waitUntil(`${expectedCount} lock waiters`, async () => {
    const rows = await server.queryRows(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows.length === expectedCount;
  });
}

/** Starts `commands` while `userId` is locked, and commits `change` once all of them wait for a lock. */
export async function raceWithLock<Result>(
  server: TestServer,
  userId: string,
  commands: (() => Promise<Result>)[],
  change?: (db: Transaction) => Promise<unknown>,
): Promise<Result[]> {
  const results = await runInTransaction(server.context.pool, async (db) => {
    await lockUsers(db, [userId]);
    const pendingResults = commands.map((runCommand) => runCommand());
    await waitForLockWaiters(server, commands.length);
    await change?.(db);
    return pendingResults;
  });
  return Promise.all(results);
}

/** Runs `command` so that it passes the guard before the erasure of `userId` commits, and writes after it. */
export async function raceWithErasure(
  server: TestServer,
  userId: string,
  command: () => Promise<unknown>,
): Promise<void> {
  await raceWithLock(server, userId, [command], (db) => eraseAccount(server.context, db, userId));
}
