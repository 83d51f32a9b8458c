import { defineConfig } from 'vitest/config';

// These install packages and build the app again, so `npm test` leaves them out.
export default defineConfig({ test: { testTimeout: 900_000, hookTimeout: 300_000 } });
