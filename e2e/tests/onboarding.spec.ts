import { expect } from '@playwright/test';
import { createPhoto, createResume } from '../support/files.js';
import { test } from '../support/fixtures.js';

test('acceptance check 1, new sign-up: choosing seeker opens onboarding at step 1 of 4', async ({ api, app, page }) => {
  await page.goto('/');

  await app.signIn(api, 'asha@example.com');
  await app.tapControls(/I'm looking for a job/, 'Continue');

  await expect(app.getText('Step 1 of 4')).toBeVisible();
});

test('acceptance check 2, onboarding resume: the app reopens at step 3', async ({ api, app, page }) => {
  await app.openAs(await api.createAccount('seeker'));
  await app.getField('Full name').fill('Kabir Sethi');
  await app.tapControls(/^Current city/, 'Pune', 'Continue', 'Fresher', 'Continue');
  await expect(app.getText('Step 3 of 4')).toBeVisible();

  await page.reload();

  await expect(app.getText('Step 3 of 4')).toBeVisible();
});

test('a new seeker who types reactjs and node js sees React and Node.js jobs first, and applies', async ({
  api,
  app,
  page,
}) => {
  await api.createJob({ title: 'Web Developer', skills: ['React', 'Node.js'] });
  await api.createJob({ title: 'UI Developer', skills: ['React', 'CSS'] });
  await api.createJob({ title: 'Java Developer', skills: ['Java'], domain: 'backend' });
  await page.goto('/');
  await app.signIn(api, 'asha@example.com');
  await app.tapControls(/I'm looking for a job/, 'Continue');

  await test.step('basic details', async () => {
    await app.pickFile('Add a photo', await createPhoto(page));
    await expect(app.getControl('Change photo')).toBeVisible();
    await app.getField('Full name').fill('Asha Kulkarni');
    await app.tapControls(/^Current city/, 'Pune', 'Continue');
  });

  await test.step('experience', async () => {
    await app.getField('Years of experience').selectOption('3 years');
    await app.getField('Current role').fill('Frontend Engineer');
    await app.tapControls('Continue');
  });

  await test.step('skills', async () => {
    await app.typeSkill('Your skills', 'reactjs');
    await app.typeSkill('Your skills', 'node js');
    await expect(app.getControl('Remove React')).toBeVisible();
    await expect(app.getControl('Remove Node.js')).toBeVisible();
    await app.tapControls('Continue');
  });

  await test.step('preferences and résumé', async () => {
    await app.tapControls('Pune', 'Backend');
    await app.pickFile(/^Upload your résumé/, await createResume('Asha Kulkarni.pdf'));
    await expect(app.getControl(/^Asha Kulkarni\.pdf/)).toBeVisible();
    await app.tapControls('See my jobs');
  });

  await expect(app.getJobCards()).toHaveText([/Web Developer/, /UI Developer/, /Java Developer/]);

  await app.tapControls(/^Web Developer/, 'Apply', 'Allow', 'Track it');

  await expect(app.getReachedTimelineSteps()).toHaveText([/Applied/]);
});
