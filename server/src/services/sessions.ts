import { randomUUID } from 'node:crypto';

import type { Credentials, SessionTokens } from '@charmade/contract/sessions';
import { addDays, subSeconds } from 'date-fns';

import { eraseAccount } from './account-erasure';
import type { ServiceContext } from './context';
import { applyDenylistToNewUser } from './denylist';
import { consumeSignInCode } from './sign-in-codes';
import { createUnauthorizedError } from '../lib/access';
import { signAccessToken } from '../lib/access-tokens';
import {
  deriveNextRefreshToken,
  deriveRefreshTokenHashes,
  generateRefreshToken,
  hashRefreshToken,
  type RefreshTokenHashes,
} from '../lib/refresh-tokens';
import { type Queryable, runInTransaction, type Transaction } from '../repositories/database';
import { deleteReplayedSession, deleteSession, insertSession, rotateSession } from '../repositories/sessions';
import { upsertUser } from '../repositories/users';

const SESSION_IDLE_TIMEOUT_DAYS = 90;
// A repeated refresh can be overtaken by the next one, and then looks like a replay.
const REPLAY_GRACE_SECONDS = 60;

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

export async function createSession(context: ServiceContext, db: Queryable, userId: string): Promise<SessionTokens> {
  const { tokenSecret } = context.config;
  const now = context.clock.now();
  const refreshToken = generateRefreshToken();
  const tokenHash = hashRefreshToken(tokenSecret, refreshToken);
  const session = await insertSession(db, userId, tokenHash, addDays(now, SESSION_IDLE_TIMEOUT_DAYS));
  return { accessToken: await signAccessToken(tokenSecret, userId, now, session.id), refreshToken };
}

export async function signIn(
  context: ServiceContext,
  { email, code }: Credentials,
  ipAddress: string,
): Promise<SessionTokens> {
  await consumeSignInCode(context, { email, ipAddress, audience: 'member' }, code);
  return runInTransaction(context.pool, async (db) =>
    createSession(context, db, await findOrCreateUser(context, db, email)),
  );
}

/** A superseded token shows that two clients hold the session. Either may have stolen it, so it ends for both. */
async function revokeReplayedSession(context: ServiceContext, hashes: RefreshTokenHashes, now: Date): Promise<void> {
  const session = await deleteReplayedSession(context.pool, hashes, now, subSeconds(now, REPLAY_GRACE_SECONDS));
  if (!session) return;
  context.logger.warn({ userId: session.userId }, 'session revoked after a refresh token replay');
  context.emitter.disconnectSession(session.id);
}

/** Rotates the refresh token. The old token can repeat this refresh until the new one is used. */
export async function refreshSession(context: ServiceContext, refreshToken: string): Promise<SessionTokens> {
  const { tokenSecret } = context.config;
  const now = context.clock.now();
  const hashes = deriveRefreshTokenHashes(tokenSecret, refreshToken);
  const session = await rotateSession(context.pool, hashes, now, addDays(now, SESSION_IDLE_TIMEOUT_DAYS));
  if (!session) {
    await revokeReplayedSession(context, hashes, now);
    throw createUnauthorizedError();
  }
  return {
    accessToken: await signAccessToken(tokenSecret, session.userId, now, session.id),
    refreshToken: deriveNextRefreshToken(tokenSecret, refreshToken),
  };
}

export async function signOut(context: ServiceContext, refreshToken: string): Promise<void> {
  const session = await deleteSession(context.pool, deriveRefreshTokenHashes(context.config.tokenSecret, refreshToken));
  if (session) context.emitter.disconnectSession(session.id);
}
