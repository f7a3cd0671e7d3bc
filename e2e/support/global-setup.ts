import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findChromium } from './browser.js';
import { APP_BUILD_DIRECTORY, MOBILE_DIRECTORY, SERVER_BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths.js';
import { setUpServerStorage } from './server-storage.js';

const runCommand = promisify(execFile);

/** Playwright calls the returned function after the run. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  // Reports a missing browser before the builds, and once rather than for each test.
  findChromium();

  // The workers inherit DATABASE_URL from this process.
  const environmentFile = join(SERVER_DIRECTORY, '.env');
  if (existsSync(environmentFile)) {
    process.loadEnvFile(environmentFile);
  }

  console.log('Building the dev entries of the app and the server…');
  await Promise.all([buildApp(), buildServer()]);

  return setUpServerStorage();
}

async function buildApp(): Promise<void> {
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--output-dir', APP_BUILD_DIRECTORY, 'dev'], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // A configured API address would send the tests to another server.
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: undefined,
    },
  });
}

async function buildServer(): Promise<void> {
  await runCommand('npx', ['tsc', '--noCheck', '--outDir', SERVER_BUILD_DIRECTORY], { cwd: SERVER_DIRECTORY });
}
