import type { ServiceContext } from './context';
import { lockHello } from './hello-transitions';
import { runInTransaction } from '../repositories/database';
import { listDueHellos } from '../repositories/hellos';

export async function applyHelloDeadlines(context: ServiceContext): Promise<void> {
  for (const { id, userId } of await listDueHellos(context.pool, context.clock.now())) {
    await runInTransaction(context.pool, (db) => lockHello(context, db, userId, id));
  }
}
