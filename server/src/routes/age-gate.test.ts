import { calculateAge } from '@charmade/contract/age';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser, type TestUser } from '../../../test/users';

// The server's clock reads 2026-06-15T12:00Z.
const server = await setUpTestServer();

const createNewUser = () => createTestUser(server, { dateOfBirth: null });
const listSavedDates = () => server.queryRows('SELECT date_of_birth AS "dateOfBirth", status FROM users');

function submitDate(user: TestUser, dateOfBirth: string, timeZone = 'Europe/London') {
  return user.sendRequest('PUT', '/me/date-of-birth', { dateOfBirth, timeZone });
}

describe.each([
  ['Pacific/Kiritimati', -14 * 60],
  ['Pacific/Pago_Pago', 11 * 60],
])("with the server's TZ at %s", (serverTimeZone, expectedOffsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv('TZ', serverTimeZone);
    expect(server.clock.now().getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });
  afterAll(() => vi.unstubAllEnvs());

  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'reads back the date that was sent from %s',
    async (timeZone) => {
      const user = await createNewUser();

      await submitDate(user, '1996-03-14', timeZone);

      expect((await user.sendRequest('GET', '/me')).body.dateOfBirth).toBe('1996-03-14');
    },
  );

  it.each([
    ['2008-06-15', '2026-06-15T12:00:00Z', 'Europe/London', 'active'],
    ['2008-06-16', '2026-06-15T12:00:00Z', 'Europe/London', 'underage_locked'],
    ['2008-06-16', '2026-06-15T09:59:59Z', 'Pacific/Kiritimati', 'underage_locked'],
    ['2008-06-16', '2026-06-15T10:00:00Z', 'Pacific/Kiritimati', 'active'],
    ['2008-06-15', '2026-06-15T10:59:59Z', 'Pacific/Pago_Pago', 'underage_locked'],
    ['2008-06-15', '2026-06-15T11:00:00Z', 'Pacific/Pago_Pago', 'active'],
    ['2008-02-29', '2026-02-28T12:00:00Z', 'Europe/London', 'underage_locked'],
    ['2008-02-29', '2026-03-01T12:00:00Z', 'Europe/London', 'active'],
  ])('makes someone born %s, at %s in %s, %s', async (dateOfBirth, now, timeZone, expectedStatus) => {
    server.clock.setTime(now);

    const reply = await submitDate(await createNewUser(), dateOfBirth, timeZone);

    expect(reply.body.status).toBe(expectedStatus);
  });

  it.each([
    ['2009-06-15', 'Pacific/Auckland', '2027-06-14T12:00:00Z'],
    ['2012-02-29', 'America/New_York', '2030-03-01T05:00:00Z'],
  ])('locks someone born %s in %s until %s', async (dateOfBirth, timeZone, expectedExpiry) => {
    await submitDate(await createNewUser(), dateOfBirth, timeZone);

    const rows = await server.queryRows('SELECT age_lock_expires_at AS "expiresAt" FROM users');
    expect(rows).toEqual([{ expiresAt: new Date(expectedExpiry) }]);
  });

  it("agrees with PostgreSQL's age() around birthdays and leap days", async () => {
    const caseArbitrary = fc.record({
      year: fc.integer({ min: 1896, max: 2024 }),
      day_index: fc.oneof(fc.constantFrom(0, 58, 59, 60, 364, 365), fc.nat(365)),
      elapsed_years: fc.integer({ min: 1, max: 120 }),
      offset_days: fc.integer({ min: -2, max: 2 }),
    });

    const rows = await server.queryRows<{ born: string; today: string; expectedAge: number }>(
      `SELECT born, today, extract(year FROM age(today::timestamp, born::timestamp))::int AS "expectedAge"
       FROM json_to_recordset($1) AS cases (year int, day_index int, elapsed_years int, offset_days int),
            CAST(make_date(year, 1, 1) + day_index AS date) AS born,
            CAST(born + make_interval(years => elapsed_years, days => offset_days) AS date) AS today`,
      [JSON.stringify(fc.sample(caseArbitrary, { seed: 18, numRuns: 5_000 }))],
    );

    expect(rows).toHaveLength(5_000);
    expect(rows.filter(({ born, today, expectedAge }) => calculateAge(born, today) !== expectedAge)).toEqual([]);
  });
});

