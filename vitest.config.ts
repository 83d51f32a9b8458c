import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages}/**/*.test.ts'],
    // Tests on real data run only where REAL_DATA_DIR names it.
    exclude: ['**/node_modules/**', ...(process.env.REAL_DATA_DIR ? [] : ['**/*.real.test.ts'])],
    // Each worker loads the server and compiles the embedded database once, for all its files.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
