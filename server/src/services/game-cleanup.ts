import { subDays } from 'date-fns';

import type { ServiceContext } from './context';
import { deleteGuessesBefore } from '../repositories/games';

// Guesses are kept only so that a report can copy them.
const GUESS_RETENTION_DAYS = 7;

export async function deleteOldGuesses(context: ServiceContext): Promise<void> {
  await deleteGuessesBefore(context.pool, subDays(context.clock.now(), GUESS_RETENTION_DAYS));
}
