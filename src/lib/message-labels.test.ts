import type { Message } from '@charmade/contract/messages';
import { expect, it } from 'vitest';

import { formatConversationPreview, formatListTime, formatTimeHeading } from '@/lib/message-labels';

import { createMessage, OPEN_CONVERSATION } from '../../test/chat-fixtures';

const NOW = new Date('2026-06-15T12:00');
const MISSED_INVITE = { type: 'missed_invite', inviteKind: 'game', inviterId: 'inviter-id' } as const;

it.each([
  ['2026-06-15T11:05', '11:05', 'Today 11:05'],
  ['2026-06-14T23:59', 'Yesterday', 'Yesterday 23:59'],
  ['2026-06-09T10:00', 'Tue', 'Tue 10:00'],
  ['2026-06-08T10:00', '8 Jun', '8 Jun 10:00'],
  ['2025-12-31T10:00', '31 Dec 2025', '31 Dec 2025 10:00'],
])('shows %s as "%s" in the list and "%s" in a chat', (time, expectedListTime, expectedHeading) => {
  expect(formatListTime(new Date(time), NOW, 'en-GB')).toBe(expectedListTime);
  expect(formatTimeHeading(new Date(time), NOW, 'en-GB')).toBe(expectedHeading);
});

it.each<[string, Partial<Message>]>([
  ['One two', { body: 'One\n\ntwo' }],
  ['You: Hi', { body: 'Hi', senderId: 'own-id' }],
  ['Sent you a photo', { kind: 'photo', body: null }],
  ['You missed a charades invite', { systemEvent: MISSED_INVITE }],
  ['Maya missed your charades invite', { systemEvent: MISSED_INVITE, senderId: 'own-id' }],
  ['You scored 45 out of 80 together', { systemEvent: { type: 'game_score', score: 45, maxScore: 80 } }],
])('previews a last message as "%s"', (expectedPreview, overrides) => {
  expect(formatConversationPreview({ ...OPEN_CONVERSATION, lastMessage: createMessage(1, overrides) })).toBe(
    expectedPreview,
  );
});
