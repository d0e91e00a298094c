import pg from 'pg';

// Connection exception, insufficient resources, and operator intervention such as a shutdown.
const UNAVAILABLE_SQL_STATE = /^(08|53|57P)/;
const NETWORK_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND', 'EHOSTUNREACH']);
// pg gives these failures no code.
const CONNECTION_FAILURE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODES.has(code) || CONNECTION_FAILURE_MESSAGE.test(message);
}
