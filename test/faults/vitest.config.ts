import { defineConfig } from 'vitest/config';

import rootConfig from '../../vitest.config.ts';

export default defineConfig({
  resolve: rootConfig.resolve,
  test: {
    include: ['test/faults/**/*.test.ts'],
    // These tests race real deadlines, so one file must not slow another.
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
