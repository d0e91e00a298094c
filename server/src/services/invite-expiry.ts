import type { ServiceContext } from './context';
import { processDueItems } from './due-items';
import { emitInviteStates } from './invite-snapshots';
import { sendNotification } from './notifications';
import { addSystemMessage } from './system-messages';
import { toUserSummary } from './user-summaries';
import { findConversationAccess } from '../repositories/conversations';
import type { Transaction } from '../repositories/database';
import { closePendingInvite, type InviteRow, listOverdueInvites } from '../repositories/invites';
import { lockUsers } from '../repositories/users';

const MISSED_INVITE_TEXTS = {
  game: 'You missed an invite to play charades.',
  hello: 'You missed an invite to a 3-Minute Hello.',
};

async function recordMissedInvite(context: ServiceContext, db: Transaction, invite: InviteRow): Promise<void> {
  const { kind, sender, recipient, conversationId } = invite;
  if (!conversationId) return;
  const access = await findConversationAccess(db, recipient.id, conversationId);
  if (access?.state !== 'open') return;

  await addSystemMessage(context, db, conversationId, {
    type: 'missed_invite',
    inviteKind: kind,
    inviterId: sender.id,
  });
  db.afterCommit(() =>
    sendNotification(context, recipient.id, {
      category: 'invites',
      title: toUserSummary(context, recipient.id, sender).displayName,
      body: MISSED_INVITE_TEXTS[kind],
      conversationId,
    }),
  );
}

/** Expires an invite whose time has run out, unless it has closed meanwhile. Lock both users first. */
export async function expireInvite(context: ServiceContext, db: Transaction, inviteId: string): Promise<void> {
  const invite = await closePendingInvite(db, inviteId, 'expired');
  if (!invite) return;
  db.afterCommit(() => emitInviteStates(context, [invite]));
  await recordMissedInvite(context, db, invite);
}

export async function expireInvites(context: ServiceContext): Promise<void> {
  const overdueInvites = await listOverdueInvites(context.pool, context.clock.now());
  await processDueItems(context, overdueInvites, async (db, { id, userIds }) => {
    await lockUsers(db, userIds);
    await expireInvite(context, db, id);
  });
}
