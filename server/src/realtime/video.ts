import type { videoClientEvents } from '@charmade/contract/video';

import type { EventHandlers } from './event-handlers';
import { createPerSecondLimit } from '../lib/per-second-limit';
import type { ServiceContext } from '../services/context';
import { joinVideoRoom, relayVideoSignal } from '../services/video';

const MAX_SIGNALS_PER_SECOND = 100;

export function createVideoEventHandlers(context: ServiceContext): EventHandlers<typeof videoClientEvents> {
  const signalLimit = createPerSecondLimit(
    MAX_SIGNALS_PER_SECOND,
    `A call can send up to ${MAX_SIGNALS_PER_SECOND} updates a second.`,
  );
  return {
    'video:join': ({ roomName }, { userId }) => joinVideoRoom(context, userId, roomName),
    async 'video:signal'({ roomName, signal }, { userId, receivedAt }) {
      await signalLimit.consume(userId, receivedAt);
      await relayVideoSignal(context, userId, roomName, signal);
    },
  };
}
