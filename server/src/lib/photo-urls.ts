import type { Photo, PhotoSize } from '@charmade/contract/photos';

import type { Config } from './config';
import { createKeyedHash } from './keyed-hash';

const URL_PERIOD_MS = 24 * 60 * 60 * 1000;

/** The URL is the same for a whole period, so it can be cached, and expires one period after that. */
export function createPhotoUrl(config: Config, viewerId: string, photoId: string, size: PhotoSize, now: Date): string {
  const expiresAt = (Math.floor(now.getTime() / URL_PERIOD_MS) + 2) * URL_PERIOD_MS;
  const grant = [photoId, viewerId, expiresAt].join('.');
  const signature = createKeyedHash(config.tokenSecret, 'photo-url', grant).toString('base64url');
  return `${config.publicUrl}/v1/photos/${size}?grant=${grant}.${signature}`;
}

export function toPhoto(config: Config, viewerId: string, photoId: string, now: Date): Photo {
  return {
    id: photoId,
    url: createPhotoUrl(config, viewerId, photoId, 'full', now),
    thumbnailUrl: createPhotoUrl(config, viewerId, photoId, 'thumbnail', now),
  };
}
