import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // One more than the two cores of CI, because a flow often waits on an animation or a timer.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
