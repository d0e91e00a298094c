import { subDays } from 'date-fns';

import type { ServiceContext } from './context';
import { deleteAddressHashesUntil } from '../repositories/deleted-addresses';
import { clearEvidence, listExpiredEvidence } from '../repositories/evidence';

const EVIDENCE_RETENTION_DAYS = 90;
const BATCH_SIZE = 500;

/** Erases the note, evidence and photo copies of reports that were resolved long enough ago. */
export async function deleteOldEvidence({ pool, clock, photoStore }: ServiceContext): Promise<void> {
  const resolvedBefore = subDays(clock.now(), EVIDENCE_RETENTION_DAYS);
  for (const { reportId, photoIds } of await listExpiredEvidence(pool, resolvedBefore, BATCH_SIZE)) {
    // The files go first, so that the next run finds them again after a failure.
    await Promise.all(photoIds.map((photoId) => photoStore.deletePhoto(photoId)));
    await clearEvidence(pool, reportId);
  }
}

export function deleteOldAddressHashes({ pool, clock }: ServiceContext): Promise<void> {
  return deleteAddressHashesUntil(pool, subDays(clock.now(), EVIDENCE_RETENTION_DAYS));
}
