import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test('acceptance check 3, empty feed: Home shows the empty state when no job is open', async ({ api, app }) => {
  await app.openAs(await api.createSeeker());

  await expect(app.getText('Add skills to see recommendations')).toBeVisible();
});

test('acceptance check 4, recommendation ranking: a full match scores 100 and precedes a newer job', async ({
  api,
  app,
}) => {
  await api.createJob({
    title: 'Java Developer',
    skills: ['Java', 'AWS'],
    minExpYears: 2,
    maxExpYears: 5,
    cities: ['Pune'],
  });
  await api.createJob({ title: 'Android Developer', skills: ['Java', 'Kotlin'] });

  await app.openAs(
    await api.createSeeker({ experienceMonths: 36, skills: ['Java', 'AWS'], preferredCities: ['Pune'] }),
  );

  await expect(app.getJobCards()).toHaveText([/Java Developer/, /Android Developer/]);
  await expect(app.getJobCards().first().getByRole('img', { name: 'Match score 100' })).toBeVisible();
});

test('acceptance check 5, filters: location and company name list only the jobs that match both', async ({
  api,
  app,
}) => {
  const recruiter = await api.createRecruiter('Kestrel Cloud');
  await api.createJob({ title: 'Payments Engineer', cities: ['Chennai'] }, recruiter);
  await api.createJob({ title: 'Search Engineer', cities: ['Pune'] }, recruiter);
  await api.createJob({ title: 'Claims Engineer', cities: ['Chennai'] }, await api.createRecruiter('Monsoon Health'));
  await app.openAs(await api.createSeeker());

  await app.tapControls('Search jobs', 'Filters', 'More cities');
  await app.tapDialogControl('Chennai');
  await app.tapControls('Done');
  await app.getField('Company').fill('Kestrel');
  await app.tapControls('Show 1 job');

  await expect(app.getJobCards()).toHaveText([/Payments Engineer/]);
});

test('acceptance check 11, offline: the reopened app shows the cached feed and disables Apply', async ({
  api,
  app,
  page,
}) => {
  await api.createJob({ title: 'Java Developer' });
  await app.openAs(await api.createSeeker());
  // The app throttles its cache writes, so the stored feed lags behind the visible one.
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queryCache') ?? '')).toContain('Java Developer');

  await app.disconnectNetwork();
  await page.reload();

  await expect(app.getText("You're offline.")).toBeVisible();
  await app.tapControls(/^Java Developer/);
  await expect(app.getControl('Connect to apply')).toBeDisabled();
  await expect(app.getControl('Save')).toBeDisabled();
});

test('a job link opens its job after sign-in', async ({ api, app, page }) => {
  const job = await api.createJob({ title: 'Rust Developer', skills: ['Rust'] });
  const seeker = await api.createSeeker();
  await page.goto(`/jobs/${job.id}`);

  await app.signIn(api, seeker.email);

  await expect(page.getByRole('heading', { name: 'Rust Developer' })).toBeVisible();
  await expect(app.getControl('Apply')).toBeEnabled();
});

test('the feed keeps its scroll position after going back from a job', async ({ api, app }) => {
  const recruiter = await api.createRecruiter();
  await api.createJob({ title: 'Oldest Opening' }, recruiter);
  await Promise.all(Array.from({ length: 24 }, () => api.createJob({}, recruiter)));
  await app.openAs(await api.createSeeker());
  const lastCard = app.getControl(/^Oldest Opening/);
  await app.scrollListUntilVisible(lastCard);

  await lastCard.tap();
  await app.tapControls('Back');

  await expect(lastCard).toBeInViewport();
});
