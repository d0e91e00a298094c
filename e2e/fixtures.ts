import {
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { createTestStore, registerTestStoreRoute } from '../dev/test-store';
import { deadlineJobs } from '../server/src/jobs/deadlines';
import { serveBrowserExport, storeSessionTokens } from '../test/browser-export';
import { FakeClock } from '../test/fakes/fake-clock';
import { listLoggedErrors, startTestServer, type TestServer } from '../test/server';
import { createTestSession } from '../test/sessions';

/** Opens the app on a new phone, signed in as `user`, or signed out for null. */
export type OpenApp = (
  user: { id: string } | null,
  options?: BrowserContextOptions & { path?: string },
) => Promise<Page>;

// Chromium itself logs each refused or failed API call. The app handles those, and tests provoke them on purpose.
function isFailedApiCall(message: ConsoleMessage): boolean {
  const text = message.text();
  const isApiUrl = /\/(v1|admin)\b/.test(message.location().url);
  return (isApiUrl && text.startsWith('Failed to load resource')) || text.startsWith('WebSocket connection to');
}

// Unlike a phone, Chromium refuses haptics until the page has been tapped.
function isRefusedVibration(message: ConsoleMessage): boolean {
  return message.text().startsWith('Blocked call to navigator.vibrate');
}

/** Each test starts with an empty database, and fails on any error that the app or the server logs. */
export const test = base.extend<{ server: TestServer; openApp: OpenApp }, { workerServer: TestServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const store = await createTestStore();
      const server = await startTestServer({
        config: { turn: null, stores: store.config },
        clock: new FakeClock(new Date()),
        jobs: deadlineJobs,
        configure({ app }) {
          serveBrowserExport(app);
          registerTestStoreRoute(app, store);
        },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, provide) {
    workerServer.clock.setTime(new Date());
    await provide(workerServer);
    const loggedErrors = listLoggedErrors(workerServer);
    await workerServer.reset();
    expect(loggedErrors, 'errors logged by the server').toEqual([]);
  },

  async openApp({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const loggedErrors: string[] = [];

    await provide(async (user, { path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => loggedErrors.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        if (message.type() !== 'error' || isFailedApiCall(message) || isRefusedVibration(message)) return;
        loggedErrors.push(message.text());
      });
      if (user) await storeSessionTokens(context, await createTestSession(server, user.id));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(loggedErrors, 'errors logged by the app').toEqual([]);
  },
});

export { expect };
