import { type Acknowledgement, type ClientEventName, clientEvents } from '@charmade/contract/events';

import type { EventHandlers, EventSource } from './event-handlers';
import { createGameEventHandlers } from './games';
import { createHelloEventHandlers } from './hellos';
import { createMessageEventHandlers, createMessageLimit } from './messages';
import { createVideoEventHandlers } from './video';
import { ApiError } from '../lib/api-error';
import { assertPayloadSize, validateInput } from '../lib/validation';
import { authorizeUser } from '../services/access';
import type { ServiceContext } from '../services/context';
import { resolveApiError } from '../services/errors';

/** Heartbeats are saved in batches, and that statement reads the account status in place of the guard. */
export const BATCHED_EVENT: ClientEventName = 'game:heartbeat';

export type EventDispatcher = (name: string, payload: unknown, source: EventSource) => Promise<Acknowledgement>;

function isClientEventName(name: string): name is ClientEventName {
  return Object.hasOwn(clientEvents, name);
}

/** Every socket event passes through the returned function: the guard, then the schema, then the handler. */
export function createEventDispatcher(context: ServiceContext): EventDispatcher {
  const messageLimit = createMessageLimit();
  const handlers: EventHandlers<typeof clientEvents> = {
    ...createGameEventHandlers(context),
    ...createHelloEventHandlers(context, messageLimit),
    ...createMessageEventHandlers(context, messageLimit),
    ...createVideoEventHandlers(context),
  };

  return async (name, payload, source) => {
    try {
      if (!isClientEventName(name)) throw new ApiError(404, 'unknown_event', 'The server does not know this event.');
      assertPayloadSize(payload);
      if (name !== BATCHED_EVENT) await authorizeUser(context, source.userId, 'adult');
      const input = validateInput<unknown>(clientEvents[name].payload, payload);
      if (input.error) throw input.error;
      // TypeScript cannot tell that the schema and the handler belong to the same event.
      const reply: unknown = await handlers[name](input.value as never, source);
      return { ...clientEvents[name].reply.parse(reply ?? {}), ok: true };
    } catch (error) {
      return { ok: false, ...resolveApiError(context.logger, error).toReply() };
    }
  };
}
