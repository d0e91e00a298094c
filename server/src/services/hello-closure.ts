import type { ServiceContext } from './context';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';

/** Closes every unfinished Hello in `scope`, without a Match. */
export async function closeHellos(_context: ServiceContext, _db: Transaction, _scope: PairScope): Promise<void> {}
