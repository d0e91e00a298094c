import { getCompiledSchema } from '@charmade/contract/compiled-schemas';
import { MAX_PAYLOAD_BYTES } from '@charmade/contract/transport';
import { z } from 'zod';

import { ApiError } from './api-error';

/** Prefixes zod's default message with the field's path. A message set in the schema takes precedence. */
const formatDefaultMessage: z.core.$ZodErrorMap = (issue) => {
  const defaultError = z.config().localeError?.(issue);
  const message = typeof defaultError === 'string' ? defaultError : defaultError?.message;
  return issue.path?.length ? `${issue.path.join('.')}: ${message}` : message;
};

/** Parses a request part or an event payload. The error is a 400 that names the first problem. */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): { value: Output; error?: undefined } | { error: ApiError } {
  const result = getCompiledSchema(schema).safeParse(input, { error: formatDefaultMessage });
  if (result.success) return { value: result.data };
  return { error: new ApiError(400, 'invalid_input', result.error.issues[0]?.message ?? result.error.message) };
}

export function createPayloadTooLargeError(): ApiError {
  const message = `That's too much to send at once. The limit is ${MAX_PAYLOAD_BYTES / 1024} KB.`;
  return new ApiError(413, 'payload_too_large', message);
}

function measureJsonBytes(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload) ?? '');
  } catch {
    // JSON.stringify overflows the stack on a payload that is nested thousands of levels deep.
    return Infinity;
  }
}

export function assertPayloadSize(payload: unknown): void {
  if (measureJsonBytes(payload) > MAX_PAYLOAD_BYTES) throw createPayloadTooLargeError();
}
