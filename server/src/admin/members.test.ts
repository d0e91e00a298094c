import { secondsInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';

import { setAccountStatus } from '../../../test/account-status';
import { createMatchedPair } from '../../../test/matches';
import { sendTestMessage } from '../../../test/messages';
import { countStoredPhotos, uploadTestPhoto } from '../../../test/photos';
import { createTestReport } from '../../../test/reports';
import { setUpTestServer } from '../../../test/server-suite';
import { getStatusAfterSignIn, signInByEmail } from '../../../test/sessions';
import { type AdminClient, signInTestStaff } from '../../../test/staff';
import { createTestUser } from '../../../test/users';
import { listReportsAgainst } from '../repositories/reports';
import { listStaffActions } from '../repositories/staff-actions';

const server = await setUpTestServer();

let moderator: AdminClient;
beforeEach(async () => {
  moderator = await signInTestStaff(server, 'moderator');
});

/** Finds the account by its address, as a moderator would, and submits `action` for it. */
async function submitAction(email: string, action: string): Promise<{ status: number }> {
  const { headers } = await moderator.submitForm('/member-search', { email });
  return moderator.submitForm(`${headers.get('location')?.replace('/admin', '')}/actions`, { action });
}

describe.each([
  ['suspend', 'suspended'],
  ['ban', 'banned'],
  ['lock_underage', 'underage_locked'],
])('the sanction %s', (action, expectedStatus) => {
  it(`makes the account ${expectedStatus}`, async () => {
    const user = await createTestUser(server);

    await submitAction(user.email, action);

    expect(await user.sendRequest('GET', '/me')).toMatchObject({ status: 403, body: { status: expectedStatus } });
  });

  it('is lifted by reinstate', async () => {
    const user = await createTestUser(server);
    await submitAction(user.email, action);

    await submitAction(user.email, 'reinstate');

    expect((await user.sendRequest('GET', '/me')).body.status).toBe('active');
  });
});

it('leaves open a report that arrived after the moderator loaded the page', async () => {
  const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);
  await createTestReport(maya, sam, { reason: 'scam' });
  const { html } = await moderator.getPage(`/members/${sam.id}`);
  const lastSeenSequenceNumber = String(html.match(/(?<=name="lastSeenSequenceNumber" value=")\d+/));
  await createTestReport(maya, sam, { reason: 'underage' });

  await moderator.submitForm(`/members/${sam.id}/actions`, { action: 'suspend', lastSeenSequenceNumber });

  expect(await listReportsAgainst(server.context.pool, sam.id)).toMatchObject([
    { reason: 'underage', state: 'open' },
    { reason: 'scam', state: 'actioned' },
  ]);
});

it("logs each action with the moderator's address", async () => {
  const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);

  await moderator.submitForm(`/reports/${await createTestReport(maya, sam)}/resolution`, { state: 'dismissed' });
  await moderator.submitForm(`/members/${sam.id}/photos/${sam.photoIds[0]}/removal`);
  await submitAction(sam.email, 'ban');

  expect(await listStaffActions(server.context.pool, sam.id)).toMatchObject([
    { action: 'ban', staffEmail: 'moderator@charmade.test' },
    { action: 'remove_photo', staffEmail: 'moderator@charmade.test' },
    { action: 'dismiss_report', staffEmail: 'moderator@charmade.test' },
  ]);
});

describe('an account that the age gate locked', () => {
  it.each([
    ['erase_lock', 'active'],
    ['reinstate', 'underage_locked'],
  ])('after %s, signs in as %s', async (action, expectedStatus) => {
    const email = 'mistyped@charmade.test';
    const session = await signInByEmail(server, email);
    await session.sendRequest('PUT', '/me/date-of-birth', { dateOfBirth: '2016-03-14', timeZone: 'Europe/London' });

    await submitAction(email, action);

    expect(await getStatusAfterSignIn(server, email)).toBe(expectedStatus);
  });
});

it('refuses erase_lock for an account that a moderator locked', async () => {
  const user = await createTestUser(server);
  await submitAction(user.email, 'lock_underage');

  expect((await submitAction(user.email, 'erase_lock')).status).toBe(409);
});

describe('the address of an account deleted under an open report', () => {
  it.each([
    ['release_address', 'active'],
    ['ban', 'banned'],
  ])('after %s, signs up as %s', async (action, expectedStatus) => {
    const { firstUser: maya, secondUser: sam } = await createMatchedPair(server);
    await createTestReport(maya, sam);
    await sam.sendRequest('DELETE', '/me');

    await submitAction(sam.email, action);

    expect(await getStatusAfterSignIn(server, sam.email)).toBe(expectedStatus);
  });
});

describe('an account that was deleted before any report', () => {
  async function createDeletedUser() {
    const { firstUser: partner, secondUser: user } = await createMatchedPair(server);
    await user.sendRequest('DELETE', '/me');
    return {
      ...user,
      sendReport: () => createTestReport(partner, user),
      applyAction: (action: string) => moderator.submitForm(`/members/${user.id}/actions`, { action }),
    };
  }

  describe.each([
    ['suspend', 'suspended'],
    ['ban', 'banned'],
  ])('after a report and %s', (action, expectedStatus) => {
    it.each([
      ['no account since', async () => {}],
      ['a new account', (email: string) => signInByEmail(server, email)],
      [
        'a second new account',
        async (email: string) => {
          await (await signInByEmail(server, email)).sendRequest('DELETE', '/me');
          await signInByEmail(server, email);
        },
      ],
    ])(`leaves its address ${expectedStatus}, with %s`, async (_description, reuseAddress) => {
      const user = await createDeletedUser();
      await reuseAddress(user.email);
      await user.sendReport();

      await user.applyAction(action);

      expect(await getStatusAfterSignIn(server, user.email)).toBe(expectedStatus);
    });
  });

  it('leaves a new account active until a moderator decides', async () => {
    const user = await createDeletedUser();

    await user.sendReport();

    expect(await getStatusAfterSignIn(server, user.email)).toBe('active');
  });

  it("is not mentioned on the new account's page", async () => {
    const user = await createDeletedUser();
    const { body: account } = await (await signInByEmail(server, user.email)).sendRequest('GET', '/me');

    const { html } = await moderator.getPage(`/members/${account.id}`);

    expect(html).toContain(user.email);
    expect(html).not.toMatch(new RegExp(`denylist|${user.id}`));
  });

  it('cannot be banned without a report', async () => {
    const user = await createDeletedUser();

    expect((await user.applyAction('ban')).status).toBe(409);
  });

  it('reactivates the new account when its address is cleared', async () => {
    const user = await createDeletedUser();
    await signInByEmail(server, user.email);
    await user.sendReport();
    await user.applyAction('ban');

    await user.applyAction('release_address');

    expect(await getStatusAfterSignIn(server, user.email)).toBe('active');
  });

  it.each([false, true])("does not reduce the new account's ban to a suspension (deleted: %s)", async (isDeleted) => {
    const user = await createDeletedUser();
    const successor = await signInByEmail(server, user.email);
    await setAccountStatus(server, (await successor.sendRequest('GET', '/me')).body.id, 'banned');
    if (isDeleted) await successor.sendRequest('DELETE', '/me');
    await user.sendReport();

    await user.applyAction('suspend');

    expect(await getStatusAfterSignIn(server, user.email)).toBe('banned');
  });

  it('bans an address that the age gate has locked since, once that lock expires', async () => {
    const user = await createDeletedUser();
    const successor = await signInByEmail(server, user.email);
    await successor.sendRequest('PUT', '/me/date-of-birth', { dateOfBirth: '2008-06-17', timeZone: 'UTC' });
    await user.sendReport();

    await user.applyAction('ban');

    server.clock.setTime('2026-06-18T00:00:00Z');
    expect(await getStatusAfterSignIn(server, user.email)).toBe('banned');
  });

  it.each([
    { elapsedDays: 89, isReported: false, expectedCount: 1 },
    { elapsedDays: 90, isReported: false, expectedCount: 0 },
    { elapsedDays: 90, isReported: true, expectedCount: 1 },
  ])('has $expectedCount address hash after $elapsedDays days (open report: $isReported)', async (testCase) => {
    const user = await createDeletedUser();
    if (testCase.isReported) await user.sendReport();
    server.clock.advanceSeconds(testCase.elapsedDays * secondsInDay);

    await server.runCleanupJobs();

    expect(await server.queryRows('SELECT FROM deleted_addresses')).toHaveLength(testCase.expectedCount);
  });
});

it('says when no account has the searched address', async () => {
  const reply = await moderator.submitForm('/member-search', { email: 'unknown@charmade.test' });

  expect(reply).toMatchObject({ status: 404, html: expect.stringContaining('No account has that address.') });
});

describe('photos', () => {
  it('removes a photo from the profile and from the disk', async () => {
    const user = await createTestUser(server, { photoCount: 2 });

    await moderator.submitForm(`/members/${user.id}/photos/${user.photoIds[0]}/removal`);

    expect((await user.sendRequest('GET', '/me')).body.profile.photos).toMatchObject([{ id: user.photoIds[1] }]);
    expect(await countStoredPhotos(server)).toEqual({ rowCount: 1, fileCount: 2 });
  });

  it('does not serve a chat photo that nobody has reported', async () => {
    const { secondUser: sam, conversationId } = await createMatchedPair(server);
    const { id: photoId } = await uploadTestPhoto(sam);
    await sendTestMessage(server, sam, conversationId, { photoId });

    expect((await moderator.getPage(`/members/${sam.id}/photos/${photoId}/full`)).status).toBe(404);
  });
});
