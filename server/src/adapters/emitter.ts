import { type ServerEventName, type ServerEventPayload, serverEvents } from '@charmade/contract/events';
import type { Server } from 'socket.io';

/** Sends events to a user's sockets. Each payload passes its schema, which drops undeclared fields. */
export interface Emitter {
  /** Reaches the user's sockets on every server process. */
  emitToUser<Name extends ServerEventName>(userId: string, name: Name, payload: ServerEventPayload<Name>): void;
  /** Skips the other processes when the user has a socket on this one. For events whose loss the client recovers from. */
  emitToPlayer<Name extends ServerEventName>(userId: string, name: Name, payload: ServerEventPayload<Name>): void;
  /** Reaches every socket on every server process. */
  emitToAll<Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>): void;
  /** Closes the user's sockets on every server process. */
  disconnectUser(userId: string): void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function createSocketEmitter(io: Server): Emitter {
  return {
    emitToUser(userId, name, payload) {
      io.to(getUserRoom(userId)).emit<string>(name, serverEvents[name].parse(payload));
    },
    emitToPlayer(userId, name, payload) {
      const room = getUserRoom(userId);
      const scope = io.sockets.adapter.rooms.has(room) ? io.local : io;
      scope.to(room).emit<string>(name, serverEvents[name].parse(payload));
    },
    emitToAll(name, payload) {
      io.emit<string>(name, serverEvents[name].parse(payload));
    },
    disconnectUser(userId) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },
  };
}
