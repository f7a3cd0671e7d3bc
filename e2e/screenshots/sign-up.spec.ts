import { expect } from '@playwright/test';
import { createPhoto, createResume } from '../support/files.js';
import { test } from '../support/fixtures.js';
import { declareFlows, type Step } from './support/flow.js';
import { abortRequests, failRequests, suspendRequests } from './support/network-steps.js';
import { captureOfflineState, captureState, fillField, tapControls } from './support/steps.js';

const openWelcomeScreen: Step = ({ page }) => page.goto('/');
const pickResume: Step = async ({ app }) =>
  app.pickFile(/^Upload your résumé/, await createResume('Asha Kulkarni.pdf'));
const pickInvalidResume: Step = async ({ app, page }) =>
  app.pickFile(/^Upload your résumé/, { ...(await createPhoto(page)), name: 'photo.pdf' });

const submitWrongCode: Step = async ({ api, app, page }) => {
  const wrongCode = (await api.getSignInCode('asha@example.com')) === '111111' ? '222222' : '111111';
  await app.getField('Sign-in code').clear();
  await Promise.all([page.waitForResponse('**/auth/verify'), app.getField('Sign-in code').fill(wrongCode)]);
  await expect(app.getControl('Sign in')).toBeEnabled();
};

declareFlows(test, {
  welcome: [
    openWelcomeScreen,
    captureState('empty', 'Send code'),
    fillField('E-mail address', 'asha@'),
    tapControls('Send code'),
    captureState('invalid', 'Enter a valid e-mail address.'),
    fillField('E-mail address', 'asha@example.com'),
    failRequests('/auth/code'),
    tapControls('Send code'),
    captureState('failed', 'Something went wrong'),
    abortRequests('/auth/code'),
    tapControls('Retry'),
    captureState('unreachable', "Couldn't reach Mauka"),
    suspendRequests('/auth/code'),
    tapControls('Retry'),
    captureState('sending', 'Send code'),
    captureState('timeout', 'taking longer than usual'),
    captureOfflineState,
  ],
  code: [
    openWelcomeScreen,
    fillField('E-mail address', 'asha@example.com'),
    tapControls('Send code'),
    captureState('empty', 'Check your e-mail'),
    submitWrongCode,
    captureState('wrong', 'That code is wrong'),
    ...Array.from({ length: 4 }, () => submitWrongCode),
    captureState('locked', '15 minutes'),
  ],
  role: [
    async ({ api, app }) => app.openAs(await api.signIn('asha@example.com')),
    captureState('full', 'What brings you to Mauka?'),
    captureOfflineState,
  ],
  onboarding: [
    async ({ api, app }) => app.openAs(await api.createAccount('seeker')),
    captureState('1-basics', 'Step 1 of 4'),
    tapControls('Continue'),
    captureState('1-basics-invalid', 'Enter your name.'),
    fillField('Full name', 'Asha Kulkarni'),
    tapControls(/^Current city/),
    captureState('1-city-picker', 'Bengaluru'),
    fillField('Search', 'Atlantis'),
    captureState('1-city-picker-empty', 'is not in our list'),
    tapControls('Clear search', 'Pune', 'Continue'),
    captureState('2-experience', 'Step 2 of 4'),
    tapControls('Fresher'),
    captureState('2-fresher', 'Degree'),
    tapControls('Continue'),
    captureState('3-skills', 'Popular skills'),
    fillField('Your skills', 'react'),
    captureState('3-skill-suggestions', 'React Native'),
    tapControls('Add React', 'Continue'),
    captureState('4-preferences', 'Step 4 of 4'),
    tapControls('All roles'),
    captureState('4-role-picker', 'Blockchain'),
    tapControls('Done', 'Delhi NCR', 'Pune', 'Bengaluru', 'More cities'),
    captureState('4-city-picker-at-limit', '5 of 5'),
    tapControls('Done'),
    captureOfflineState,
  ],
  'resume-upload': [
    async ({ api, app }) => app.openAs(await api.createSeeker()),
    tapControls('Profile', /^Résumé/, 'Remove résumé'),
    captureState('remove-dialog', 'Remove your résumé?'),
    tapControls('Remove'),
    captureState('empty', 'Upload your résumé'),
    pickInvalidResume,
    captureState('refused', /PDF.*\.$/),
    failRequests('/profile/resume'),
    pickResume,
    captureState('failed', 'Something went wrong'),
    suspendRequests('/profile/resume'),
    tapControls('Retry'),
    captureState('progress', 'Uploading'),
  ],
  'company-setup': [
    async ({ api, app }) => app.openAs(await api.createAccount('recruiter')),
    captureState('empty', 'Set up your company'),
    tapControls('Not hiring? Start again'),
    captureState('restart-dialog', 'Delete this recruiter account?'),
    tapControls('Cancel', 'Create company'),
    captureState('invalid', 'Enter the company name.'),
    captureOfflineState,
  ],
});
