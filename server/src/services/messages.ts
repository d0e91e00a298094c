import type { Message, NewMessage } from '@charmade/contract/messages';
import type { Page } from '@charmade/contract/pages';

import type { ServiceContext } from './context';
import { createMessagePage, decodeMessageCursor, toMessage } from './message-pages';
import { sendNotification } from './notifications';
import { claimPhotos } from './photos';
import { ApiError } from '../lib/api-error';
import { assertConversationOpen, assertConversationReadable } from '../lib/conversation-access';
import { findConversationAccess } from '../repositories/conversations';
import { runInTransaction } from '../repositories/database';
import {
  findMessageRow,
  type InsertedMessageRow,
  insertMessage,
  listMessageRows,
  type MessageRow,
} from '../repositories/messages';

const PAGE_SIZE = 30;

export function createMessageIdInUseError(): ApiError {
  return new ApiError(409, 'message_id_in_use', "That message couldn't be sent. Please write it again.");
}

export async function listMessages(
  context: ServiceContext,
  userId: string,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  assertConversationReadable(await findConversationAccess(context.pool, userId, conversationId));
  const rows = await listMessageRows(context.pool, conversationId, decodeMessageCursor(cursor), PAGE_SIZE + 1);
  return createMessagePage(context, userId, rows, PAGE_SIZE);
}

function storeMessage(
  context: ServiceContext,
  senderId: string,
  message: NewMessage,
): Promise<InsertedMessageRow | null> {
  const now = context.clock.now();
  if (message.kind === 'text') return insertMessage(context.pool, senderId, message, now);
  return runInTransaction(context.pool, async (db) => {
    const insertedRow = await insertMessage(db, senderId, message, now);
    if (insertedRow) await claimPhotos(db, senderId, [message.photoId]);
    return insertedRow;
  });
}

/** For a message that was not inserted: returns its first copy when it is a retry, and throws the refusal otherwise. */
async function getStoredCopy(context: ServiceContext, senderId: string, message: NewMessage): Promise<MessageRow> {
  const access = await findConversationAccess(context.pool, senderId, message.conversationId);
  assertConversationReadable(access);
  const storedCopy = await findMessageRow(context.pool, message.conversationId, message.id);
  if (storedCopy?.senderId === senderId) return storedCopy;

  assertConversationOpen(access);
  if (message.kind === 'photo')
    throw new ApiError(404, 'photo_not_found', "We couldn't find that photo. Choose it again.");
  throw createMessageIdInUseError();
}

/** Stores and delivers a message. Sending the same id again succeeds, and delivers nothing new. */
export async function sendMessage(context: ServiceContext, senderId: string, message: NewMessage): Promise<void> {
  const { conversationId } = message;
  const insertedRow = await storeMessage(context, senderId, message);
  if (insertedRow) {
    const { recipientId, senderName, body } = insertedRow;
    context.emitter.emitToUser(recipientId, 'message:created', {
      ...toMessage(context, recipientId, insertedRow),
      conversationId,
    });
    sendNotification(context, recipientId, {
      category: 'messages',
      title: senderName,
      body: body ?? 'Sent you a photo',
      conversationId,
    });
  }
  const row = insertedRow ?? (await getStoredCopy(context, senderId, message));
  context.emitter.emitToPlayer(senderId, 'message:created', { ...toMessage(context, senderId, row), conversationId });
}

export async function announceTyping(context: ServiceContext, userId: string, conversationId: string): Promise<void> {
  const access = await findConversationAccess(context.pool, userId, conversationId);
  assertConversationOpen(access);
  context.emitter.emitToPlayer(access.partnerId, 'message:typing', { conversationId });
}
