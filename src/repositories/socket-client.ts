import { type ErrorReply, errorReplySchema } from '@charmade/contract/errors';
import {
  type ClientEventName,
  type ClientEventPayload,
  type ClientEventReply,
  clientEvents,
  type ServerEventName,
  type ServerEventPayload,
  serverEvents,
} from '@charmade/contract/events';
import type { SessionTokens } from '@charmade/contract/sessions';
import { z } from 'zod';

import type { TransportSocket } from '@/adapters/server-transport';
import type { TokenStore } from '@/adapters/token-store';
import { createConnectionError, RequestError } from '@/lib/request-error';
import type { ApiClient } from '@/repositories/api-client';

const REFUSED_HANDSHAKE_RETRY_MS = 500;

const handshakeErrorSchema = z.object({ data: errorReplySchema });

export interface SocketClient {
  /** Connects, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Drops the connection and opens a new one, for a caller that has found it silent. */
  reconnect(): void;
  isConnected(): boolean;
  /** Resolves with the acknowledgement's fields. Rejects with a `RequestError`, at once while offline. */
  sendEvent<Name extends ClientEventName>(
    name: Name,
    payload: ClientEventPayload<Name>,
  ): Promise<ClientEventReply<Name>>;
  /** Returns the function that unsubscribes. */
  subscribeToEvent<Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEventPayload<Name>) => void,
  ): () => void;
  /** Calls `listener` on each connect and reconnect. Returns the function that unsubscribes. */
  subscribeToConnect(listener: () => void): () => void;
  /** Calls `listener` on each connect and disconnect. Returns the function that unsubscribes. */
  subscribeToStatus(listener: () => void): () => void;
}

export function createSocketClient({
  socket,
  tokenStore,
  api,
  onRefusal,
}: {
  socket: TransportSocket;
  tokenStore: TokenStore;
  api: ApiClient;
  onRefusal: (reply: ErrorReply) => void;
}): SocketClient {
  let shouldBeConnected = false;
  let handshakeTokens: SessionTokens | null = null;

  // Socket.IO reconnects by itself after a network failure, but not after a refusal or a disconnect by the server.
  function connectIfInactive(): void {
    if (shouldBeConnected && !socket.active) socket.connect();
  }

  socket.auth = (sendAuth: (auth: { token?: string }) => void): void => {
    handshakeTokens = tokenStore.getTokens();
    sendAuth({ token: handshakeTokens?.accessToken });
  };

  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') connectIfInactive();
  });

  socket.on('connect_error', async (error) => {
    const refusal = handshakeErrorSchema.safeParse(error).data?.data;
    if (!refusal) return;
    onRefusal(refusal);
    if (refusal.code === 'unauthorized' && handshakeTokens) {
      // After a network failure the next handshake tries again. After a refusal the session has ended.
      await api.refreshTokens(handshakeTokens).catch(() => {});
    }
    setTimeout(connectIfInactive, REFUSED_HANDSHAKE_RETRY_MS);
  });

  return {
    connect() {
      shouldBeConnected = true;
      connectIfInactive();
    },
    disconnect() {
      shouldBeConnected = false;
      socket.disconnect();
    },
    reconnect() {
      socket.disconnect();
      connectIfInactive();
    },
    isConnected: () => socket.connected,
    async sendEvent(name, payload) {
      // Socket.IO would buffer the event and deliver it late.
      if (!socket.connected) throw createConnectionError();
      const acknowledgement = await socket.emitWithAck(name, payload).catch(() => {
        throw createConnectionError();
      });
      const { data: refusal } = errorReplySchema.safeParse(acknowledgement);
      if (refusal) {
        onRefusal(refusal);
        throw new RequestError(refusal.code, refusal.message);
      }
      return clientEvents[name].reply.parse(acknowledgement) as ClientEventReply<typeof name>;
    },
    subscribeToEvent(name, listener) {
      const handleEvent = (payload: unknown): void =>
        listener(serverEvents[name].parse(payload) as ServerEventPayload<typeof name>);
      socket.on(name, handleEvent);
      return () => socket.off(name, handleEvent);
    },
    subscribeToConnect(listener) {
      socket.on('connect', listener);
      return () => socket.off('connect', listener);
    },
    subscribeToStatus(listener) {
      socket.on('connect', listener);
      socket.on('disconnect', listener);
      return () => {
        socket.off('connect', listener);
        socket.off('disconnect', listener);
      };
    },
  };
}
