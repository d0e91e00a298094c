import { randomBytes } from 'node:crypto';

import type { Credentials } from '@charmade/contract/sessions';
import { addHours } from 'date-fns';

import type { ServiceContext } from './context';
import { consumeSignInCode, issueCodeWithBackgroundMail } from './sign-in-codes';
import { logStaffAction } from './staff-actions';
import { ApiError } from '../lib/api-error';
import { createKeyedHash } from '../lib/keyed-hash';
import type { Staff } from '../lib/staff';
import { runInTransaction } from '../repositories/database';
import {
  deleteExpiredStaffSessions,
  deleteStaffSession,
  findStaffByEmail,
  findStaffBySession,
  insertStaffSession,
} from '../repositories/staff';

const SESSION_HOURS = 12;
const TOKEN_BYTES = 32;

function hashSessionToken(context: ServiceContext, token: string): Buffer {
  return createKeyedHash(context.config.tokenSecret, 'staff-session', token);
}

/** Returns the new session's token. */
export async function createStaffSession(context: ServiceContext, staff: Staff): Promise<string> {
  const now = context.clock.now();
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await runInTransaction(context.pool, async (db) => {
    await deleteExpiredStaffSessions(db, now);
    await insertStaffSession(db, hashSessionToken(context, token), staff.id, addHours(now, SESSION_HOURS));
    await logStaffAction(context, db, staff, { action: 'sign_in' });
  });
  return token;
}

/** Answers alike for any address, so the sign-in page does not reveal who is on the staff. */
export async function requestStaffCode(context: ServiceContext, email: string, ipAddress: string): Promise<void> {
  const staff = await findStaffByEmail(context.pool, email);
  await issueCodeWithBackgroundMail(
    context,
    { email, ipAddress, audience: 'staff' },
    { isDeliverable: staff !== null },
  );
}

/** Returns the new session's token. */
export async function signInStaff(
  context: ServiceContext,
  { email, code }: Credentials,
  ipAddress: string,
): Promise<string> {
  await consumeSignInCode(context, { email, ipAddress, audience: 'staff' }, code);
  const staff = await findStaffByEmail(context.pool, email);
  if (!staff) throw new ApiError(403, 'forbidden', 'That address has no staff account.');
  return createStaffSession(context, staff);
}

export function findSignedInStaff(context: ServiceContext, token: string): Promise<Staff | null> {
  return findStaffBySession(context.pool, hashSessionToken(context, token), context.clock.now());
}

export function signOutStaff(context: ServiceContext, token: string): Promise<void> {
  return deleteStaffSession(context.pool, hashSessionToken(context, token));
}
