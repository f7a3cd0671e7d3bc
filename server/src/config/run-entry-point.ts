import { existsSync } from 'node:fs';
import { ConfigurationError } from './configuration-error.js';

/** Loads `.env` from the working directory. Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
}

/** Runs `main`, and exits with status 1 if it fails. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
