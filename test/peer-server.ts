import { onTestFinished } from 'vitest';

import { startTestServer, type TestServer } from './server';
import { waitUntil } from './wait';
import type { Config } from '../server/src/lib/config';

/** Starts a second server on the database and clock of `server`, for the current test. Resolves once it gets its emits. */
export async function startPeerServer(server: TestServer, config: Partial<Config> = {}): Promise<TestServer> {
  const { databaseUrl } = server.context.config;
  const peerServer = await startTestServer({ clock: server.clock, config: { databaseUrl, ...config } });
  onTestFinished(() => peerServer.stop());

  let isListening = false;
  peerServer.io.on('probe', () => (isListening = true));
  await waitUntil('the peer server to receive an emit', () => server.io.serverSideEmit('probe') && isListening);
  return peerServer;
}
