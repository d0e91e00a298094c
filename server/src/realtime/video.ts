import type { videoClientEvents } from '@charmade/contract/video';

import type { EventHandlers } from './event-handlers';
import type { ServiceContext } from '../services/context';

export function createVideoEventHandlers(_context: ServiceContext): EventHandlers<typeof videoClientEvents> {
  return {} as never;
}
