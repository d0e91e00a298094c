import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import pg from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { setUpFixtureServer } from './fixture-server';
import { getSharedSettings, spawnServerProcess } from './server-process';
import { createTestDatabase } from '../database';
import { sendRequest } from '../http';
import { createMatchedPair } from '../matches';
import { createTestRushSession, listRushPairs } from '../rush';
import { connectTestSocket } from '../sockets';
import { createTestUser } from '../users';

const fixtureServer = await setUpFixtureServer();

function spawnTwoProcesses(settings = {}) {
  return Promise.all([0, 1].map(() => spawnServerProcess({ ...getSharedSettings(fixtureServer), ...settings })));
}

const [firstProcess, secondProcess] = await spawnTwoProcesses();
afterAll(() => Promise.all([firstProcess.stop(), secondProcess.stop()]));

async function connectToProcess(user, serverProcess) {
  const accessToken = await user.createAccessToken();
  return {
    id: user.id,
    socket: await connectTestSocket(serverProcess, accessToken),
    sendRequest: (method, path, body) => sendRequest(serverProcess, method, path, { body, accessToken }),
  };
}

async function createSplitPair() {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(fixtureServer);
  const maya = await connectToProcess(firstUser, firstProcess);
  const sam = await connectToProcess(secondUser, secondProcess);
  return { maya, sam, conversationId };
}

/** Returns the accepted invite as its sender receives it. */
async function sendAndAcceptInvite({ maya, sam, conversationId }, kind) {
  await maya.sendRequest('POST', '/invites', { kind, conversationId });
  const invite = await sam.socket.waitForEvent('invite:state');
  await sam.sendRequest('POST', `/invites/${invite.id}/accept`);
  return maya.socket.waitForEvent('invite:state', ({ state }) => state !== 'pending');
}

describe('a pair on two server processes', () => {
  it.each([
    ['a short message', 'Hi'],
    ["a message over NOTIFY's 8,000 bytes", '🎭'.repeat(2000)],
  ])('exchanges %s', async (_description, body) => {
    const { maya, sam, conversationId } = await createSplitPair();

    await maya.socket.sendEvent('message:send', { id: randomUUID(), conversationId, kind: 'text', body });

    expect(await sam.socket.waitForEvent('message:created')).toMatchObject({ body });
  });

  it('sends and accepts an invite', async () => {
    const invite = await sendAndAcceptInvite(await createSplitPair(), 'game');

    expect(invite).toMatchObject({ state: 'accepted', gameId: expect.any(String) });
  });

  it('plays a round', async () => {
    const pair = await createSplitPair();
    const { gameId } = await sendAndAcceptInvite(pair, 'game');
    const { maya, sam } = pair;
    for (const { socket } of [maya, sam]) await socket.sendEvent('game:join', { gameId });
    const { clueText } = await maya.socket.waitForEvent('game:state', ({ phase }) => phase === 'ready');
    await maya.socket.sendEvent('game:start-round', { gameId, roundNumber: 1 });

    await sam.socket.sendEvent('game:guess', { gameId, roundNumber: 1, text: clueText });

    expect(await maya.socket.waitForEvent('game:state', ({ phase }) => phase === 'result')).toMatchObject({
      score: 20,
    });
  });

  it('talks in a Hello', async () => {
    const pair = await createSplitPair();
    const { helloId } = await sendAndAcceptInvite(pair, 'hello');

    await pair.maya.socket.sendEvent('hello:send-message', { id: randomUUID(), helloId, body: 'Hi' });

    expect(await pair.sam.socket.waitForEvent('hello:message')).toMatchObject({ helloId, body: 'Hi' });
  });

  it('is paired once in Rush', async () => {
    const sessionId = await createTestRushSession(fixtureServer);
    const maya = await connectToProcess(await createTestUser(fixtureServer, { displayName: 'Maya' }), firstProcess);
    const sam = await connectToProcess(await createTestUser(fixtureServer, { displayName: 'Sam' }), secondProcess);

    for (const user of [maya, sam]) await user.sendRequest('PUT', `/rush/sessions/${sessionId}/check-in`);
    for (const user of [maya, sam]) await user.socket.waitForEvent('game:state');

    expect(await listRushPairs(fixtureServer)).toEqual([['Maya', 'Sam']]);
  });

  it('has its game ended by a block', async () => {
    const pair = await createSplitPair();
    await sendAndAcceptInvite(pair, 'game');

    await pair.maya.sendRequest('PUT', `/blocks/${pair.sam.id}`);

    const snapshot = await pair.sam.socket.waitForEvent('game:state', ({ phase }) => phase !== 'waiting');
    expect(snapshot.phase).toBe('abandoned');
  });
});

it('applies each migration once when two processes start on an empty database', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());

  const processes = await spawnTwoProcesses({ DATABASE_URL: database.url });
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));

  const client = new pg.Client(database.url);
  await client.connect();
  const { rows } = await client.query('SELECT name FROM schema_migrations ORDER BY id').finally(() => client.end());
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(await readdir('server/migrations'));
});
