import { addHours, min as findEarliestDate, startOfHour } from 'date-fns';

import { saveCheckIn } from '@/repositories/rush';

import type { Bot } from './bot';
import type { Job } from '../../server/src/jobs/scheduler';
import { DEFAULT_DATE_SECONDS } from '../../server/src/lib/rush-sessions';
import { findRushPartnerId, listQueuedUsers } from '../../server/src/repositories/rush-dates';
import { insertRushSession, listRushSessionsEndingAfter } from '../../server/src/repositories/rush-sessions';
import type { ServiceContext } from '../../server/src/services/context';

const POLL_INTERVAL_MS = 3_000;
const SESSION_HOURS = 4;

/** Returns the id of the open session, after creating one when there is none. */
async function ensureOpenSession({ pool, clock }: ServiceContext): Promise<string> {
  const now = clock.now();
  const nextSession = (await listRushSessionsEndingAfter(pool, now)).find(({ isCancelled }) => !isCancelled);
  if (nextSession && nextSession.startsAt <= now) return nextSession.id;

  const defaultEndsAt = addHours(startOfHour(now), SESSION_HOURS);
  const endsAt = findEarliestDate([defaultEndsAt, nextSession?.startsAt ?? defaultEndsAt]);
  return insertRushSession(pool, { startsAt: now, endsAt, dateSeconds: DEFAULT_DATE_SECONDS });
}

/**
 * Keeps a session open, and checks a compatible bot in for each person who waits. Bots that stayed in the
 * queue would date each other.
 */
export function createRushJob(bots: Bot[]): Job {
  const botsById = new Map(bots.map((bot) => [bot.user.id, bot]));
  let previousQueue: string[] = [];

  async function checkInPartner(context: ServiceContext, sessionId: string, userId: string): Promise<void> {
    const candidateIds = [...botsById.keys()];
    const partnerId = await findRushPartnerId(context.pool, { sessionId, userId, candidateIds }, context.clock.now());
    const bot = partnerId && botsById.get(partnerId);
    if (!bot) return;
    bot.startTask(() => saveCheckIn(bot.api, sessionId, true));
    // Moves the bot to the end, so that the next run tries another if this one is busy.
    botsById.delete(partnerId);
    botsById.set(partnerId, bot);
  }

  async function checkInBots(context: ServiceContext): Promise<void> {
    const sessionId = await ensureOpenSession(context);
    const queue = (await listQueuedUsers(context.pool, sessionId, context.clock.now())).map(({ id }) => id);
    // Waiting for a second run gives two people the time to be paired with each other.
    for (const userId of queue.filter((queuedId) => previousQueue.includes(queuedId))) {
      const unpairedBot = botsById.get(userId);
      if (unpairedBot) unpairedBot.startTask(() => saveCheckIn(unpairedBot.api, sessionId, false));
      else await checkInPartner(context, sessionId, userId);
    }
    previousQueue = queue;
  }

  return { run: checkInBots, intervalMs: POLL_INTERVAL_MS };
}
