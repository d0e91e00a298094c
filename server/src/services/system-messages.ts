import type { SystemEvent } from '@charmade/contract/messages';

import type { ServiceContext } from './context';
import type { Transaction } from '../repositories/database';

export async function addSystemMessage(
  _context: ServiceContext,
  _db: Transaction,
  _conversationId: string,
  _event: SystemEvent,
): Promise<void> {}
