import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test("a new recruiter posts a job and shortlists its applicant, and the seeker's timeline shows it", async ({
  api,
  app,
  page,
}) => {
  const seeker = await api.createSeeker({ name: 'Asha Kulkarni', skills: ['Java'] });

  await test.step('the recruiter signs up', async () => {
    await page.goto('/');
    await app.signIn(api, 'meera@example.com');
    await app.tapControls(/I'm hiring/, 'Continue');
    await app.getField('Company name').fill('Kestrel Cloud');
    await app.getField('Company size').selectOption('51–200 employees');
    await app.tapControls('Create company');
  });

  await test.step('the recruiter posts a job', async () => {
    await app.tapControls('Post a job');
    await app.getField('Job title').fill('Java Developer');
    await app.tapControls(/^Job role/, 'Backend');
    await app.typeSkill('Required skills', 'Java');
    await app.tapControls('Pune');
    await app.getField('Description').fill('Build and run our billing services.');
    await app.tapControls('Publish');
    await expect(app.getControl('Manage Java Developer')).toBeVisible();
  });

  await test.step('the seeker applies', async () => {
    await app.openAs(seeker);
    await app.tapControls(/^Java Developer/, 'Apply');
    await expect(app.getControl('Applied')).toBeVisible();
  });

  await test.step('the recruiter views and shortlists the applicant', async () => {
    await app.openAs(await api.signIn('meera@example.com'));
    await app.tapControls(/^Java Developer/, /^Asha Kulkarni/, 'Shortlist');
    await app.getField('Message').fill('We will call you on Monday.');
    await app.tapControls('Yes, shortlist');
    await expect(app.getReachedTimelineSteps().last()).toContainText('Shortlisted');
  });

  await app.openAs(seeker);
  await app.tapControls('Applications', /^Java Developer.* Shortlisted/);

  await expect(app.getReachedTimelineSteps()).toHaveText([
    /Applied/,
    /Viewed/,
    /Shortlisted.*We will call you on Monday/,
  ]);
});

test('the snackbar for a status change is above the later status buttons', async ({ api, app }) => {
  const recruiter = await api.createRecruiter();
  const seeker = await api.createSeeker({ name: 'Asha Kulkarni' });
  await api.createApplication(seeker, await api.createJob({ title: 'Java Developer' }, recruiter));
  await app.openAs(recruiter);

  await app.tapControls(/^Java Developer/, /^Asha Kulkarni/, 'Shortlist', 'Yes, shortlist');

  expect(await app.measureSnackbarGap('moved to Shortlisted', 'Make an offer')).toBeGreaterThanOrEqual(0);
});

test('the snackbar for a closed job is above the floating button', async ({ api, app }) => {
  const recruiter = await api.createRecruiter();
  await api.createJob({ title: 'Java Developer' }, recruiter);
  await app.openAs(recruiter);

  await app.tapControls('Manage Java Developer', 'Close job');
  await app.getText('Close this job?').waitFor();
  await app.getControl('Close job').last().tap();

  expect(await app.measureSnackbarGap('Job closed.', 'Post a job')).toBeGreaterThanOrEqual(0);
});
