import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { renderPage } from './pages';
import { ApiError } from '../lib/api-error';
import { resolveApiError } from '../services/errors';

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply;

/** Rewords the refusals of Fastify and its plugins, such as a wrong CSRF token, for staff. */
function resolveStaffError(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500 } = error;
  if (error instanceof ApiError || statusCode >= 500) return resolveApiError(request.log, error);
  return new ApiError(statusCode, 'invalid_form', "That form couldn't be accepted. Reload the page and try again.");
}

/** Builds a handler that renders `template` with `data`, `errorMessage` and the submitted fields as `form`. */
export function createErrorPageHandler(template: string, title: string, data: object = {}): ErrorHandler {
  return (error, request, reply) => {
    const { statusCode, message } = resolveStaffError(error, request);
    return renderPage(reply.code(statusCode), template, {
      ...data,
      title,
      errorMessage: message,
      form: request.body ?? {},
    });
  };
}
