import type { Conversation } from '@charmade/contract/conversations';
import type { Message } from '@charmade/contract/messages';
import type { Page } from '@charmade/contract/pages';

import { listPageItems } from './pages';

export interface PageUpdate<Item> {
  pages: Page<Item>[];
  /** True when an event was lost or is late, so only the server knows the right content. */
  needsRefetch: boolean;
}

/** Inserts `message` by its sequence into a history that runs from newest to oldest. */
export function addMessageToHistory(pages: Page<Message>[], message: Message): PageUpdate<Message> {
  const sequences = pages.flatMap(({ items }) => items.map(({ sequence }) => sequence));
  const oldestSequence = sequences.at(-1) ?? 1;
  if (message.sequence < oldestSequence || sequences.includes(message.sequence)) return { pages, needsRefetch: false };

  const newestSequence = Math.max(sequences[0] ?? 0, message.sequence);
  return {
    pages: pages.map((page, index) =>
      index === 0 ? { ...page, items: [message, ...page.items].sort((a, b) => b.sequence - a.sequence) } : page,
    ),
    needsRefetch: newestSequence - oldestSequence > sequences.length,
  };
}

/** Makes `message` the last of its conversation, and moves that conversation to the top. */
export function addMessageToList(
  pages: Page<Conversation>[],
  conversationId: string,
  message: Message,
): PageUpdate<Conversation> {
  const conversation = listPageItems(pages).find(({ id }) => id === conversationId);
  if (!conversation) return { pages, needsRefetch: true };
  const lastSequence = conversation.lastMessage?.sequence ?? 0;
  if (message.sequence <= lastSequence) return { pages, needsRefetch: false };

  const unreadCount = conversation.unreadCount + (message.senderId === conversation.partner.id ? 1 : 0);
  const updatedConversation = { ...conversation, unreadCount, lastMessage: message, lastMessageAt: message.sentAt };
  return {
    pages: pages.map((page, index) => {
      const otherItems = page.items.filter(({ id }) => id !== conversationId);
      return { ...page, items: index === 0 ? [updatedConversation, ...otherItems] : otherItems };
    }),
    needsRefetch: message.sequence > lastSequence + 1,
  };
}

/** Clears a conversation's unread count, unless it has a message after `readSequence`. */
export function markReadInList(
  pages: Page<Conversation>[],
  conversationId: string,
  readSequence: number,
): PageUpdate<Conversation> {
  const isRead = ({ id, lastMessage }: Conversation): boolean =>
    id === conversationId && (lastMessage?.sequence ?? 0) <= readSequence;
  return {
    pages: pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (isRead(item) ? { ...item, unreadCount: 0 } : item)),
    })),
    needsRefetch: false,
  };
}
