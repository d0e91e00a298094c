import { subDays } from 'date-fns';

import type { ServiceContext } from './context';
import { deleteHellosStartedBefore } from '../repositories/hellos';
import { deleteInvitesCreatedBefore } from '../repositories/invites';

// Long enough to report a Hello's messages, and longer than the week over which Hello requests are counted.
const RETENTION_DAYS = 14;

export async function deleteOldHellosAndInvites(context: ServiceContext): Promise<void> {
  const cutoff = subDays(context.clock.now(), RETENTION_DAYS);
  await deleteInvitesCreatedBefore(context.pool, cutoff);
  await deleteHellosStartedBefore(context.pool, cutoff);
}
