import { subHours } from 'date-fns';

import type { ServiceContext } from './context';
import type { Transaction } from '../repositories/database';
import { deletePhotoRows, deletePhotoRowsUnusedBefore, listOwnedPhotoIds } from '../repositories/photos';

const UNUSED_PHOTO_RETENTION_HOURS = 24;

/** Logs a failure instead of throwing it: without its row, a file can no longer be served. */
export async function deletePhotoFiles(context: ServiceContext, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    await context.photoStore
      .deletePhoto(photoId)
      .catch((error: unknown) => context.logger.error({ err: error, photoId }, 'photo files could not be deleted'));
  }
}

/** Deletes the rows in the caller's transaction, and the files after its commit. */
export async function deletePhotos(context: ServiceContext, db: Transaction, photoIds: string[]): Promise<void> {
  await deletePhotoRows(db, photoIds);
  db.afterCommit(() => deletePhotoFiles(context, photoIds));
}

/** Deletes the owner's profile photos, chat photos and unused uploads. Call it after `lockUsers`. */
export async function deleteUserPhotos(context: ServiceContext, db: Transaction, ownerId: string): Promise<void> {
  await deletePhotos(context, db, await listOwnedPhotoIds(db, ownerId));
}

export async function deleteUnusedPhotos(context: ServiceContext): Promise<void> {
  const cutoff = subHours(context.clock.now(), UNUSED_PHOTO_RETENTION_HOURS);
  await deletePhotoFiles(context, await deletePhotoRowsUnusedBefore(context.pool, cutoff));
}
