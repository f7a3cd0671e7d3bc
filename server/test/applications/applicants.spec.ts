import { describe, expect, it } from 'vitest';
import { createJob, createJobApplication, createSeeker, updateJob } from '../support/factories.js';
import { listItemIds } from '../support/requests.js';
import { clock } from '../support/test-server.js';
import { HIDDEN_PROFILE_CASES } from './hidden-profile-cases.js';

const PROFILES = [
  { name: 'Asha', skills: ['Java'], currentCity: 'Pune', experienceMonths: 24, noticePeriodDays: 30 },
  { name: 'Bala', skills: ['Node.js'], currentCity: 'Bengaluru', experienceMonths: 61, noticePeriodDays: 90 },
  { name: 'Chitra', skills: ['Java', 'AWS'], currentCity: 'Noida', isFresher: true },
  { name: 'Dev', skills: ['Figma'], currentCity: 'Pune', experienceMonths: 60 },
];

async function listApplicants(job, query = {}) {
  const response = await job.recruiter.client.get(`/jobs/${job.id}/applicants`).query(query).expect(200);
  return response.body;
}

async function viewApplicant({ id, recruiter }) {
  const response = await recruiter.client.post(`/applications/${id}/view`).expect(200);
  return response.body;
}

async function getViewCount(seeker) {
  const response = await seeker.client.get('/profile');
  return response.body.views30d;
}

describe('GET /jobs/:id/applicants', () => {
  it('orders by score, then by earliest application, across pages', async () => {
    const job = await createJob({ skills: ['Java', 'AWS'] });
    const applications = [];
    for (const skills of [['Figma'], ['Java'], ['AWS'], ['Java', 'AWS'], ['Java']]) {
      applications.push(await createJobApplication({ job, seeker: await createSeeker({ skills }) }));
      clock.advanceTime({ minutes: 1 });
    }

    const applicationIds = await listItemIds(job.recruiter, `/jobs/${job.id}/applicants`, { limit: 2 });

    expect(applicationIds).toEqual([3, 1, 2, 4, 0].map((index) => applications[index].id));
  });

  it('pages over equal scores and times, each applicant once', async () => {
    const job = await createJob();
    const applications = await Promise.all(Array.from({ length: 7 }, () => createJobApplication({ job })));

    const applicationIds = await listItemIds(job.recruiter, `/jobs/${job.id}/applicants`, { limit: 2 });

    expect(applicationIds).toEqual(applications.map(({ id }) => id).toSorted());
  });

  it.each([
    [{ skills: 'nodejs' }, ['Bala']],
    [{ skills: ['AWS', 'Figma'] }, ['Chitra', 'Dev']],
    [{ skills: 'Quux ERP' }, []],
    [{ cities: ['bangalore', 'Delhi NCR'] }, ['Bala', 'Chitra']],
    [{ minExpYears: 2, maxExpYears: 5 }, ['Asha', 'Dev']],
    [{ maxExpYears: 0 }, ['Chitra']],
    [{ maxNoticePeriodDays: 30 }, ['Asha', 'Chitra']],
    [{ maxNoticePeriodDays: 0 }, ['Chitra']],
    [{ skills: 'Java', cities: 'Pune' }, ['Asha']],
  ])('filters by %j to %j', async (filter, expectedNames) => {
    const job = await createJob();
    for (const profile of PROFILES) {
      await createJobApplication({ job, seeker: await createSeeker(profile) });
    }

    const { items } = await listApplicants(job, filter);

    expect(items.map(({ profile }) => profile.name).toSorted()).toEqual(expectedNames);
  });

  it('counts the statuses of one job under every filter except status', async () => {
    const job = await createJob();
    for (const status of ['applied', 'applied', 'shortlisted']) {
      await createJobApplication({ job, status });
    }
    await createJobApplication({ job, seeker: await createSeeker({ currentCity: 'Chennai' }) });
    await createJobApplication({ job: await createJob({ recruiter: job.recruiter }) });

    expect(await listApplicants(job, { status: 'shortlisted', cities: 'Pune' })).toMatchObject({
      items: [{ status: 'shortlisted' }],
      statusCounts: [
        { status: 'applied', count: 2 },
        { status: 'shortlisted', count: 1 },
      ],
    });
  });

  it('still lists the applicants after the job closes', async () => {
    const { id, job, seeker } = await createJobApplication();

    await updateJob(job, { status: 'closed' });

    expect(await listApplicants(job)).toMatchObject({ items: [{ id, profile: { email: seeker.email } }] });
  });

  it('neither sets viewed nor records a profile view', async () => {
    const { id, job, seeker } = await createJobApplication();

    await listApplicants(job);

    const { body } = await seeker.client.get(`/applications/${id}`);
    expect(body.status).toBe('applied');
    expect(await getViewCount(seeker)).toBe(0);
  });
});

describe('POST /applications/:id/view', () => {
  it('gives the profile with contact details, skill comparison and a résumé link', async () => {
    const seeker = await createSeeker({ skills: ['Java', 'SQL'], phoneNumber: '9876543210', expectedSalaryLpa: 12.5 });
    const application = await createJobApplication({ seeker, job: await createJob({ skills: ['AWS', 'Java'] }) });

    const { profile } = await viewApplicant(application);

    expect(profile).toMatchObject({
      email: seeker.email,
      phoneNumber: '+91 98765 43210',
      expectedSalaryLpa: 12.5,
      matchedSkills: ['Java'],
      missingSkills: ['AWS'],
      resumeUrl: expect.stringMatching(/^\/resumes\/./),
    });
  });

  it('sets viewed once under concurrent views', async () => {
    const application = await createJobApplication();

    await Promise.all(Array.from({ length: 12 }, () => viewApplicant(application)));

    expect(await viewApplicant(application)).toMatchObject({
      history: [{ status: 'applied' }, { status: 'viewed' }],
      allowedStatuses: ['shortlisted', 'interview', 'offered', 'rejected'],
    });
  });

  it.each(['shortlisted', 'interview', 'offered', 'rejected', 'withdrawn'])('keeps the status %s', async (status) => {
    expect(await viewApplicant(await createJobApplication({ status }))).toMatchObject({ status });
  });

  it('records no profile view for a withdrawn applicant', async () => {
    const application = await createJobApplication({ status: 'withdrawn' });

    await viewApplicant(application);

    expect(await getViewCount(application.seeker)).toBe(0);
  });
});

describe.each(HIDDEN_PROFILE_CASES)('an applicant who %s', (_description, hideProfile) => {
  it('keeps a score and a date, but no identity, in the list and the detail', async () => {
    const application = await createJobApplication();
    await hideProfile(application);

    const { items } = await listApplicants(application.job);
    const detail = await viewApplicant(application);

    const expectedApplicant = {
      profile: null,
      matchScore: 70,
      createdAt: clock.now().toISOString(),
      allowedStatuses: [],
    };
    expect([...items, detail]).toMatchObject([expectedApplicant, expectedApplicant]);
    expect(JSON.stringify([items, detail])).not.toContain(application.seeker.id);
  });

  it('matches no profile filter', async () => {
    const application = await createJobApplication({ seeker: await createSeeker(PROFILES[0]) });
    await hideProfile(application);

    for (const filter of [{ skills: 'Java' }, { cities: 'Pune' }, { minExpYears: 0 }, { maxNoticePeriodDays: 90 }]) {
      expect(await listApplicants(application.job, filter)).toMatchObject({ items: [], statusCounts: [] });
    }
  });
});
