import type { Choice } from '@charmade/contract/private-choices';
import { describe, expect, it } from 'vitest';

import {
  createStrangers,
  sendHelloText,
  startMatchedHello,
  startStrangerHello,
  type TestHello,
} from '../../../test/hellos';
import { createTestMatch } from '../../../test/matches';
import { listAllMessages } from '../../../test/messages';
import { setUpTestServer } from '../../../test/server-suite';
import type { TestSocket } from '../../../test/sockets';
import { waitUntil } from '../../../test/wait';

const server = await setUpTestServer();

/** Runs out the three minutes, then submits each choice that is not null. */
async function submitChoices(hello: TestHello, firstChoice: Choice, secondChoice: Choice | null): Promise<void> {
  const { firstSocket, secondSocket, helloId } = hello;
  await server.advanceClock(180);
  await firstSocket.sendEvent('hello:submit-choice', { helloId, choice: firstChoice });
  if (secondChoice) await secondSocket.sendEvent('hello:submit-choice', { helloId, choice: secondChoice });
}

/** An emit waits for a pooled NOTIFY. Once the pool is idle, an acknowledgement follows every event on the socket. */
async function waitForEmittedEvents(socket: TestSocket): Promise<void> {
  const { pool } = server.context;
  const listenerConnectionCount = 1;
  await waitUntil('an idle pool', () => pool.totalCount - pool.idleCount <= listenerConnectionCount);
  await socket.sendEvent('hello:leave', {});
}

describe('between strangers', () => {
  it('matches at once on two yeses', async () => {
    const hello = await startStrangerHello(server);

    await submitChoices(hello, 'yes', 'yes');

    const snapshot = await hello.firstSocket.waitForEvent('hello:state', ({ state }) => state === 'matched');
    expect(snapshot.decision).toEqual({ ownChoice: 'yes', outcome: 'matched' });
    expect(await server.queryRows('SELECT source FROM matches')).toEqual([{ source: 'hello' }]);
  });

  it('carries the messages on in the conversation', async () => {
    const hello = await startStrangerHello(server);
    await sendHelloText(hello.firstSocket, hello.helloId, 'Hi Sam');
    await sendHelloText(hello.secondSocket, hello.helloId, 'Hi Maya');

    await submitChoices(hello, 'yes', 'yes');

    const { body } = await hello.firstUser.sendRequest('GET', `/hellos/${hello.helloId}`);
    const messages = await listAllMessages(hello.firstUser, body.conversationId);
    expect(messages).toMatchObject([{ body: 'Hi Sam' }, { body: 'Hi Maya' }]);
  });

  it.each(['no', null] as const)('makes no Match from a yes and %s', async (secondChoice) => {
    await submitChoices(await startStrangerHello(server), 'yes', secondChoice);

    await server.advanceClock(30);

    expect(await server.queryRows('SELECT id FROM matches')).toEqual([]);
  });

  it('shows the result at once to someone who says no', async () => {
    const hello = await startStrangerHello(server);

    await submitChoices(hello, 'no', null);

    const snapshot = await hello.firstSocket.waitForEvent('hello:state', ({ version }) => version === 3);
    expect(snapshot.decision).toEqual({ ownChoice: 'no', outcome: 'not_matched' });
  });

  it('keeps the Hello active only for the user who has yet to choose', async () => {
    const hello = await startStrangerHello(server);

    await submitChoices(hello, 'yes', null);

    expect((await hello.firstUser.sendRequest('GET', '/me')).body.activeHelloId).toBeNull();
    expect((await hello.secondUser.sendRequest('GET', '/me')).body.activeHelloId).toBe(hello.helloId);
  });

  it('refuses the second yes after a block', async () => {
    const hello = await startStrangerHello(server);
    const { firstUser, secondUser, secondSocket, helloId } = hello;
    await submitChoices(hello, 'yes', null);
    await firstUser.sendRequest('PUT', `/blocks/${secondUser.id}`);

    const acknowledgement = await secondSocket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' });

    expect(acknowledgement).toMatchObject({ ok: false, code: 'hello_ended' });
  });
});

