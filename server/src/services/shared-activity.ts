import type { ServiceContext } from './context';
import { announceConversationChanges } from './conversations';
import { abandonGames } from './game-abandonment';
import { closeHellos } from './hello-closure';
import { cancelPendingInvites } from './invite-cancellation';
import { endMatches } from './matches';
import { withdrawUndecidedLikes } from './private-choices';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';

/** Ends all that the users in `scope` share. A suspension, a lock and a deletion keep their Matches. */
export async function endSharedActivity(
  context: ServiceContext,
  db: Transaction,
  scope: PairScope,
  { keepsMatches }: { keepsMatches: boolean },
): Promise<void> {
  await withdrawUndecidedLikes(context, db, scope);
  await cancelPendingInvites(context, db, scope);
  await abandonGames(context, db, scope);
  await closeHellos(context, db, scope);
  if (keepsMatches) await announceConversationChanges(context, db, scope);
  else await endMatches(context, db, scope);
}
