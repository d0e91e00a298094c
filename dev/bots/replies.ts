import { randomUUID } from 'node:crypto';

import type { Bot } from './bot';
import { getCyclicItem } from '../cyclic-item';

function listReplies({ user }: Bot): string[] {
  return [
    `Hello from ${user.town}! Fair warning: I take charades very seriously.`,
    `Most of my weekends involve ${getCyclicItem(user.interests, 0).toLowerCase()}. What about yours?`,
    'Ha! I would love to see you act that out.',
    "Enough typing. Invite me to a game and I'll show you my penguin.",
  ];
}

/** Answers each message in a conversation or a Hello, and always chooses to continue after a Hello. */
export function answerMessages(bot: Bot): void {
  const replyCounts = new Map<string, number>();

  function createReply(threadId: string): { id: string; body: string } {
    const replyCount = replyCounts.get(threadId) ?? 0;
    replyCounts.set(threadId, replyCount + 1);
    return { id: randomUUID(), body: getCyclicItem(listReplies(bot), replyCount) };
  }

  bot.handleEvent('message:created', async ({ conversationId, senderId, kind }) => {
    if (senderId === bot.user.id || kind === 'system') return;
    await bot.socket.sendEvent('message:typing', { conversationId });
    await bot.waitSeconds(2);
    await bot.socket.sendEvent('message:send', { ...createReply(conversationId), conversationId, kind: 'text' });
  });

  bot.handleEvent('hello:message', async ({ helloId, senderId }) => {
    if (senderId === bot.user.id) return;
    await bot.waitSeconds(2);
    await bot.socket.sendEvent('hello:send-message', { ...createReply(helloId), helloId });
  });

  bot.handleEvent('hello:state', async ({ helloId, state, decision }) => {
    if (state !== 'deciding' || decision?.ownChoice) return;
    await bot.socket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' });
  });
}
