import type { ClientEventName, ClientEventPayload, ClientEventReply } from '@charmade/contract/events';

export interface EventSource {
  userId: string;
  /** When the event reached this process, before any wait for the database. */
  receivedAt: Date;
}

/** A handler whose event has an empty reply returns nothing. */
type EventHandler<Name extends ClientEventName> = (
  payload: ClientEventPayload<Name>,
  source: EventSource,
) => Promise<ClientEventReply<Name> extends Record<string, never> ? void : ClientEventReply<Name>>;

/** One handler for each event of a feature's `…ClientEvents` object in the contract. */
export type EventHandlers<Events> = { [Name in keyof Events & ClientEventName]: EventHandler<Name> };
