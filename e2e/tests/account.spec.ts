import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

test('acceptance check 12, account deletion: signing in again is a fresh sign-up without the alerts', async ({
  api,
  app,
}) => {
  const seeker = await api.createSeeker();
  await seeker.fetchJson('POST', '/alerts', { keyword: 'Java' });
  await seeker.fetchJson('POST', '/alerts', { keyword: 'Python' });
  await app.openAs(seeker);
  await app.tapControls('Alerts');
  await expect(app.getText('2 of 10')).toBeVisible();

  await app.tapControls('Profile', /^Privacy and account/, /^Delete my account/, 'Delete account');
  await app.signIn(api, seeker.email);
  await app.tapControls(/I'm looking for a job/, 'Continue');

  await expect(app.getText('Step 1 of 4')).toBeVisible();
  await expect(app.getField('Full name')).toBeEmpty();
  const newAccount = await api.signIn(seeker.email);
  expect(await newAccount.fetchJson('GET', '/alerts')).toMatchObject({ items: [] });
});

test("after one seeker signs out and another signs in, the phone holds none of the first one's data", async ({
  api,
  app,
  page,
}) => {
  const firstSeeker = await api.createSeeker({ name: 'Asha Kulkarni' });
  const secondSeeker = await api.createSeeker({ name: 'Kabir Sethi' });
  const application = await api.createApplication(firstSeeker, await api.createJob());
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.openAs(firstSeeker);
  await expect.poll(readStorage).toContain(application.id);

  await app.tapControls('Profile', /^Privacy and account/, /^Sign out/);
  await app.tapDialogControl('Sign out');
  await app.signIn(api, secondSeeker.email);

  await app.tapControls('Applications');
  await expect(app.getText('No applications yet')).toBeVisible();
  await expect.poll(readStorage).toContain('Kabir Sethi');
  for (const privateValue of ['Asha Kulkarni', firstSeeker.email, firstSeeker.session.token, application.id]) {
    expect(await readStorage()).not.toContain(privateValue);
  }
});
