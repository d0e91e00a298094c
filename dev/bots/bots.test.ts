import { randomUUID } from 'node:crypto';

import type { GamePhase, GameSnapshot } from '@charmade/contract/games';
import { afterEach, expect, it } from 'vitest';

import { createRushJob } from './rush';
import { startBots } from './start-bots';
import { isUserOnline } from '../../server/src/repositories/presence';
import { connectTestPlayer, type TestPlayer } from '../../test/games';
import { setUpTestServer } from '../../test/server-suite';
import { createTestUser } from '../../test/users';
import { waitUntil } from '../../test/wait';
import { SEED_MEMBERS } from '../seed/members';
import { seedDatabase } from '../seed/seed-database';

const server = await setUpTestServer();
let botController: AbortController;

afterEach(() => botController.abort());

/** Seeds and connects the bot Priya, beside a connected person. */
async function startTestBot() {
  const { context, url: serverUrl } = server;
  botController = new AbortController();
  const printedLines: string[] = [];
  const users = await seedDatabase(
    context,
    SEED_MEMBERS.filter(({ displayName }) => displayName === 'Priya'),
  );
  const printLine = (line: string): void => void printedLines.push(line);
  const bots = await startBots(users, { context, serverUrl, delayFactor: 0, printLine, signal: botController.signal });
  const botId = users[0]!.id;
  await waitUntil('the bot to be online', () => isUserOnline(context.pool, botId));
  return { bots, botId, printedLines, person: await connectTestPlayer(await createTestUser(server)) };
}

async function matchWithBot(person: TestPlayer, botId: string): Promise<string> {
  await person.sendRequest('PUT', `/likes/${botId}`, { kind: 'like' });
  return (await person.socket.waitForEvent('match:created')).conversationId;
}

function waitForPhase({ socket }: TestPlayer, phase: GamePhase, roundNumber: number): Promise<GameSnapshot> {
  return socket.waitForEvent('game:state', (game) => game.phase === phase && game.roundNumber === roundNumber);
}

it('likes back, accepts an invite and plays a whole game', async () => {
  const { person, botId, printedLines } = await startTestBot();
  await person.sendRequest('POST', '/invites', { kind: 'game', conversationId: await matchWithBot(person, botId) });
  const { gameId } = await waitForPhase(person, 'waiting', 1);
  await person.socket.sendEvent('game:join', { gameId });

  for (const roundNumber of [1, 2, 3, 4]) {
    const { role } = await waitForPhase(person, 'ready', roundNumber);
    if (role === 'actor') {
      await person.socket.sendEvent('game:start-round', { gameId, roundNumber });
    } else {
      const line = await waitUntil('the printed clue', () => printedLines.shift());
      await person.socket.sendEvent('game:guess', { gameId, roundNumber, text: line.replace('Priya is acting: ', '') });
    }
    await waitForPhase(person, 'result', roundNumber);
    await person.socket.sendEvent('game:advance-round', { gameId, roundNumber });
  }
  await waitForPhase(person, 'deciding', 4);
  await person.socket.sendEvent('game:submit-choice', { gameId, choice: 'yes' });

  expect(await waitForPhase(person, 'finished', 4)).toMatchObject({ score: 80, decision: { outcome: 'matched' } });
});

it('answers a message', async () => {
  const { person, botId } = await startTestBot();
  const conversationId = await matchWithBot(person, botId);

  await person.socket.sendEvent('message:send', { id: randomUUID(), conversationId, kind: 'text', body: 'Hi!' });

  const reply = await person.socket.waitForEvent('message:created', ({ senderId }) => senderId === botId);
  expect(reply.body).toMatch(/^Hello from Leeds!/);
});

it("answers in a stranger's Hello", async () => {
  const { person, botId } = await startTestBot();
  await person.sendRequest('POST', '/invites', { kind: 'hello', userId: botId });
  const { helloId } = await person.socket.waitForEvent('invite:state', ({ state }) => state === 'accepted');

  await person.socket.sendEvent('hello:send-message', { id: randomUUID(), helloId, body: 'Hi!' });

  const reply = await person.socket.waitForEvent('hello:message', ({ senderId }) => senderId === botId);
  expect(reply.body).toMatch(/^Hello from Leeds!/);
});

it('opens a Rush session and joins a person who waits in it', async () => {
  const { person, bots, botId } = await startTestBot();
  const rushJob = createRushJob(bots);
  await rushJob.run(server.context);
  const { body: lobby } = await person.sendRequest('GET', '/rush');
  await person.sendRequest('PUT', `/rush/sessions/${lobby.sessions[0].id}/check-in`);

  await rushJob.run(server.context);
  await rushJob.run(server.context);
  await expect.poll(() => server.queryRows('SELECT FROM rush_queue')).toHaveLength(2);
  await server.advanceClock(0);

  expect((await waitForPhase(person, 'waiting', 1)).partner.id).toBe(botId);
});
