import {
  executeStatement,
  type Queryable,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  type Transaction,
} from './database';
import { MESSAGE_COLUMNS, type MessageRow } from './messages';
import type { ConversationAccess } from '../lib/conversation-access';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';

export interface ConversationRow extends ConversationAccess {
  id: string;
  partnerName: string | null;
  partnerPhotoId: string | null;
  isConsenting: boolean;
  unreadCount: number;
  lastMessage: MessageRow | null;
  lastMessageAt: Date;
}

export interface ConversationMember {
  conversationId: string;
  userId: string;
}

const SELECT_CONVERSATIONS = `
  SELECT own.id, own.state, own.partner_id AS "partnerId", own.is_consenting AS "isConsenting",
         own.unread_count AS "unreadCount", own.last_message_at AS "lastMessageAt",
         profiles.display_name AS "partnerName", profiles.photo_ids[1] AS "partnerPhotoId",
         (SELECT to_json(message)
          FROM (SELECT ${MESSAGE_COLUMNS} FROM messages
                WHERE conversation_id = own.id AND sequence = own.last_sequence) AS message) AS "lastMessage"
  FROM member_conversations AS own
  LEFT JOIN profiles ON profiles.user_id = own.partner_id`;

/** Returns the id of the new conversation. */
export async function insertConversation(
  db: Queryable,
  matchId: string,
  userIds: Pair<string>,
  now: Date,
): Promise<string> {
  const row = await queryOneRow<{ id: string }>(
    db,
    `WITH conversation AS (INSERT INTO conversations (match_id) VALUES ($1) RETURNING id)
     INSERT INTO conversation_members (conversation_id, user_id, partner_id, last_message_at)
     SELECT conversation.id, user_id, partner_id, $4
     FROM conversation, (VALUES ($2::uuid, $3::uuid), ($3, $2)) AS members (user_id, partner_id)
     RETURNING conversation_id AS id`,
    [matchId, ...userIds, now],
  );
  return row.id;
}

/** Returns null unless `userId` is a member of the conversation. */
export function findConversationAccess(
  db: Queryable,
  userId: string,
  conversationId: string,
): Promise<ConversationAccess | null> {
  return queryOptionalRow<ConversationAccess>(
    db,
    'SELECT state, partner_id AS "partnerId" FROM member_conversations WHERE id = $1 AND user_id = $2',
    [conversationId, userId],
  );
}

/** As `findConversationAccess`, after taking the locks of `lockUsers` on both members. */
export function lockConversationAccess(
  db: Transaction,
  userId: string,
  conversationId: string,
): Promise<ConversationAccess | null> {
  return queryOptionalRow<ConversationAccess>(
    db,
    'SELECT state, partner_id AS "partnerId" FROM lock_member_conversation($1, $2)',
    [conversationId, userId],
  );
}

export function findConversationRow(
  db: Queryable,
  userId: string,
  conversationId: string,
): Promise<ConversationRow | null> {
  return queryOptionalRow<ConversationRow>(db, `${SELECT_CONVERSATIONS} WHERE own.id = $1 AND own.user_id = $2`, [
    conversationId,
    userId,
  ]);
}

/** Lists the conversations that have not ended, most recent first, starting after the sort key `after`. */
export function listConversationRows(
  db: Queryable,
  userId: string,
  after: { lastMessageAt: string; id: string } | null,
  limit: number,
): Promise<ConversationRow[]> {
  return queryRows<ConversationRow>(
    db,
    `${SELECT_CONVERSATIONS}
     WHERE own.user_id = $1 AND own.state <> 'ended'
       AND (own.last_message_at, own.id) < (coalesce($2::timestamptz, 'infinity'), coalesce($3::uuid, $1))
     ORDER BY own.last_message_at DESC, own.id DESC
     LIMIT $4`,
    [userId, after && new Date(after.lastMessageAt), after?.id, limit],
  );
}

export async function sumUnreadCounts(db: Queryable, userId: string): Promise<number> {
  const row = await queryOneRow<{ unreadCount: number }>(
    db,
    `SELECT coalesce(sum(unread_count), 0)::int AS "unreadCount"
     FROM member_conversations
     WHERE user_id = $1 AND unread_count > 0 AND state <> 'ended'`,
    [userId],
  );
  return row.unreadCount;
}

/**
 * Moves the read position forward to `sequence`, and returns whether it moved. Subtracting the newly read
 * messages keeps the count right when another arrives meanwhile. A Hello's messages were never unread.
 */
export async function updateReadPosition(
  db: Queryable,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `UPDATE conversation_members AS own
     SET last_read_sequence = least($3, conversations.last_sequence),
         unread_count = own.unread_count - (
           SELECT count(*) FROM messages
           WHERE conversation_id = $1 AND sequence > own.last_read_sequence AND sequence <= $3
             AND sender_id = own.partner_id AND hello_id IS NULL)
     FROM conversations
     WHERE own.conversation_id = $1 AND own.user_id = $2 AND conversations.id = $1
       AND own.last_read_sequence < least($3, conversations.last_sequence)`,
    [conversationId, userId, sequence],
  );
  return rowCount > 0;
}

export function replaceConsents(
  db: Queryable,
  conversationId: string,
  consentingUserIds: string[],
): Promise<ConversationMember[]> {
  return queryRows<ConversationMember>(
    db,
    `UPDATE conversation_members SET is_consenting = (user_id = ANY($2))
     WHERE conversation_id = $1
     RETURNING conversation_id AS "conversationId", user_id AS "userId"`,
    [conversationId, consentingUserIds],
  );
}

export async function saveConsent(db: Queryable, userId: string, conversationId: string): Promise<void> {
  await executeStatement(
    db,
    'UPDATE conversation_members SET is_consenting = true WHERE conversation_id = $1 AND user_id = $2',
    [conversationId, userId],
  );
}

export function listMembers(db: Queryable, conversationId: string): Promise<ConversationMember[]> {
  return queryRows<ConversationMember>(
    db,
    'SELECT conversation_id AS "conversationId", user_id AS "userId" FROM conversation_members WHERE conversation_id = $1',
    [conversationId],
  );
}

export function listMembersOfMatches(db: Queryable, matchIds: string[]): Promise<ConversationMember[]> {
  return queryRows<ConversationMember>(
    db,
    `SELECT conversation_id AS "conversationId", user_id AS "userId"
     FROM conversations
     JOIN conversation_members ON conversation_id = conversations.id
     WHERE match_id = ANY($1)`,
    [matchIds],
  );
}

/** Lists both members of each conversation in `scope` whose Match has not ended. */
export function listMembersInScope(db: Queryable, scope: PairScope): Promise<ConversationMember[]> {
  return queryRows<ConversationMember>(
    db,
    `SELECT own.conversation_id AS "conversationId", unnest(ARRAY[own.user_id, own.partner_id]) AS "userId"
     FROM conversation_members AS own
     JOIN conversations ON conversations.id = own.conversation_id
     JOIN matches ON matches.id = conversations.match_id
     WHERE own.user_id = $1 AND ($2::uuid IS NULL OR own.partner_id = $2) AND matches.ended_at IS NULL`,
    [scope.userId, scope.partnerId],
  );
}
