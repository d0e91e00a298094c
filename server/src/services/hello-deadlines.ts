import type { ServiceContext } from './context';
import { processDueItems } from './due-items';
import { lockAndAdvanceHello } from './hello-transitions';
import { listDueHellos } from '../repositories/hellos';

export async function applyHelloDeadlines(context: ServiceContext): Promise<void> {
  const dueHellos = await listDueHellos(context.pool, context.clock.now());
  await processDueItems(context, dueHellos, (db, { id, userId }) => lockAndAdvanceHello(context, db, userId, id));
}
