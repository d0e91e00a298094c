import type { FastifyError, FastifyRequest } from 'fastify';

/** Allowlists of log fields. A query string can hold a signature, and a database error's detail a whole row. */
export const logSerializers = {
  req: (request: FastifyRequest): { method: string; route: string | undefined } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: FastifyError): { type: string; code: string; message: string; stack: string } => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
