import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import { createDevEnvironment } from '../../dev/dev-environment.js';
import { waitUntil } from '../support/tasks.js';
import { clock, database, databaseUrl, inbox, storageDirectory } from '../support/test-server.js';

// Inside the package, so that the compiled files resolve its dependencies.
const OUTPUT_DIRECTORY = join('dist-dev', `faults-${process.pid}`);
/** node-postgres reads these for the parts that DATABASE_URL omits. */
const POSTGRES_VARIABLES = pickBy(process.env, (_value, name) => /^(PG|USER$|HOME$)/.test(name));

beforeAll(async () => {
  const compilerArguments = ['--project', 'tsconfig.build.json', '--noCheck', '--outDir', OUTPUT_DIRECTORY];
  await promisify(execFile)(process.execPath, ['node_modules/typescript/bin/tsc', ...compilerArguments]);
});

// The processes read the system time, so the fixtures' sessions and memberships must start at it.
beforeEach(() => clock.setTime(new Date()));

afterAll(() => rm(OUTPUT_DIRECTORY, { recursive: true, force: true }));

/** Runs the production entry on the test database until the current test ends. */
export async function startServerProcess(variables = {}) {
  const environment = createDevEnvironment({
    PORT: '0',
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    STORAGE_DIRECTORY: storageDirectory,
    ...variables,
  });
  const connectionName = randomUUID();
  const childProcess = spawn(process.execPath, ['main.js'], {
    cwd: OUTPUT_DIRECTORY,
    env: { ...POSTGRES_VARIABLES, ...environment, PGAPPNAME: connectionName },
  });
  const exitEvent = once(childProcess, 'exit');

  async function stop(signal) {
    childProcess.kill(signal);
    await exitEvent;
    // PostgreSQL can still be running a statement that the process sent before it exited.
    const isOwnConnection = sql`application_name = ${connectionName}`;
    await waitUntil(async () => expect(await database.$count(sql`pg_stat_activity`, isOwnConnection)).toBe(0));
  }
  onTestFinished(() => stop('SIGKILL'));

  const logLines = [];
  const logReader = createInterface(childProcess.stdout).on('line', (line) => logLines.push(line));
  const url = `http://127.0.0.1:${await readListeningPort(logReader, childProcess.stderr)}`;
  return { stop, logLines, createClient: (user) => supertest.agent(url).auth(user.token, { type: 'bearer' }) };
}

function readListeningPort(logReader, stderr) {
  return new Promise((resolve, reject) => {
    logReader.on('line', (line) => {
      const port = /Listening on port (\d+)/.exec(line)?.[1];
      if (port) {
        resolve(port);
      }
    });
    text(stderr).then((output) => reject(new Error(`The server exited during start-up: ${output}`)));
  });
}
