import type { messageClientEvents } from '@charmade/contract/messages';

import type { EventHandlers } from './event-handlers';
import type { ServiceContext } from '../services/context';

export function createMessageEventHandlers(_context: ServiceContext): EventHandlers<typeof messageClientEvents> {
  return {} as never;
}
