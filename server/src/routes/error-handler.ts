import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../lib/api-error';
import { createPayloadTooLargeError } from '../lib/validation';
import { resolveApiError } from '../services/errors';

/** Converts Fastify's own refusals, such as malformed JSON, to the API's error format. */
function convertFastifyError(error: FastifyError): unknown {
  if (error instanceof ApiError || !error.statusCode || error.statusCode >= 500) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return createPayloadTooLargeError();
  return new ApiError(error.statusCode, 'invalid_input', error.message);
}

export function sendErrorReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = resolveApiError(request.log, convertFastifyError(error));
  reply.code(apiError.statusCode).send(apiError.toReply());
}

export function sendNotFoundReply(request: FastifyRequest, reply: FastifyReply): void {
  sendErrorReply(new ApiError(404, 'not_found', "We couldn't find that."), request, reply);
}
