import type { helloClientEvents } from '@charmade/contract/hellos';

import type { EventHandlers } from './event-handlers';
import type { PerSecondLimit } from '../lib/per-second-limit';
import type { ServiceContext } from '../services/context';
import { sendHelloMessage } from '../services/hello-messages';
import { leaveHello, submitHelloChoice } from '../services/hellos';

export function createHelloEventHandlers(
  context: ServiceContext,
  messageLimit: PerSecondLimit,
): EventHandlers<typeof helloClientEvents> {
  return {
    async 'hello:send-message'(message, { userId, receivedAt }) {
      await messageLimit.consume(userId, receivedAt);
      return { sentMessage: await sendHelloMessage(context, userId, message, receivedAt) };
    },
    'hello:submit-choice': ({ helloId, choice }, { userId }) => submitHelloChoice(context, userId, helloId, choice),
    'hello:leave': ({ helloId }, { userId }) => leaveHello(context, userId, helloId),
  };
}
