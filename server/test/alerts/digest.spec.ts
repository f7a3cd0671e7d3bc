import { addMinutes, subHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SEEKER_BATCH_SIZE } from '../../src/alerts/digest.service.js';
import { START_DIGEST_TASK } from '../../src/alerts/digest.tasks.js';
import { alerts, deliveries, jobSkills, notifications, profiles, users } from '../../src/database/tables/index.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { TaskRunnerService } from '../../src/queue/task-runner.service.js';
import {
  createAlert,
  createSubscriber,
  enqueueDigest,
  listDigestJobIds,
  listNotifications,
  runDigest,
} from '../notifications/fixtures.js';
import { createJob, createRecruiter, updateJob } from '../support/factories.js';
import { runQueuedTasks, waitForBlockedConnections, waitUntil } from '../support/tasks.js';
import {
  application,
  clock,
  database,
  inbox,
  pushSender,
  startTestApplication,
  stopTestApplication,
} from '../support/test-server.js';

function createJobAt(time, fields = {}) {
  clock.setTime(time);
  return createJob(fields);
}

async function insertSubscribers(count) {
  const createdAt = clock.now();
  const rows = Array.from({ length: count }, (_, index) => ({
    email: `${index}@example.com`,
    role: 'seeker',
    createdAt,
  }));
  const seekers = await database.insert(users).values(rows).returning();
  await database.insert(profiles).values(seekers.map(({ id }) => ({ userId: id })));
  await database.insert(alerts).values(seekers.map(({ id }) => ({ seekerId: id, channel: 'push', createdAt })));
}

