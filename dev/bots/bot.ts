import { setTimeout as sleep } from 'node:timers/promises';

import type { ErrorReply } from '@charmade/contract/errors';
import type { ServerEventName, ServerEventPayload } from '@charmade/contract/events';

import { createServerTransport, type ServerTransport } from '@/adapters/server-transport';
import { createTokenStore } from '@/adapters/token-store';
import { RequestError } from '@/lib/request-error';
import { type ApiClient, createApiClient } from '@/repositories/api-client';
import { createSocketClient, type SocketClient } from '@/repositories/socket-client';

import appConfig from '../../app.json';
import type { ServiceContext } from '../../server/src/services/context';
import { createSession } from '../../server/src/services/sessions';
import { MemoryStorage } from '../../test/fakes/memory-storage';
import type { SeededUser } from '../seed/seed-database';

export interface BotOptions {
  context: ServiceContext;
  serverUrl: string;
  /** Multiplies every pause. 1 is a person's pace, and 0 answers at once. */
  delayFactor: number;
  printLine(line: string): void;
  /** Aborting it disconnects the bots. */
  signal: AbortSignal;
}

/** A seeded member who talks to the server through the app's own clients. */
export interface Bot extends BotOptions {
  user: SeededUser;
  api: ApiClient;
  socket: SocketClient;
  waitSeconds(seconds: number): Promise<void>;
  /** Runs `task` in the background. */
  startTask(task: () => Promise<unknown>): void;
  handleEvent<Name extends ServerEventName>(
    name: Name,
    handler: (payload: ServerEventPayload<Name>) => Promise<unknown>,
  ): void;
  /** Runs `task` after each connect. */
  handleConnect(task: () => Promise<unknown>): void;
}

/** Turns off what axios does only in Node: using a proxy from the environment, and calling an empty body a form. */
function createNodeTransport(serverUrl: string): ServerTransport {
  const transport = createServerTransport(serverUrl, appConfig.expo.version);
  transport.http.defaults.proxy = false;
  transport.http.interceptors.request.use((config) => {
    if (config.data === undefined) config.headers.setContentType(false);
    return config;
  });
  return transport;
}

export async function createBot(options: BotOptions, user: SeededUser): Promise<Bot> {
  const { context, signal } = options;
  const tokenStore = createTokenStore(new MemoryStorage());
  await tokenStore.saveSignInTokens(await createSession(context, context.pool, user.id));

  const transport = createNodeTransport(options.serverUrl);
  const disconnect = (): void => socket.disconnect();
  const disconnectIfBlocked = ({ status }: ErrorReply): void => {
    if (status) disconnect();
  };
  const api = createApiClient({
    http: transport.http,
    tokenStore,
    onUnauthorized: disconnect,
    onRefusal: disconnectIfBlocked,
  });
  const socket = createSocketClient({ socket: transport.socket, tokenStore, api, onRefusal: disconnectIfBlocked });
  signal.addEventListener('abort', disconnect);

  function startTask(task: () => Promise<unknown>): void {
    task().catch((error: unknown) => {
      if (signal.aborted) return;
      // A refusal is routine: the other person may have left, cancelled or blocked during a pause.
      context.logger[error instanceof RequestError ? 'info' : 'error']({ err: error }, 'bot task failed');
    });
  }

  return {
    ...options,
    user,
    api,
    socket,
    startTask,
    waitSeconds: (seconds) => sleep(seconds * 1000 * options.delayFactor, undefined, { signal }),
    handleEvent: (name, handler) => socket.subscribeToEvent(name, (payload) => startTask(() => handler(payload))),
    handleConnect: (task) => socket.subscribeToConnect(() => startTask(task)),
  };
}
