import { getCompiledSchema } from '@charmade/contract/compiled-schemas';
import { type Acknowledgement, type ClientEventName, clientEvents } from '@charmade/contract/events';
import { gameClientEvents } from '@charmade/contract/games';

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

/**
 * The first statement of each of these finds nothing for an account that is not active, so the guard's
 * round trip is needed only after a refusal, to name the account's status as its cause.
 */
const SELF_GUARDED_EVENTS = [...Object.keys(gameClientEvents), 'message:send'];

export type EventDispatcher = (name: string, payload: unknown, source: EventSource) => Promise<Acknowledgement>;

function isClientEventName(name: string): name is ClientEventName {
  return Object.hasOwn(clientEvents, name);
}

/** Every socket event passes through the returned function, which applies the guard, the schema and the handler. */
export function createEventDispatcher(context: ServiceContext): EventDispatcher {
  const messageLimit = createMessageLimit();
  const handlers: EventHandlers<typeof clientEvents> = {
    ...createGameEventHandlers(context),
    ...createHelloEventHandlers(context, messageLimit),
    ...createMessageEventHandlers(context, messageLimit),
    ...createVideoEventHandlers(context),
  };

  async function runHandler(name: ClientEventName, payload: unknown, source: EventSource): Promise<Acknowledgement> {
    const input = validateInput<unknown>(clientEvents[name].payload, payload);
    if (input.error) throw input.error;
    // TypeScript cannot tell that the schema and the handler belong to the same event.
    const reply: unknown = await handlers[name](input.value as never, source);
    return { ...getCompiledSchema(clientEvents[name].reply).parse(reply ?? {}), ok: true };
  }

  async function runGuardedHandler(
    name: ClientEventName,
    payload: unknown,
    source: EventSource,
  ): Promise<Acknowledgement> {
    const runGuard = (): Promise<void> => authorizeUser(context, source.userId, 'adult');
    if (!SELF_GUARDED_EVENTS.includes(name)) return runGuard().then(() => runHandler(name, payload, source));
    return runHandler(name, payload, source).catch(async (error: unknown) => {
      // A flood must not cost a statement for each refusal.
      if (error instanceof ApiError && error.code !== 'rate_limited') await runGuard();
      throw error;
    });
  }

  return async (name, payload, source) => {
    try {
      if (!isClientEventName(name)) throw new ApiError(404, 'unknown_event', 'The server does not know this event.');
      assertPayloadSize(payload);
      return await runGuardedHandler(name, payload, source);
    } catch (error) {
      return { ok: false, ...resolveApiError(context.logger, error).toReply() };
    }
  };
}