describe('the daily digest', () => {
  it('is the only notification of a non-member, however many alerts match', async () => {
    const seeker = await createSubscriber();
    await createAlert(seeker, { skills: ['Java'] });
    await createJob();

    await runDigest();

    expect(pushSender.sentPushes).toMatchObject([{ title: '1 new job matches your alerts', data: { kind: 'digest' } }]);
    expect(inbox.mails).toMatchObject([{ subject: '1 new job matches your alerts' }]);
  });

  it('uses only the channels of the alerts that matched', async () => {
    const seeker = await createSubscriber({ channel: 'email' });
    await createAlert(seeker, { channel: 'push', skills: ['Rust'] });
    await createJob();

    await runDigest();

    expect(pushSender.sentPushes).toEqual([]);
    expect(inbox.mails).toHaveLength(1);
  });

  it('puts each job in one window from 09:00 IST to 09:00 IST', async () => {
    const seeker = await createSubscriber();
    await createJobAt('2027-01-10T08:59:59.999+05:30');
    const firstJob = await createJobAt('2027-01-10T09:00:00.000+05:30');
    const lastJob = await createJobAt('2027-01-11T08:59:59.999+05:30');
    const nextDayJob = await createJobAt('2027-01-11T09:00:00.000+05:30');

    await runDigest('2027-01-11T09:00:00+05:30');
    await runDigest('2027-01-12T09:00:00+05:30');

    expect(await listDigestJobIds(seeker)).toEqual([[nextDayJob.id], [lastJob.id, firstJob.id]]);
  });

  it('includes a job that is posted before 09:00 IST and commits after the digest starts', async () => {
    const seeker = await createSubscriber();
    let pendingJob;
    let pendingDigest;

    await database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table ${jobSkills}`);
      pendingJob = createJobAt('2027-01-11T08:59:59.999+05:30');
      await waitForBlockedConnections(1);
      pendingDigest = runDigest('2027-01-11T09:00:00+05:30');
      await waitForBlockedConnections(2);
    });
    const [job] = await Promise.all([pendingJob, pendingDigest]);

    expect(await listDigestJobIds(seeker)).toEqual([[job.id]]);
  });

  it('orders jobs by score, then newest', async () => {
    const seeker = await createSubscriber();
    const bestJob = await createJobAt('2027-01-10T12:00:00+05:30', { skills: ['Java'] });
    const olderJob = await createJobAt('2027-01-10T13:00:00+05:30', { skills: ['Java', 'AWS'] });
    const newerJob = await createJobAt('2027-01-10T14:00:00+05:30', { skills: ['Java', 'SQL'] });

    await runDigest();

    const expectedIds = [bestJob.id, newerJob.id, olderJob.id];
    expect(await listDigestJobIds(seeker)).toEqual([expectedIds]);
    expect(inbox.mails[0].text).toMatch(new RegExp(expectedIds.join('.+'), 's'));
  });

  it('counts every match and lists the best 25', async () => {
    const seeker = await createSubscriber();
    const recruiter = await createRecruiter();
    const bestJobs = await Promise.all(Array.from({ length: 25 }, () => createJob({ recruiter })));
    await createJobAt('2027-01-10T20:00:00+05:30', { recruiter, skills: ['Rust'] });

    await runDigest();

    expect(await listNotifications(seeker)).toMatchObject([{ title: '26 new jobs match your alerts' }]);
    expect(await listDigestJobIds(seeker)).toEqual([
      bestJobs
        .map(({ id }) => id)
        .toSorted()
        .toReversed(),
    ]);
  });

  it('is not sent when its only job was posted at 20:00 and closed at 08:00', async () => {
    const seeker = await createSubscriber();
    const job = await createJobAt('2027-01-10T20:00:00+05:30');
    clock.setTime('2027-01-11T08:00:00+05:30');
    await updateJob(job, { status: 'closed' });

    await runDigest();

    expect(await listNotifications(seeker)).toEqual([]);
  });

  it('is sent once when two workers run the same window', async () => {
    await createSubscriber();
    await createJob();
    const secondInstance = await startTestApplication();
    await Promise.all([enqueueDigest(), enqueueDigest()]);

    await Promise.all([runQueuedTasks(), runQueuedTasks(secondInstance)]);

    expect(pushSender.sentPushes).toHaveLength(1);
    expect(inbox.mails).toHaveLength(1);
  });

  it('resumes at a failed batch without repeating a seeker', async () => {
    const seekerCount = SEEKER_BATCH_SIZE + 5;
    await createJob();
    await runQueuedTasks();
    await insertSubscribers(seekerCount);
    vi.spyOn(application.get(NotificationsService), 'createNotifications')
      .mockImplementationOnce(NotificationsService.prototype.createNotifications)
      .mockRejectedValue(new Error('Connection terminated'));
    await runDigest();
    expect(await database.$count(notifications)).toBe(SEEKER_BATCH_SIZE);

    vi.restoreAllMocks();
    await runQueuedTasks();

    expect(await database.$count(notifications)).toBe(seekerCount);
    expect(await database.$count(deliveries)).toBe(seekerCount);
  });

  it('makes up a missed run once, for the usual window, when two instances start late', async () => {
    // The scheduler reads the system time, so the missed run is the latest real 03:30 UTC.
    const todayRunTime = new Date(new Date().setUTCHours(3, 30, 0, 0));
    const missedRunTime = todayRunTime < new Date() ? todayRunTime : subHours(todayRunTime, 24);
    const jobInWindow = await createJobAt(addMinutes(missedRunTime, -6));
    await createJobAt(addMinutes(missedRunTime, 10));
    const seeker = await createSubscriber({ channel: 'push' });
    await database.pool.query(
      'insert into graphile_worker._private_known_crontabs (identifier, known_since, last_execution) values ($1, $2, $2)',
      [START_DIGEST_TASK.name, subHours(missedRunTime, 24)],
    );

    for (const instance of await Promise.all([startTestApplication(), startTestApplication()])) {
      instance.get(TaskRunnerService).startWorkers();
      onTestFinished(() => stopTestApplication(instance));
    }

    await waitUntil(() => expect(pushSender.sentPushes).toHaveLength(1));
    expect(await listDigestJobIds(seeker)).toEqual([[jobInWindow.id]]);
  });
});
