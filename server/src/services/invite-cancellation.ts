import type { ServiceContext } from './context';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';

export async function cancelPendingInvites(
  _context: ServiceContext,
  _db: Transaction,
  _scope: PairScope,
): Promise<void> {}
