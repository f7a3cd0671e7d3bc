import { expect } from '@playwright/test';
import { START_DIGEST_TASK } from '../../server/src/alerts/digest.tasks.js';
import { BROWSER_API_URL } from '../support/browser.js';
import { test } from '../support/fixtures.js';
import { executeStatement } from '../support/server.js';
import { createExtremeData } from './support/extreme-data.js';
import { declareFlows, type Step } from './support/flow.js';
import { captureState, tapControls } from './support/steps.js';

const SEEKER_EMAIL = 'seeker1@example.com';

/** Waits for the seeker's e-mail with that subject, and shows it in the page. */
function openMail(subjectPattern: RegExp): Step {
  return async ({ api, page }) => {
    await expect.poll(async () => (await api.getLatestMail(SEEKER_EMAIL)).subject).toMatch(subjectPattern);
    await page.setContent((await api.getLatestMail(SEEKER_EMAIL)).html);
  };
}

/** Enqueues the task that the scheduler starts at 09:00 IST, with a window that ends now. */
const startDigest: Step = ({ api }) =>
  executeStatement(api.server, 'select graphile_worker.add_job($1, $2)', [
    START_DIGEST_TASK.name,
    { _cron: { ts: new Date() } },
  ]);

/** The page's content security policy would upgrade the browser's own request to HTTPS, which the dev entry lacks. */
const submitUnsubscribeForm: Step = async ({ api, page }) => {
  const response = await api.sendRequest('POST', new URL(page.url()).pathname);
  await page.setContent(await response.text());
};

declareFlows(test, {
  mail: [
    async ({ api }) => (await api.createSeeker()).fetchJson('POST', '/alerts', { keyword: 'Java' }),
    openMail(/^\d{6}/),
    captureState('sign-in-code', /\d{6}/),
    ({ api }) => api.createJob({ title: 'Senior Backend Engineer', salaryMinLpa: 18, salaryMaxLpa: 28 }),
    ({ api }) => createExtremeData(api),
    startDigest,
    openMail(/match your alerts/),
    captureState('digest', 'Senior Backend Engineer'),
    async ({ api }) => api.buyMembership(await api.signIn(SEEKER_EMAIL)),
    ({ api }) => api.createJob({ title: 'Platform Engineer' }),
    openMail(/Platform Engineer/),
    captureState('instant-alert', 'Platform Engineer'),
    tapControls(/unsubscribe/i),
    captureState('unsubscribe', /\?$/),
    submitUnsubscribeForm,
    captureState('unsubscribed', /unsubscribed|are off/i),
  ],
  'public-job': [
    async ({ api, page }) => page.goto(`${BROWSER_API_URL}/share/jobs/${(await api.createJob()).id}`),
    captureState('full', 'Backend Engineer'),
    async ({ api, page }) => page.goto(`${BROWSER_API_URL}/share/jobs/${(await createExtremeData(api)).job.id}`),
    captureState('extreme', 'Principal Distributed'),
    ({ page }) => page.goto(`${BROWSER_API_URL}/share/jobs/${crypto.randomUUID()}`),
    captureState('unavailable', 'no longer'),
  ],
});
