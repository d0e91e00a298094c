import type { Conversation, ConversationDetail } from '@charmade/contract/conversations';
import type { Page } from '@charmade/contract/pages';
import { idSchema, timestampSchema } from '@charmade/contract/primitives';
import { z } from 'zod';

import type { ServiceContext } from './context';
import { toMessage } from './message-pages';
import { toUserSummary } from './user-summaries';
import { assertConversationMember } from '../lib/conversation-access';
import { createPage, decodeCursor } from '../lib/cursors';
import {
  type ConversationRow,
  findConversationAccess,
  findConversationRow,
  listConversationRows,
  sumUnreadCounts,
  updateReadPosition,
} from '../repositories/conversations';

const PAGE_SIZE = 20;

const sortKeySchema = z.object({ lastMessageAt: timestampSchema, id: idSchema });

function toConversationDetail(context: ServiceContext, viewerId: string, row: ConversationRow): ConversationDetail {
  const { id, state, partnerId } = row;
  if (state === 'ended') return { id, state, partnerId };
  const partnerRow = { id: partnerId, displayName: row.partnerName, photoId: row.partnerPhotoId };
  return {
    id,
    state,
    partner: toUserSummary(context, viewerId, partnerRow),
    isConsenting: row.isConsenting,
    unreadCount: row.unreadCount,
    lastMessage: row.lastMessage && toMessage(context, viewerId, row.lastMessage),
    lastMessageAt: row.lastMessageAt.toISOString(),
  };
}

export async function listConversations(
  context: ServiceContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const rows = await listConversationRows(context.pool, userId, decodeCursor(sortKeySchema, cursor), PAGE_SIZE + 1);
  const conversations = rows
    .map((row) => toConversationDetail(context, userId, row))
    .filter((conversation) => conversation.state !== 'ended');
  return createPage(conversations, PAGE_SIZE, ({ lastMessageAt, id }) => ({ lastMessageAt, id }));
}

export async function getConversation(
  context: ServiceContext,
  userId: string,
  conversationId: string,
): Promise<ConversationDetail> {
  const row = await findConversationRow(context.pool, userId, conversationId);
  assertConversationMember(row);
  return toConversationDetail(context, userId, row);
}

export async function getUnreadCount(context: ServiceContext, userId: string): Promise<{ unreadCount: number }> {
  return { unreadCount: await sumUnreadCounts(context.pool, userId) };
}

export async function markConversationRead(
  context: ServiceContext,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  const hasMoved = await updateReadPosition(context.pool, userId, conversationId, sequence);
  if (!hasMoved) assertConversationMember(await findConversationAccess(context.pool, userId, conversationId));
}
