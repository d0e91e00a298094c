import type { ClientEventReply } from '@charmade/contract/events';
import { HEARTBEAT_INTERVAL_MS } from '@charmade/contract/games';
import { differenceInMilliseconds, subMilliseconds } from 'date-fns';

import type { ServiceContext } from './context';
import { createBatchQueue } from '../lib/batch-queue';
import { createGameNotFoundError } from '../lib/game-commands';
import { RECONNECT_TIMEOUT_MS } from '../lib/game-phases';
import { getStage } from '../lib/game-state';
import { clampHeartbeats, type Heartbeat, saveHeartbeats } from '../repositories/heartbeats';

const BATCH_PAUSE_MS = 25;
const MAX_CONNECTED_SILENCE_MS = 2 * HEARTBEAT_INTERVAL_MS;
const MIN_RECONNECT_MS_AFTER_OUTAGE = 10_000;

/** Returns the function that saves a heartbeat, together with the others that this process has just received. */
export function createHeartbeatRecorder(
  context: ServiceContext,
): (heartbeat: Heartbeat) => Promise<ClientEventReply<'game:heartbeat'>> {
  const saveHeartbeat = createBatchQueue(
    (heartbeats: Heartbeat[]) => saveHeartbeats(context.pool, heartbeats, RECONNECT_TIMEOUT_MS),
    BATCH_PAUSE_MS,
  );

  return async (heartbeat) => {
    const { game, partnerHeartbeatAt } = await saveHeartbeat(heartbeat);
    if (!game) throw createGameNotFoundError();

    // After the rounds, a partner who stops sending heartbeats has probably chosen, which must stay private.
    const isPartnerSilent =
      getStage(game) === 'playing' &&
      partnerHeartbeatAt !== null &&
      differenceInMilliseconds(heartbeat.receivedAt, partnerHeartbeatAt) > MAX_CONNECTED_SILENCE_MS;
    return { version: game.version, isPartnerConnected: !isPartnerSilent };
  };
}

/** Leaves every player time to reconnect after a period in which the server could not save heartbeats. */
export async function extendReconnectDeadlines(context: ServiceContext): Promise<void> {
  const maxSilenceMs = RECONNECT_TIMEOUT_MS - MIN_RECONNECT_MS_AFTER_OUTAGE;
  await clampHeartbeats(context.pool, subMilliseconds(context.clock.now(), maxSilenceMs));
}
