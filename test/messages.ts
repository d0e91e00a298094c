import { randomUUID } from 'node:crypto';

import type { Message } from '@charmade/contract/messages';

import type { TestServer } from './server';
import type { TestUser } from './users';
import { runInTransaction } from '../server/src/repositories/database';
import { setConversationConsent } from '../server/src/services/conversations';
import { sendMessage } from '../server/src/services/messages';

/** Sends a text, or one of the sender's photos, without a socket or a rate limit. Returns the message's id. */
export async function sendTestMessage(
  server: TestServer,
  sender: { id: string },
  conversationId: string,
  content: string | { photoId: string },
): Promise<string> {
  const id = randomUUID();
  await sendMessage(
    server.context,
    sender.id,
    typeof content === 'string'
      ? { id, conversationId, kind: 'text', body: content }
      : { id, conversationId, kind: 'photo', ...content },
  );
  return id;
}

/** Returns the whole history as `viewer` reads it, oldest first. */
export async function listAllMessages(viewer: TestUser, conversationId: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const { body } = await viewer.sendRequest('GET', `/conversations/${conversationId}/messages?cursor=${cursor}`);
    messages.push(...body.items);
    cursor = body.nextCursor;
  }
  return messages.reverse();
}

/** Pauses the conversation, as the end of a game does when only `consentingUsers` said yes. */
export function pauseTestConversation(
  server: TestServer,
  conversationId: string,
  consentingUsers: { id: string }[],
): Promise<void> {
  const userIds = consentingUsers.map(({ id }) => id);
  return runInTransaction(server.context.pool, (db) =>
    setConversationConsent(server.context, db, conversationId, userIds),
  );
}

export async function getUnreadCount(user: TestUser): Promise<number> {
  const { body } = await user.sendRequest('GET', '/conversations/unread-count');
  return body.unreadCount;
}
