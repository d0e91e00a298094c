import type { BlockedStatus, ErrorReply } from '@charmade/contract/errors';

/** A refusal that reaches the client, by REST or by socket. `message` is written for members. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly blockedStatus?: BlockedStatus,
  ) {
    super(message);
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, status: this.blockedStatus };
  }
}
