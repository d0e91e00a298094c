import { describe, expect, it } from 'vitest';

import { enqueueBanner, getNotificationPath } from '@/lib/banners';

function createNotification(conversationId, body = '') {
  return { category: 'messages', title: 'Maya', body, conversationId };
}

describe('getNotificationPath', () => {
  it.each([
    ['matches', 'a', '/conversations/a'],
    ['invites', null, '/chats'],
    ['rush', null, '/rush'],
  ])('opens %s with conversation %s at %s', (category, conversationId, expectedPath) => {
    expect(getNotificationPath({ ...createNotification(conversationId), category })).toBe(expectedPath);
  });
});

describe('enqueueBanner', () => {
  it('keeps only the latest notification of a conversation', () => {
    const queue = enqueueBanner([createNotification('a', 'first')], createNotification('a', 'second'));

    expect(queue.map(({ body }) => body)).toEqual(['second']);
  });

  it('drops the oldest of four notifications', () => {
    const queue = ['a', 'b', 'c', 'd'].map((id) => createNotification(id)).reduce(enqueueBanner, []);

    expect(queue.map(({ conversationId }) => conversationId)).toEqual(['b', 'c', 'd']);
  });
});
