import { describe, expect, it, vi } from 'vitest';
import { JobRankingService } from '../../src/search/job-ranking.service.js';
import { createJob, createJobApplication, createNewSeeker, createSeeker, updateJob } from '../support/factories.js';
import { listAllItems } from '../support/requests.js';
import { application, clock } from '../support/test-server.js';
import { createJobs, getPage, getTitles } from './search-helpers.js';

describe('GET /feed', () => {
  it('holds the jobs that share a skill or lie in a preferred domain', async () => {
    const seeker = await createSeeker({ skills: ['Java'], domains: ['qa'], preferredCities: ['Pune'] });
    await createJobs([
      { title: 'Shared skill', skills: ['Java'], domain: 'backend' },
      { title: 'Preferred domain', skills: ['Selenium'], domain: 'qa' },
      { title: 'Preferred city only', skills: ['Figma'], domain: 'uiUx', cities: ['Pune'] },
    ]);

    expect(getTitles(await getPage(seeker, '/feed'))).toEqual(['Shared skill', 'Preferred domain']);
  });

  it('is empty for a seeker without skills or domains', async () => {
    await createJob();

    expect(await getPage(await createNewSeeker(), '/feed')).toEqual({ items: [], nextCursor: null });
  });

  it('orders by score and then by newest, however old the best job is', async () => {
    await createJob({ title: 'Old full match', skills: ['Java'] });
    clock.advanceTime({ days: 400 });
    await createJob({ title: 'Older half match', skills: ['Java', 'AWS'] });
    clock.advanceTime({ seconds: 1 });
    await createJob({ title: 'Newer half match', skills: ['Java', 'AWS'] });

    const page = await getPage(await createSeeker({ skills: ['Java'] }), '/feed');

    expect(getTitles(page)).toEqual(['Old full match', 'Newer half match', 'Older half match']);
  });

  it('marks a job that the seeker has applied to', async () => {
    const { id, seeker } = await createJobApplication();

    expect((await getPage(seeker, '/feed')).items).toMatchObject([{ applicationId: id }]);
  });

  it("hides only the seeker's own applications with excludeApplied", async () => {
    const [appliedJob, otherJob] = await createJobs([{ title: 'Applied' }, { title: 'Applied by another seeker' }]);
    const { seeker } = await createJobApplication({ job: appliedJob });
    await createJobApplication({ job: otherJob });

    expect(getTitles(await getPage(seeker, '/feed', { excludeApplied: true }))).toEqual([otherJob.title]);
  });

  it.each([
    ['its skills are edited', { skills: ['Figma'] }, [{ skills: ['Java'] }]],
    ['its draft is published', { skills: ['Java'], status: 'draft' }, [{ status: 'open' }]],
    ['it is reopened', { skills: ['Java'] }, [{ status: 'closed' }, { status: 'open' }]],
  ])('ranks a job above a full page of lower scores after %s', async (_description, fields, changesList) => {
    const seeker = await createSeeker({ skills: ['Java'], experienceMonths: 36, preferredCities: ['Pune'] });
    await createJobs([{ skills: ['Java', 'AWS'] }, { skills: ['Java', 'AWS'] }]);
    const job = await createJob({ title: 'Best match', ...fields });

    for (const changes of changesList) {
      await updateJob(job, changes);
    }

    expect(getTitles(await getPage(seeker, '/feed', { limit: 1 }))).toEqual(['Best match']);
  });

  it('does not end early when a job closes between its two queries', async () => {
    const seeker = await createSeeker({ skills: ['Java'] });
    const [closingJob] = await createJobs([{ skills: ['Java'] }, { skills: ['Java'] }, { skills: ['Java', 'AWS'] }]);
    const rankingService = application.get(JobRankingService);
    vi.spyOn(rankingService, 'scanByScore').mockImplementationOnce(async (...parameters) => {
      await updateJob(closingJob, { status: 'closed' });
      return rankingService.scanByScore(...parameters);
    });

    expect(await listAllItems(seeker, '/feed', { limit: 1 })).toHaveLength(2);
  });
});
