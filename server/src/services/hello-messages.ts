import type { NewHelloMessage } from '@charmade/contract/hellos';
import type { Message } from '@charmade/contract/messages';
import type { Page } from '@charmade/contract/pages';

import type { ServiceContext } from './context';
import { createMessagePage, decodeMessageCursor, toMessage } from './message-pages';
import { createMessageIdInUseError } from './messages';
import { assertHelloActive, assertHelloParticipant, getParticipantIndex } from '../lib/hellos';
import { findConversationAccess } from '../repositories/conversations';
import { type Queryable, runInTransaction } from '../repositories/database';
import { findSentHelloMessage, insertHelloMessage, listHelloMessageRows } from '../repositories/hello-messages';
import { findHelloRow, type HelloRow, lockHelloRow } from '../repositories/hellos';

const PAGE_SIZE = 100;

/** The messages of a closed Hello, or of a matched one whose conversation has ended, are kept only for a report. */
async function canReadMessages(db: Queryable, hello: HelloRow, userId: string): Promise<boolean> {
  if (hello.state === 'closed' || !hello.canSeePartner[getParticipantIndex(hello, userId)]) return false;
  if (hello.state !== 'matched') return true;
  const conversation = hello.conversationId ? await findConversationAccess(db, userId, hello.conversationId) : null;
  return conversation !== null && conversation.state !== 'ended';
}

export async function listHelloMessages(
  context: ServiceContext,
  userId: string,
  helloId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const hello = await findHelloRow(context.pool, helloId);
  assertHelloParticipant(hello, userId);
  const beforeSequence = decodeMessageCursor(cursor);
  const isReadable = await canReadMessages(context.pool, hello, userId);
  const rows = isReadable ? await listHelloMessageRows(context.pool, helloId, beforeSequence, PAGE_SIZE + 1) : [];
  return createMessagePage(context, userId, rows, PAGE_SIZE);
}

/** Stores and delivers a message that arrived in time. Sending the same id again returns the first copy. */
export function sendHelloMessage(
  context: ServiceContext,
  senderId: string,
  newMessage: NewHelloMessage,
  receivedAt: Date,
): Promise<Message> {
  const { helloId } = newMessage;
  return runInTransaction(context.pool, async (db) => {
    const hello = await lockHelloRow(db, helloId);
    assertHelloParticipant(hello, senderId);
    const storedCopy = await findSentHelloMessage(db, senderId, newMessage);
    if (storedCopy) return toMessage(context, senderId, storedCopy);

    assertHelloActive(hello, receivedAt);
    const row = await insertHelloMessage(db, senderId, newMessage, receivedAt);
    if (!row) throw createMessageIdInUseError();
    const message = toMessage(context, senderId, row);
    db.afterCommit(() => {
      for (const userId of hello.userIds) context.emitter.emitToUser(userId, 'hello:message', { ...message, helloId });
    });
    return message;
  });
}
