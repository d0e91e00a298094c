import type { ServiceContext } from './context';
import type { PairScope } from '../lib/pair-scope';
import { queryOneRow, type Transaction } from '../repositories/database';

/** Returns the id of the new conversation. */
export async function createConversation(
  context: ServiceContext,
  db: Transaction,
  matchId: string,
  userIds: [string, string],
): Promise<string> {
  const { id } = await queryOneRow<{ id: string }>(
    db,
    'INSERT INTO conversations (match_id) VALUES ($1) RETURNING id',
    [matchId],
  );
  await queryOneRow(
    db,
    'INSERT INTO conversation_members (conversation_id, user_id, partner_id, last_message_at) VALUES ($1, $2, $3, $4), ($1, $3, $2, $4) RETURNING 1',
    [id, ...userIds, context.clock.now()],
  );
  return id;
}

/** Ends the conversations of Matches that have just ended, and tells both members. */
export async function endConversations(
  _context: ServiceContext,
  _db: Transaction,
  _matchIds: string[],
): Promise<void> {}

/** Tells the members of the conversations in `scope` to read them again, after an account's status has changed. */
export async function announceConversationChanges(
  _context: ServiceContext,
  _db: Transaction,
  _scope: PairScope,
): Promise<void> {}

/** Opens the conversation when `consentingUserIds` holds both members, and pauses it otherwise. */
export async function setConversationConsent(
  _context: ServiceContext,
  _db: Transaction,
  _conversationId: string,
  _consentingUserIds: string[],
): Promise<void> {}
