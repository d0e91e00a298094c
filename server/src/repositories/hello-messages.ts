import type { NewHelloMessage } from '@charmade/contract/hellos';

import { type Queryable, queryOptionalRow, queryRows, type Transaction } from './database';
import { MESSAGE_COLUMNS, type MessageRow } from './messages';

/** Lock the Hello first, so that sequences have no gaps. Returns null when the message's id is in use. */
export function insertHelloMessage(
  db: Transaction,
  senderId: string,
  message: NewHelloMessage,
  sentAt: Date,
): Promise<MessageRow | null> {
  return queryOptionalRow<MessageRow>(
    db,
    `INSERT INTO messages (id, hello_id, sender_id, kind, body, sent_at, sequence)
     VALUES ($1, $2, $3, 'text', $4, $5, (SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE hello_id = $2))
     ON CONFLICT (id) DO NOTHING
     RETURNING ${MESSAGE_COLUMNS}`,
    [message.id, message.helloId, senderId, message.body, sentAt],
  );
}

export function findSentHelloMessage(
  db: Queryable,
  senderId: string,
  message: NewHelloMessage,
): Promise<MessageRow | null> {
  return queryOptionalRow<MessageRow>(
    db,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1 AND hello_id = $2 AND sender_id = $3`,
    [message.id, message.helloId, senderId],
  );
}

/** Lists the messages before `beforeSequence`, or the latest when that is null, newest first. */
export function listHelloMessageRows(
  db: Queryable,
  helloId: string,
  beforeSequence: number | null,
  limit: number,
): Promise<MessageRow[]> {
  return queryRows<MessageRow>(
    db,
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages
     WHERE hello_id = $1 AND ($2::int IS NULL OR sequence < $2)
     ORDER BY sequence DESC
     LIMIT $3`,
    [helloId, beforeSequence, limit],
  );
}
