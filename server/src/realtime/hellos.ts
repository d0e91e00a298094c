import type { helloClientEvents } from '@charmade/contract/hellos';

import type { EventHandlers } from './event-handlers';
import type { ServiceContext } from '../services/context';

export function createHelloEventHandlers(_context: ServiceContext): EventHandlers<typeof helloClientEvents> {
  return {} as never;
}
