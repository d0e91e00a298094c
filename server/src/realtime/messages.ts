import { MAX_MESSAGES_PER_SECOND, type messageClientEvents } from '@charmade/contract/messages';

import type { EventHandlers } from './event-handlers';
import { createPerSecondLimit, type PerSecondLimit } from '../lib/per-second-limit';
import type { ServiceContext } from '../services/context';
import { announceTyping, sendMessage } from '../services/messages';

export function createMessageLimit(): PerSecondLimit {
  return createPerSecondLimit(
    MAX_MESSAGES_PER_SECOND,
    `You can send up to ${MAX_MESSAGES_PER_SECOND} messages a second.`,
  );
}

export function createMessageEventHandlers(
  context: ServiceContext,
  messageLimit: PerSecondLimit,
): EventHandlers<typeof messageClientEvents> {
  const typingLimit = createMessageLimit();
  return {
    async 'message:send'(message, { userId, receivedAt }) {
      await messageLimit.consume(userId, receivedAt);
      await sendMessage(context, userId, message);
    },
    async 'message:typing'({ conversationId }, { userId, receivedAt }) {
      await typingLimit.consume(userId, receivedAt);
      await announceTyping(context, userId, conversationId);
    },
  };
}
