import { subHours } from 'date-fns';

import type { ServiceContext } from './context';
import { CODE_LIMIT_WINDOW_HOURS } from './sign-in-codes';
import { deleteExpiredSessions, listEndedSessionIds } from '../repositories/sessions';
import { deleteCodesUntil } from '../repositories/sign-in-codes';

/** Deletes expired sessions, and the sign-in codes that no limit counts any more. */
export async function deleteExpiredCredentials({ pool, clock }: ServiceContext): Promise<void> {
  const now = clock.now();
  await deleteCodesUntil(pool, subHours(now, CODE_LIMIT_WINDOW_HOURS));
  await deleteExpiredSessions(pool, now);
}

/** Closes this process's sockets whose session has expired, or whose disconnect was lost between processes. */
export async function disconnectEndedSessions({ pool, clock, emitter }: ServiceContext): Promise<void> {
  for (const sessionId of await listEndedSessionIds(pool, emitter.listLocalSessionIds(), clock.now())) {
    emitter.disconnectSession(sessionId);
  }
}
