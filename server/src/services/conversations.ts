import type { ServiceContext } from './context';
import { assertConversationOpen, assertConversationReadable } from '../lib/conversation-access';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';
import {
  type ConversationMember,
  findConversationAccess,
  insertConversation,
  listMembers,
  listMembersInScope,
  listMembersOfMatches,
  lockConversationAccess,
  replaceConsents,
  saveConsent,
} from '../repositories/conversations';
import { runInTransaction, type Transaction } from '../repositories/database';
import { attachHelloMessages } from '../repositories/messages';

function announceToMembers(context: ServiceContext, db: Transaction, members: ConversationMember[]): void {
  db.afterCommit(() => {
    for (const { userId, conversationId } of members) {
      context.emitter.emitToUser(userId, 'conversation:changed', { conversationId });
    }
  });
}

/** Returns the id of the new conversation. */
export async function createConversation(
  context: ServiceContext,
  db: Transaction,
  matchId: string,
  userIds: Pair<string>,
): Promise<string> {
  const conversationId = await insertConversation(db, matchId, userIds, context.clock.now());
  const members = userIds.map((userId) => ({ userId, conversationId }));
  announceToMembers(context, db, members);
  return conversationId;
}

/** Locks both members as `lockUsers` does, and returns the partner's id. Throws unless the conversation is open. */
export async function lockOpenConversation(db: Transaction, userId: string, conversationId: string): Promise<string> {
  const access = await lockConversationAccess(db, userId, conversationId);
  assertConversationOpen(access);
  return access.partnerId;
}

/** Tells both members that their conversation is over, for each Match that has just ended. */
export async function endConversations(context: ServiceContext, db: Transaction, matchIds: string[]): Promise<void> {
  announceToMembers(context, db, await listMembersOfMatches(db, matchIds));
}

/** Tells the members of the conversations in `scope` to read them again, after an account's status has changed. */
export async function announceConversationChanges(
  context: ServiceContext,
  db: Transaction,
  scope: PairScope,
): Promise<void> {
  announceToMembers(context, db, await listMembersInScope(db, scope));
}

/** Opens the conversation when `consentingUserIds` holds both members, and pauses it otherwise. Lock both first. */
export async function setConversationConsent(
  context: ServiceContext,
  db: Transaction,
  conversationId: string,
  consentingUserIds: string[],
): Promise<void> {
  announceToMembers(context, db, await replaceConsents(db, conversationId, consentingUserIds));
}

/** Records a yes to Keep talking. The partner hears of it only when it reopens the conversation. */
export async function consentToConversation(
  context: ServiceContext,
  userId: string,
  conversationId: string,
): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    const access = await lockConversationAccess(db, userId, conversationId);
    assertConversationReadable(access);
    if (access.state !== 'paused') return;

    await saveConsent(db, userId, conversationId);
    announceToMembers(context, db, [{ userId, conversationId }]);
    const updatedAccess = await findConversationAccess(db, userId, conversationId);
    if (updatedAccess?.state === 'open') announceToMembers(context, db, [{ userId: access.partnerId, conversationId }]);
  });
}

/** Carries a Hello's messages on in the pair's conversation. Lock both users first. */
export async function moveHelloMessages(
  context: ServiceContext,
  db: Transaction,
  helloId: string,
  conversationId: string,
): Promise<void> {
  const [, members] = await Promise.all([
    attachHelloMessages(db, helloId, conversationId, context.clock.now()),
    listMembers(db, conversationId),
  ]);
  announceToMembers(context, db, members);
}
