import type { Message, NewMessage, SystemEvent } from '@charmade/contract/messages';
import pg from 'pg';

import { executeStatement, type Queryable, queryOneRow, queryOptionalRow, queryRows } from './database';

// Violated when a copy of the message is stored, or its photo deleted, while an insert waits for its locks.
const RACED_CONSTRAINTS = ['messages_pkey', 'messages_photo_id_fkey'];

export interface MessageRow extends Omit<Message, 'photo' | 'sentAt'> {
  photoId: string | null;
  /** A string when the row was read as JSON. */
  sentAt: Date | string;
}

/** The columns of `messages` that make a `MessageRow`. */
export const MESSAGE_COLUMNS = `id, sequence, sender_id AS "senderId", kind, body, photo_id AS "photoId",
  system_event AS "systemEvent", sent_at AS "sentAt"`;

export interface InsertedMessageRow extends MessageRow {
  recipientId: string;
  senderName: string;
}

/**
 * Stores a member's message in one round trip. Returns null, and changes nothing, when the conversation
 * is not open to `senderId`, the photo is not the sender's, or the message's id is in use.
 */
export async function insertMessage(
  db: Queryable,
  senderId: string,
  message: NewMessage,
  now: Date,
): Promise<InsertedMessageRow | null> {
  const body = message.kind === 'text' ? message.body : null;
  const photoId = message.kind === 'photo' ? message.photoId : null;
  try {
    return await queryOptionalRow<InsertedMessageRow>(
      db,
      `WITH conversation AS (SELECT state, partner_id FROM lock_member_conversation($2, $3))
       INSERT INTO messages (id, conversation_id, sender_id, kind, body, photo_id, sent_at, sequence)
       SELECT $1, $2, $3, $4, $5, $6, $7, advance_conversation($2, 1, partner_id, $7)
       FROM conversation
       WHERE state = 'open'
         AND NOT EXISTS (SELECT FROM messages WHERE id = $1)
         AND ($6::uuid IS NULL OR EXISTS (SELECT FROM photos WHERE id = $6 AND owner_id = $3))
       RETURNING ${MESSAGE_COLUMNS},
                 (SELECT partner_id FROM conversation) AS "recipientId",
                 (SELECT display_name FROM profiles WHERE user_id = $3) AS "senderName"`,
      [message.id, message.conversationId, senderId, message.kind, body, photoId, now],
    );
  } catch (error) {
    if (error instanceof pg.DatabaseError && RACED_CONSTRAINTS.includes(error.constraint ?? '')) return null;
    throw error;
  }
}

/** With a `senderId`, the message is unread for the other member. Without one, it is unread for neither. */
export function insertSystemMessage(
  db: Queryable,
  conversationId: string,
  senderId: string | null,
  event: SystemEvent,
  now: Date,
): Promise<MessageRow & { memberIds: string[] }> {
  return queryOneRow(
    db,
    `WITH members AS (SELECT user_id, partner_id FROM conversation_members WHERE conversation_id = $1)
     INSERT INTO messages (conversation_id, sender_id, kind, system_event, sent_at, sequence)
     VALUES ($1, $2, 'system', $3, $4,
             advance_conversation($1, 1, (SELECT partner_id FROM members WHERE user_id = $2), $4))
     RETURNING ${MESSAGE_COLUMNS}, ARRAY(SELECT user_id FROM members) AS "memberIds"`,
    [conversationId, senderId, event, now],
  );
}

/** Appends the Hello's messages to the conversation, in order and already read. */
export async function attachHelloMessages(
  db: Queryable,
  helloId: string,
  conversationId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `WITH reservation AS MATERIALIZED (
       SELECT advance_conversation($2, count(*)::int, NULL, $3) - count(*) AS previous_sequence
       FROM messages
       WHERE hello_id = $1 AND conversation_id IS NULL
       HAVING count(*) > 0
     )
     UPDATE messages SET conversation_id = $2, sequence = previous_sequence + sequence
     FROM reservation
     WHERE hello_id = $1 AND conversation_id IS NULL`,
    [helloId, conversationId, now],
  );
}

export function findMessageRow(db: Queryable, conversationId: string, messageId: string): Promise<MessageRow | null> {
  return queryOptionalRow<MessageRow>(
    db,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1 AND conversation_id = $2`,
    [messageId, conversationId],
  );
}

/** Lists the messages before `beforeSequence`, or the latest when that is null, newest first. */
export function listMessageRows(
  db: Queryable,
  conversationId: string,
  beforeSequence: number | null,
  limit: number,
): Promise<MessageRow[]> {
  // Sequences have no gaps, so a range bounds the rows that are read, whichever plan is chosen.
  return queryRows<MessageRow>(
    db,
    `WITH page AS (SELECT least($2::int - 1, last_sequence) AS last_sequence FROM conversations WHERE id = $1)
     SELECT ${MESSAGE_COLUMNS}
     FROM messages
     WHERE conversation_id = $1
       AND sequence <= (SELECT last_sequence FROM page) AND sequence > (SELECT last_sequence - $3 FROM page)
     ORDER BY sequence DESC`,
    [conversationId, beforeSequence, limit],
  );
}

/**
 * Lists `messageId` with up to `radius` messages on each side, oldest first. Without `messageId`, it centres on
 * the last message. The result is empty when `messageId` is not in the conversation.
 */
export function listMessagesAround(
  db: Queryable,
  conversationId: string,
  messageId: string | null,
  radius: number,
): Promise<MessageRow[]> {
  return queryRows<MessageRow>(
    db,
    `WITH centre AS (
       SELECT sequence AS centre_sequence FROM messages WHERE id = $2 AND conversation_id = $1
       UNION ALL SELECT last_sequence FROM conversations WHERE id = $1 AND $2 IS NULL
     )
     SELECT ${MESSAGE_COLUMNS}
     FROM messages, centre
     WHERE conversation_id = $1 AND sequence BETWEEN centre_sequence - $3 AND centre_sequence + $3
     ORDER BY sequence`,
    [conversationId, messageId, radius],
  );
}
