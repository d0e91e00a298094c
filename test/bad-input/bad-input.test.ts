import { randomUUID } from 'node:crypto';

import { clientEvents } from '@charmade/contract/events';
import { describe, expect, it } from 'vitest';

import { listEndpoints } from './endpoints';
import { listMutations, sampleInputs } from './schema-inputs';
import { encodeCursor } from '../../server/src/lib/cursors';
import { TEST_CITIES } from '../cities';
import { createTestGame } from '../games';
import { startStrangerHello } from '../hellos';
import { createMatchedPair } from '../matches';
import { sendTestMessage } from '../messages';
import { setUpTestServer } from '../server-suite';
import { signInTestStaff } from '../staff';
import { createTestUser } from '../users';

const DEEPLY_NESTED = JSON.parse(`${'{"a":'.repeat(1000)}0${'}'.repeat(1000)}`);
const WRONG_TYPES = [undefined, null, true, 0.5, '', [], DEEPLY_NESTED];
// These can pass a loose schema, and then fail in PostgreSQL.
const UNSTORABLE_VALUES = ['a\0b', 'a\uD800b', Number.MAX_SAFE_INTEGER, -1e300];

const routes = [];
const server = await setUpTestServer({
  configure: ({ app }) => app.addHook('onRoute', (route) => void routes.push(route)),
});
const endpoints = listEndpoints(routes);
const memberEndpoints = endpoints.filter(({ name }) => !name.includes(' /admin'));
const adminEndpoints = endpoints.filter(({ name }) => name.includes(' /admin'));

const tables = await server.queryRows(
  "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^(socket|server)_'",
);

async function readAllRows() {
  const selects = tables.map(({ name }) => `SELECT '${name} ' || record::text AS text FROM ${name} AS record`);
  return JSON.stringify(await server.queryRows(`${selects.join(' UNION ALL ')} ORDER BY text`));
}

async function connectClients(user) {
  const moderator = await signInTestStaff(server, 'moderator');
  const scheduler = await signInTestStaff(server, 'scheduler');
  return { user, socket: await user.connectSocket(), moderator, scheduler };
}

/** Creates a pair in mid-round, and returns the values with which the guesser's requests would succeed. */
async function createPlayingPair() {
  const { firstUser: actor, secondUser: guesser, conversationId } = await createMatchedPair(server);
  const messageId = await sendTestMessage(server, actor, conversationId, 'Hi');
  const game = await createTestGame(server, [actor, guesser], { conversationId });
  await game.playUntil('acting');
  const fieldValues = {
    id: [conversationId],
    conversationId: [conversationId],
    messageId: [messageId],
    gameId: [game.id],
    roomName: [game.id],
    helloId: [(await startStrangerHello(server)).helloId],
    userId: [actor.id],
    targetId: [actor.id],
    photoId: guesser.photoIds,
    photoIds: [guesser.photoIds],
    sessionId: [randomUUID()],
    installationId: [randomUUID()],
    cityId: [TEST_CITIES.york.id],
    interests: [['Climbing']],
    email: [guesser.email],
    code: ['123456'],
    dateOfBirth: ['1996-03-14'],
    timeZone: ['Europe/London'],
    cursor: [''],
  };
  return { guesser, fieldValues };
}

/** Sends each endpoint its inputs, and describes every server failure and every change of data. */
async function listViolations(clients, selectedEndpoints, listInputs) {
  const violations = [];
  let inputCount = 0;
  for (const endpoint of selectedEndpoints) {
    const rowsBefore = await readAllRows();
    for (const input of listInputs(endpoint)) {
      inputCount += 1;
      const { hasServerFailed } = await endpoint.sendInput(clients, input);
      if (hasServerFailed) violations.push(`${endpoint.name} failed for ${JSON.stringify(input).slice(0, 300)}`);
    }
    if ((await readAllRows()) !== rowsBefore) violations.push(`${endpoint.name} changed data`);
  }
  expect(inputCount).toBeGreaterThan(selectedEndpoints.length);
  return violations;
}

