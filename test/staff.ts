import type { TestServer } from './server';
import { waitUntil } from './wait';
import { SESSION_COOKIE } from '../server/src/admin/guard';
import type { StaffRole } from '../server/src/lib/staff';
import { upsertStaff } from '../server/src/repositories/staff';
import { createStaffSession } from '../server/src/services/staff-sessions';

const CSRF_FIELD = /name="_csrf" value="([^"]+)"/;

interface AdminReply {
  status: number;
  headers: Headers;
  html: string;
}

/** An HTTP client of the admin console. It keeps cookies and follows no redirect. Paths are relative to `/admin`. */
export interface AdminClient {
  cookies: Map<string, string>;
  getPage(path: string): Promise<AdminReply>;
  fetchCsrfToken(): Promise<string>;
  /** Adds a valid CSRF token, unless `fields` sets `_csrf`. */
  submitForm(path: string, fields?: Record<string, string>): Promise<AdminReply>;
}

export function createAdminClient(server: { url: string }): AdminClient {
  const cookies = new Map<string, string>();

  async function sendAdminRequest(path: string, init?: RequestInit): Promise<AdminReply> {
    const cookie = [...cookies].map((entry) => entry.join('=')).join('; ');
    const response = await fetch(`${server.url}/admin${path}`, { ...init, headers: { cookie }, redirect: 'manual' });
    for (const header of response.headers.getSetCookie()) {
      const [name = '', value = ''] = header.split(/[=;]/);
      cookies.set(name, value);
    }
    return { status: response.status, headers: response.headers, html: await response.text() };
  }

  async function fetchCsrfToken(): Promise<string> {
    const { html } = await sendAdminRequest('/sign-in');
    return html.match(CSRF_FIELD)?.[1] ?? '';
  }

  return {
    cookies,
    fetchCsrfToken,
    getPage: (path) => sendAdminRequest(path),
    async submitForm(path, fields) {
      const body = new URLSearchParams({ ...fields, _csrf: fields?._csrf ?? (await fetchCsrfToken()) });
      return sendAdminRequest(path, { method: 'POST', body });
    },
  };
}

/** Creates the staff account `<role>@charmade.test`, and returns a client that is signed in to it. */
export async function signInTestStaff(server: TestServer, role: StaffRole): Promise<AdminClient> {
  const staff = await upsertStaff(server.context.pool, `${role}@charmade.test`, role);
  const client = createAdminClient(server);
  client.cookies.set(SESSION_COOKIE, await createStaffSession(server.context, staff));
  return client;
}

/** Resolves with the first code that is mailed to `email`, which the server sends after its reply. */
export function waitForStaffCode({ inbox }: Pick<TestServer, 'inbox'>, email: string): Promise<string> {
  return waitUntil(`a code for ${email}`, () => inbox.mails.find(({ to }) => to === email)?.code);
}
