import { addMinutes, subHours } from 'date-fns';

import type { ServiceContext } from './context';
import { processDueItems } from './due-items';
import { runInTransaction, type Transaction } from '../repositories/database';
import { claimFileDeletion, listDueFileDeletions, scheduleFileDeletions } from '../repositories/photo-file-deletions';
import { deletePhotoRows, listOwnedPhotoIds, lockPhotosUnusedBefore } from '../repositories/photos';

const UNUSED_PHOTO_RETENTION_HOURS = 24;
const WRITE_TIMEOUT_MINUTES = 10;

/**
 * Call it before writing the files of `photoIds`, and cancel the deletions in the transaction that records them.
 * The files of a process that is killed in between then do not stay.
 */
export function scheduleOrphanDeletions({ pool, clock }: ServiceContext, photoIds: string[]): Promise<void> {
  return scheduleFileDeletions(pool, photoIds, addMinutes(clock.now(), WRITE_TIMEOUT_MINUTES));
}

/** Runs the file deletions that are scheduled for `photoIds`. One that fails is logged, and stays scheduled. */
export function deletePhotoFiles(context: ServiceContext, photoIds: string[]): Promise<void> {
  return processDueItems(context, photoIds, async (db, photoId) => {
    if (await claimFileDeletion(db, photoId)) await context.photoStore.deletePhoto(photoId);
  });
}

/** Deletes the rows in the caller's transaction, and the files after its commit. */
export async function deletePhotos(context: ServiceContext, db: Transaction, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await deletePhotoRows(db, photoIds);
  await scheduleFileDeletions(db, photoIds, context.clock.now());
  db.afterCommit(() => deletePhotoFiles(context, photoIds));
}

/** Deletes the owner's profile photos, chat photos and unused uploads. Call it after `lockUsers`. */
export async function deleteUserPhotos(context: ServiceContext, db: Transaction, ownerId: string): Promise<void> {
  await deletePhotos(context, db, await listOwnedPhotoIds(db, ownerId));
}

export async function deleteUnusedPhotos(context: ServiceContext): Promise<void> {
  const cutoff = subHours(context.clock.now(), UNUSED_PHOTO_RETENTION_HOURS);
  await runInTransaction(context.pool, async (db) =>
    deletePhotos(context, db, await lockPhotosUnusedBefore(db, cutoff)),
  );
}

/**
 * Deletes the files that a killed process or a storage failure left behind.
 * It never scans the directory, so an empty or a wrong database cannot cause the loss of photos.
 */
export async function deleteOrphanedPhotoFiles(context: ServiceContext): Promise<void> {
  await deletePhotoFiles(context, await listDueFileDeletions(context.pool, context.clock.now()));
}
