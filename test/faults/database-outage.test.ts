import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectAppSocket } from './app-clients';
import { setUpFixtureServer, spawnProcessForTest } from './fixture-server';
import { playRemainingRounds, playUntilMidGame } from './live-games';
import { startTcpProxy } from './network-proxies';
import { findFreePort, LOOPBACK_HOST } from './processes';
import { createMatchedPair } from '../matches';
import { listAllMessages } from '../messages';
import { createTestUser } from '../users';

const OUTAGE_MS = 5_000;

const fixtureServer = await setUpFixtureServer();

/** Starts two processes that reach PostgreSQL through a proxy. */
async function startProxiedCluster() {
  const databaseUrl = new URL(fixtureServer.context.config.databaseUrl);
  const databasePort = Number(databaseUrl.port || 5432);
  const proxy = await startTcpProxy(databasePort, databaseUrl.hostname);
  onTestFinished(() => proxy.stop());
  databaseUrl.host = `${LOOPBACK_HOST}:${proxy.port}`;
  const settings = { DATABASE_URL: databaseUrl.href };
  const processes = await Promise.all([0, 1].map(() => spawnProcessForTest(fixtureServer, settings)));
  const closedPort = await findFreePort();

  /** Closes every database connection at once, and refuses new ones until it resolves. */
  async function cutDatabase() {
    proxy.redirectTo(closedPort);
    await sleep(OUTAGE_MS);
    proxy.redirectTo(databasePort);
  }
  return { processes, cutDatabase };
}

/** Connects a matched pair, one user to each process. `sendText` resolves with whether it was acknowledged. */
async function connectChat([firstProcess, secondProcess]) {
  const pair = await createMatchedPair(fixtureServer);
  const { conversationId } = pair;
  const sender = await connectAppSocket(pair.firstUser, firstProcess.port);
  const recipient = await connectAppSocket(pair.secondUser, secondProcess.port);
  const sendText = (body) =>
    sender.sendEvent('message:send', { id: randomUUID(), conversationId, kind: 'text', body }).then(
      () => true,
      () => false,
    );
  return { ...pair, recipient, sendText };
}

describe('a database outage of 5 s', () => {
  it('is answered with a 503 while it lasts, and with a 200 by the same processes afterwards', async () => {
    const { processes, cutDatabase } = await startProxiedCluster();
    const headers = { authorization: `Bearer ${await (await createTestUser(fixtureServer)).createAccessToken()}` };
    const urls = processes.flatMap(({ url }) => [`${url}/v1/me`, `${url}/ready`]);
    const fetchStatuses = () => Promise.all(urls.map(async (url) => (await fetch(url, { headers })).status));

    const [, statusesDuringOutage] = await Promise.all([cutDatabase(), fetchStatuses()]);

    expect(statusesDuringOutage).toEqual([503, 503, 503, 503]);
    expect(await fetchStatuses()).toEqual([200, 200, 200, 200]);
  });

  it('loses no acknowledged message', async () => {
    const { processes, cutDatabase } = await startProxiedCluster();
    const { secondUser, conversationId, sendText } = await connectChat(processes);
    const acknowledgedBodies = [];

    const outage = sleep(1_000).then(cutDatabase);
    for (let index = 0; index < 32; index++) {
      if (await sendText(`Message ${index}`)) acknowledgedBodies.push(`Message ${index}`);
      await sleep(250);
    }
    await outage;

    const storedBodies = (await listAllMessages(secondUser, conversationId)).map(({ body }) => body);
    expect(storedBodies).toEqual(expect.arrayContaining(['Message 0', ...acknowledgedBodies, 'Message 31']));
  });

  it('is followed by events flowing between the processes again', async () => {
    const { processes, cutDatabase } = await startProxiedCluster();
    const { recipient, sendText } = await connectChat(processes);
    let receivedBody;
    recipient.subscribeToEvent('message:created', ({ body }) => (receivedBody = body));

    await cutDatabase();

    await expect.poll(() => sendText('Back').then(() => receivedBody), { interval: 500 }).toBe('Back');
  });

  it('is followed by an event that tells clients to catch up', async () => {
    const { processes, cutDatabase } = await startProxiedCluster();
    const { recipient } = await connectChat(processes);
    const onEventsLost = vi.fn();
    recipient.subscribeToEvent('events:lost', onEventsLost);

    await cutDatabase();

    await expect.poll(() => onEventsLost).toHaveBeenCalledOnce();
  });

  it('leaves a game to be finished', async () => {
    const { processes, cutDatabase } = await startProxiedCluster();
    const players = await playUntilMidGame(fixtureServer, [processes[0].port, processes[1].port]);

    await cutDatabase();
    await playRemainingRounds(players);

    const { roundResults } = await players[1].getSnapshot();
    expect(roundResults.map(({ outcome }) => outcome)).toEqual(['correct', 'correct', 'correct', 'correct']);
  });
});
