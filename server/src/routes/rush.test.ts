import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createQueuedUser, createTestRushSession, sendCheckIn, waitForRushDate } from '../../../test/rush';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser } from '../../../test/users';

const server = await setUpTestServer();

async function listSessions(user: TestUser): Promise<unknown> {
  return (await user.sendRequest('GET', '/rush')).body.sessions;
}

describe('GET /rush', () => {
  it('lists the open session, then the upcoming ones, and no past one', async () => {
    const laterId = await createTestRushSession(server, { startsInMinutes: 120 });
    const openId = await createTestRushSession(server);
    await createTestRushSession(server, { startsInMinutes: -60 });

    expect(await listSessions(await createTestUser(server))).toEqual([
      {
        id: openId,
        state: 'open',
        startsAt: '2026-06-15T12:00:00.000Z',
        endsAt: '2026-06-15T13:00:00.000Z',
        pairingEndsAt: '2026-06-15T12:56:30.000Z',
        dateSeconds: 180,
        checkInState: null,
      },
      expect.objectContaining({ id: laterId, state: 'scheduled' }),
    ]);
  });

  it('keeps a session that has just closed for a user who was in it', async () => {
    const user = await createQueuedUser(server, await createTestRushSession(server));

    await server.advanceClock(3600);

    expect(await listSessions(user)).toMatchObject([{ state: 'closed', checkInState: 'waiting' }]);
  });

  it('checks out the user who left a date, and not the partner', async () => {
    const sessionId = await createTestRushSession(server);
    const leaver = await createQueuedUser(server, sessionId);
    const partner = await createQueuedUser(server, sessionId);
    const game = await waitForRushDate(server, leaver);

    await game.performAction(leaver, { type: 'leave' });

    expect(await listSessions(leaver)).toMatchObject([{ checkInState: 'left' }]);
    expect(await listSessions(partner)).toMatchObject([{ checkInState: 'paired' }]);
  });

  it('checks out a user who did not join a date', async () => {
    const sessionId = await createTestRushSession(server);
    const user = await createQueuedUser(server, sessionId);
    await waitForRushDate(server, await createQueuedUser(server, sessionId));

    await server.advanceClock(30);

    expect(await listSessions(user)).toMatchObject([{ checkInState: 'left' }]);
  });
});

describe('PUT /rush/sessions/:id/check-in', () => {
  it('queues the user', async () => {
    const reply = await sendCheckIn(await createTestUser(server), await createTestRushSession(server));

    expect(reply).toMatchObject({ status: 200, body: { sessions: [{ checkInState: 'waiting' }] } });
  });

  it.each([
    [1, "This session hasn't opened yet."],
    [-58, "There isn't time for another date in this session."],
    [-60, 'This session is over.'],
  ])('refuses a session that starts in %i minutes', async (startsInMinutes, message) => {
    const sessionId = await createTestRushSession(server, { startsInMinutes });

    expect(await sendCheckIn(await createTestUser(server), sessionId)).toMatchObject({
      status: 409,
      body: { message },
    });
  });

  it('refuses an unknown session', async () => {
    const reply = await sendCheckIn(await createTestUser(server), randomUUID());

    expect(reply).toMatchObject({ status: 404, body: { code: 'rush_session_not_found' } });
  });

  it('refuses a user who has paused discovery', async () => {
    const user = await createTestUser(server, { isPaused: true });

    const reply = await sendCheckIn(user, await createTestRushSession(server));

    expect(reply).toMatchObject({ status: 409, body: { code: 'discovery_paused' } });
  });

  it('does not queue a user who is on a date', async () => {
    const sessionId = await createTestRushSession(server);
    await createQueuedUser(server, sessionId);
    const user = await createQueuedUser(server, sessionId);
    const game = await waitForRushDate(server, user);

    const { body } = await sendCheckIn(user, sessionId);

    expect(body).toMatchObject({ activeGameId: game.id, sessions: [{ checkInState: 'paired' }] });
  });
});

describe('announcements', () => {
  it('sends one notification when a session opens, and none when it closes', async () => {
    const socket = await (await createTestUser(server)).connectSocket();
    await createTestRushSession(server, { startsInMinutes: 1 });

    for (const seconds of [60, 1, 3600]) await server.advanceClock(seconds);

    await expect.poll(() => socket.listPayloads('rush:changed')).toHaveLength(2);
    expect(socket.listPayloads('notification:created')).toMatchObject([{ category: 'rush' }]);
  });
});
