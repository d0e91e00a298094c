import type { Invite } from '@charmade/contract/invites';

import type { ServiceContext } from './context';
import { toUserSummary } from './user-summaries';
import type { InviteRow } from '../repositories/invites';

export function toInvite(context: ServiceContext, viewerId: string, row: InviteRow): Invite {
  const { id, kind, state, conversationId, helloId, gameId } = row;
  const isSender = row.sender.id === viewerId;
  return {
    id,
    kind,
    state,
    direction: isSender ? 'sent' : 'received',
    partner: toUserSummary(context, viewerId, isSender ? row.recipient : row.sender),
    conversationId,
    helloId,
    gameId,
    expiresAt: row.expiresAt.toISOString(),
    serverTime: context.clock.now().toISOString(),
  };
}

/** Sends each invite to its two users. Call it after the commit. */
export function emitInviteStates(context: ServiceContext, rows: InviteRow[]): void {
  for (const row of rows) {
    for (const { id: userId } of [row.sender, row.recipient]) {
      context.emitter.emitToUser(userId, 'invite:state', toInvite(context, userId, row));
    }
  }
}
