import { randomBytes } from 'node:crypto';

import { createKeyedHash } from './keyed-hash';

const REFRESH_TOKEN_BYTES = 32;
const FAMILY_SEPARATOR = '.';

/** The hashes by which a refresh token can match its session. */
export interface RefreshTokenHashes {
  /** While the session holds one of these, the token is valid: unused, or used by a refresh that can be repeated. */
  validHashes: Buffer[];
  nextHash: Buffer;
  /** What the session holds once the next token has been used, which supersedes this one. */
  supersedingHash: Buffer;
  familyHash: Buffer;
}

export function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
}

/** A session's first token determines the family id, and each later token starts with it. */
function getFamilyId(secret: string, refreshToken: string): string {
  const separatorIndex = refreshToken.indexOf(FAMILY_SEPARATOR);
  if (separatorIndex >= 0) return refreshToken.slice(0, separatorIndex);
  return createKeyedHash(secret, 'refresh-token-family', refreshToken).toString('base64url');
}

function deriveNextSuffix(secret: string, refreshToken: string): string {
  return createKeyedHash(secret, 'refresh-token-rotation', refreshToken).toString('base64url');
}

/** The next token is derived, not random, so repeating a refresh whose reply was lost yields the same token. */
export function deriveNextRefreshToken(secret: string, refreshToken: string): string {
  return getFamilyId(secret, refreshToken) + FAMILY_SEPARATOR + deriveNextSuffix(secret, refreshToken);
}

export function hashRefreshToken(secret: string, refreshToken: string): Buffer {
  return createKeyedHash(secret, 'refresh-token', refreshToken);
}

export function deriveRefreshTokenHashes(secret: string, refreshToken: string): RefreshTokenHashes {
  const nextToken = deriveNextRefreshToken(secret, refreshToken);
  // A session that release 1.0.0 rotated holds the next token without a family id.
  const validTokens = [refreshToken, nextToken, deriveNextSuffix(secret, refreshToken)];
  return {
    validHashes: validTokens.map((token) => hashRefreshToken(secret, token)),
    nextHash: hashRefreshToken(secret, nextToken),
    supersedingHash: hashRefreshToken(secret, deriveNextRefreshToken(secret, nextToken)),
    familyHash: createKeyedHash(secret, 'session-family', getFamilyId(secret, refreshToken)),
  };
}
