import { defineConfig } from 'vitest/config';

const API_TEST_TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    // Each worker opens up to 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{src,dev}/**/*.spec.ts'] } },
      {
        test: {
          name: 'api',
          include: ['test/**/*.spec.ts'],
          globalSetup: 'test/support/global-setup.ts',
          restoreMocks: true,
          testTimeout: API_TEST_TIMEOUT_MS,
          hookTimeout: API_TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
