import { expect, it } from 'vitest';

import { buildTimeline } from '@/lib/message-timeline';
import type { PendingMessage } from '@/lib/pending-messages';

import { createMessage } from '../../test/chat-fixtures';

it('shows a message once when it is both stored and pending', () => {
  const message = createMessage(1, { senderId: 'own-id' });
  const pendingMessage: PendingMessage = {
    id: message.id,
    conversationId: 'conversation',
    content: { kind: 'text', body: 'Message 1' },
    createdAt: message.sentAt,
    state: 'sending',
  };

  expect(buildTimeline([message], [pendingMessage], 'own-id')).toMatchObject([{ state: 'sent', isOwn: true }]);
});

it('starts a time heading after 30 minutes without a message', () => {
  const messages = ['12:00', '12:29', '12:59'].map((time, index) =>
    createMessage(index + 1, { sentAt: `2026-06-15T${time}:00.000Z` }),
  );

  const timeline = buildTimeline(messages, [], 'own-id');

  expect(timeline.map(({ hasTimeHeading }) => hasTimeHeading)).toEqual([true, false, true]);
});

it('groups consecutive messages of one sender', () => {
  const messages = [createMessage(1), createMessage(2), createMessage(3, { senderId: 'own-id' })];

  const timeline = buildTimeline(messages, [], 'own-id');

  expect(timeline.map(({ continuesGroup }) => continuesGroup)).toEqual([false, true, false]);
});
