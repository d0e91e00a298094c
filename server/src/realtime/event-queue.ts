import type { Acknowledgement } from '@charmade/contract/events';
import type { Socket } from 'socket.io';

import type { EventDispatcher } from './dispatcher';
import type { Clock } from '../adapters/clock';

const MAX_PENDING_EVENTS = 100;

const QUEUE_FULL: Acknowledgement = {
  ok: false,
  code: 'rate_limited',
  message: `That's more than ${MAX_PENDING_EVENTS} actions at once. Try again in a moment.`,
};

/**
 * Dispatches a socket's events one at a time, in order of arrival, so one client cannot occupy the database
 * pool. Heartbeats have their own queue, so a slow command does not look like a drop.
 */
export function listenForEvents(socket: Socket, userId: string, clock: Clock, dispatchEvent: EventDispatcher): void {
  const queueTails: Partial<Record<'heartbeats' | 'commands', Promise<unknown>>> = {};
  let pendingCount = 0;

  async function enqueueEvent(name: string, payload: unknown): Promise<Acknowledgement> {
    if (pendingCount >= MAX_PENDING_EVENTS) return QUEUE_FULL;
    const source = { userId, receivedAt: clock.now() };
    const queueName = name === 'game:heartbeat' ? 'heartbeats' : 'commands';
    const acknowledgement = Promise.resolve(queueTails[queueName]).then(() => dispatchEvent(name, payload, source));
    queueTails[queueName] = acknowledgement;
    pendingCount += 1;
    return acknowledgement.finally(() => (pendingCount -= 1));
  }

  socket.onAny(async (name: unknown, ...args: unknown[]) => {
    const acknowledgement = await enqueueEvent(String(name), args[0]);
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(acknowledgement);
  });
}
