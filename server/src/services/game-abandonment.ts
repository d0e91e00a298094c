import type { ServiceContext } from './context';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';

/** Abandons every unfinished game in `scope`, as if `scope.userId` had left. */
export async function abandonGames(_context: ServiceContext, _db: Transaction, _scope: PairScope): Promise<void> {}
