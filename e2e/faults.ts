import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../test/server';

/** Closes the app's socket and refuses new ones, until the page's context goes online again. */
export async function dropConnection(server: TestServer, page: Page): Promise<void> {
  await expect.poll(() => server.io.sockets.sockets.size).toBe(1);
  await page.context().setOffline(true);
  for (const socket of server.io.sockets.sockets.values()) socket.disconnect(true);
}

export function denyDevicePermissions(page: Page): Promise<void> {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
