import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test('a reported job that the admin removes leaves the feed, and its recruiter sees the reason', async ({
  api,
  app,
}) => {
  const recruiter = await api.createRecruiter();
  const seeker = await api.createSeeker();
  await api.createJob({ title: 'Java Developer' });
  await api.createJob({ title: 'Java Trainee' }, recruiter);

  await test.step('the seeker reports the job', async () => {
    await app.openAs(seeker);
    await app.tapControls(/^Java Trainee/, 'Report job', 'Asks for money');
    await app.getField('Details').fill('They want a deposit.');
    await app.tapControls('Send report');
    await expect(app.getText('We will review this job.')).toBeVisible();
  });

  await test.step('the admin reads the report and removes the job', async () => {
    await app.openAs(await api.createAdmin());
    await app.tapControls('Posts', /^Java Trainee.* 1 report/);
    await expect(app.getText('They want a deposit.')).toBeVisible();
    await app.tapControls('Remove');
    await app.getField('Reason').fill('Jobs must not charge a fee.');
    await app.tapControls('Remove post');
    await expect(app.getControl('Restore post')).toBeVisible();
  });

  await app.openAs(seeker);
  await expect(app.getJobCards()).toHaveText([/Java Developer/]);

  await app.openAs(recruiter);
  await app.tapControls(/^Closed/);
  await expect(app.getText('Removed by Mauka: Jobs must not charge a fee.')).toBeVisible();
});
