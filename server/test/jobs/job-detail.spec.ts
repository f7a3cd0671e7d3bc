import { describe, expect, it } from 'vitest';
import {
  createAdmin,
  createJob,
  createJobApplication,
  createRecruiter,
  createSeeker,
  createUser,
  moderateCompany,
  moderateJob,
  UNLISTING_CASES,
  updateJob,
} from '../support/factories.js';

/** Returns the kinds of viewer that get the job, and checks that every other kind gets a 404. */
async function listPermittedViewers(job) {
  const viewersByKind = {
    owner: job.recruiter,
    admin: await createAdmin(),
    seeker: await createSeeker(),
    otherRecruiter: await createRecruiter(),
    noRole: await createUser(),
  };

  const permittedKinds = [];
  for (const [kind, { client }] of Object.entries(viewersByKind)) {
    const { status } = await client.get(`/jobs/${job.id}`);
    expect(status).toBeOneOf([200, 404]);
    if (status === 200) {
      permittedKinds.push(kind);
    }
  }
  return permittedKinds;
}

describe('GET /jobs/:id', () => {
  it("explains the seeker's score part by part", async () => {
    const seeker = await createSeeker({
      skills: ['Java', 'AWS', 'SQL'],
      experienceMonths: 12,
      preferredCities: ['Pune'],
    });
    const job = await createJob({ skills: ['Java', 'Docker', 'AWS', 'SQL'], minExpYears: 2 });

    const { body } = await seeker.client.get(`/jobs/${job.id}`);

    expect(body).toMatchObject({
      matchScore: 73,
      scoreParts: { skills: { points: 53 }, experience: { points: 10 }, location: { points: 10 } },
      matchedSkills: ['Java', 'AWS', 'SQL'],
      missingSkills: ['Docker'],
      scoreWithOneMoreSkill: 90,
    });
  });

  it('marks the job as applied, saved and reported only for the seeker who did so', async () => {
    const { id, seeker, job } = await createJobApplication();
    const otherSeeker = await createSeeker();
    await seeker.client.put(`/saved-jobs/${job.id}`);
    await seeker.client.post(`/jobs/${job.id}/reports`).send({ reason: 'fake' });

    const response = await seeker.client.get(`/jobs/${job.id}`);
    const otherResponse = await otherSeeker.client.get(`/jobs/${job.id}`);

    expect(response.body).toMatchObject({ applicationId: id, isSaved: true, isReported: true });
    expect(otherResponse.body).toMatchObject({ applicationId: null, isSaved: false, isReported: false });
  });

  it.each(['open', 'closed'])('shows a job that is %s to every signed-in user', async (status) => {
    const job = await createJob();
    await updateJob(job, { status });

    expect(await listPermittedViewers(job)).toEqual(['owner', 'admin', 'seeker', 'otherRecruiter', 'noRole']);
  });

  it('shows a draft only to its owner', async () => {
    expect(await listPermittedViewers(await createJob({ status: 'draft' }))).toEqual(['owner']);
  });

  it('shows a removed job only to its owner and to admins', async () => {
    const job = await createJob();
    await moderateJob(job, { removed: true });

    expect(await listPermittedViewers(job)).toEqual(['owner', 'admin']);
  });

  it("shows a suspended company's job only to its owner and to admins", async () => {
    const job = await createJob();
    await moderateCompany(job.company, { suspended: true });

    expect(await listPermittedViewers(job)).toEqual(['owner', 'admin']);
  });

  it.each(UNLISTING_CASES)(
    'shows an applicant a job that %s as closed, without a reason',
    async (_description, unlistJob) => {
      const { seeker, job } = await createJobApplication();
      await unlistJob(job);

      const { body } = await seeker.client.get(`/jobs/${job.id}`);

      expect(body.status).toBe('closed');
      expect(body).not.toHaveProperty('removalReason');
    },
  );
});
