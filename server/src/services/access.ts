import type { ServiceContext } from './context';
import { type AccessLevel, assertAccess, createUnauthorizedError } from '../lib/access';
import { type TokenClaims, verifyAccessToken } from '../lib/access-tokens';
import { listEndedSessionIds } from '../repositories/sessions';
import { findAccountAccess } from '../repositories/users';

/** Reads the account's current status, so a lock, a suspension or a ban takes effect at once. */
export async function authorizeUser(context: ServiceContext, userId: string, level: AccessLevel): Promise<void> {
  assertAccess(await findAccountAccess(context.pool, userId), level);
}

/** Returns the token's claims, or throws a 401 or a 403. */
export async function authorizeToken(
  context: ServiceContext,
  token: unknown,
  level: AccessLevel,
): Promise<TokenClaims> {
  if (typeof token !== 'string') throw createUnauthorizedError();
  const claims = await verifyAccessToken(context.config.tokenSecret, token, context.clock.now());
  if (!claims) throw createUnauthorizedError();
  await authorizeUser(context, claims.userId, level);
  return claims;
}

/** Throws a 401 when the session has ended. A socket needs this check, because it outlasts its access token. */
export async function authorizeSession({ pool, clock }: ServiceContext, sessionId: string | null): Promise<void> {
  if (sessionId === null) return;
  const endedSessionIds = await listEndedSessionIds(pool, [sessionId], clock.now());
  if (endedSessionIds.length > 0) throw createUnauthorizedError();
}
