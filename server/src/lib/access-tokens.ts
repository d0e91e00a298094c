import { webcrypto } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_MINUTES = 15;
const ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };
const AUDIENCE = 'charmade-app';

export interface TokenClaims {
  userId: string;
  /** Null for a token that names no session, as those of release 1.0.0. */
  sessionId: string | null;
}

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given raw bytes, jose would import the key again for every request. */
function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    webcrypto.subtle.importKey('raw', Buffer.from(secret), KEY_ALGORITHM, false, ['sign', 'verify']);
  keysBySecret.set(secret, key);
  return key;
}

export async function signAccessToken(secret: string, userId: string, now: Date, sessionId?: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_MINUTES))
    .sign(await getSigningKey(secret));
}

/** Returns null when the token is malformed, forged or expired. */
export async function verifyAccessToken(secret: string, token: string, now: Date): Promise<TokenClaims | null> {
  try {
    const options = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: now };
    const { payload } = await jwtVerify<{ sid?: string }>(token, await getSigningKey(secret), options);
    return payload.sub ? { userId: payload.sub, sessionId: payload.sid ?? null } : null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
