import { describe, expect, it } from 'vitest';
import { createJob, createJobApplication, createRecruiter, createSeeker, updateJob } from '../support/factories.js';
import { listItemIds } from '../support/requests.js';
import { clock } from '../support/test-server.js';

function patchJob(job, changes) {
  return job.recruiter.client.patch(`/jobs/${job.id}`).send(changes);
}

async function getJob(job) {
  const response = await job.recruiter.client.get(`/jobs/${job.id}`).expect(200);
  return response.body;
}

describe('PATCH /jobs/:id', () => {
  it('leaves omitted fields unchanged', async () => {
    const job = await createJob({ status: 'draft', remote: true, salaryMinLpa: 10 });
    const previousJob = await getJob(job);

    await updateJob(job, { title: 'Staff Engineer' });

    expect(await getJob(job)).toEqual({ ...previousJob, title: 'Staff Engineer' });
  });

  it('clears a salary that is sent as null', async () => {
    const job = await createJob({ salaryMinLpa: 10, salaryMaxLpa: 20 });

    const { body } = await patchJob(job, { salaryMaxLpa: null });

    expect(body).toMatchObject({ salaryMinLpa: 10, salaryMaxLpa: null });
  });

  it('ignores the fields that the server maintains', async () => {
    const job = await createJob();
    const { company } = await createRecruiter();

    const { body } = await patchJob(job, { companyId: company.id, applicantCount: 9, postedAt: '2030-01-01' });

    expect(body).toMatchObject({ companyId: job.companyId, applicantCount: 0, postedAt: job.postedAt });
  });

  it.each([{ minExpYears: 6 }, { salaryMinLpa: 21 }, { cities: [] }, { skills: [] }])(
    'refuses %j, which conflicts with the stored fields, and saves nothing',
    async (changes) => {
      const job = await createJob({ maxExpYears: 5, salaryMaxLpa: 20 });

      await patchJob(job, { ...changes, title: 'Staff Engineer' }).expect(400);

      expect(await getJob(job)).toMatchObject({ title: job.title });
    },
  );

  it('names every missing field when an incomplete draft is published', async () => {
    const job = await createJob({ status: 'draft', skills: [], cities: [], description: '' });

    const { body } = await patchJob(job, { status: 'open' });

    expect(Object.keys(body.fieldErrors)).toEqual(['skills', 'cities', 'description']);
  });

  it('sets postedAt when a draft is published', async () => {
    const job = await createJob({ status: 'draft' });
    clock.advanceTime({ days: 2 });

    const { body } = await patchJob(job, { status: 'open' });

    expect(job.postedAt).toBeNull();
    expect(body.postedAt).toBe(clock.now().toISOString());
  });

  it('keeps postedAt through editing, closing and reopening', async () => {
    const job = await createJob();
    clock.advanceTime({ days: 2 });

    for (const changes of [{ title: 'Staff Engineer' }, { status: 'closed' }, { status: 'open' }]) {
      await updateJob(job, changes);
    }

    expect(await getJob(job)).toMatchObject({ status: 'open', postedAt: job.postedAt });
  });

  it.each(['open', 'closed'])('refuses to turn a published job that is %s into a draft', async (status) => {
    const job = await createJob();
    await updateJob(job, { status });

    const response = await patchJob(job, { status: 'draft' });

    expect(response.status).toBe(409);
  });

  it('loses neither an edit nor an applicant under concurrent requests', async () => {
    const job = await createJob();
    const seekers = await Promise.all(Array.from({ length: 5 }, () => createSeeker()));

    await Promise.all([
      updateJob(job, { title: 'Staff Engineer' }),
      ...seekers.map((seeker) => createJobApplication({ seeker, job })),
      updateJob(job, { remote: true }),
    ]);

    expect(await getJob(job)).toMatchObject({ title: 'Staff Engineer', remote: true, applicantCount: 5 });
  });
});

describe.each([
  ['/feed', {}],
  ['/jobs', { keyword: 'python' }],
  ['/jobs', { skills: 'Python', sortBy: 'match' }],
])('GET %s with %j', (path, query) => {
  it('lists a job only while it is open', async () => {
    const seeker = await createSeeker({ skills: ['Python'] });
    const job = await createJob({ skills: ['Python'], status: 'draft' });

    for (const status of ['draft', 'open', 'closed', 'open']) {
      await updateJob(job, { status });

      expect(await listItemIds(seeker, path, query), status).toEqual(status === 'open' ? [job.id] : []);
    }
  });

  it("follows an edit of a job's skills at once", async () => {
    const seeker = await createSeeker({ skills: ['Python'] });
    const previousMatch = await createJob({ skills: ['Python'] });
    const newMatch = await createJob({ skills: ['Java'] });

    await updateJob(previousMatch, { skills: ['Java'] });
    await updateJob(newMatch, { skills: ['Python'] });

    expect(await listItemIds(seeker, path, query)).toEqual([newMatch.id]);
  });
});

describe('DELETE /jobs/:id', () => {
  it('deletes a draft', async () => {
    const { id, recruiter } = await createJob({ status: 'draft' });

    await recruiter.client.delete(`/jobs/${id}`).expect(204);

    expect(await listItemIds(recruiter, '/company/jobs')).toEqual([]);
  });

  it('refuses a job that has been published', async () => {
    const job = await createJob();
    await updateJob(job, { status: 'closed' });

    const response = await job.recruiter.client.delete(`/jobs/${job.id}`);

    expect(response.status).toBe(409);
  });
});
