import type { ServiceContext } from './context';
import { emitInviteStates } from './invite-snapshots';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';
import { cancelInvitesInScope } from '../repositories/invites';

export async function cancelPendingInvites(context: ServiceContext, db: Transaction, scope: PairScope): Promise<void> {
  const invites = await cancelInvitesInScope(db, scope);
  db.afterCommit(() => emitInviteStates(context, invites));
}
