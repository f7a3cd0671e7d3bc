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
          // The pinned AWS SDK supports Node 20, but announces that its later releases will not.
          env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
          restoreMocks: true,
          testTimeout: API_TEST_TIMEOUT_MS,
          hookTimeout: API_TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
