import { beforeEach, describe, expect, it } from 'vitest';

import { createQueuedUser, createTestRushSession, listRushPairs } from '../../../test/rush';
import { setUpTestServer } from '../../../test/server-suite';
import { type AdminClient, signInTestStaff } from '../../../test/staff';
import { createTestUser } from '../../../test/users';

const EVENING_FORM = {
  startsAt: '2026-06-15T20:00',
  endsAt: '2026-06-15T21:00',
  timeZone: 'Europe/London',
  dateSeconds: '180',
};

const server = await setUpTestServer();
let scheduler: AdminClient;

beforeEach(async () => {
  scheduler = await signInTestStaff(server, 'scheduler');
});

async function listLobbySessions(): Promise<unknown> {
  const user = await createTestUser(server);
  return (await user.sendRequest('GET', '/rush')).body.sessions;
}

describe('creating a session', () => {
  it('reads the times in the chosen time zone', async () => {
    await scheduler.submitForm('/rush', EVENING_FORM);

    expect(await listLobbySessions()).toMatchObject([
      { startsAt: '2026-06-15T19:00:00.000Z', endsAt: '2026-06-15T20:00:00.000Z' },
    ]);
  });

  it('lists the session with its time zone', async () => {
    await scheduler.submitForm('/rush', EVENING_FORM);

    const { html } = await scheduler.getPage('/rush');

    expect(html).toContain('Mon 15 Jun 2026, 20:00');
    expect(html).toContain('Europe/London · 180-second dates');
  });

  it.each([
    [{ startsAt: '2026-06-15T12:59' }, 'The start time is in the past.'],
    [{ startsAt: '2026-06-31T20:00' }, 'The start time needs a real date and time.'],
    [{ endsAt: '' }, 'The end time needs a real date and time.'],
    [{ startsAt: '2027-03-28T01:30', endsAt: '2027-03-28T03:00' }, 'Do the clocks change then?'],
    [{ endsAt: '2026-06-15T20:00' }, 'The end time must be after the start time.'],
    [{ endsAt: '2026-06-15T20:03' }, 'The session is too short. One date needs 210 seconds'],
    [{ endsAt: '2026-06-16T20:01' }, 'A session can last up to 24 hours.'],
    [{ dateSeconds: '169' }, 'A date must last from 170 to 600 seconds.'],
    [{ dateSeconds: 'long' }, 'A date must last from 170 to 600 seconds.'],
    [{ timeZone: 'Mars/Olympus' }, 'Choose a time zone from the list.'],
  ])('refuses %j by name, and keeps what was typed', async (fields, message) => {
    const form = { ...EVENING_FORM, ...fields };

    const { status, html } = await scheduler.submitForm('/rush', form);

    expect(status).toBe(400);
    expect(html).toContain(message);
    expect(html).toContain(`value="${form.startsAt}"`);
  });

  it('saves only one of two overlapping sessions sent at once', async () => {
    await scheduler.getPage('/rush');

    const replies = await Promise.all([
      scheduler.submitForm('/rush', EVENING_FORM),
      scheduler.submitForm('/rush', { ...EVENING_FORM, startsAt: '2026-06-15T20:30' }),
    ]);

    expect(replies.map(({ status }) => status).toSorted()).toEqual([303, 400]);
  });

  it('refuses a moderator', async () => {
    const moderator = await signInTestStaff(server, 'moderator');

    expect(await moderator.submitForm('/rush', EVENING_FORM)).toMatchObject({ status: 403 });
  });
});

describe('editing a session', () => {
  it('fills the form with the saved times', async () => {
    const sessionId = await createTestRushSession(server, { startsInMinutes: 90 });

    expect((await scheduler.getPage(`/rush/${sessionId}`)).html).toContain('value="2026-06-15T13:30"');
  });

  it('extends an open session', async () => {
    const sessionId = await createTestRushSession(server, { startsInMinutes: -30 });

    await scheduler.submitForm(`/rush/${sessionId}`, { ...EVENING_FORM, startsAt: '2026-06-15T12:30' });

    expect(await listLobbySessions()).toMatchObject([{ state: 'open', endsAt: '2026-06-15T20:00:00.000Z' }]);
  });

  it('refuses to move the start of an open session', async () => {
    const sessionId = await createTestRushSession(server);

    expect((await scheduler.submitForm(`/rush/${sessionId}`, EVENING_FORM)).html).toContain('once the session is open');
  });

  it('refuses a session that is over', async () => {
    const sessionId = await createTestRushSession(server, { startsInMinutes: -60 });

    expect(await scheduler.submitForm(`/rush/${sessionId}`, EVENING_FORM)).toMatchObject({ status: 409 });
  });
});

describe('cancelling a session', () => {
  it('removes it from the lobby', async () => {
    const sessionId = await createTestRushSession(server, { startsInMinutes: 90 });

    await scheduler.submitForm(`/rush/${sessionId}/cancel`);

    expect(await listLobbySessions()).toEqual([]);
  });

  it('stops pairing', async () => {
    const sessionId = await createTestRushSession(server);
    await createQueuedUser(server, sessionId);
    await createQueuedUser(server, sessionId);

    await scheduler.submitForm(`/rush/${sessionId}/cancel`);
    await server.advanceClock(0);

    expect(await listRushPairs(server)).toEqual([]);
  });

  it('logs the action', async () => {
    const sessionId = await createTestRushSession(server);

    await scheduler.submitForm(`/rush/${sessionId}/cancel`);

    expect(await server.queryRows('SELECT action FROM staff_actions WHERE subject_id = $1', [sessionId])).toEqual([
      { action: 'cancel_rush_session' },
    ]);
  });
});
