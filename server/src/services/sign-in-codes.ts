import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@charmade/contract/sessions';
import { subHours, subMinutes } from 'date-fns';

import type { ServiceContext } from './context';
import { ApiError } from '../lib/api-error';
import { getIpNetwork } from '../lib/ip-networks';
import { createKeyedHash } from '../lib/keyed-hash';
import { createSignInMail } from '../lib/sign-in-mail';
import { runInTransaction, type Transaction } from '../repositories/database';
import {
  activateCode,
  type CodeRequester,
  countCodesSince,
  deleteCode,
  insertPendingCode,
  lockCodeRequester,
  recordCodeAttempts,
} from '../repositories/sign-in-codes';

export const CODE_LIMIT_WINDOW_HOURS = 1;
const MAX_CODES_PER_RECIPIENT = 5;
const MAX_CODES_PER_IP_ADDRESS = 300;
// A code's last attempt is reserved for the network that requested it, so nobody elsewhere can void it.
const MAX_ATTEMPT_COUNTS = { sameNetwork: 5, otherNetwork: 4 };

interface CodeRequest {
  email: string;
  /** A code that was sent for the app does not open the admin console, nor the reverse. */
  audience: 'member' | 'staff';
  ipAddress: string;
}

function hashRequester({ config }: ServiceContext, { email, audience, ipAddress }: CodeRequest): CodeRequester {
  return {
    recipientHash: createKeyedHash(config.tokenSecret, 'sign-in-recipient', `${audience} ${email}`),
    ipAddressHash: createKeyedHash(config.tokenSecret, 'sign-in-ip-address', getIpNetwork(ipAddress)),
  };
}

function hashCode({ config }: ServiceContext, { email }: CodeRequest, code: string): Buffer {
  return createKeyedHash(config.tokenSecret, 'sign-in-code', `${email} ${code}`);
}

async function assertWithinCodeLimits(db: Transaction, requester: CodeRequester, now: Date): Promise<void> {
  await lockCodeRequester(db, requester);
  const counts = await countCodesSince(db, requester, subHours(now, CODE_LIMIT_WINDOW_HOURS));
  if (counts.recipientCount >= MAX_CODES_PER_RECIPIENT) {
    const message =
      `We can send ${MAX_CODES_PER_RECIPIENT} codes an hour to one address. ` +
      `Use one from the last ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes, or try again later.`;
    throw new ApiError(429, 'rate_limited', message);
  }
  if (counts.ipAddressCount >= MAX_CODES_PER_IP_ADDRESS) {
    const message = `We can send ${MAX_CODES_PER_IP_ADDRESS} codes an hour to one network. Try again a little later.`;
    throw new ApiError(429, 'rate_limited', message);
  }
}

/** Earlier codes stay valid, so that nobody else's request voids the code that the recipient is typing. */
async function createPendingCode(context: ServiceContext, request: CodeRequest): Promise<{ id: string; code: string }> {
  const now = context.clock.now();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const requester = hashRequester(context, request);
  const id = await runInTransaction(context.pool, async (db) => {
    await assertWithinCodeLimits(db, requester, now);
    return insertPendingCode(db, requester, hashCode(context, request, code), now);
  });
  return { id, code };
}

/** Returns whether the mail server accepted the mail, and logs a failure. */
async function sendCodeMail({ mailer, logger }: ServiceContext, email: string, code: string): Promise<boolean> {
  try {
    await mailer.sendMail(createSignInMail(email, code));
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'sign-in mail failed');
    return false;
  }
}

/** Mails a new code, or throws a 503. */
export async function issueSignInCode(context: ServiceContext, request: CodeRequest): Promise<void> {
  const { id, code } = await createPendingCode(context, request);
  if (!(await sendCodeMail(context, request.email, code))) {
    // A code that was never sent must not count towards the limits.
    await deleteCode(context.pool, id);
    throw new ApiError(503, 'mail_failed', "We couldn't send the email. Check the address, or try again in a moment.");
  }
  // Activated any earlier, codes could be guessed without limit during an SMTP outage.
  await activateCode(context.pool, id);
}

/**
 * Stores a new code and, if `isDeliverable`, mails it in the background. The code counts towards the limits whatever
 * the mail server does, so no reply or response time reveals `isDeliverable`.
 */
export async function issueCodeWithBackgroundMail(
  context: ServiceContext,
  request: CodeRequest,
  { isDeliverable }: { isDeliverable: boolean },
): Promise<void> {
  const { id, code } = await createPendingCode(context, request);
  await activateCode(context.pool, id);
  if (isDeliverable) setImmediate(() => void sendCodeMail(context, request.email, code));
}

/** Uses up the recipient's valid code that equals `code`, or throws a 400. */
export async function consumeSignInCode(context: ServiceContext, request: CodeRequest, code: string): Promise<void> {
  const attempts = await recordCodeAttempts(context.pool, hashRequester(context, request), {
    codeHash: hashCode(context, request, code),
    issuedAfter: subMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
    maxCounts: MAX_ATTEMPT_COUNTS,
  });
  if (attempts.length === 0) throw new ApiError(400, 'code_expired', 'That code has expired. Send a new one?');
  if (attempts.some(({ isCorrect }) => isCorrect)) return;
  if (attempts.every(({ isLastAttempt }) => isLastAttempt)) {
    throw new ApiError(400, 'code_voided', 'That was the last try for this code. Send a new one?');
  }
  throw new ApiError(400, 'wrong_code', "That code doesn't match. Check our latest email.");
}
