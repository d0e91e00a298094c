import type { ServiceContext } from './context';
import { resolveApiError } from './errors';
import { runInTransaction, type Transaction } from '../repositories/database';

// Small, so a burst of deadlines leaves database connections for requests.
const BATCH_SIZE = 4;

/** Runs `operation` for each item in its own transaction. An item that fails is logged and holds up no other. */
export async function processDueItems<Item>(
  context: ServiceContext,
  items: Item[],
  operation: (db: Transaction, item: Item) => Promise<unknown>,
): Promise<void> {
  async function processItem(item: Item): Promise<void> {
    try {
      await runInTransaction(context.pool, (db) => operation(db, item));
    } catch (error) {
      resolveApiError(context.logger, error);
    }
  }

  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await Promise.all(items.slice(startIndex, startIndex + BATCH_SIZE).map(processItem));
  }
}
