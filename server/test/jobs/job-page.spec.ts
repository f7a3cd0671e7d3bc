import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient, createJob, createRecruiter, moderateCompany, UNLISTING_CASES } from '../support/factories.js';

function getJobPage(jobId) {
  return createClient().get(`/share/jobs/${jobId}`).expect('Content-Type', 'text/html; charset=utf-8');
}

const NOT_FOUND_PAGE = { status: 404, text: expect.stringContaining('This job is no longer open') };

describe('GET /share/jobs/:id', () => {
  it("is the job detail's shareUrl", async () => {
    const job = await createJob();

    const { body } = await job.recruiter.client.get(`/jobs/${job.id}`);

    expect(body.shareUrl).toBe(`https://api.mauka.example/share/jobs/${job.id}`);
  });

  it('shows an open job with a link that opens it in the app', async () => {
    const job = await createJob({ title: 'Platform Engineer', salaryMinLpa: 18, salaryMaxLpa: 28 });

    const { text } = await getJobPage(job.id).expect(200);

    expect(text).toContain('<title>Platform Engineer</title>');
    expect(text).toContain('Kestrel Labs');
    expect(text).toMatch(/Pune.*2–5 yrs.*₹18–28 LPA/);
    expect(text).toContain(`href="mauka://jobs/${job.id}"`);
  });

  it.each([true, false])('shows the Premium badge only for a premium company (premium: %s)', async (premium) => {
    const job = await createJob();
    await moderateCompany(job.company, { premium });

    const { text } = await getJobPage(job.id);

    expect(text.includes('Premium')).toBe(premium);
  });

  it('escapes markup in every field that a recruiter types', async () => {
    const markup = '"><script>alert(1)</script>{{id}}';
    const recruiter = await createRecruiter({ name: `name${markup}` });
    const job = await createJob({
      recruiter,
      title: `title${markup}`,
      skills: [`skill${markup}`],
      description: `description${markup}`,
    });

    const { text } = await getJobPage(job.id);

    expect(text).not.toContain('<script');
    for (const fieldName of ['name', 'title', 'skill', 'description']) {
      expect(text).toContain(`${fieldName}&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;{{id}}`);
    }
  });

  it.each(UNLISTING_CASES)('gives the 404 page for a job that %s', async (_description, unlistJob) => {
    const job = await createJob();
    await unlistJob(job);

    expect(await getJobPage(job.id)).toMatchObject(NOT_FOUND_PAGE);
  });

  it('gives the 404 page for a draft', async () => {
    const job = await createJob({ status: 'draft' });

    expect(await getJobPage(job.id)).toMatchObject(NOT_FOUND_PAGE);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a truncated', randomUUID().slice(0, 20)],
  ])('gives the 404 page for %s id', async (_description, jobId) => {
    expect(await getJobPage(jobId)).toMatchObject(NOT_FOUND_PAGE);
  });
});
