import { randomBytes } from 'node:crypto';

import { createKeyedHash } from './keyed-hash';

const REFRESH_TOKEN_BYTES = 32;

export function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
}

/** The next token is derived, not random, so repeating a refresh whose reply was lost yields the same token. */
export function deriveNextRefreshToken(secret: string, refreshToken: string): string {
  return createKeyedHash(secret, 'refresh-token-rotation', refreshToken).toString('base64url');
}

export function hashRefreshToken(secret: string, refreshToken: string): Buffer {
  return createKeyedHash(secret, 'refresh-token', refreshToken);
}
