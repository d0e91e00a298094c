import type { Page } from '@playwright/test';

import type { OpenApp } from './fixtures';

/** Opens the console's sign-in page in a desktop browser. */
export function openAdminConsole(openApp: OpenApp): Promise<Page> {
  return openApp(null, { path: '/admin', viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });
}
