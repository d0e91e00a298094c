import { randomUUID } from 'node:crypto';

import type { Credentials, SessionTokens } from '@charmade/contract/sessions';
import { addDays } from 'date-fns';

import { eraseAccount } from './account-erasure';
import type { ServiceContext } from './context';
import { applyDenylistToNewUser } from './denylist';
import { consumeSignInCode } from './sign-in-codes';
import { createUnauthorizedError } from '../lib/access';
import { signAccessToken } from '../lib/access-tokens';
import { deriveNextRefreshToken, generateRefreshToken, hashRefreshToken } from '../lib/refresh-tokens';
import { type Queryable, runInTransaction, type Transaction } from '../repositories/database';
import { deleteSession, insertSession, type RefreshTokenHashes, rotateSession } from '../repositories/sessions';
import { upsertUser } from '../repositories/users';

const SESSION_IDLE_TIMEOUT_DAYS = 90;

/** Returns the id of the account with `email`, which it creates at the first sign-in. */
async function findOrCreateUser(context: ServiceContext, db: Transaction, email: string): Promise<string> {
  const now = context.clock.now();
  const newUserId = randomUUID();
  const user = await upsertUser(db, newUserId, email, now);

  if (user.ageLockExpiresAt && user.ageLockExpiresAt <= now) {
    await eraseAccount(context, db, user.id);
    return findOrCreateUser(context, db, email);
  }
  // The denylist is read after the insert, which has waited for any concurrent deletion of the previous account.
  if (user.id === newUserId) await applyDenylistToNewUser(context, db, user.id, email);
  return user.id;
}

function hashTokenAndNext(secret: string, refreshToken: string): RefreshTokenHashes {
  return {
    currentHash: hashRefreshToken(secret, refreshToken),
    nextHash: hashRefreshToken(secret, deriveNextRefreshToken(secret, refreshToken)),
  };
}

export async function createSession(context: ServiceContext, db: Queryable, userId: string): Promise<SessionTokens> {
  const { tokenSecret } = context.config;
  const now = context.clock.now();
  const refreshToken = generateRefreshToken();
  await insertSession(db, userId, hashRefreshToken(tokenSecret, refreshToken), addDays(now, SESSION_IDLE_TIMEOUT_DAYS));
  return { accessToken: await signAccessToken(tokenSecret, userId, now), refreshToken };
}

export async function signIn(context: ServiceContext, { email, code }: Credentials): Promise<SessionTokens> {
  await consumeSignInCode(context, { email, audience: 'member' }, code);
  return runInTransaction(context.pool, async (db) =>
    createSession(context, db, await findOrCreateUser(context, db, email)),
  );
}

/** Rotates the refresh token. The old token can repeat this refresh until the new one is used. */
export async function refreshSession(context: ServiceContext, refreshToken: string): Promise<SessionTokens> {
  const { tokenSecret } = context.config;
  const now = context.clock.now();
  const hashes = hashTokenAndNext(tokenSecret, refreshToken);
  const session = await rotateSession(context.pool, hashes, now, addDays(now, SESSION_IDLE_TIMEOUT_DAYS));
  if (!session) throw createUnauthorizedError();
  return {
    accessToken: await signAccessToken(tokenSecret, session.userId, now),
    refreshToken: deriveNextRefreshToken(tokenSecret, refreshToken),
  };
}

export async function signOut(context: ServiceContext, refreshToken: string): Promise<void> {
  await deleteSession(context.pool, hashTokenAndNext(context.config.tokenSecret, refreshToken));
}