describe('no failure and no change of data follows', () => {
  it('a value of the wrong type in any field', async () => {
    const { guesser, fieldValues } = await createPlayingPair();

    const violations = await listViolations(await connectClients(guesser), memberEndpoints, ({ schema }) =>
      sampleInputs(schema, fieldValues, 2)
        .flatMap((input) => listMutations(input, WRONG_TYPES))
        .filter((input) => !schema.safeParse(input).success),
    );

    expect(violations).toEqual([]);
  });

  it('a NUL, a lone surrogate or a huge number in any field', async () => {
    const { guesser, fieldValues } = await createPlayingPair();

    const violations = await listViolations(await connectClients(guesser), memberEndpoints, ({ schema }) =>
      sampleInputs(schema, fieldValues, 4).flatMap((input) => listMutations(input, UNSTORABLE_VALUES)),
    );

    expect(violations).toEqual([]);
  });

  it('a NUL in any field of an admin page', async () => {
    const { guesser, fieldValues } = await createPlayingPair();

    const violations = await listViolations(await connectClients(guesser), adminEndpoints, ({ schema }) =>
      sampleInputs(schema, fieldValues, 4).flatMap((input) => listMutations(input, ['a\0b'])),
    );

    expect(violations).toEqual([]);
  });

  it("the id of another user's conversation, game, Hello, invite, Match, Spark or photo", async () => {
    const { guesser, fieldValues } = await createPlayingPair();
    const { firstUser: inviter, conversationId } = await createMatchedPair(server);
    await inviter.sendRequest('POST', '/invites', { kind: 'game', conversationId });
    await inviter.sendRequest('PUT', `/likes/${guesser.id}`, { kind: 'like' });
    const tableNames = ['conversations', 'games', 'hellos', 'invites', 'matches', 'likes', 'messages'];
    const rows = await server.queryRows(tableNames.map((name) => `SELECT id FROM ${name}`).join(' UNION ALL '));
    // A user's id is public, so an unknown one stands in for it.
    const foreignValues = { ...fieldValues, id: rows.map(({ id }) => id), userId: [randomUUID()] };
    const foreignIds = [...foreignValues.id, ...foreignValues.userId, ...guesser.photoIds];
    const outsider = await connectClients(await createTestUser(server));

    const violations = await listViolations(outsider, memberEndpoints, ({ schema }) =>
      sampleInputs(schema, foreignValues, 60).filter((input) =>
        foreignIds.some((id) => JSON.stringify(input).includes(id)),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('a tampered cursor', async () => {
    const { guesser, fieldValues } = await createPlayingPair();
    const timestamp = server.clock.now().toISOString();
    const sortKeys = [
      { cityId: TEST_CITIES.leeds.id, sequenceNumber: 1 },
      { reason: 'scam', sequenceNumber: 1 },
      { lastMessageAt: timestamp, id: guesser.id },
      [timestamp, guesser.id],
    ];
    const badValues = [...UNSTORABLE_VALUES, null, -1, '0000-01-01T00:00:00.000Z'];
    const cursors = [...badValues, ...sortKeys.flatMap((sortKey) => listMutations(sortKey, badValues))].map(
      encodeCursor,
    );
    const pagedEndpoints = endpoints.filter(({ schema }) => schema.shape.querystring?.shape.cursor);

    const violations = await listViolations(await connectClients(guesser), pagedEndpoints, ({ schema }) =>
      cursors.flatMap((cursor) => sampleInputs(schema, { ...fieldValues, cursor: [cursor] }, 1)),
    );

    expect(violations).toEqual([]);
  });

  it('an event without a payload or an acknowledgement callback', async () => {
    const socket = await (await createPlayingPair()).guesser.connectSocket();
    const expectedRows = await readAllRows();

    for (const name of [...Object.keys(clientEvents), '__proto__', 'error', 42]) {
      socket.client.emit(name);
      socket.client.emit(name, Buffer.from('binary'), 'not a function');
    }

    // Events are handled in order, so this acknowledgement follows all of the above.
    expect(await socket.sendEvent('game:join', {})).toMatchObject({ code: 'invalid_input' });
    expect(await readAllRows()).toBe(expectedRows);
  });
});
