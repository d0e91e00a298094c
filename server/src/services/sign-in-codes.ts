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
  type CodeRequester,
  countCodesSince,
  deleteCode,
  insertCode,
  lockCodeRequester,
  recordCodeAttempt,
} from '../repositories/sign-in-codes';

export const CODE_LIMIT_WINDOW_HOURS = 1;
const MAX_CODES_PER_RECIPIENT = 5;
const MAX_CODES_PER_IP_ADDRESS = 300;
const MAX_ATTEMPT_COUNT = 5;

/** A code that was sent for the app does not open the admin console, nor the reverse. */
interface CodeRecipient {
  email: string;
  audience: 'member' | 'staff';
}

function hashRecipient({ config }: ServiceContext, { email, audience }: CodeRecipient): Buffer {
  return createKeyedHash(config.tokenSecret, 'sign-in-recipient', `${audience} ${email}`);
}

function hashCode({ config }: ServiceContext, { email }: CodeRecipient, code: string): Buffer {
  return createKeyedHash(config.tokenSecret, 'sign-in-code', `${email} ${code}`);
}

async function assertWithinCodeLimits(db: Transaction, requester: CodeRequester, now: Date): Promise<void> {
  await lockCodeRequester(db, requester);
  const counts = await countCodesSince(db, requester, subHours(now, CODE_LIMIT_WINDOW_HOURS));
  if (counts.recipientCount >= MAX_CODES_PER_RECIPIENT) {
    const message = `We can send ${MAX_CODES_PER_RECIPIENT} codes an hour to one address. Try again a little later.`;
    throw new ApiError(429, 'rate_limited', message);
  }
  if (counts.ipAddressCount >= MAX_CODES_PER_IP_ADDRESS) {
    const message = `We can send ${MAX_CODES_PER_IP_ADDRESS} codes an hour to one network. Try again a little later.`;
    throw new ApiError(429, 'rate_limited', message);
  }
}

/**
 * Mails a new code, which replaces the recipient's earlier ones. Without `isDeliverable` the request counts
 * towards the limits and nothing is sent, so the reply does not show whether the address is known.
 */
export async function issueSignInCode(
  context: ServiceContext,
  request: CodeRecipient & { ipAddress: string },
  { isDeliverable } = { isDeliverable: true },
): Promise<void> {
  const now = context.clock.now();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const requester = {
    recipientHash: hashRecipient(context, request),
    ipAddressHash: createKeyedHash(context.config.tokenSecret, 'sign-in-ip-address', getIpNetwork(request.ipAddress)),
  };
  const codeId = await runInTransaction(context.pool, async (db) => {
    await assertWithinCodeLimits(db, requester, now);
    return insertCode(db, requester, hashCode(context, request, code), now);
  });
  if (!isDeliverable) return;

  try {
    await context.mailer.sendMail(createSignInMail(request.email, code));
  } catch (error) {
    context.logger.warn({ err: error }, 'sign-in mail failed');
    // A code that was never sent must neither replace the previous one nor count towards the limits.
    await deleteCode(context.pool, codeId);
    throw new ApiError(503, 'mail_failed', "We couldn't send the email. Check the address, or try again in a moment.");
  }
}

/** Uses up the recipient's latest code, or throws a 400. */
export async function consumeSignInCode(
  context: ServiceContext,
  recipient: CodeRecipient,
  code: string,
): Promise<void> {
  const attempt = await recordCodeAttempt(context.pool, {
    recipientHash: hashRecipient(context, recipient),
    codeHash: hashCode(context, recipient, code),
    issuedAfter: subMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  if (!attempt) throw new ApiError(400, 'code_expired', 'That code has expired. Send a new one?');
  if (attempt.isCorrect) return;
  if (attempt.attemptCount === MAX_ATTEMPT_COUNT) {
    throw new ApiError(400, 'code_voided', 'That was the last try for this code. Send a new one?');
  }
  throw new ApiError(400, 'wrong_code', "That code doesn't match. Check our latest email.");
}
