import { subDays } from 'date-fns';

import type { ServiceContext } from './context';
import { runInTransaction } from '../repositories/database';
import { deleteMatchesEndedBefore } from '../repositories/matches';
import { markOrphanedPhotosUnused } from '../repositories/photos';

// Neither member can read an ended conversation. It is kept only so that it can be reported.
const RETENTION_DAYS = 30;
const BATCH_SIZE = 1_000;

/** Deletes old ended conversations, and makes their photos due for `deleteUnusedPhotos`. */
export async function deleteOldConversations(context: ServiceContext): Promise<void> {
  const cutoff = subDays(context.clock.now(), RETENTION_DAYS);
  await runInTransaction(context.pool, async (db) => {
    const photoIds = await deleteMatchesEndedBefore(db, cutoff, BATCH_SIZE);
    await markOrphanedPhotosUnused(db, photoIds, cutoff);
  });
}
