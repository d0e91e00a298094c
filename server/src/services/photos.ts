import { randomUUID } from 'node:crypto';

import type { Photo, PhotoSize } from '@charmade/contract/photos';
import fastq from 'fastq';

import type { ServiceContext } from './context';
import { deletePhotoFiles, deletePhotos, scheduleOrphanDeletions } from './photo-cleanup';
import { lockActiveUser } from './user-lock';
import { ApiError } from '../lib/api-error';
import { convertPhoto } from '../lib/photo-conversion';
import { readPhotoToken, toPhoto } from '../lib/photo-urls';
import { type Queryable, runInTransaction } from '../repositories/database';
import { claimFileDeletion } from '../repositories/photo-file-deletions';
import { findVisiblePhoto, insertUnusedPhoto, lockSurplusPhotos, markPhotosUsed } from '../repositories/photos';

// A further upload replaces the oldest unused one, which bounds storage without ever locking a user out.
const MAX_UNUSED_PHOTO_COUNT = 30;
// Each conversion occupies one of libuv's four threads, which token checks and file reads need too.
const MAX_CONCURRENT_CONVERSIONS = 2;

const conversionQueue = fastq.promise(convertPhoto, MAX_CONCURRENT_CONVERSIONS);

function createStorageError(): ApiError {
  return new ApiError(503, 'photo_storage_unavailable', "We can't save photos right now. Try again in a moment.");
}

async function writePhotoFiles(
  context: ServiceContext,
  photoId: string,
  jpegs: Record<PhotoSize, Buffer>,
): Promise<void> {
  try {
    await context.photoStore.writePhoto(photoId, jpegs);
  } catch (error) {
    context.logger.error({ err: error }, 'photo files could not be written');
    throw createStorageError();
  }
}

function recordUpload(context: ServiceContext, ownerId: string, photoId: string): Promise<void> {
  return runInTransaction(context.pool, async (db) => {
    if (!(await claimFileDeletion(db, photoId))) {
      // The write timed out and the cleanup job ran the deletion, possibly before the last file was written.
      await context.photoStore.deletePhoto(photoId);
      throw createStorageError();
    }
    await lockActiveUser(db, ownerId);
    await deletePhotos(context, db, await lockSurplusPhotos(db, ownerId, MAX_UNUSED_PHOTO_COUNT - 1));
    await insertUnusedPhoto(db, photoId, ownerId, context.clock.now());
  });
}

export async function uploadPhoto(context: ServiceContext, ownerId: string, bytes: Buffer): Promise<Photo> {
  const jpegs = await conversionQueue.push(bytes);
  const photoId = randomUUID();
  await scheduleOrphanDeletions(context, [photoId]);
  try {
    await writePhotoFiles(context, photoId, jpegs);
    await recordUpload(context, ownerId, photoId);
  } catch (error) {
    await deletePhotoFiles(context, [photoId]);
    throw error;
  }
  return toPhoto(context.config, ownerId, photoId, context.clock.now());
}

/** Marks photos as shown by a profile or a message. Throws unless `ownerId` uploaded every one. */
export async function claimPhotos(db: Queryable, ownerId: string, photoIds: string[]): Promise<void> {
  const ownedCount = await markPhotosUsed(db, ownerId, photoIds);
  if (ownedCount < photoIds.length) {
    throw new ApiError(400, 'photo_not_found', 'A photo is no longer available. Remove it and add it again.');
  }
}

/** Every refusal is the same 404, so that a block cannot be told from a deletion. */
export async function readSignedPhoto(context: ServiceContext, token: string, size: PhotoSize): Promise<Buffer> {
  const grant = readPhotoToken(context.config, token, context.clock.now());
  const photo = grant && (await findVisiblePhoto(context.pool, grant.viewerId, grant.photoId));
  const jpeg = photo && (await context.photoStore.readPhoto(photo.id, size));
  if (!jpeg) throw new ApiError(404, 'not_found', "That photo isn't available.");
  return jpeg;
}
