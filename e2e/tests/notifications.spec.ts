import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test('acceptance check 8, status push: the push opens a timeline with viewed and then shortlisted', async ({
  api,
  app,
}) => {
  const recruiter = await api.createRecruiter();
  const seeker = await api.createSeeker();
  const application = await api.createApplication(seeker, await api.createJob({}, recruiter));
  await Promise.all([app.waitForPushRegistration(), app.openAs(seeker)]);

  await recruiter.fetchJson('POST', `/applications/${application.id}/view`);
  await expect(app.getControl(/^Push notification: .*viewed/i)).toBeVisible();
  await recruiter.fetchJson('PATCH', `/applications/${application.id}/status`, { status: 'shortlisted' });
  await app.tapControls(/^Push notification: .*shortlisted/i);

  await expect(app.getReachedTimelineSteps()).toHaveText([/Applied/, /Viewed/, /Shortlisted/]);
});

test('acceptance check 10, member alert: a new Python job is pushed to a member with a Python alert', async ({
  api,
  app,
  page,
}) => {
  const seeker = await api.createSeeker();
  await api.buyMembership(seeker);
  await seeker.fetchJson('POST', '/alerts', { keyword: 'Python' });
  await Promise.all([app.waitForPushRegistration(), app.openAs(seeker)]);

  await api.createJob({ title: 'Data Engineer', skills: ['Python'] });
  await app.tapControls(/^Push notification: New job: Data Engineer/);

  await expect(page.getByRole('heading', { name: 'Data Engineer' })).toBeVisible();
});
