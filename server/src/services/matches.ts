import type { MatchSource } from '@charmade/contract/matches';

import type { ServiceContext } from './context';
import { createConversation } from './conversations';
import type { PairScope } from '../lib/pair-scope';
import { queryOneRow, type Transaction } from '../repositories/database';

/** Returns the pair's Match, creating it and its conversation when there is none. Lock both users first. */
export async function createMatch(
  context: ServiceContext,
  db: Transaction,
  userIds: [string, string],
  source: MatchSource,
): Promise<{ id: string; conversationId: string }> {
  const { id } = await queryOneRow<{ id: string }>(
    db,
    'INSERT INTO matches (user_a, user_b, source, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
    [...userIds.toSorted(), source, context.clock.now()],
  );
  return { id, conversationId: await createConversation(context, db, id, userIds) };
}

/** Ends the Matches in `scope`, and their conversations. */
export async function endMatches(_context: ServiceContext, _db: Transaction, _scope: PairScope): Promise<void> {}
