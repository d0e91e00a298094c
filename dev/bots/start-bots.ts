import { setMaxListeners } from 'node:events';

import { submitInviteAction } from '@/repositories/invites';
import { listSparks, sendSparkAnswer } from '@/repositories/sparks';

import { type Bot, type BotOptions, createBot } from './bot';
import { playGames } from './games';
import { answerMessages } from './replies';
import type { SeededUser } from '../seed/seed-database';

function returnLikes(bot: Bot): void {
  async function likeAllSparks(): Promise<void> {
    await bot.waitSeconds(1);
    const { items } = await listSparks(bot.api, null);
    for (const spark of items) await sendSparkAnswer(bot.api, spark.id, 'like');
  }
  bot.handleConnect(likeAllSparks);
  bot.handleEvent('sparks:changed', likeAllSparks);
}

function acceptInvites(bot: Bot): void {
  bot.handleEvent('invite:state', async ({ id, state, direction }) => {
    if (state !== 'pending' || direction !== 'received') return;
    await bot.waitSeconds(1.5);
    await submitInviteAction(bot.api, id, 'accept');
  });
}

/** Connects every seeded bot. A bot acts only on events, so an idle one costs just its socket. */
export function startBots(users: SeededUser[], options: BotOptions): Promise<Bot[]> {
  setMaxListeners(Infinity, options.signal);
  const botUsers = users.filter(({ role }) => role === 'bot');
  return Promise.all(
    botUsers.map(async (user) => {
      const bot = await createBot(options, user);
      for (const addBehavior of [returnLikes, acceptInvites, answerMessages, playGames]) addBehavior(bot);
      bot.socket.connect();
      return bot;
    }),
  );
}
