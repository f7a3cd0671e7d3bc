import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabase, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database-server.js';
import { createDevEnvironment } from '../../dev/dev-environment.js';
import { FakePushSender } from '../../dev/fakes/fake-push-sender.js';
import { FakeReceiptVerifier } from '../../dev/fakes/fake-receipt-verifier.js';
import { createApplication } from '../../src/create-application.js';
import { Database } from '../../src/database/database.js';
import { createDisk } from '../../src/files/create-disk.js';
import { SmtpMailer } from '../../src/mail/smtp-mailer.js';
import { startSmtpInbox } from './smtp-inbox.js';
import { TestClock } from './test-clock.js';

// Each test file gets its own database, storage directory and SMTP server, and each test starts with them empty.

export const clock = new TestClock();
export const pushSender = new FakePushSender();
export const inbox = await startSmtpInbox();
export const storageDirectory = await mkdtemp(join(tmpdir(), 'mauka-test-'));
export const databaseUrl = getSiblingDatabaseUrl(`test_${randomBytes(6).toString('hex')}`);

const startedApplications = new Set();

/** Starts another instance on the same database, for tests that need other settings or two instances. */
export async function startTestApplication({ variables = {}, adapters = {}, ...options } = {}) {
  const environment = createDevEnvironment({
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    PUBLIC_URL: 'https://api.mauka.example',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...variables,
  });
  const newApplication = await createApplication({
    environment,
    adapters: {
      clock,
      pushSender,
      disk: await createDisk(environment),
      mailer: new SmtpMailer(inbox.url, environment.MAIL_FROM),
      receiptVerifier: new FakeReceiptVerifier(),
      ...adapters,
    },
    logger: false,
    ...options,
  });

  startedApplications.add(newApplication);
  await newApplication.listen(0, '127.0.0.1');
  return newApplication;
}

export async function stopTestApplication(instance) {
  startedApplications.delete(instance);
  await instance.close();
}

await createDatabase(databaseUrl, inject('templateDatabaseUrl'));
export const application = await startTestApplication();
export const database = application.get(Database);

beforeEach(async () => {
  clock.setTime();
  pushSender.sentPushes = [];
  inbox.mails = [];
  inbox.isRefusingMail = false;

  const { rows } = await database.pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  await database.pool.query(`truncate ${rows.map(({ tablename }) => tablename).join(', ')}`);
  // `complete_jobs` skips the tasks that a killed process left locked.
  await database.pool.query(
    'select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))',
  );
  await database.pool.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
  await rm(storageDirectory, { recursive: true, force: true });
});

afterAll(async () => {
  await Promise.all([...startedApplications].map(stopTestApplication));
  await inbox.close();
  await dropDatabase(databaseUrl);
  await rm(storageDirectory, { recursive: true, force: true });
});
