import type { Server as HttpServer } from 'node:http';

import { MAX_PAYLOAD_BYTES } from '@charmade/contract/transport';
import { Server } from 'socket.io';

import { createEventDispatcher } from './dispatcher';
import { listenForEvents } from './event-queue';
import { createPostgresAdapter } from './postgres-adapter';
import { getSessionRoom, getUserRoom } from '../adapters/emitter';
import type { TokenClaims } from '../lib/access-tokens';
import { createFloodLimit } from '../lib/flood-limit';
import { authorizeSession, authorizeToken, authorizeUser } from '../services/access';
import type { ServiceContext } from '../services/context';
import { resolveApiError } from '../services/errors';
import { startPresenceTracker } from '../services/presence';

const PING_INTERVAL_MS = 10_000;
const PING_TIMEOUT_MS = 10_000;
// An event between the payload limit and this size gets a refusal. A larger one closes the socket.
const MAX_FRAME_BYTES = 4 * MAX_PAYLOAD_BYTES;

export function createSocketServer(httpServer: HttpServer): Server {
  return new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
}

/** Admits the sockets of active adults and serves their events. Returns the function that closes them all. */
export function serveSockets(io: Server, context: ServiceContext): () => Promise<void> {
  const dispatchEvent = createEventDispatcher(context);
  const floodLimit = createFloodLimit();
  const presence = startPresenceTracker(context);
  io.adapter(createPostgresAdapter(context.pool, context.logger, () => io.local.emit('events:lost', {})));

  io.use(async (socket, next) => {
    try {
      const claims = await authorizeToken(context, socket.handshake.auth.token, 'adult');
      await floodLimit.consume(claims.userId);
      await authorizeSession(context, claims.sessionId);
      socket.data = claims;
      next();
    } catch (error) {
      const reply = resolveApiError(context.logger, error).toReply();
      next(Object.assign(new Error(reply.message), { data: reply }));
    }
  });

  io.on('connection', (socket) => {
    const { userId, sessionId }: TokenClaims = socket.data;
    void socket.join(getUserRoom(userId));
    if (sessionId) void socket.join(getSessionRoom(sessionId));
    // A status change or a sign-out since the handshake could not find this socket in its rooms.
    authorizeUser(context, userId, 'adult').catch(() => socket.disconnect(true));
    authorizeSession(context, sessionId).catch(() => socket.disconnect(true));
    presence.addConnection({ socketId: socket.id, userId });
    socket.on('disconnect', () => presence.removeConnection(socket.id));
    socket.onAny(() => floodLimit.consume(userId).catch(() => socket.disconnect(true)));
    listenForEvents(socket, userId, context.clock, dispatchEvent);
  });

  return async () => {
    // Closing the transports, unlike disconnecting the sockets, makes clients reconnect by themselves.
    io.engine.close();
    await presence.stop();
  };
}
