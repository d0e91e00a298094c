import type { TestServer } from './server';
import { waitUntil } from './wait';

/** Resolves once exactly `expectedCount` connections to the server's database wait for a lock. */
export async function waitForLockWaiters(server: TestServer, expectedCount: number): Promise<void> {
  await waitUntil(`${expectedCount} lock waiters`, async () => {
    const rows = await server.queryRows(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows.length === expectedCount;
  });
}
