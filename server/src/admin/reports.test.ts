import { describe, expect, it } from 'vitest';

import { createTestReport } from '../../../test/reports';
import { setUpTestServer } from '../../../test/server-suite';
import { getStatusAfterSignIn } from '../../../test/sessions';
import { signInTestStaff } from '../../../test/staff';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

async function reportNewUser(displayName: string, reason: 'scam' | 'underage' = 'scam'): Promise<string> {
  const reporter = await createTestUser(server, { photoCount: 0 });
  return createTestReport(reporter, await createTestUser(server, { displayName, photoCount: 0 }), { reason });
}

function listQueueNames({ html }: { html: string }): string[] {
  return html.match(/(?<=class="row-link"[^>]+>)[^<]+/g) ?? [];
}

describe('the Reports queue', () => {
  it('lists underage reports first, and otherwise the oldest first', async () => {
    await reportNewUser('Ada');
    await reportNewUser('Ben', 'underage');
    await reportNewUser('Cleo');
    const moderator = await signInTestStaff(server, 'moderator');

    expect(listQueueNames(await moderator.getPage('/reports'))).toEqual(['Ben', 'Ada', 'Cleo']);
  });

  it('continues on the next page', async () => {
    await reportNewUser('Ada');
    for (let count = 1; count <= 26; count++) await reportNewUser(`Person ${count}`, 'underage');
    const moderator = await signInTestStaff(server, 'moderator');
    const { html } = await moderator.getPage('/reports');

    const nextPage = await moderator.getPage(`/reports?${html.match(/cursor=[\w-]+/)}`);

    expect(listQueueNames(nextPage)).toEqual(['Person 26', 'Ada']);
  });

  it.each([
    ['open', 'Ada'],
    ['actioned', 'Ben'],
    ['dismissed', 'Cleo'],
  ])('filters by the state %s', async (state, expectedName) => {
    const moderator = await signInTestStaff(server, 'moderator');
    await reportNewUser('Ada');
    await moderator.submitForm(`/reports/${await reportNewUser('Ben')}/resolution`, { state: 'actioned' });
    await moderator.submitForm(`/reports/${await reportNewUser('Cleo')}/resolution`, { state: 'dismissed' });

    expect(listQueueNames(await moderator.getPage(`/reports?state=${state}`))).toEqual([expectedName]);
  });

  it.each(['cursor=abc', 'state=closed'])('answers ?%s with an error page', async (query) => {
    const moderator = await signInTestStaff(server, 'moderator');

    const reply = await moderator.getPage(`/reports?${query}`);

    expect(reply).toMatchObject({ status: 400, html: expect.stringContaining('Back to the console') });
  });
});

describe('resolving a report', () => {
  it('refuses a report that is already resolved', async () => {
    const moderator = await signInTestStaff(server, 'moderator');
    const path = `/reports/${await reportNewUser('Ada')}/resolution`;
    await moderator.submitForm(path, { state: 'actioned' });

    expect((await moderator.submitForm(path, { state: 'dismissed' })).status).toBe(409);
  });

  it.each([
    [1, 'suspended'],
    [2, 'active'],
  ])(
    "after %i of a deleted account's 2 reports are dismissed, its address signs up as %s",
    async (dismissedCount, expectedStatus) => {
      const reporter = await createTestUser(server);
      const target = await createTestUser(server);
      const reportIds = [await createTestReport(reporter, target), await createTestReport(reporter, target)];
      await target.sendRequest('DELETE', '/me');
      const moderator = await signInTestStaff(server, 'moderator');

      for (const reportId of reportIds.slice(0, dismissedCount)) {
        await moderator.submitForm(`/reports/${reportId}/resolution`, { state: 'dismissed' });
      }

      expect(await getStatusAfterSignIn(server, target.email)).toBe(expectedStatus);
    },
  );
});
