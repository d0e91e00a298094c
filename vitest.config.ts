import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{contract,dev,server,src,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/faults/**', 'test/screens/**'],
    // Loading the server takes longer than most test files, so each worker loads it once.
    isolate: false,
    // Each worker can hold 20 database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
