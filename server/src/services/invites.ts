import { type Invite, INVITE_SECONDS, type InviteRequest } from '@charmade/contract/invites';
import type { Page } from '@charmade/contract/pages';
import { addSeconds, subHours, subMinutes } from 'date-fns';

import type { ServiceContext } from './context';
import { lockOpenConversation } from './conversations';
import { assertHelloRequestAllowed } from './hello-requests';
import { lockAndAdvanceHello } from './hello-transitions';
import { expireInvite } from './invite-expiry';
import { emitInviteStates, toInvite } from './invite-snapshots';
import { ApiError } from '../lib/api-error';
import { assertHelloActive, getParticipantIndex } from '../lib/hellos';
import { isInviteOverdue } from '../lib/invites';
import { getOtherIndex } from '../lib/pairs';
import { listBusyUserIds } from '../repositories/active-participants';
import { runInTransaction, type Transaction } from '../repositories/database';
import {
  countUnacceptedInvitesSince,
  findPendingInvite,
  insertInvite,
  type InviteRow,
  listInvitesSince,
  type NewInvite,
} from '../repositories/invites';
import { lockUsers } from '../repositories/users';

const MAX_UNACCEPTED_INVITES_PER_HOUR = 5;
const RECENT_INVITE_MINUTES = 5;

/** Finds the recipient that `request` addresses, and locks both users. */
async function resolveRequest(
  context: ServiceContext,
  db: Transaction,
  senderId: string,
  request: InviteRequest,
): Promise<NewInvite> {
  const defaults = { kind: request.kind, senderId, gameOrigin: null, conversationId: null, helloId: null };
  if ('userId' in request) {
    await lockUsers(db, [senderId, request.userId]);
    return { ...defaults, recipientId: request.userId };
  }
  if ('helloId' in request) {
    const hello = await lockAndAdvanceHello(context, db, senderId, request.helloId);
    assertHelloActive(hello, context.clock.now());
    const recipientId = hello.userIds[getOtherIndex(getParticipantIndex(hello, senderId))];
    return { ...defaults, recipientId, helloId: hello.id, gameOrigin: 'hello' };
  }
  const { conversationId } = request;
  const recipientId = await lockOpenConversation(db, senderId, conversationId);
  return { ...defaults, recipientId, conversationId, gameOrigin: request.kind === 'game' ? request.origin : null };
}

/** Returns the pair's pending invite, unless its time has run out, in which case it expires now. */
async function findOpenInvite(context: ServiceContext, db: Transaction, invite: NewInvite): Promise<InviteRow | null> {
  const pendingInvite = await findPendingInvite(db, [invite.senderId, invite.recipientId]);
  if (!pendingInvite || !isInviteOverdue(pendingInvite, context.clock.now())) return pendingInvite;
  await expireInvite(context, db, pendingInvite.id);
  return null;
}

/** A busy recipient is no reason to refuse, which would tell a Match that they are on a date with someone else. */
async function assertInviteAllowed(db: Transaction, invite: NewInvite, now: Date): Promise<void> {
  const { kind, senderId, recipientId, conversationId, helloId } = invite;
  if (!helloId && (await listBusyUserIds(db, [senderId])).length > 0) {
    throw new ApiError(409, 'user_busy', 'Finish your current game or Hello first.');
  }
  if (kind === 'hello' && !conversationId) return assertHelloRequestAllowed(db, senderId, recipientId, now);

  const unacceptedCount = await countUnacceptedInvitesSince(db, senderId, recipientId, subHours(now, 1));
  if (unacceptedCount >= MAX_UNACCEPTED_INVITES_PER_HOUR) {
    const message = `You can invite the same person ${MAX_UNACCEPTED_INVITES_PER_HOUR} times an hour. Try again later.`;
    throw new ApiError(429, 'invite_limit_reached', message);
  }
}

/** While the pair has a pending invite, returns that one, so a retry and two crossed invites leave exactly one. */
export async function sendInvite(context: ServiceContext, senderId: string, request: InviteRequest): Promise<Invite> {
  const row = await runInTransaction(context.pool, async (db) => {
    const newInvite = await resolveRequest(context, db, senderId, request);
    const openInvite = await findOpenInvite(context, db, newInvite);
    if (openInvite?.sender.id === senderId && openInvite.kind !== request.kind) {
      throw new ApiError(409, 'invite_pending', 'Your last invite is still waiting. Cancel it to send another.');
    }
    if (openInvite) return openInvite;

    const now = context.clock.now();
    await assertInviteAllowed(db, newInvite, now);
    const invite = await insertInvite(db, newInvite, now, addSeconds(now, INVITE_SECONDS));
    db.afterCommit(() => emitInviteStates(context, [invite]));
    return invite;
  });
  return toInvite(context, senderId, row);
}

/** Includes closed invites, so that a sender who was offline still learns the outcome. */
export async function listRecentInvites(context: ServiceContext, userId: string): Promise<Page<Invite>> {
  const rows = await listInvitesSince(context.pool, userId, subMinutes(context.clock.now(), RECENT_INVITE_MINUTES));
  return { items: rows.map((row) => toInvite(context, userId, row)), nextCursor: null };
}
