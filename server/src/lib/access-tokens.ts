import { webcrypto } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_MINUTES = 15;
const ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };
const AUDIENCE = 'charmade-app';

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given raw bytes, jose would import the key again for every request. */
function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    webcrypto.subtle.importKey('raw', Buffer.from(secret), KEY_ALGORITHM, false, ['sign', 'verify']);
  keysBySecret.set(secret, key);
  return key;
}

export async function signAccessToken(secret: string, userId: string, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_MINUTES))
    .sign(await getSigningKey(secret));
}

/** Returns the token's user id, or null when the token is malformed, forged or expired. */
export async function verifyAccessToken(secret: string, token: string, now: Date): Promise<string | null> {
  try {
    const options = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: now };
    const { payload } = await jwtVerify(token, await getSigningKey(secret), options);
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
