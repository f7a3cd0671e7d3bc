import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createPool } from '../../server/src/database/database.js';
import { BROWSER_API_URL } from './browser.js';
import { SERVER_BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths.js';
import { allocateServerStorage } from './server-storage.js';

const READY_MESSAGE = `Mauka API: ${BROWSER_API_URL}`;
/** Every account of a run shares one client IP address. */
const REQUEST_LIMIT = '100000';

export interface Server {
  url: string;
  databaseUrl: string;
}

/** Runs the server's dev entry on a new database and storage directory while `callback` runs. */
export async function runWithServer(
  { port, hasDemoData }: { port: number; hasDemoData: boolean },
  callback: (server: Server) => Promise<void>,
): Promise<void> {
  const { databaseUrl, storageDirectory } = await allocateServerStorage();
  const serverProcess = spawn(process.execPath, [join(SERVER_BUILD_DIRECTORY, 'dev/main.js')], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DEMO_DATA: String(hasDemoData),
      PORT: String(port),
      PUBLIC_URL: BROWSER_API_URL,
      STORAGE_DIRECTORY: storageDirectory,
      S3_BUCKET: '',
      RATE_LIMIT_PER_MINUTE: REQUEST_LIMIT,
      AUTH_CODES_PER_IP_PER_HOUR: REQUEST_LIMIT,
    },
  });
  const exitEvent = once(serverProcess, 'exit');

  try {
    await waitUntilReady(serverProcess);
    await callback({ url: `http://127.0.0.1:${port}`, databaseUrl });
  } finally {
    serverProcess.kill('SIGKILL');
    await exitEvent;
  }
}

function waitUntilReady(serverProcess: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    serverProcess.stdout?.on('data', (output: Buffer) => output.includes(READY_MESSAGE) && resolve());
    serverProcess.on('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} during start-up`)),
    );
  });
}

export async function executeStatement({ databaseUrl }: Server, statement: string, values?: unknown[]): Promise<void> {
  const pool = createPool(databaseUrl);
  await pool.query(statement, values).finally(() => pool.end());
}

/** Keeps only the skill catalog, which the server inserts at start-up. */
export async function truncateTables(server: Server): Promise<void> {
  await executeStatement(
    server,
    `do $$ begin
      execute (select 'truncate ' || string_agg(quote_ident(tablename), ', ')
               from pg_tables where schemaname = current_schema and tablename <> 'skills');
    end $$`,
  );
}

export async function runCreateAdminCommand({ databaseUrl }: Server, email: string): Promise<void> {
  await promisify(execFile)(process.execPath, [join(SERVER_BUILD_DIRECTORY, 'src/commands/create-admin.js'), email], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
