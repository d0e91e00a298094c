import { describe, expect, it } from 'vitest';

import { eraseMistakenLock } from './account-erasure';
import { removeFromDenylist } from './account-status';
import { findUserIdByEmail } from './denylist';
import { setAccountStatus } from '../../../test/account-status';
import { findTablesContaining } from '../../../test/database-search';
import { createTestReport } from '../../../test/reports';
import { setUpTestServer } from '../../../test/server-suite';
import { getStatusAfterSignIn, signInByEmail } from '../../../test/sessions';
import { createTestUser, type TestUser } from '../../../test/users';
import { runInTransaction } from '../repositories/database';

const MINOR_DATE = '2009-01-20';
const EIGHTEENTH_BIRTHDAY = '2027-01-20T00:00:00Z';
const ADULT_DATE = '1996-03-14';
const INSTALLATION_ID = 'first-installation';

const server = await setUpTestServer();
const { context } = server;

const createNewUser = () => createTestUser(server, { dateOfBirth: null });
const eraseLock = (userId: string) => runInTransaction(context.pool, (db) => eraseMistakenLock(context, db, userId));

/** Returns the account's status after the submission. */
async function submitDate(user: Pick<TestUser, 'sendRequest'>, dateOfBirth: string, installationId = INSTALLATION_ID) {
  const reply = await user.sendRequest('PUT', '/me/date-of-birth', { dateOfBirth, timeZone: 'UTC', installationId });
  return reply.body.status;
}

async function createLockedMinor() {
  const minor = await createNewUser();
  await submitDate(minor, MINOR_DATE);
  return minor;
}

async function createUserDeletedUnderReport() {
  const [user, reporter] = [await createTestUser(server), await createTestUser(server)];
  await createTestReport(reporter, user);
  await user.sendRequest('DELETE', '/me');
  return user;
}

describe('after the age gate has locked a minor', () => {
  it("an adult's date changes nothing", async () => {
    expect(await submitDate(await createLockedMinor(), ADULT_DATE)).toBe('underage_locked');
  });

  it('a new account with the same address is locked, also after a second deletion', async () => {
    const minor = await createLockedMinor();
    await minor.sendRequest('DELETE', '/me');
    await (await signInByEmail(server, minor.email)).sendRequest('DELETE', '/me');

    expect(await getStatusAfterSignIn(server, minor.email)).toBe('underage_locked');
  });

  it.each([
    [INSTALLATION_ID, 'underage_locked'],
    ['second-installation', 'active'],
  ])("a new account with an adult's date from %s is %s", async (installationId, expectedStatus) => {
    await createLockedMinor();

    expect(await submitDate(await createNewUser(), ADULT_DATE, installationId)).toBe(expectedStatus);
  });

  it('a second address that was tried on that phone is denylisted too', async () => {
    await createLockedMinor();
    const secondAccount = await createNewUser();
    await submitDate(secondAccount, ADULT_DATE);
    await secondAccount.sendRequest('DELETE', '/me');

    expect(await getStatusAfterSignIn(server, secondAccount.email)).toBe('underage_locked');
  });

  it('an adult who already has an account stays active on that phone', async () => {
    const adult = await createTestUser(server, { dateOfBirth: ADULT_DATE });
    await createLockedMinor();

    expect(await submitDate(adult, ADULT_DATE)).toBe('active');
  });

  it('deletion leaves no readable address, date or installation id', async () => {
    const minor = await createLockedMinor();

    await minor.sendRequest('DELETE', '/me');

    expect(await findTablesContaining(server, [minor.email, MINOR_DATE, INSTALLATION_ID])).toEqual([]);
  });
});

describe('around the 18th birthday', () => {
  it.each([
    ['2027-01-19T23:59:59Z', { status: 'underage_locked', entryCount: 2 }],
    [EIGHTEENTH_BIRTHDAY, { status: 'deleted', entryCount: 0 }],
  ])('the cleanup job at %s leaves %j', async (now, expectedRow) => {
    await createLockedMinor();
    server.clock.setTime(now);

    await server.runCleanupJobs();

    const rows = await server.queryRows(
      'SELECT status, (SELECT count(*)::int FROM denylist_entries) AS "entryCount" FROM users',
    );
    expect(rows).toEqual([expectedRow]);
  });

  it('the owner can sign up as an adult, even before the job has run', async () => {
    const { email } = await createLockedMinor();
    server.clock.setTime(EIGHTEENTH_BIRTHDAY);

    expect(await submitDate(await signInByEmail(server, email), MINOR_DATE)).toBe('active');
  });

  it("a moderator's lock stays, whatever the declared date", async () => {
    const user = await createTestUser(server, { dateOfBirth: ADULT_DATE });
    await setAccountStatus(server, user.id, 'underage_locked');
    server.clock.setTime('2060-01-01T00:00:00Z');

    await server.runCleanupJobs();

    expect(await getStatusAfterSignIn(server, user.email)).toBe('underage_locked');
  });
});

describe('a lock after a typing error', () => {
  it.each([
    ['as it was locked', async () => {}],
    ['after its deletion', (user: TestUser) => user.sendRequest('DELETE', '/me')],
    [
      'after its deletion and a new sign-in',
      (user: TestUser) => user.sendRequest('DELETE', '/me').then(() => signInByEmail(server, user.email)),
    ],
  ])(
    'is found by address and erased %s, which frees the address and the phone',
    async (_description, changeAccount) => {
      const user = await createLockedMinor();
      await changeAccount(user);

      await eraseLock(String(await findUserIdByEmail(context, user.email)));

      expect(await submitDate(await signInByEmail(server, user.email), ADULT_DATE)).toBe('active');
    },
  );

  it("cannot be lifted, because the minor's date would stay", async () => {
    const { id } = await createLockedMinor();

    await expect(setAccountStatus(server, id, 'active')).rejects.toMatchObject({ code: 'status_unchangeable' });
  });

  it('is the only reason for a moderator to erase an account', async () => {
    const { id } = await createTestUser(server);

    await expect(eraseLock(id)).rejects.toMatchObject({ code: 'not_age_locked' });
  });
});

describe("a deleted account's address", () => {
  it.each(['active', 'suspended', 'underage_locked', 'banned'] as const)(
    'gives the next account the same status %s',
    async (status) => {
      const user = await createTestUser(server);
      await setAccountStatus(server, user.id, status);
      await user.sendRequest('DELETE', '/me');

      expect(await getStatusAfterSignIn(server, user.email)).toBe(status);
    },
  );

  it('is free when the ban had been lifted', async () => {
    const user = await createTestUser(server);
    await setAccountStatus(server, user.id, 'banned');
    await setAccountStatus(server, user.id, 'active');
    await user.sendRequest('DELETE', '/me');

    expect(await getStatusAfterSignIn(server, user.email)).toBe('active');
  });

  it('suspends the next account while a report is open', async () => {
    const { email } = await createUserDeletedUnderReport();

    expect(await getStatusAfterSignIn(server, email)).toBe('suspended');
  });

  it('reactivates the next account when it is released', async () => {
    const { id, email } = await createUserDeletedUnderReport();
    await signInByEmail(server, email);

    await runInTransaction(context.pool, (db) => removeFromDenylist(context, db, id, ['open_report']));

    expect(await getStatusAfterSignIn(server, email)).toBe('active');
  });

  it('carries a ban of the deleted account to the next one', async () => {
    const { id, email } = await createUserDeletedUnderReport();
    await signInByEmail(server, email);

    await setAccountStatus(server, id, 'banned');

    expect(await getStatusAfterSignIn(server, email)).toBe('banned');
  });
});
