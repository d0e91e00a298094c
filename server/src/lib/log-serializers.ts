import type { FastifyError, FastifyRequest } from 'fastify';

const EMAIL_OR_DATE = /[^\s<>"/]{1,64}@[^\s<>"]+|\d{4}-\d{2}-\d{2}/g;

/** An SMTP server's refusal quotes the address, and a database error can quote a date. */
function redactPersonalData(text: string | undefined): string {
  return text?.replace(EMAIL_OR_DATE, '[redacted]') ?? '';
}

/** Allowlists of log fields. A query string can hold a signature, and a database error's detail a whole row. */
export const logSerializers = {
  req: (request: FastifyRequest): { method: string; route: string | undefined } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: FastifyError): { type: string; code: string; message: string; stack: string } => ({
    type: error.name,
    code: error.code,
    message: redactPersonalData(error.message),
    stack: redactPersonalData(error.stack),
  }),
};
