import { Disk } from 'flydrive';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Mailer } from '../../src/mail/mailer.js';
import { TaskRunnerService } from '../../src/queue/task-runner.service.js';
import { createMember } from '../notifications/fixtures.js';
import { createClient, createJob, createNewSeeker } from '../support/factories.js';
import { createPdf, listStoredFiles } from '../support/files.js';
import { waitUntil } from '../support/tasks.js';
import { application, inbox, pushSender, startTestApplication, stopTestApplication } from '../support/test-server.js';

/** More than any worker pool or connection pool holds. */
const MEMBER_COUNT = 30;

/** Starts an instance's workers with an alert queued for each member. */
async function startAlertBurst(instance) {
  const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => createMember()));
  await createJob();
  instance.get(TaskRunnerService).startWorkers();
  return members;
}

async function startInstance() {
  const instance = await startTestApplication();
  onTestFinished(() => stopTestApplication(instance));
  return instance;
}

function blockUntilTestEnds(adapter, methodName) {
  vi.spyOn(adapter, methodName).mockReturnValue(new Promise((resolve) => onTestFinished(() => resolve())));
}

describe('a hung mail server', () => {
  it('delays neither pushes nor requests', async () => {
    const instance = await startInstance();
    blockUntilTestEnds(instance.get(Mailer), 'sendMail');

    const [member] = await startAlertBurst(instance);

    await waitUntil(() => expect(pushSender.sentPushes).toHaveLength(MEMBER_COUNT));
    await createClient(member.token, instance).get('/feed').expect(200);
  });
});

describe('a hung push relay', () => {
  it('delays neither e-mails nor requests', async () => {
    const instance = await startInstance();
    blockUntilTestEnds(pushSender, 'send');

    const [member] = await startAlertBurst(instance);

    await waitUntil(() => expect(inbox.mails).toHaveLength(MEMBER_COUNT));
    await createClient(member.token, instance).get('/feed').expect(200);
  });
});

describe('full storage', () => {
  it('gives 503, removes the partial file and keeps the previous résumé', async () => {
    const { client } = await createNewSeeker();
    const pdf = await createPdf();
    await client.put('/profile/resume').attach('file', pdf, 'previous.pdf').expect(200);
    const disk = application.get(Disk);
    vi.spyOn(disk, 'put').mockImplementationOnce(async (key, bytes) => {
      await disk.put(key, bytes.subarray(0, 100));
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });

    await client.put('/profile/resume').attach('file', pdf, 'next.pdf').expect(503);

    expect((await client.get('/profile')).body.resumeFileName).toBe('previous.pdf');
    expect(await listStoredFiles()).toHaveLength(1);
  });
});
