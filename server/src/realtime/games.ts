import type { gameClientEvents } from '@charmade/contract/games';

import type { EventHandlers } from './event-handlers';
import type { ServiceContext } from '../services/context';

export function createGameEventHandlers(_context: ServiceContext): EventHandlers<typeof gameClientEvents> {
  return {} as never;
}
