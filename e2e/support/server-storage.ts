import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { dropDatabase, getSiblingDatabaseUrl } from '../../server/dev/database-server.js';

/** Returns the function that removes every server's database and files, those of an interrupted worker included. */
export async function setUpServerStorage(): Promise<() => Promise<void>> {
  const runDirectory = await mkdtemp(join(tmpdir(), 'mauka-e2e-'));
  process.env.E2E_RUN_DIRECTORY = runDirectory;

  return async () => {
    for (const directoryName of await readdir(runDirectory)) {
      await dropDatabase(getSiblingDatabaseUrl(directoryName));
    }
    await rm(runDirectory, { recursive: true });
  };
}

/** The database is named after the directory. The server creates it at start-up. */
export async function allocateServerStorage(): Promise<{ databaseUrl: string; storageDirectory: string }> {
  const runDirectory = process.env.E2E_RUN_DIRECTORY;
  if (!runDirectory) {
    throw new Error('E2E_RUN_DIRECTORY is unset, because the global setup has not run');
  }

  const storageDirectory = await mkdtemp(join(runDirectory, 'e2e_'));
  return { databaseUrl: getSiblingDatabaseUrl(basename(storageDirectory)), storageDirectory };
}
