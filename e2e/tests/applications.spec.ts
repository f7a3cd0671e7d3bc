import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test('acceptance check 6, one-tap apply: the job shows Applied, counts the applicant and is tracked', async ({
  api,
  app,
}) => {
  const job = await api.createJob({ title: 'Java Developer' });
  const seeker = await api.createSeeker();
  await app.openAs(seeker);

  await app.tapControls(/^Java Developer/, 'Apply');

  await expect(app.getControl('Applied')).toBeVisible();
  await expect(app.getText(/\b1\sapplicant$/)).toBeVisible();
  expect(await seeker.fetchJson('GET', `/jobs/${job.id}`)).toMatchObject({ applicantCount: job.applicantCount + 1 });
  await app.tapControls('Back', 'Applications');
  await expect(app.getControl(/^Java Developer.* Applied Updated/)).toBeVisible();
});

test('acceptance check 7, duplicate apply: the API refuses a second application', async ({ api, app }) => {
  const job = await api.createJob({ title: 'Java Developer' });
  const seeker = await api.createSeeker();
  await app.openAs(seeker);
  await app.tapControls(/^Java Developer/, 'Apply');
  await expect(app.getControl('Applied')).toBeVisible();

  const response = await seeker.sendRequest('POST', `/jobs/${job.id}/apply`);

  expect(response.status).toBe(409);
  expect(await response.json()).toMatchObject({ message: 'Already applied' });
});

test('acceptance check 9, percentile hidden: Insights does not compare 3 applicants', async ({ api, app }) => {
  const job = await api.createJob();
  const seeker = await api.createSeeker();
  for (const applicant of [seeker, await api.createSeeker(), await api.createSeeker()]) {
    await api.createApplication(applicant, job);
  }
  await app.openAs(seeker);

  await app.tapControls('Insights');

  await expect(app.getControl(/3 applicants.*Too few applicants to compare/)).toBeVisible();
});
