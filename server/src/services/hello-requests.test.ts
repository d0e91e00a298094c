import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TEST_CITIES } from '../../../test/cities';
import { createStrangers, startStrangerHello } from '../../../test/hellos';
import type { HttpReply } from '../../../test/http';
import { createTestMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser, type TestUserOptions } from '../../../test/users';

const server = await setUpTestServer();

function requestHello(sender: TestUser, userId: string): Promise<HttpReply> {
  return sender.sendRequest('POST', '/invites', { kind: 'hello', userId });
}

async function createOnlineUser(options: TestUserOptions = {}): Promise<TestUser> {
  const user = await createTestUser(server, { isOpenToHellos: true, ...options });
  await user.connectSocket();
  return user;
}

async function expectUnavailable(sender: TestUser, userId: string): Promise<void> {
  expect((await sender.sendRequest('GET', `/hello-availability/${userId}`)).body).toEqual({ isAvailable: false });
  expect(await requestHello(sender, userId)).toEqual({
    status: 409,
    body: { code: 'hello_unavailable', message: "They aren't available for a Hello right now." },
  });
}

it('offers a Hello with a stranger who fits, is online and is open to Hellos', async () => {
  const { firstUser, secondUser } = await createStrangers(server);

  const { body } = await firstUser.sendRequest('GET', `/hello-availability/${secondUser.id}`);

  expect(body).toEqual({ isAvailable: true });
});

it('does not record a request as a Like', async () => {
  const { firstUser, secondUser } = await createStrangers(server);

  const { body } = await requestHello(firstUser, secondUser.id);

  expect(body.state).toBe('pending');
  expect(await server.queryRows('SELECT id FROM likes')).toEqual([]);
});

it('refuses a sender who has paused discovery, whose profile the recipient could not open', async () => {
  const [sender, recipient] = [await createTestUser(server, { isPaused: true }), await createOnlineUser()];

  const reply = await requestHello(sender, recipient.id);

  expect(reply).toMatchObject({ status: 409, body: { code: 'discovery_paused' } });
});

describe('one refusal for every cause', () => {
  it.each<[string, TestUserOptions]>([
    ['is not open to Hellos', { isOpenToHellos: false }],
    ['has paused discovery', { isPaused: true }],
    ["does not fit the sender's preferences", { gender: 'man' }],
    ['has preferences that the sender does not fit', { preferences: { ageMin: 50 } }],
    ['is too far away', { cityId: TEST_CITIES.london.id }],
  ])('refuses a recipient who %s', async (_description, options) => {
    const sender = await createTestUser(server, { preferences: { genders: ['woman'] } });

    await expectUnavailable(sender, (await createOnlineUser(options)).id);
  });

  it('refuses a recipient who is offline', async () => {
    const recipient = await createTestUser(server, { isOpenToHellos: true });

    await expectUnavailable(await createTestUser(server), recipient.id);
  });

  it('refuses a recipient who has blocked the sender', async () => {
    const { firstUser, secondUser } = await createStrangers(server);
    await secondUser.sendRequest('PUT', `/blocks/${firstUser.id}`);

    await expectUnavailable(firstUser, secondUser.id);
  });

  it('refuses a recipient who is in another Hello', async () => {
    const { secondUser } = await startStrangerHello(server);

    await expectUnavailable(await createTestUser(server), secondUser.id);
  });

  it('refuses a Match, whose conversation may be paused', async () => {
    const { firstUser, secondUser } = await createStrangers(server);
    await createTestMatch(server, firstUser, secondUser);

    await expectUnavailable(firstUser, secondUser.id);
  });

  it("refuses the sender's own id", async () => {
    const sender = await createOnlineUser();

    await expectUnavailable(sender, sender.id);
  });

  it('refuses an unknown id', async () => {
    await expectUnavailable(await createTestUser(server), randomUUID());
  });
});

describe('limits', () => {
  it.each([
    [604_799, 429],
    [604_800, 200],
  ])('answers a second request to the same person after %i s with %i', async (elapsedSeconds, expectedStatus) => {
    const { firstUser, secondUser } = await createStrangers(server);
    await requestHello(firstUser, secondUser.id);
    await server.advanceClock(elapsedSeconds);
    await server.runCleanupJobs();

    expect((await requestHello(firstUser, secondUser.id)).status).toBe(expectedStatus);
  });

  it('refuses one of 21 simultaneous requests, and names the limit', async () => {
    const sender = await createTestUser(server);
    const recipients = await Promise.all(Array.from({ length: 21 }, () => createOnlineUser()));

    const replies = await Promise.all(recipients.map(({ id }) => requestHello(sender, id)));

    expect(replies.filter(({ status }) => status !== 200)).toEqual([
      {
        status: 429,
        body: { code: 'hello_limit_reached', message: 'You can ask for 20 Hellos a day. Try again tomorrow.' },
      },
    ]);
  });
});
