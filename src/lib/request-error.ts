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

export function hasErrorCode(error: unknown, code: string): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

/** Returns text for the member. The message of a programming error is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Please try again.';
}
