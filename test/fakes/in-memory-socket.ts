import { EventEmitter } from 'node:events';

import type { ClientEventName, ServerEventName, ServerEventPayload } from '@charmade/contract/events';

import type { TransportSocket } from '@/adapters/server-transport';

/** Stands in for Socket.IO's client, with the same event names. */
export class InMemorySocket extends EventEmitter implements TransportSocket {
  auth: unknown;
  connected = false;
  active = false;
  /** Every event that the app has sent, oldest first. */
  readonly sentEvents: { name: string; payload: unknown }[] = [];
  private readonly acknowledgements = new Map<string, object>();

  connect(): void {
    this.connected = this.active = true;
    this.emit('connect');
  }

  disconnect(): void {
    this.connected = this.active = false;
    this.emit('disconnect', 'io client disconnect');
  }

  async emitWithAck(name: string, payload: unknown): Promise<unknown> {
    this.sentEvents.push({ name, payload });
    return this.acknowledgements.get(name) ?? { ok: true };
  }

  setAcknowledgement(name: ClientEventName, acknowledgement: object): void {
    this.acknowledgements.set(name, acknowledgement);
  }

  emitServerEvent<Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>): void {
    this.emit(name, payload);
  }
}
