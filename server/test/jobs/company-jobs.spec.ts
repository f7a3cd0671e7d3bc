import { describe, expect, it } from 'vitest';
import { createJob, createJobApplication, createRecruiter, moderateJob, updateJob } from '../support/factories.js';
import { listItemIds } from '../support/requests.js';
import { clock } from '../support/test-server.js';

describe('GET /company/jobs', () => {
  it("filters the company's jobs by status, and counts every status", async () => {
    const recruiter = await createRecruiter();
    await createJob({ status: 'draft' });
    const draft = await createJob({ recruiter, status: 'draft' });
    for (const status of ['open', 'open', 'closed']) {
      await updateJob(await createJob({ recruiter }), { status });
    }

    const { body } = await recruiter.client.get('/company/jobs').query({ status: 'draft' });

    expect(body).toMatchObject({ items: [{ id: draft.id }], statusCounts: { open: 2, draft: 1, closed: 1 } });
  });

  it('lists a removed job as closed, with the reason', async () => {
    const job = await createJob();
    await moderateJob(job, { removed: true, reason: 'Asks for a fee.' });

    const { body } = await job.recruiter.client.get('/company/jobs').query({ status: 'closed' });

    expect(body).toMatchObject({
      items: [{ status: 'closed', removed: true, removalReason: 'Asks for a fee.' }],
      statusCounts: { open: 0, closed: 1 },
    });
  });

  it('counts all, new and shortlisted applicants for each job', async () => {
    const { recruiter } = await createJobApplication();
    clock.advanceTime({ minutes: 1 });
    const job = await createJob({ recruiter });
    for (const status of ['applied', 'applied', 'viewed', 'shortlisted', 'rejected', 'withdrawn']) {
      await createJobApplication({ job, status });
    }

    const { body } = await recruiter.client.get('/company/jobs');

    expect(body.items).toMatchObject([
      { applicantCount: 6, newCount: 2, shortlistedCount: 1 },
      { applicantCount: 1, newCount: 1, shortlistedCount: 0 },
    ]);
  });

  it('counts an anonymised application as an applicant, but not as new', async () => {
    const { seeker, recruiter } = await createJobApplication();
    await seeker.client.delete('/account').expect(204);

    const { body } = await recruiter.client.get('/company/jobs');

    expect(body.items).toMatchObject([{ applicantCount: 1, newCount: 0 }]);
  });

  it('puts the most recently published job first', async () => {
    const recruiter = await createRecruiter();
    const draft = await createJob({ recruiter, status: 'draft' });
    clock.advanceTime({ days: 1 });
    const job = await createJob({ recruiter });
    clock.advanceTime({ days: 1 });

    await updateJob(draft, { status: 'open' });

    expect(await listItemIds(recruiter, '/company/jobs', { limit: 1 })).toEqual([draft.id, job.id]);
  });

  it('pages over jobs with one timestamp, each once', async () => {
    const recruiter = await createRecruiter();
    const jobs = await Promise.all(
      ['open', 'draft', 'open', 'draft', 'open'].map((status) => createJob({ recruiter, status })),
    );

    const jobIds = await listItemIds(recruiter, '/company/jobs', { limit: 2 });

    expect(jobIds.toSorted()).toEqual(jobs.map(({ id }) => id).toSorted());
  });
});
