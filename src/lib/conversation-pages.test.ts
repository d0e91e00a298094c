import { describe, expect, it } from 'vitest';

import { addMessageToHistory, addMessageToList, markReadInList } from '@/lib/conversation-pages';

import { createMessage, OPEN_CONVERSATION } from '../../test/chat-fixtures';

describe('addMessageToHistory', () => {
  it.each([
    { name: 'the first message', cached: [], sequence: 1, expected: [1], needsRefetch: false },
    { name: 'the next message', cached: [5, 4], sequence: 6, expected: [6, 5, 4], needsRefetch: false },
    { name: 'a repeated message', cached: [5, 4], sequence: 5, expected: [5, 4], needsRefetch: false },
    { name: 'a message from an unloaded page', cached: [5, 4], sequence: 2, expected: [5, 4], needsRefetch: false },
    { name: 'a late message', cached: [6, 4], sequence: 5, expected: [6, 5, 4], needsRefetch: false },
    { name: 'a message after a gap', cached: [5, 4], sequence: 7, expected: [7, 5, 4], needsRefetch: true },
    { name: 'a message after an earlier gap', cached: [6, 4], sequence: 7, expected: [7, 6, 4], needsRefetch: true },
    { name: 'a message after a lost first one', cached: [], sequence: 2, expected: [2], needsRefetch: true },
  ])('handles $name', ({ cached, sequence, expected, needsRefetch }) => {
    const pages = [{ items: cached.map((cachedSequence) => createMessage(cachedSequence)), nextCursor: null }];

    const update = addMessageToHistory(pages, createMessage(sequence));

    expect(update.pages[0]?.items.map((message) => message.sequence)).toEqual(expected);
    expect(update.needsRefetch).toBe(needsRefetch);
  });
});

const LIST_PAGES = [
  { items: [{ ...OPEN_CONVERSATION, id: 'newer' }], nextCursor: 'cursor' },
  { items: [{ ...OPEN_CONVERSATION, id: 'older', unreadCount: 1, lastMessage: createMessage(2) }], nextCursor: null },
];

describe('addMessageToList', () => {
  it.each([
    { sender: 'the partner', senderId: OPEN_CONVERSATION.partner.id, unreadCount: 2 },
    { sender: 'the member', senderId: 'own-id', unreadCount: 1 },
  ])('moves a message from $sender to the top, with $unreadCount unread', ({ senderId, unreadCount }) => {
    const update = addMessageToList(LIST_PAGES, 'older', createMessage(3, { senderId }));

    expect(update).toMatchObject({
      pages: [{ items: [{ id: 'older', unreadCount, lastMessage: { sequence: 3 } }, { id: 'newer' }] }, { items: [] }],
      needsRefetch: false,
    });
  });

  it('ignores a message that the list has counted', () => {
    expect(addMessageToList(LIST_PAGES, 'older', createMessage(2))).toEqual({ pages: LIST_PAGES, needsRefetch: false });
  });

  it.each([
    { name: 'a gap', conversationId: 'older' },
    { name: 'a conversation that is not loaded', conversationId: 'unknown' },
  ])('asks for a refetch for $name', ({ conversationId }) => {
    expect(addMessageToList(LIST_PAGES, conversationId, createMessage(4)).needsRefetch).toBe(true);
  });
});

it.each([
  { readSequence: 2, unreadCount: 0 },
  { readSequence: 1, unreadCount: 1 },
])('markReadInList leaves $unreadCount unread after sequence $readSequence of 2', ({ readSequence, unreadCount }) => {
  expect(markReadInList(LIST_PAGES, 'older', readSequence).pages[1]?.items).toMatchObject([{ unreadCount }]);
});
