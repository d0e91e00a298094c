import type { ServiceContext } from './context';
import { type AccessLevel, assertAccess, createUnauthorizedError } from '../lib/access';
import { verifyAccessToken } from '../lib/access-tokens';
import { findAccountAccess } from '../repositories/users';

/** Reads the account's current status, so a lock, a suspension or a ban takes effect at once. */
export async function authorizeUser(context: ServiceContext, userId: string, level: AccessLevel): Promise<void> {
  assertAccess(await findAccountAccess(context.pool, userId), level);
}

/** Returns the id of the token's user, or throws a 401 or a 403. */
export async function authorizeToken(context: ServiceContext, token: unknown, level: AccessLevel): Promise<string> {
  if (typeof token !== 'string') throw createUnauthorizedError();
  const userId = await verifyAccessToken(context.config.tokenSecret, token, context.clock.now());
  if (!userId) throw createUnauthorizedError();
  await authorizeUser(context, userId, level);
  return userId;
}
