import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import { connectAppSocket } from './app-clients';
import { setUpFixtureServer, spawnProcessForTest } from './fixture-server';
import { playRemainingRounds, playUntilMidGame } from './live-games';
import { startTcpProxy } from './network-proxies';
import { createTestUser } from '../users';

const ABANDON_TIMEOUT_MS = 20_000;

const fixtureServer = await setUpFixtureServer();

/** Starts two processes behind a load balancer, which sends every client to the first until that is killed. */
async function startFailoverCluster() {
  const [doomedProcess, survivingProcess] = await Promise.all([0, 1].map(() => spawnProcessForTest(fixtureServer)));
  const loadBalancer = await startTcpProxy(doomedProcess.port);
  onTestFinished(() => loadBalancer.stop());
  async function killActiveProcess() {
    await doomedProcess.stop('SIGKILL');
    loadBalancer.redirectTo(survivingProcess.port);
  }
  return { port: loadBalancer.port, killActiveProcess };
}

it('lets players finish with the right score after their process is killed in mid-round', async () => {
  const { port, killActiveProcess } = await startFailoverCluster();
  const players = await playUntilMidGame(fixtureServer, [port, port]);
  const { phaseEndsAt } = await players[0].getSnapshot();

  await killActiveProcess();
  // Past the time at which a game without heartbeats ends. A guess with 31 to 36 s left earns 16 points.
  await sleep(Date.parse(phaseEndsAt) - 35_900 - Date.now());
  await playRemainingRounds(players);

  expect(await players[0].getSnapshot()).toMatchObject({ phase: 'deciding', score: 76 });
});

it('abandons no game in a graceful restart of the only process', async () => {
  const serverProcess = await spawnProcessForTest(fixtureServer);
  const { port } = serverProcess;
  const players = await playUntilMidGame(fixtureServer, [port, port]);

  await serverProcess.stop('SIGTERM');
  await Promise.all([spawnProcessForTest(fixtureServer, { PORT: String(port) }), sleep(ABANDON_TIMEOUT_MS + 2_000)]);

  expect(await players[0].getSnapshot()).toMatchObject({ phase: 'acting', roundNumber: 2, score: 20 });
});

it('has 2,000 clients back within the 20 s after which their games would end', async () => {
  const { port, killActiveProcess } = await startFailoverCluster();
  const reconnectedUserIds = new Set();
  for (let index = 0; index < 2_000; index++) {
    const user = await createTestUser(fixtureServer, { hasProfile: false });
    const socket = await connectAppSocket(user, port);
    socket.subscribeToStatus(() => socket.isConnected() && reconnectedUserIds.add(user.id));
  }

  await killActiveProcess();

  await expect.poll(() => reconnectedUserIds.size, { timeout: ABANDON_TIMEOUT_MS }).toBe(2_000);
});
