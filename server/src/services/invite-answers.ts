import type { Invite } from '@charmade/contract/invites';

import type { ServiceContext } from './context';
import { createGame } from './game-creation';
import { createHello, replaceHelloWithGame } from './hellos';
import { emitInviteStates, toInvite } from './invite-snapshots';
import { assertConversationOpen } from '../lib/conversation-access';
import { assertInviteAnswerable, createInviteNotFoundError, isRepeatedAnswer } from '../lib/invites';
import type { Pair } from '../lib/pairs';
import { findConversationAccess } from '../repositories/conversations';
import { runInTransaction, type Transaction } from '../repositories/database';
import {
  cancelInvitesSentBy,
  closePendingInvite,
  type InviteRow,
  lockInvite,
  lockInviteUsers,
  saveInviteActivity,
} from '../repositories/invites';

async function startActivity(
  context: ServiceContext,
  db: Transaction,
  { sender, recipient, gameOrigin, conversationId, helloId }: InviteRow,
): Promise<Pick<Invite, 'gameId' | 'helloId'>> {
  const userIds: Pair<string> = [sender.id, recipient.id];
  if (conversationId) assertConversationOpen(await findConversationAccess(db, recipient.id, conversationId));
  if (!gameOrigin) return { gameId: null, helloId: await createHello(context, db, userIds, conversationId) };
  const gameId = helloId
    ? await replaceHelloWithGame(context, db, helloId, userIds)
    : await createGame(context, db, { playerIds: userIds, origin: gameOrigin, conversationId });
  return { gameId, helloId };
}

/** Starts the game or Hello, and cancels the other invites that the two have sent, which nobody can accept now. */
export function acceptInvite(context: ServiceContext, recipientId: string, inviteId: string): Promise<Invite> {
  return runInTransaction(context.pool, async (db) => {
    const [, invite] = await Promise.all([lockInviteUsers(db, inviteId, recipientId), lockInvite(db, inviteId)]);
    if (invite?.recipient.id !== recipientId) throw createInviteNotFoundError();
    const now = context.clock.now();
    if (isRepeatedAnswer(invite, 'accepted', now)) return toInvite(context, recipientId, invite);
    assertInviteAnswerable(invite, now);

    const [, cancelledInvites, activity] = await Promise.all([
      // Accepted before it starts anything, so the end of a Hello does not cancel it.
      closePendingInvite(db, inviteId, 'accepted'),
      cancelInvitesSentBy(db, [invite.sender.id, recipientId]),
      startActivity(context, db, invite),
    ]);
    const acceptedInvite = await saveInviteActivity(db, inviteId, activity);
    db.afterCommit(() => emitInviteStates(context, [acceptedInvite, ...cancelledInvites]));
    return toInvite(context, recipientId, acceptedInvite);
  });
}

/** Only the recipient can decline, and only the sender can cancel. */
export function closeInvite(
  context: ServiceContext,
  userId: string,
  inviteId: string,
  state: 'declined' | 'cancelled',
): Promise<Invite> {
  return runInTransaction(context.pool, async (db) => {
    const invite = await lockInvite(db, inviteId);
    const role = state === 'declined' ? 'recipient' : 'sender';
    if (invite?.[role].id !== userId) throw createInviteNotFoundError();
    const now = context.clock.now();
    if (isRepeatedAnswer(invite, state, now)) return toInvite(context, userId, invite);
    assertInviteAnswerable(invite, now);

    await closePendingInvite(db, inviteId, state);
    const closedInvite = { ...invite, state };
    db.afterCommit(() => emitInviteStates(context, [closedInvite]));
    return toInvite(context, userId, closedInvite);
  });
}
