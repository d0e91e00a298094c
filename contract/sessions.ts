import { z } from 'zod';

import { extractDigits } from './digits';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
// The HTML standard's pattern accepts a domain without a dot, which in a sign-in form is a typing error.
const DOMAIN_WITH_DOT = /@.+\.[^.]{2,}$/;
const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, { error: `An email address can be up to ${MAX_EMAIL_LENGTH} characters.`, abort: true })
  .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
  .regex(DOMAIN_WITH_DOT, INVALID_EMAIL_MESSAGE);

export const signInCodeSchema = z
  .string()
  .overwrite(extractDigits)
  .length(SIGN_IN_CODE_LENGTH, 'Enter the six digits from our email.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const credentialsSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

export const sessionTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
