import { hasErrorCode } from '@/lib/request-error';

// `invalid_input` is the reply to a link with a malformed id.
const UNAVAILABLE_CODES = ['profile_not_found', 'match_not_found', 'invalid_input'];

/** True when a profile or a Match cannot be shown, and retrying would not change that. */
export function isUnavailableError(error: unknown): boolean {
  return UNAVAILABLE_CODES.some((code) => hasErrorCode(error, code));
}
