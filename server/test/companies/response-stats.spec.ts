import { describe, expect, it } from 'vitest';
import { setApplicationStatus } from '../notifications/fixtures.js';
import { createJob, createJobApplication, createNewSeeker } from '../support/factories.js';
import { clock } from '../support/test-server.js';

async function createJobWithApplications(applicationCount) {
  const job = await createJob();
  const applications = await Promise.all(Array.from({ length: applicationCount }, () => createJobApplication({ job })));
  return { job, applications };
}

async function getCompany(job) {
  const seeker = await createNewSeeker();
  const response = await seeker.client.get(`/companies/${job.companyId}`).expect(200);
  return response.body;
}

describe("a company's response statistics", () => {
  it('are hidden under 10 applications', async () => {
    const { job, applications } = await createJobWithApplications(9);
    await createJobApplication();
    await setApplicationStatus(applications[0], 'shortlisted');

    clock.advanceTime({ days: 8 });

    expect(await getCompany(job)).toMatchObject({ responseRate: null, medianResponseDays: null });
  });

  it.each([
    [{ days: 7, seconds: -1 }, null],
    [{ days: 7 }, 0],
    [{ days: 90 }, 0],
    [{ days: 90, seconds: 1 }, null],
  ])('for 10 unanswered applications aged %j have the rate %s', async (age, expectedRate) => {
    const { job } = await createJobWithApplications(10);

    clock.advanceTime(age);

    expect(await getCompany(job)).toMatchObject({ responseRate: expectedRate, medianResponseDays: null });
  });

  it('count the statuses past viewed, but not a withdrawal', async () => {
    const { job } = await createJobWithApplications(4);
    for (const status of ['viewed', 'withdrawn', 'shortlisted', 'interview', 'offered', 'rejected']) {
      await createJobApplication({ job, status });
    }

    clock.advanceTime({ days: 7 });

    expect(await getCompany(job)).toMatchObject({ responseRate: 40 });
  });

  it('take the median of the days to each first response', async () => {
    const { job, applications } = await createJobWithApplications(10);
    clock.advanceTime({ days: 1 });
    await setApplicationStatus(applications[0], 'shortlisted');
    clock.advanceTime({ hours: 36 });
    await setApplicationStatus(applications[1], 'shortlisted');
    clock.advanceTime({ days: 20 });
    await setApplicationStatus(applications[1], 'offered');
    await setApplicationStatus(applications[2], 'rejected');

    expect(await getCompany(job)).toMatchObject({ responseRate: 30, medianResponseDays: 2.5 });
  });

  it('appear in the job detail', async () => {
    const { job, applications } = await createJobWithApplications(10);
    clock.advanceTime({ days: 7 });
    await setApplicationStatus(applications[0], 'rejected');

    const { body } = await applications[1].seeker.client.get(`/jobs/${job.id}`);

    expect(body.company).toMatchObject({ responseRate: 10, medianResponseDays: 7 });
  });
});
