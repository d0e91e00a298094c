import { createCipheriv, createDecipheriv, createSecretKey, type KeyObject } from 'node:crypto';

import type { Photo, PhotoSize } from '@charmade/contract/photos';

import type { Config } from './config';
import { createKeyedHash } from './keyed-hash';

export const PHOTO_URL_PERIOD_MS = 24 * 60 * 60 * 1000;

// AES Key Wrap (RFC 3394) is authenticated and deterministic: a token hides its ids, cannot be forged,
// and is the same each time that it is created.
const CIPHER = 'id-aes256-wrap';
const CIPHER_IV = Buffer.alloc(8, 0xa6);

interface PhotoGrant {
  /** Both ids are UUIDs without hyphens. */
  photoId: string;
  viewerId: string;
}

const keysBySecret = new Map<string, KeyObject>();

function getCipherKey({ tokenSecret }: Config): KeyObject {
  const key = keysBySecret.get(tokenSecret) ?? createSecretKey(createKeyedHash(tokenSecret, 'photo-url', 'key'));
  keysBySecret.set(tokenSecret, key);
  return key;
}

function getPeriodNumber(now: Date): number {
  return Math.floor(now.getTime() / PHOTO_URL_PERIOD_MS);
}

/** Encrypts 16 bytes of photo id, 16 of viewer id and 8 of period number. */
function createPhotoToken(config: Config, viewerId: string, photoId: string, now: Date): string {
  const periodHex = getPeriodNumber(now).toString(16).padStart(16, '0');
  const grantHex = `${photoId}${viewerId}${periodHex}`.replaceAll('-', '');
  return createCipheriv(CIPHER, getCipherKey(config), CIPHER_IV).update(grantHex, 'hex').toString('base64url');
}

/** Returns null for a token that is forged, or older than the previous period. */
export function readPhotoToken(config: Config, token: string, now: Date): PhotoGrant | null {
  let grantHex: string;
  try {
    grantHex = createDecipheriv(CIPHER, getCipherKey(config), CIPHER_IV).update(token, 'base64url').toString('hex');
  } catch {
    return null;
  }
  const isCurrent = Number.parseInt(grantHex.slice(64), 16) >= getPeriodNumber(now) - 1;
  return isCurrent ? { photoId: grantHex.slice(0, 32), viewerId: grantHex.slice(32, 64) } : null;
}

function formatPhotoUrl(config: Config, token: string, size: PhotoSize): string {
  return `${config.publicUrl}/v1/photos/${size}/${token}`;
}

/** The URL is the same for a whole period, so it can be cached, and expires one period after that. */
export function createPhotoUrl(config: Config, viewerId: string, photoId: string, size: PhotoSize, now: Date): string {
  return formatPhotoUrl(config, createPhotoToken(config, viewerId, photoId, now), size);
}

export function toPhoto(config: Config, viewerId: string, photoId: string, now: Date): Photo {
  const token = createPhotoToken(config, viewerId, photoId, now);
  return {
    id: photoId,
    url: formatPhotoUrl(config, token, 'full'),
    thumbnailUrl: formatPhotoUrl(config, token, 'thumbnail'),
  };
}
