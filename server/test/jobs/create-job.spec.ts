import { describe, expect, it } from 'vitest';
import { createJob, createRecruiter, createSkillNames, createUser, VALID_JOB_FIELDS } from '../support/factories.js';
import { clock } from '../support/test-server.js';

const FIFTEEN_CITIES =
  'Pune Mumbai Delhi Noida Gurugram Chennai Bengaluru Hyderabad Kolkata Jaipur Indore Kochi Nagpur Surat Lucknow'.split(
    ' ',
  );

describe('POST /jobs', () => {
  it('publishes a job with the current time and no applicants', async () => {
    const job = await createJob({ salaryMinLpa: 12.5, salaryMaxLpa: 18 });

    expect(job).toMatchObject({
      ...VALID_JOB_FIELDS,
      salaryMinLpa: 12.5,
      salaryMaxLpa: 18,
      companyId: job.recruiter.company.id,
      postedAt: clock.now().toISOString(),
      applicantCount: 0,
    });
  });

  it('updates the first job when a request repeats its idempotency key', async () => {
    const { id, recruiter } = await createJob({ idempotencyKey: 'key-1' });

    const retriedJob = await createJob({ recruiter, idempotencyKey: 'key-1', title: 'Staff Engineer' });

    expect(retriedJob).toMatchObject({ id, title: 'Staff Engineer' });
  });

  it("creates a new job for another company's idempotency key", async () => {
    const firstJob = await createJob({ idempotencyKey: 'key-1' });

    const secondJob = await createJob({ idempotencyKey: 'key-1' });

    expect(secondJob.id).not.toBe(firstJob.id);
  });

  it('stores each skill and city once, under its canonical name', async () => {
    const job = await createJob({ skills: ['reactjs', 'React.js', 'Quux ERP'], cities: ['bangalore', 'Bengaluru'] });

    expect(job).toMatchObject({ skills: ['React', 'Quux ERP'], cities: ['Bengaluru'] });
  });

  it.each([
    ['a title of 3 characters', { title: 'SRE' }],
    ['a title of 100 characters', { title: 'x'.repeat(100) }],
    ['0 to 30 years of experience', { minExpYears: 0, maxExpYears: 30 }],
    ['equal bounds', { minExpYears: 3, maxExpYears: 3, salaryMinLpa: 9, salaryMaxLpa: 9 }],
    ['a minimum salary alone', { salaryMinLpa: 9, salaryMaxLpa: null }],
    ['30 skills', { skills: createSkillNames(30) }],
    ['15 cities', { cities: FIFTEEN_CITIES }],
    ['work from home without a city', { cities: [], remote: true }],
    ['a description that is one word of 10,000 characters', { description: 'क'.repeat(10_000) }],
    ['quotes and search operators', { title: `O'Neil & "Co" \\ !:* %_`, description: `'); -- <b>\n(a|b)` }],
    ['a draft without skills, location or description', { status: 'draft', skills: [], cities: [], description: '' }],
  ])('accepts %s', async (_description, fields) => {
    expect(await createJob(fields)).toMatchObject(fields);
  });

  it.each([
    ['a title of 2 characters', { title: ' QA ' }, 'title'],
    ['a title of 101 characters', { title: 'x'.repeat(101) }, 'title'],
    ['a title of zero-width spaces', { title: '\u200b'.repeat(3) }, 'title'],
    ['an unknown domain', { domain: 'sales' }, 'domain'],
    ['no skills', { skills: [] }, 'skills'],
    ['31 skills', { skills: createSkillNames(31) }, 'skills'],
    ['a skill of 51 characters', { skills: ['x'.repeat(51)] }, 'skills'],
    ['no location', { cities: [], remote: false }, 'cities'],
    ['16 cities', { cities: [...FIFTEEN_CITIES, 'Ahmedabad'] }, 'cities'],
    ['negative experience', { minExpYears: -1 }, 'minExpYears'],
    ['fractional experience', { minExpYears: 1.5 }, 'minExpYears'],
    ['31 years of experience', { maxExpYears: 31 }, 'maxExpYears'],
    ['a reversed experience range', { minExpYears: 6, maxExpYears: 5 }, 'maxExpYears'],
    ['a reversed salary range', { salaryMinLpa: 12.5, salaryMaxLpa: 12 }, 'salaryMaxLpa'],
    ['a reversed range in a draft', { status: 'draft', minExpYears: 6, maxExpYears: 5 }, 'maxExpYears'],
    ['a blank description', { description: ' \n ' }, 'description'],
    ['a description of 10,001 characters', { description: 'x'.repeat(10_001) }, 'description'],
    ['NUL in the description', { description: 'a\0b' }, 'description'],
  ])('refuses %s', async (_description, fields, expectedFieldName) => {
    const recruiter = await createRecruiter();

    const { body } = await recruiter.client
      .post('/jobs')
      .send({ ...VALID_JOB_FIELDS, ...fields })
      .expect(400);

    expect(body.fieldErrors).toEqual({ [expectedFieldName]: body.message });
  });

  it.each([
    [{ cities: ['Pune', 'Atlantis'] }, '"Atlantis"'],
    [{ salaryMinLpa: 1_200_000 }, 'in lakhs'],
  ])('explains the refusal of %j', async (fields, expectedText) => {
    const recruiter = await createRecruiter();

    const { body } = await recruiter.client.post('/jobs').send({ ...VALID_JOB_FIELDS, ...fields });

    expect(body.message).toContain(expectedText);
  });

  it('refuses a recruiter without a company', async () => {
    const recruiter = await createUser({ role: 'recruiter' });

    const { body } = await recruiter.client.post('/jobs').send(VALID_JOB_FIELDS);

    expect(body).toEqual({ statusCode: 409, message: 'Set up your company first.' });
  });
});
