import type { ServiceContext } from './context';
import { saveHello } from './hello-transitions';
import { closeHello } from '../lib/hellos';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';
import { lockUnfinishedHellos } from '../repositories/hellos';

/** Closes every unfinished Hello in `scope`, without a Match. */
export async function closeHellos(context: ServiceContext, db: Transaction, scope: PairScope): Promise<void> {
  for (const hello of await lockUnfinishedHellos(db, scope)) await saveHello(context, db, hello, closeHello(hello));
}
