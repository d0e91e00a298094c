import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startPeerServer } from '../../../test/peer-server';
import { setUpTestServer } from '../../../test/server-suite';
import { requestSignInCode } from '../../../test/sessions';
import { type AdminClient, createAdminClient, signInTestStaff, waitForStaffCode } from '../../../test/staff';
import { createTestUser } from '../../../test/users';
import { deleteStaff, upsertStaff } from '../repositories/staff';

const EMAIL = 'moderator@charmade.test';

const adminRoutes: string[] = [];
const server = await setUpTestServer({
  configure: ({ app }) =>
    app.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith('/admin/') && method !== 'HEAD') adminRoutes.push(`${method} ${url.slice('/admin'.length)}`);
    }),
});

/** Sends one request to each route, and returns the routes whose reply passes `isIncluded`. */
async function filterRoutes(
  client: AdminClient,
  routes: string[],
  isIncluded: (reply: { status: number; headers: Headers }) => boolean,
): Promise<string[]> {
  const includedRoutes: string[] = [];
  for (const route of routes) {
    const [method, path = ''] = route.replace(/:\w+/g, randomUUID()).split(' ');
    if (isIncluded(await (method === 'GET' ? client.getPage(path) : client.submitForm(path))))
      includedRoutes.push(route);
  }
  return includedRoutes;
}

describe('the guard', () => {
  it('opens only the sign-in routes without a session', async () => {
    const openRoutes = await filterRoutes(
      createAdminClient(server),
      adminRoutes,
      ({ headers }) => headers.get('location') !== '/admin/sign-in',
    );

    expect(openRoutes).toEqual(['GET /console.css', 'GET /sign-in', 'POST /sign-in', 'POST /sessions']);
  });

  it('refuses a scheduler on every route about a member or a report', async () => {
    const scheduler = await signInTestStaff(server, 'scheduler');
    const moderatorRoutes = adminRoutes.filter((route) => /member|report/.test(route));

    const refusedRoutes = await filterRoutes(scheduler, moderatorRoutes, ({ status }) => status === 403);

    expect(refusedRoutes).toContain('GET /reports');
    expect(refusedRoutes).toEqual(moderatorRoutes);
  });

  it('refuses a moderator on every route of the Rush schedule', async () => {
    const moderator = await signInTestStaff(server, 'moderator');
    const schedulerRoutes = adminRoutes.filter((route) => route.includes('/rush'));

    const refusedRoutes = await filterRoutes(moderator, schedulerRoutes, ({ status }) => status === 403);

    expect(refusedRoutes).toContain('POST /rush/:id/cancel');
    expect(refusedRoutes).toEqual(schedulerRoutes);
  });

  it("does not accept a member's access token", async () => {
    const token = await (await createTestUser(server, { email: EMAIL })).createAccessToken();
    await upsertStaff(server.context.pool, EMAIL, 'moderator');

    const response = await fetch(`${server.url}/admin/reports`, {
      headers: { authorization: `Bearer ${token}`, cookie: `staff_session=${token}` },
    });

    expect(response.url).toBe(`${server.url}/admin/sign-in`);
  });

  it('refuses a form with a wrong CSRF token', async () => {
    const moderator = await signInTestStaff(server, 'moderator');
    const user = await createTestUser(server);

    const reply = await moderator.submitForm(`/members/${user.id}/actions`, { action: 'ban', _csrf: 'wrong' });

    expect(reply.status).toBe(403);
    expect((await user.sendRequest('GET', '/me')).body.status).toBe('active');
  });
});

describe('sign-in', () => {
  it('opens the console with the mailed code', async () => {
    await upsertStaff(server.context.pool, EMAIL, 'moderator');
    const client = createAdminClient(server);
    await client.submitForm('/sign-in', { email: ' Moderator@Charmade.test ' });

    await client.submitForm('/sessions', { email: EMAIL, code: await waitForStaffCode(server, EMAIL) });

    expect((await client.getPage('/reports')).status).toBe(200);
  });

  it('shows the code form for an unknown address, and mails nothing', async () => {
    const reply = await createAdminClient(server).submitForm('/sign-in', { email: 'unknown@charmade.test' });

    expect(reply.html).toContain('<h1>Check your email</h1>');
    expect(server.inbox.mails).toEqual([]);
  });

  it.each([
    ['refuses the mail', () => Promise.reject(new Error('SMTP failure'))],
    ['never answers', () => new Promise<void>(() => {})],
  ])('answers a staff address like any other when the mail server %s', async (_description, sendMail) => {
    await upsertStaff(server.context.pool, EMAIL, 'moderator');
    const mailerSpy = vi.spyOn(server.context.mailer, 'sendMail').mockImplementation(sendMail);
    onTestFinished(() => mailerSpy.mockRestore());
    const client = createAdminClient(server);

    for (const email of [EMAIL, 'unknown@charmade.test']) {
      expect((await client.submitForm('/sign-in', { email })).status).toBe(200);
      expect((await client.submitForm('/sessions', { email, code: '000000' })).html).toContain('our latest email');
    }
  });

  it('shows the code form to an address at its hourly limit', async () => {
    const client = createAdminClient(server);
    for (let count = 0; count < 5; count += 1) await client.submitForm('/sign-in', { email: EMAIL });

    const reply = await client.submitForm('/sign-in', { email: EMAIL });

    expect(reply).toMatchObject({ status: 429, html: expect.stringMatching(/name="code".+5 codes an hour/s) });
  });

  it("refuses the same address's code for the app", async () => {
    await upsertStaff(server.context.pool, EMAIL, 'moderator');
    const code = await requestSignInCode(server, EMAIL);

    const reply = await createAdminClient(server).submitForm('/sessions', { email: EMAIL, code });

    expect(reply).toMatchObject({ status: 400, html: expect.stringContaining('That code has expired.') });
  });
});

describe('a session', () => {
  it.each<[string, (client: AdminClient) => Promise<unknown>]>([
    ['a sign-out', (client) => client.submitForm('/sign-out')],
    ['12 hours', () => server.advanceClock(12 * 60 * 60)],
    ["the staff account's removal", () => deleteStaff(server.context.pool, EMAIL)],
  ])('ends after %s', async (_description, endSession) => {
    const moderator = await signInTestStaff(server, 'moderator');
    const token = moderator.cookies.get('staff_session') ?? '';

    await endSession(moderator);

    moderator.cookies.set('staff_session', token);
    expect((await moderator.getPage('/reports')).headers.get('location')).toBe('/admin/sign-in');
  });
});

describe('response headers', () => {
  it('forbid scripts, framing and caching', async () => {
    const { headers } = await (await signInTestStaff(server, 'moderator')).getPage('/reports');

    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';.*frame-ancestors 'none'$/);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  it('mark cookies as Secure when PUBLIC_URL uses https', async () => {
    const httpsServer = await startPeerServer(server, { publicUrl: 'https://charmade.test' });
    await upsertStaff(server.context.pool, EMAIL, 'moderator');
    const client = createAdminClient(httpsServer);
    await client.submitForm('/sign-in', { email: EMAIL });

    const reply = await client.submitForm('/sessions', {
      email: EMAIL,
      code: await waitForStaffCode(httpsServer, EMAIL),
    });

    expect(reply.headers.get('set-cookie')).toMatch(
      /^staff_session=[\w-]+; Path=\/admin; HttpOnly; Secure; SameSite=Lax$/,
    );
  });
});
