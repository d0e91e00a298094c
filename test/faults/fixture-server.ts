import { beforeEach, onTestFinished } from 'vitest';

import { getSharedSettings, type ServerProcess, spawnServerProcess } from './server-process';
import { GAZETTEER_VERSION } from '../../server/src/adapters/gazetteer';
import { insertCityImport } from '../../server/src/repositories/cities';
import type { TestServer } from '../server';
import { setUpTestServer } from '../server-suite';

/** Starts a server that runs no jobs and only inserts rows, for the real processes that share its database. */
export async function setUpFixtureServer(): Promise<TestServer> {
  const server = await setUpTestServer();
  // Marks the gazetteer as imported, which would otherwise take seconds.
  await insertCityImport(server.context.pool, GAZETTEER_VERSION);
  beforeEach(() => server.clock.setTime(new Date()));
  return server;
}

/** Starts a production server process on the database of `fixtureServer`, until the current test ends. */
export async function spawnProcessForTest(
  fixtureServer: TestServer,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const serverProcess = await spawnServerProcess({ ...getSharedSettings(fixtureServer), ...settings });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}
