import { subDays } from 'date-fns';

import type { ServiceContext } from './context';
import { deleteGamesBefore } from '../repositories/games';
import { deleteRushSessionsEndedBefore } from '../repositories/rush-sessions';

// An ended game is kept only so that it can be reported.
const RETENTION_DAYS = 14;

/** Deletes the games with their guesses and choices. */
export async function deleteOldGames(context: ServiceContext): Promise<void> {
  await deleteGamesBefore(context.pool, subDays(context.clock.now(), RETENTION_DAYS));
}

/** Deletes the sessions with their check-ins. */
export async function deleteOldRushSessions(context: ServiceContext): Promise<void> {
  await deleteRushSessionsEndedBefore(context.pool, subDays(context.clock.now(), RETENTION_DAYS));
}
