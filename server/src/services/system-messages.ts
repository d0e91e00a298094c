import type { SystemEvent } from '@charmade/contract/messages';

import type { ServiceContext } from './context';
import { toMessage } from './message-pages';
import type { Transaction } from '../repositories/database';
import { insertSystemMessage } from '../repositories/messages';

/** A missed invite is unread for its recipient, and a score for neither member. Lock both users first. */
export async function addSystemMessage(
  context: ServiceContext,
  db: Transaction,
  conversationId: string,
  event: SystemEvent,
): Promise<void> {
  const senderId = event.type === 'missed_invite' ? event.inviterId : null;
  const row = await insertSystemMessage(db, conversationId, senderId, event, context.clock.now());
  db.afterCommit(() => {
    for (const userId of row.memberIds) {
      context.emitter.emitToUser(userId, 'message:created', { ...toMessage(context, userId, row), conversationId });
    }
  });
}
