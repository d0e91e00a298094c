import { afterAll, afterEach, expect } from 'vitest';

import { listLoggedErrors, startTestServer, type TestServer, type TestServerOptions } from './server';

/** Starts one server for a test file. Each test begins with no data, and fails if the server logs an error. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(async () => {
    const loggedErrors = listLoggedErrors(server);
    await server.reset();
    expect(loggedErrors).toEqual([]);
  });
  afterAll(() => server.stop());
  return server;
}