describe('between a matched pair', () => {
  it.each([
    { secondChoice: 'yes', elapsedSeconds: 30, expectedState: 'open' },
    { secondChoice: 'no', elapsedSeconds: 29, expectedState: 'open' },
    { secondChoice: 'no', elapsedSeconds: 30, expectedState: 'paused' },
  ] as const)('leaves the chat $expectedState $elapsedSeconds s after a yes and a $secondChoice', async (testCase) => {
    const hello = await startMatchedHello(server);
    await submitChoices(hello, 'yes', testCase.secondChoice);

    await server.advanceClock(testCase.elapsedSeconds);

    const { body } = await hello.firstUser.sendRequest('GET', '/conversations');
    expect(body.items).toMatchObject([{ state: testCase.expectedState }]);
  });

  it('pauses the chat of a pair who matched while the request was pending', async () => {
    const { firstUser, secondUser } = await createStrangers(server);
    const invite = await firstUser.sendRequest('POST', '/invites', { kind: 'hello', userId: secondUser.id });
    await createTestMatch(server, firstUser, secondUser);
    await secondUser.sendRequest('POST', `/invites/${invite.body.id}/accept`);

    await server.advanceClock(210);

    expect((await firstUser.sendRequest('GET', '/conversations')).body.items).toMatchObject([{ state: 'paused' }]);
  });

  it('leaves the chat open after an early end', async () => {
    const { firstUser, secondSocket, helloId } = await startMatchedHello(server);
    await secondSocket.sendEvent('hello:leave', { helloId });

    await server.advanceClock(210);

    expect((await firstUser.sendRequest('GET', '/conversations')).body.items).toMatchObject([{ state: 'open' }]);
  });
});

describe.each([
  ['strangers', startStrangerHello],
  ['a matched pair', startMatchedHello],
])('the record of a yes-sayer, between %s', (_description, startHello) => {
  const RANDOM_VALUE = /[0-9a-f]{8}-[0-9a-f-]{27}|http[^"]+/g;

  /** Records each event emitted to the first user and each reply that she can read, with its server time. */
  async function recordYesSayer(partnerEvent: { name: string; choice?: Choice } | null): Promise<string[]> {
    await server.reset();
    const { firstUser, firstSocket, secondUser, secondSocket, helloId } = await startHello(server);
    await firstSocket.waitForEvent('hello:state');
    await firstSocket.waitForEvent('invite:state', ({ state }) => state === 'accepted');
    const entries: string[] = [];
    const addEntry = (...values: unknown[]): void =>
      void entries.push(JSON.stringify([server.clock.now(), ...values]).replaceAll(RANDOM_VALUE, '*'));
    firstSocket.client.onAny(addEntry);

    async function readEverything(): Promise<void> {
      for (const path of [`/hellos/${helloId}`, '/me', '/conversations', `/hello-availability/${secondUser.id}`]) {
        addEntry(path, await firstUser.sendRequest('GET', path));
      }
      await waitForEmittedEvents(firstSocket);
    }

    await server.advanceClock(180);
    addEntry(await firstSocket.sendEvent('hello:submit-choice', { helloId, choice: 'yes' }));
    if (partnerEvent) {
      const { name, choice } = partnerEvent;
      expect(await secondSocket.sendEvent(name, { helloId, choice })).toEqual({ ok: true });
    }
    for (const stepSeconds of [0, 1, 28.999, 0.001, 1]) {
      await server.advanceClock(stepSeconds);
      await readEverything();
    }
    // Events of one instant can arrive in either order. Each entry starts with its time.
    return entries.toSorted();
  }

  it.each([{ name: 'hello:submit-choice', choice: 'no' as const }, { name: 'hello:leave' }])(
    'is the same for silence and for %j',
    async (partnerEvent) => {
      const silenceRecord = await recordYesSayer(null);

      expect(await recordYesSayer(partnerEvent)).toEqual(silenceRecord);
      expect(silenceRecord.find((entry) => entry.includes('not_matched'))).toContain('["2026-06-15T12:03:30.000Z"');
    },
  );
});
