const CONNECTION_ERROR_MESSAGE = "Can't connect";

/** A failed REST call or socket event. `message` is fit to show to the member. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createConnectionError(): RequestError {
  return new RequestError('no_connection', CONNECTION_ERROR_MESSAGE);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'no_connection', 'unavailable', 'internal_error');
}

/** Returns text for the member. The message of a programming error is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Please try again.';
}

/** True when a profile or a Match cannot be shown, and retrying would not change that. */
export function isUnavailableError(error: unknown): boolean {
  // `invalid_input` is the reply to a link with a malformed id.
  return hasErrorCode(error, 'profile_not_found', 'match_not_found', 'invalid_input');
}

/** A button whose last request did not reach the server offers Retry in place of `label`. */
export function getSubmitLabel(label: string, error: unknown): string {
  return hasErrorCode(error, 'no_connection') ? 'Retry' : label;
}