describe('PUT /me/date-of-birth', () => {
  it("answers a minor with the blocked account's 403", async () => {
    const reply = await submitDate(await createNewUser(), '2009-06-15');

    expect(reply).toEqual({
      status: 403,
      body: { code: 'account_blocked', message: 'Charmade is for adults only.', status: 'underage_locked' },
    });
  });

  it.each([
    ['1996-04-31', 'April has 30 days.'],
    ['96-03-14', 'Write the date of birth as YYYY-MM-DD.'],
    ['1996-03-14T00:00:00Z', 'Write the date of birth as YYYY-MM-DD.'],
    ['2026-06-16', 'That date is in the future. Check the year.'],
    ['2026-03-14', 'That date is very recent. Check the year.'],
    ['0000-01-01', 'That date is over 120 years ago. Check the year.'],
  ])('refuses the typing error %s and saves nothing', async (dateOfBirth, expectedMessage) => {
    const reply = await submitDate(await createNewUser(), dateOfBirth);

    expect(reply).toMatchObject({ status: 400, body: { message: expectedMessage } });
    expect(await listSavedDates()).toEqual([{ dateOfBirth: null, status: 'active' }]);
  });

  it.each(['Mars/Olympus_Mons', '+23:00', 'Europe/London\0'])('refuses the time zone %j by name', async (timeZone) => {
    const reply = await submitDate(await createNewUser(), '1996-03-14', timeZone);

    expect(reply).toEqual({
      status: 400,
      body: { code: 'unknown_time_zone', message: expect.stringContaining(timeZone) },
    });
  });

  it('accepts the saved date again', async () => {
    const user = await createTestUser(server, { dateOfBirth: '1996-03-14', hasProfile: false });

    expect(await submitDate(user, '1996-03-14')).toMatchObject({ status: 200, body: { dateOfBirth: '1996-03-14' } });
  });

  it.each(['1990-01-01', '2010-01-01'])('refuses to change the saved date to %s', async (dateOfBirth) => {
    const user = await createTestUser(server, { dateOfBirth: '1996-03-14', hasProfile: false });

    const reply = await submitDate(user, dateOfBirth);

    expect(reply).toMatchObject({ status: 409, body: { code: 'date_of_birth_saved' } });
    expect(await listSavedDates()).toEqual([{ dateOfBirth: '1996-03-14', status: 'active' }]);
  });

  it('saves one date of several that are sent at once', async () => {
    const user = await createNewUser();
    const dates = ['1990-01-01', '1991-01-01', '1992-01-01', '1993-01-01', '1994-01-01'];

    const replies = await Promise.all(dates.map((dateOfBirth) => submitDate(user, dateOfBirth)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it("gives the status of the saved date when a minor's and an adult's race", async () => {
    const user = await createNewUser();

    await Promise.all([submitDate(user, '2010-01-01'), submitDate(user, '1990-01-01')]);

    expect(await listSavedDates()).toBeOneOf([
      [{ dateOfBirth: '2010-01-01', status: 'underage_locked' }],
      [{ dateOfBirth: '1990-01-01', status: 'active' }],
    ]);
  });
});

describe('the database', () => {
  it.each(['1990-01-01', null])('refuses to change a saved date of birth to %s', async (dateOfBirth) => {
    await createTestUser(server, { hasProfile: false });

    const update = server.queryRows('UPDATE users SET date_of_birth = $1', [dateOfBirth]);

    await expect(update).rejects.toThrow('users.date_of_birth is written once');
  });
});
