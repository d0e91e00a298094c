import { type GameSnapshot, HEARTBEAT_INTERVAL_MS } from '@charmade/contract/games';
import { onTestFinished } from 'vitest';

import { createServerTransport } from '@/adapters/server-transport';
import type { SocketClient } from '@/repositories/socket-client';

import { LOOPBACK_HOST } from './processes';
import appConfig from '../../app.json';
import { createAppSocket } from '../app-socket';
import { sendRequest } from '../http';
import type { TestUser } from '../users';

export interface PlayerClient {
  socket: SocketClient;
  getSnapshot(): Promise<GameSnapshot>;
}

/** Connects the app's own socket client, so that timeouts and reconnection are the app's. */
export async function connectAppSocket(user: TestUser, port: number): Promise<SocketClient> {
  const transport = createServerTransport(`http://${LOOPBACK_HOST}:${port}`, appConfig.expo.version);
  const socket = await createAppSocket(transport, await user.createAccessToken());
  onTestFinished(() => socket.disconnect());
  socket.connect();
  await new Promise<void>((resolve) => socket.subscribeToStatus(resolve));
  return socket;
}

/** Connects a client that sends heartbeats for `gameId` until the test ends. */
export async function connectPlayerClient(user: TestUser, port: number, gameId: string): Promise<PlayerClient> {
  const server = { url: `http://${LOOPBACK_HOST}:${port}` };
  const accessToken = await user.createAccessToken();
  const socket = await connectAppSocket(user, port);
  // A heartbeat fails during the fault under test, and the next one replaces it.
  const timer = setInterval(
    () => socket.sendEvent('game:heartbeat', { gameId }).catch(() => {}),
    HEARTBEAT_INTERVAL_MS,
  );
  onTestFinished(() => clearInterval(timer));
  return {
    socket,
    getSnapshot: async () => (await sendRequest(server, 'GET', `/games/${gameId}`, { accessToken })).body,
  };
}
