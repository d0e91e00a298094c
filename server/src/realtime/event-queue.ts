import { setImmediate } from 'node:timers/promises';

import type { Acknowledgement } from '@charmade/contract/events';
import type { Socket } from 'socket.io';

import type { EventDispatcher } from './dispatcher';
import type { Clock } from '../adapters/clock';

const MAX_PENDING_EVENTS = 100;

function createQueueFullRefusal(): Acknowledgement {
  const message = `That's more than ${MAX_PENDING_EVENTS} actions at once. Try again in a moment.`;
  return { ok: false, code: 'rate_limited', message };
}

type Task = () => Acknowledgement | Promise<Acknowledgement>;

/** Runs tasks in order, each in its own turn of the event loop, so a backlog does not delay other sockets. */
function createTaskQueue(): (task: Task) => Promise<Acknowledgement> {
  let tail = Promise.resolve();
  return (task) => {
    const acknowledgement = tail.then(task);
    tail = acknowledgement.then(() => setImmediate());
    return acknowledgement;
  };
}

/**
 * Dispatches a socket's events one at a time, in order of arrival, so one client cannot occupy the database
 * pool. Heartbeats have their own queue, so a slow command does not look like a drop.
 */
export function listenForEvents(socket: Socket, userId: string, clock: Clock, dispatchEvent: EventDispatcher): void {
  const [enqueueHeartbeat, enqueueCommand, enqueueRefusal] = [createTaskQueue(), createTaskQueue(), createTaskQueue()];
  let pendingCount = 0;

  function enqueueEvent(name: string, payload: unknown): Promise<Acknowledgement> {
    if (pendingCount >= MAX_PENDING_EVENTS) return enqueueRefusal(createQueueFullRefusal);
    const source = { userId, receivedAt: clock.now() };
    const enqueueTask = name === 'game:heartbeat' ? enqueueHeartbeat : enqueueCommand;
    pendingCount += 1;
    return enqueueTask(() => dispatchEvent(name, payload, source)).finally(() => (pendingCount -= 1));
  }

  socket.onAny((name: unknown, ...args: unknown[]) => {
    const acknowledge = args.at(-1);
    const acknowledgement = enqueueEvent(String(name), args[0]);
    if (typeof acknowledge === 'function') void acknowledgement.then((reply) => acknowledge(reply));
  });
}
