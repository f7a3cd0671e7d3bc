import { describe, expect, it } from 'vitest';
import {
  createJob,
  createJobApplication,
  createNewSeeker,
  createRecruiter,
  createSeeker,
  moderateCompany,
  moderateJob,
  updateJob,
} from '../support/factories.js';
import { clock } from '../support/test-server.js';

const JOB_SKILLS = ['Java', 'AWS', 'Docker', 'Kafka'];
const MATCHING_PROFILE = { skills: ['Java'], experienceMonths: 36, preferredCities: ['Pune'] };

async function getInsights(seeker) {
  const response = await seeker.client.get('/insights').expect(200);
  return response.body;
}

/** Creates one application to the same job for each count of matching skills. */
async function createApplicants(skillCounts) {
  const job = await createJob({ skills: JOB_SKILLS });
  const seekers = await Promise.all(
    skillCounts.map((skillCount) => createSeeker({ skills: JOB_SKILLS.slice(0, skillCount) })),
  );
  return Promise.all(seekers.map((seeker) => createJobApplication({ seeker, job })));
}

async function countStrongMatches(seeker) {
  const response = await seeker.client.get('/jobs').query({ limit: 50 }).expect(200);
  return response.body.items.filter(({ matchScore }) => matchScore >= 75).length;
}

async function viewApplicant({ id, recruiter }, time) {
  clock.setTime(time);
  await recruiter.client.post(`/applications/${id}/view`).expect(200);
}

describe('GET /insights', () => {
  it('answers for a seeker with an empty profile', async () => {
    expect(await getInsights(await createNewSeeker())).toMatchObject({
      completeness: 0,
      missingParts: ['photo', 'resume', 'skills', 'currentRole', 'preferredCities'],
      views30d: 0,
      skillRecommendations: [],
      applications: [],
    });
  });

  it('updates the missing skills after a profile edit and keeps the score', async () => {
    const [{ seeker, id }] = await createApplicants([1]);

    await seeker.client.put('/profile').send({ skills: ['Java', 'docker'] });

    const { applications } = await getInsights(seeker);
    expect(applications).toMatchObject([{ applicationId: id, matchScore: 18, missingSkills: ['AWS', 'Kafka'] }]);
  });
});

describe('percentile', () => {
  it.each([
    [null, [4, 1, 1, 1]],
    [100, [4, 1, 1, 2, 3]],
    [25, [2, 1, 2, 2, 3]],
    [0, [2, 2, 2, 2, 2]],
    [67, [3, 1, 1, 2, 2, 3, 4]],
  ])('is %s for the first of the applicants with skill counts %j', async (expectedPercentile, skillCounts) => {
    const [{ seeker }] = await createApplicants(skillCounts);
    await createApplicants([1]);

    expect((await getInsights(seeker)).applications).toMatchObject([{ percentile: expectedPercentile }]);
  });

  it('counts withdrawn and anonymised applications', async () => {
    const [{ seeker }, withdrawn, anonymised] = await createApplicants([3, 1, 2, 4, 4]);

    await withdrawn.seeker.client
      .patch(`/applications/${withdrawn.id}/status`)
      .send({ status: 'withdrawn' })
      .expect(200);
    await anonymised.seeker.client.delete('/account').expect(204);

    expect((await getInsights(seeker)).applications).toMatchObject([{ applicantCount: 5, percentile: 50 }]);
  });
});

describe('profile views', () => {
  it('counts each company once on each IST day', async () => {
    const first = await createJobApplication();
    const second = await createJobApplication({ seeker: first.seeker });

    await viewApplicant(first, '2027-01-10T12:00+05:30');
    await viewApplicant(second, '2027-01-10T12:00+05:30');
    await viewApplicant(first, '2027-01-10T23:59+05:30');
    await viewApplicant(first, '2027-01-11T00:01+05:30');

    const { views30d, viewsByDay } = await getInsights(first.seeker);
    expect(views30d).toBe(3);
    expect(viewsByDay.slice(27)).toEqual([
      { date: '2027-01-09', viewCount: 0 },
      { date: '2027-01-10', viewCount: 2 },
      { date: '2027-01-11', viewCount: 1 },
    ]);
  });

  it.each([
    [1, '2027-02-08T23:59+05:30'],
    [0, '2027-02-09T00:00+05:30'],
  ])('counts a view on 10 January as %i at %s', async (expectedCount, time) => {
    const jobApplication = await createJobApplication();
    await viewApplicant(jobApplication, '2027-01-10T12:00+05:30');

    clock.setTime(time);

    expect((await getInsights(jobApplication.seeker)).views30d).toBe(expectedCount);
    expect((await jobApplication.seeker.client.get('/profile')).body.views30d).toBe(expectedCount);
  });
});

describe('skill recommendations', () => {
  it('gives five skills that each add exactly the stated number of strong matches', async () => {
    const seeker = await createSeeker(MATCHING_PROFILE);
    const recruiter = await createRecruiter();
    const jobFields = [
      ...['AWS', 'AWS', 'Docker', 'Kafka', 'Redis', 'SQL', 'Terraform'].map((skill) => ({ skills: ['Java', skill] })),
      { skills: ['Java'] },
      { skills: ['AWS'] },
      { skills: ['Java', 'AWS', 'Docker'] },
      { skills: ['Java', 'AWS', 'Docker'], cities: ['Chennai'] },
      { skills: ['Java', 'Kafka'], cities: ['Chennai'], minExpYears: 10, maxExpYears: 12 },
      { skills: JOB_SKILLS },
    ];
    await Promise.all(jobFields.map((fields) => createJob({ recruiter, ...fields })));
    const initialCount = await countStrongMatches(seeker);

    const { skillRecommendations } = await getInsights(seeker);

    expect(skillRecommendations.map(({ skill }) => skill)).toEqual(['AWS', 'Docker', 'Kafka', 'Redis', 'SQL']);
    for (const { skill, jobCount } of skillRecommendations) {
      await seeker.client.put('/profile').send({ skills: ['Java', skill] });
      expect(await countStrongMatches(seeker)).toBe(initialCount + jobCount);
    }
  });

  it('leaves out jobs that are not listed and skills outside the catalog', async () => {
    const [closedJob, removedJob, suspendedJob] = await Promise.all(
      ['AWS', 'Docker', 'Kafka'].map((skill) => createJob({ skills: [skill] })),
    );
    await createJob({ skills: ['Redis'], status: 'draft' });
    await createJob({ skills: ['Tally Prime'] });
    await updateJob(closedJob, { status: 'closed' });
    await moderateJob(removedJob, { removed: true });
    await moderateCompany(suspendedJob.company, { suspended: true });

    expect((await getInsights(await createSeeker(MATCHING_PROFILE))).skillRecommendations).toEqual([]);
  });
});
