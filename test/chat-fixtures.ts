import type { Conversation } from '@charmade/contract/conversations';
import type { Message } from '@charmade/contract/messages';

export const OPEN_CONVERSATION: Conversation = {
  id: '00000000-0000-4000-8000-0000000000c1',
  state: 'open',
  partner: { id: '00000000-0000-4000-8000-0000000000a1', displayName: 'Maya', thumbnailUrl: null },
  isConsenting: true,
  unreadCount: 0,
  lastMessage: null,
  lastMessageAt: '2026-06-15T12:00:00.000Z',
};

/** By default, a text from the partner in `OPEN_CONVERSATION`. */
export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `00000000-0000-4000-9000-${String(sequence).padStart(12, '0')}`,
    sequence,
    senderId: OPEN_CONVERSATION.partner.id,
    kind: 'text',
    body: `Message ${sequence}`,
    photo: null,
    systemEvent: null,
    sentAt: '2026-06-15T12:00:00.000Z',
    ...overrides,
  };
}
