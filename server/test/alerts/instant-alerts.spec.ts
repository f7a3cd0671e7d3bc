import { describe, expect, it } from 'vitest';
import { MATCH_ALERTS_TASK } from '../../src/jobs/match-alerts.task.js';
import {
  buyMembership,
  createAlert,
  createMember,
  createSubscriber,
  listNotifications,
  runDigest,
} from '../notifications/fixtures.js';
import { createJob, updateJob } from '../support/factories.js';
import { enqueueTask, runQueuedTasks } from '../support/tasks.js';
import { clock, inbox, pushSender, startTestApplication } from '../support/test-server.js';

describe("a member's alert", () => {
  it('pushes a matching job with the data that opens it', async () => {
    const member = await createMember({ keyword: 'python' });
    await createJob({ skills: ['Java'] });
    const job = await createJob({ title: 'Data Engineer', skills: ['Python'] });

    await runQueuedTasks();

    expect(pushSender.sentPushes).toMatchObject([
      {
        token: member.pushToken,
        title: 'New job: Data Engineer',
        body: 'Kestrel Labs · Pune · 2–5 yrs',
        data: { kind: 'newJob', jobId: job.id },
      },
    ]);
  });

  it.each([
    ['push', 1, 0],
    ['email', 0, 1],
    ['both', 1, 1],
  ])('on channel %s sends %i push and %i e-mail', async (channel, pushCount, mailCount) => {
    await createMember({ channel });
    await createJob();

    await runQueuedTasks();

    expect(pushSender.sentPushes).toHaveLength(pushCount);
    expect(inbox.mails).toHaveLength(mailCount);
  });

  it('delivers once on each channel when two alerts match and the task runs twice', async () => {
    const member = await createMember({ skills: ['Java'], channel: 'push' });
    await createAlert(member, { cities: ['Pune'] });
    await createJob();
    await enqueueTask(MATCH_ALERTS_TASK);

    await runQueuedTasks();

    expect(pushSender.sentPushes).toHaveLength(1);
    expect(inbox.mails).toHaveLength(1);
  });

  it('delivers each job once when two workers run concurrently', async () => {
    await createMember({ channel: 'push' });
    const jobs = await Promise.all(Array.from({ length: 8 }, () => createJob()));
    const secondInstance = await startTestApplication();

    await Promise.all([runQueuedTasks(), runQueuedTasks(secondInstance)]);

    expect(pushSender.sentPushes.map(({ data }) => data.jobId).toSorted()).toEqual(jobs.map(({ id }) => id).toSorted());
  });

  it.each([{ active: false }, { keyword: 'rust' }, { skills: ['Rust'] }])(
    'stops matching after the change %j',
    async (changes) => {
      const member = await createMember();
      await member.client.patch(`/alerts/${member.alert.id}`).send(changes).expect(200);
      await createJob();

      await runDigest();

      expect(await listNotifications(member)).toEqual([]);
    },
  );

  it('matches a skill outside the catalog that no job had when the alert was saved', async () => {
    const member = await createMember({ skills: ['Ledger Forge'] });
    const job = await createJob({ skills: ['ledgerforge'] });

    await runQueuedTasks();

    expect(await listNotifications(member)).toMatchObject([{ jobId: job.id }]);
  });

  it('announces a draft only once it is published', async () => {
    const member = await createMember();
    const job = await createJob({ status: 'draft' });
    await enqueueTask(MATCH_ALERTS_TASK);
    await runQueuedTasks();
    expect(await listNotifications(member)).toEqual([]);

    await updateJob(job, { status: 'open' });
    await runQueuedTasks();

    expect(await listNotifications(member)).toMatchObject([{ jobId: job.id }]);
  });

  it('ignores a job that closed before it was matched', async () => {
    const member = await createMember();
    await updateJob(await createJob(), { status: 'closed' });

    await runQueuedTasks();

    expect(await listNotifications(member)).toEqual([]);
  });

  it('ignores an older job that is edited and reopened', async () => {
    const job = await createJob();
    await runQueuedTasks();
    const member = await createMember();

    await updateJob(job, { status: 'closed' });
    await updateJob(job, { status: 'open', title: 'Senior Engineer' });
    await enqueueTask(MATCH_ALERTS_TASK);
    await runQueuedTasks();

    expect(await listNotifications(member)).toEqual([]);
  });

  it('stays instant after a cancellation', async () => {
    const member = await createMember();
    await member.client.delete('/membership').expect(200);
    await createJob();

    await runQueuedTasks();

    expect(await listNotifications(member)).toMatchObject([{ kind: 'newJob' }]);
  });
});

describe('a job posted around a purchase or an expiry', () => {
  it('arrives only in the digest when it was matched before the purchase', async () => {
    const seeker = await createSubscriber();
    await createJob();
    await runQueuedTasks();
    await buyMembership(seeker);

    await runDigest();

    expect(await listNotifications(seeker)).toMatchObject([{ kind: 'digest' }]);
  });

  it('arrives only instantly when the purchase came between posting and matching', async () => {
    const seeker = await createSubscriber();
    await createJob();
    await buyMembership(seeker);

    await runDigest();

    expect(await listNotifications(seeker)).toMatchObject([{ kind: 'newJob' }]);
  });

  it.each([
    ['newJob', -1],
    ['digest', 0],
  ])('arrives only as %s when posted %i s from the expiry', async (kind, seconds) => {
    const member = await createMember();
    clock.advanceTime({ days: 30, seconds });
    await createJob();
    await runQueuedTasks();

    await runDigest('2027-02-10T09:00:00+05:30');

    expect(await listNotifications(member)).toMatchObject([{ kind }]);
  });
});
