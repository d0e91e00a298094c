import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { sendHelloText, startStrangerHello } from '../../../test/hellos';
import { createTestMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/server-suite';

const server = await setUpTestServer();

it('delivers a message to the partner', async () => {
  const { firstUser, firstSocket, secondSocket, helloId } = await startStrangerHello(server);

  await sendHelloText(firstSocket, helloId, ' Hi <b>Sam</b> 👋 ');

  expect(await secondSocket.waitForEvent('hello:message')).toMatchObject({
    helloId,
    senderId: firstUser.id,
    sequence: 1,
    body: 'Hi <b>Sam</b> 👋',
  });
});

it('numbers simultaneous messages without gaps', async () => {
  const { firstUser, firstSocket, secondSocket, helloId } = await startStrangerHello(server);

  await Promise.all(
    [firstSocket, secondSocket, firstSocket, secondSocket].map((socket) => sendHelloText(socket, helloId, 'Hi')),
  );

  const { body } = await firstUser.sendRequest('GET', `/hellos/${helloId}/messages`);
  expect(body.items).toMatchObject([{ sequence: 4 }, { sequence: 3 }, { sequence: 2 }, { sequence: 1 }]);
});

it('acknowledges a retry with the first copy, even after the time is up', async () => {
  const { firstSocket, helloId } = await startStrangerHello(server);
  const message = { id: randomUUID(), helloId, body: 'Hi' };
  const firstAcknowledgement = await firstSocket.sendEvent('hello:send-message', message);
  await server.advanceClock(180);

  expect(await firstSocket.sendEvent('hello:send-message', message)).toEqual(firstAcknowledgement);
});

it("refuses the id of the partner's message", async () => {
  const { firstSocket, secondSocket, helloId } = await startStrangerHello(server);
  const message = { id: randomUUID(), helloId, body: 'Hi' };
  await firstSocket.sendEvent('hello:send-message', message);

  expect(await secondSocket.sendEvent('hello:send-message', message)).toMatchObject({ code: 'message_id_in_use' });
});

it.each([
  ['an empty', '  ', "A message can't be empty."],
  ['an oversized', 'a'.repeat(2001), 'A message can be up to 2,000 characters.'],
])('refuses %s message', async (_description, body, expectedMessage) => {
  const { firstSocket, helloId } = await startStrangerHello(server);

  expect(await sendHelloText(firstSocket, helloId, body)).toMatchObject({ ok: false, message: expectedMessage });
});

it.each([
  [179.999, { ok: true }],
  [180, { ok: false, code: 'hello_ended', message: 'Your three minutes are up.' }],
])('answers a message after %d s with %j, before the deadline job has run', async (elapsedSeconds, expected) => {
  const { firstSocket, helloId } = await startStrangerHello(server);
  server.clock.advanceSeconds(elapsedSeconds);

  expect(await sendHelloText(firstSocket, helloId, 'Hi')).toMatchObject(expected);
});

it('refuses the sixth message in a second', async () => {
  const { firstSocket, helloId } = await startStrangerHello(server);

  const acknowledgements = await Promise.all(
    Array.from({ length: 6 }, () => sendHelloText(firstSocket, helloId, 'Hi')),
  );

  expect(acknowledgements.map(({ ok }) => ok)).toEqual([true, true, true, true, true, false]);
});

it("counts a Hello's messages and a chat's towards one limit", async () => {
  const { firstUser, secondUser, firstSocket, helloId } = await startStrangerHello(server);
  const conversationId = await createTestMatch(server, firstUser, secondUser);
  await Promise.all(Array.from({ length: 5 }, () => sendHelloText(firstSocket, helloId, 'Hi')));

  const acknowledgement = await firstSocket.sendEvent('message:send', {
    id: randomUUID(),
    conversationId,
    kind: 'text',
    body: 'Hi',
  });

  expect(acknowledgement).toMatchObject({ ok: false, code: 'rate_limited' });
});

it('lists no messages of a matched Hello after a block and an unblock', async () => {
  const { firstUser, secondUser, firstSocket, secondSocket, helloId } = await startStrangerHello(server);
  const listMessages = async () => (await secondUser.sendRequest('GET', `/hellos/${helloId}/messages`)).body.items;
  await sendHelloText(firstSocket, helloId, 'Hi');
  await server.advanceClock(180);
  for (const socket of [firstSocket, secondSocket]) {
    await socket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' });
  }
  expect(await listMessages()).toHaveLength(1);

  await firstUser.sendRequest('PUT', `/blocks/${secondUser.id}`);
  await firstUser.sendRequest('DELETE', `/blocks/${secondUser.id}`);

  expect(await listMessages()).toEqual([]);
});

it('lists no messages once the Hello has closed', async () => {
  const { firstSocket, secondUser, helloId } = await startStrangerHello(server);
  await sendHelloText(firstSocket, helloId, 'Hi');

  await server.advanceClock(210);

  expect((await secondUser.sendRequest('GET', `/hellos/${helloId}/messages`)).body.items).toEqual([]);
});

it.each([
  { choice: 'no', elapsedDays: 13, expectedCount: 1 },
  { choice: 'no', elapsedDays: 15, expectedCount: 0 },
  { choice: 'yes', elapsedDays: 15, expectedCount: 1 },
])('keeps $expectedCount message $elapsedDays days after both said $choice', async (testCase) => {
  const { firstSocket, secondSocket, helloId } = await startStrangerHello(server);
  await sendHelloText(firstSocket, helloId, 'Hi');
  await server.advanceClock(180);
  for (const socket of [firstSocket, secondSocket]) {
    await socket.sendEvent('hello:submit-choice', { helloId, choice: testCase.choice });
  }
  await server.advanceClock(testCase.elapsedDays * 86_400);

  await server.runCleanupJobs();

  expect(await server.queryRows('SELECT id FROM messages')).toHaveLength(testCase.expectedCount);
});
