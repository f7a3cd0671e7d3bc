import { describe, expect, it } from 'vitest';
import { createAdmin, createJob, createNewSeeker, moderateJob, reportJob } from '../support/factories.js';
import { countStatuses } from '../support/requests.js';
import { clock } from '../support/test-server.js';

async function getJobReview(job) {
  const admin = await createAdmin();
  const response = await admin.client.get(`/admin/jobs/${job.id}`).expect(200);
  return response.body;
}

async function dismissReports(job) {
  const admin = await createAdmin();
  await admin.client.post(`/admin/jobs/${job.id}/dismiss-reports`).expect(200);
  return admin;
}

function postReport(seeker, job, report = { reason: 'fake' }) {
  return seeker.client.post(`/jobs/${job.id}/reports`).send(report);
}

describe('POST /jobs/:id/reports', () => {
  it.each(['asksForMoney', 'fake', 'offensive', 'alreadyFilled', 'other'])(
    'shows admins a report of %s',
    async (reason) => {
      const job = await createJob();

      await reportJob(job, { reason, details: 'They called me.' });

      expect(await getJobReview(job)).toMatchObject({
        openReportCount: 1,
        reports: [{ reason, details: 'They called me.', createdAt: clock.now().toISOString(), resolvedAt: null }],
      });
    },
  );

  it("counts one of a seeker's concurrent reports", async () => {
    const seeker = await createNewSeeker();
    const job = await createJob();

    const statusCounts = await countStatuses(4, () => postReport(seeker, job));

    expect(statusCounts).toEqual({ 204: 1, 409: 3 });
    expect(await getJobReview(job)).toMatchObject({ openReportCount: 1 });
  });

  it('refuses an unknown reason', async () => {
    const { body } = await postReport(await createNewSeeker(), await createJob(), { reason: 'spam' });

    expect(body).toMatchObject({ statusCode: 400, message: 'Choose a reason.' });
  });

  it('answers 404 for a draft', async () => {
    const response = await postReport(await createNewSeeker(), await createJob({ status: 'draft' }));

    expect(response.status).toBe(404);
  });
});

describe('resolving reports', () => {
  it('keeps the job open after a dismissal, and records who and when once', async () => {
    const job = await createJob();
    await reportJob(job);
    clock.advanceTime({ hours: 1 });

    const admin = await dismissReports(job);
    await dismissReports(job);

    const dismissedAt = clock.now().toISOString();
    expect(await getJobReview(job)).toMatchObject({
      status: 'open',
      openReportCount: 0,
      reports: [{ resolvedAt: dismissedAt }],
      actions: [{ kind: 'dismissReports', adminEmail: admin.email, createdAt: dismissedAt }],
    });
  });

  it('takes a report after a dismissal only from another seeker', async () => {
    const job = await createJob();
    const firstReporter = await reportJob(job);
    await dismissReports(job);

    await postReport(firstReporter, job).expect(409);
    await reportJob(job);

    expect(await getJobReview(job)).toMatchObject({ openReportCount: 1 });
  });

  it("resolves only a removed job's own reports", async () => {
    const job = await createJob();
    const otherJob = await createJob({ recruiter: job.recruiter });
    await Promise.all([reportJob(job), reportJob(otherJob)]);

    await moderateJob(job, { removed: true });

    expect(await getJobReview(job)).toMatchObject({
      openReportCount: 0,
      reports: [{ resolvedAt: clock.now().toISOString() }],
    });
    expect(await getJobReview(otherJob)).toMatchObject({ openReportCount: 1, reports: [{ resolvedAt: null }] });
  });
});
