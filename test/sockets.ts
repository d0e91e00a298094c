import type { Acknowledgement, ServerEventName, ServerEventPayload } from '@charmade/contract/events';
import { io, type Socket } from 'socket.io-client';

import { waitUntil } from './wait';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export interface TestSocket {
  client: Socket;
  /** Every event received so far, oldest first. */
  receivedEvents: { name: string; payload: unknown }[];
  sendEvent(name: string, payload: unknown): Promise<Acknowledgement & Record<string, unknown>>;
  listPayloads<Name extends ServerEventName>(name: Name): ServerEventPayload<Name>[];
  /** Resolves with the latest matching payload, whether it arrived before this call or after. */
  waitForEvent<Name extends ServerEventName>(
    name: Name,
    isExpected?: (payload: ServerEventPayload<Name>) => boolean,
  ): Promise<ServerEventPayload<Name>>;
}

/** Opens a real socket. A refused handshake rejects with an error whose `data` is the error reply. */
export async function connectTestSocket(server: { url: string }, token: string | undefined): Promise<TestSocket> {
  const client = io(server.url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  const receivedEvents: TestSocket['receivedEvents'] = [];
  client.onAny((name, payload) => receivedEvents.push({ name, payload }));
  await new Promise<void>((resolve, reject) => client.once('connect', resolve).once('connect_error', reject));

  function listPayloads<Name extends ServerEventName>(name: Name): ServerEventPayload<Name>[] {
    const events = receivedEvents.filter((event) => event.name === name);
    return events.map(({ payload }) => payload as ServerEventPayload<Name>);
  }

  return {
    client,
    receivedEvents,
    listPayloads,
    sendEvent: (name, payload) => client.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(name, payload),
    waitForEvent: (name, isExpected = () => true) =>
      waitUntil(`event ${name}`, () => listPayloads(name).findLast(isExpected)),
  };
}
