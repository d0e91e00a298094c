import { type Photo, photoSchema } from '@charmade/contract/photos';

import { convertToJpeg, type LocalPhoto } from '@/adapters/photo-library';
import { RequestError } from '@/lib/request-error';
import type { ApiClient } from '@/repositories/api-client';

const UPLOAD_TIMEOUT_MS = 60_000;

export function createUnreadablePhotoError(): RequestError {
  return new RequestError('photo_unreadable', "We couldn't open that photo. Try another one.");
}

/** Converts and uploads a picked photo. `onProgress` receives the sent fraction, from 0 to 1. */
export async function uploadPhoto(
  api: ApiClient,
  photo: LocalPhoto,
  onProgress?: (fraction: number) => void,
): Promise<Photo> {
  const jpeg = await convertToJpeg(photo).catch(() => {
    throw createUnreadablePhotoError();
  });
  return api.sendRequest('POST', '/me/photos', photoSchema, {
    data: jpeg,
    headers: { 'content-type': 'image/jpeg' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
