import { randomUUID } from 'node:crypto';

import type { ServiceContext } from './context';
import {
  deleteServerProcesses,
  deleteSocketConnections,
  insertSocketConnections,
  renewServerProcess,
  type SocketConnection,
} from '../repositories/presence';

const RENEWAL_INTERVAL_MS = 3_000;
const PROCESS_LIFETIME_SECONDS = 10;

export interface PresenceTracker {
  addConnection(connection: SocketConnection): void;
  removeConnection(socketId: string): void;
  stop(): Promise<void>;
}

/** Mirrors this process's open sockets into `online_users`. Changes that fail to save go with the next write. */
export function startPresenceTracker({ pool, logger }: ServiceContext): PresenceTracker {
  const processId = randomUUID();
  const openedConnections: SocketConnection[] = [];
  const closedSocketIds: string[] = [];
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;

  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'presence write failed');

  async function writeChanges(): Promise<void> {
    isWriteQueued = false;
    const opened = [...openedConnections];
    const closed = [...closedSocketIds];
    await renewServerProcess(pool, processId, PROCESS_LIFETIME_SECONDS);
    if (opened.length > 0) await insertSocketConnections(pool, processId, opened);
    if (closed.length > 0) await deleteSocketConnections(pool, closed);
    openedConnections.splice(0, opened.length);
    closedSocketIds.splice(0, closed.length);
  }

  // Writes run one at a time, and each takes all the changes made while it waited.
  function queueWrite(): void {
    if (!isWriteQueued) lastWrite = lastWrite.then(writeChanges).catch(logFailure);
    isWriteQueued = true;
  }

  const renewalTimer = setInterval(queueWrite, RENEWAL_INTERVAL_MS);

  return {
    addConnection(connection) {
      openedConnections.push(connection);
      queueWrite();
    },
    removeConnection(socketId) {
      closedSocketIds.push(socketId);
      queueWrite();
    },
    async stop() {
      clearInterval(renewalTimer);
      await lastWrite;
      await deleteServerProcesses(pool, processId).catch(logFailure);
    },
  };
}
