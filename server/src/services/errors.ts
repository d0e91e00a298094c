import type { ServiceContext } from './context';
import { ApiError } from '../lib/api-error';
import { isDatabaseUnavailable } from '../repositories/database-errors';

/** Returns what the client may know of `error`, and logs it unless it is a deliberate refusal. */
export function resolveApiError(logger: ServiceContext['logger'], error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    logger.warn({ err: error }, 'database unavailable');
    return new ApiError(503, 'unavailable', "Charmade isn't available right now. Try again in a moment.");
  }
  logger.error({ err: error }, 'unexpected error');
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}
