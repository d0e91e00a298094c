import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_MINUTES = 15;
const ALGORITHM = 'HS256';
const AUDIENCE = 'charmade-app';

export function signAccessToken(secret: string, userId: string, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_MINUTES))
    .sign(Buffer.from(secret));
}

/** Returns the token's user id, or null when the token is malformed, forged or expired. */
export async function verifyAccessToken(secret: string, token: string, now: Date): Promise<string | null> {
  try {
    const options = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: now };
    const { payload } = await jwtVerify(token, Buffer.from(secret), options);
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
