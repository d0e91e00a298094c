import { getCompiledSchema } from '@charmade/contract/compiled-schemas';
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
  /** Closes the session's sockets on every server process. */
  disconnectSession(sessionId: string): void;
  /** Lists the sessions of this process's sockets. */
  listLocalSessionIds(): string[];
}

interface RoomEvent {
  /** Empty for an event to every socket. */
  rooms: string[];
  name: ServerEventName;
  payload: unknown;
}

const RELAY_EVENT_NAME = 'relay';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

function createRoomEvent(rooms: string[], name: ServerEventName, payload: unknown): RoomEvent {
  return { rooms, name, payload: getCompiledSchema(serverEvents[name]).parse(payload) };
}

export function createSocketEmitter(io: Server): Emitter {
  const unrelayedEvents: RoomEvent[] = [];

  function emitLocally({ rooms, name, payload }: RoomEvent): void {
    io.local.to(rooms).emit(name, payload);
  }

  // A broadcast through the adapter would cost one NOTIFY an event, and local sockets would wait for it.
  function emitEverywhere(event: RoomEvent): void {
    emitLocally(event);
    if (unrelayedEvents.length === 0)
      setImmediate(() => io.serverSideEmit(RELAY_EVENT_NAME, unrelayedEvents.splice(0)));
    unrelayedEvents.push(event);
  }

  io.on(RELAY_EVENT_NAME, (events: RoomEvent[]) => events.forEach(emitLocally));

  return {
    emitToUser(userId, name, payload) {
      emitEverywhere(createRoomEvent([getUserRoom(userId)], name, payload));
    },
    emitToPlayer(userId, name, payload) {
      const room = getUserRoom(userId);
      const emitEvent = io.sockets.adapter.rooms.has(room) ? emitLocally : emitEverywhere;
      emitEvent(createRoomEvent([room], name, payload));
    },
    emitToAll(name, payload) {
      emitEverywhere(createRoomEvent([], name, payload));
    },
    disconnectUser(userId) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },
    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
    listLocalSessionIds: () => [...io.sockets.sockets.values()].flatMap(({ data }) => data.sessionId ?? []),
  };
}
