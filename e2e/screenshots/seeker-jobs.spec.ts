import type { SearchPage } from '../../mobile/src/api/generated/index.js';
import { DEMO_EMAILS } from '../../server/dev/demo/accounts.data.js';
import { demoTest } from '../support/fixtures.js';
import { declareFlows, type Step } from './support/flow.js';
import { captureFallbackStates, failRequests, overrideResponse } from './support/network-steps.js';
import { captureOfflineState, captureState, fillField, openAccount, tapControls } from './support/steps.js';

const openSeeker = openAccount(DEMO_EMAILS.seeker);
const openFirstJob = tapControls(/Match score/);

const openJobLink: Step = async ({ api, app }) => {
  const seeker = await api.signIn(DEMO_EMAILS.seeker);
  const { items } = await seeker.fetchJson<SearchPage>('GET', '/jobs?keyword=Figma');
  await app.openAs(seeker, { path: `/jobs/${items[0]?.id}` });
};

declareFlows(demoTest, {
  startup: [
    captureFallbackStates('/profile', openSeeker),
    // A job without a company makes its card throw while rendering.
    overrideResponse('/feed', { items: [{ id: 'malformed' }] }),
    openSeeker,
    captureState('recovery', 'Restart Mauka'),
  ],
  home: [
    captureFallbackStates('/feed', openSeeker),
    captureState('full', /\d\sapplicants/),
    tapControls('Work from home'),
    captureState('filtered', /\d\sapplicants/),
    failRequests('/feed'),
    ({ app }) => app.scrollListUntilVisible(app.getText("Couldn't load more.")),
    captureState('next-page-failed', "Couldn't load more.", { scrollsToText: true }),
    tapControls('Work from home'),
    captureOfflineState,
  ],
  search: [
    openSeeker,
    tapControls('Search jobs'),
    captureState('suggestions', 'In demand'),
    captureFallbackStates('/jobs', openSeeker, tapControls('Search jobs', 'Java')),
    captureState('full', /^\d+ jobs$/),
    fillField('Skill, role or company', 'pyhton'),
    captureState('corrected', 'Showing results for'),
    fillField('Skill, role or company', 'astronaut'),
    captureState('empty', 'No jobs match; clear filters'),
    ({ page }) => page.keyboard.press('Enter'),
    tapControls('Clear search'),
    captureState('recent', 'Recent searches'),
  ],
  filters: [
    openSeeker,
    tapControls('Search jobs', 'Filters'),
    captureState('empty', /^Show \d/),
    tapControls('Pune', 'Bengaluru', 'Backend'),
    captureState('full', /^Show \d/),
    captureState('end', 'Date posted', { scrollsToText: true }),
    tapControls(/^Show \d/),
    captureState('applied', 'Save as alert'),
  ],
  job: [
    captureFallbackStates('/jobs/:id', openJobLink),
    captureState('low-match', 'Low match'),
    tapControls('Back', /^Senior Backend Engineer Tessellate/),
    captureState('full', 'Strong match'),
    captureState('description', 'About the role', { scrollsToText: true }),
    tapControls('Share job'),
    captureState('share-dialog', 'Copy'),
    tapControls('Cancel', 'Report job'),
    captureState('report-sheet', 'Report this job'),
    tapControls('Send report'),
    captureState('report-sheet-invalid', 'Choose a reason.'),
    tapControls('Close'),
    captureOfflineState,
  ],
  'job-link': [
    openSeeker,
    ({ page }) => page.goto(`/jobs/${crypto.randomUUID()}`),
    captureState('unavailable', 'Not available'),
  ],
  apply: [
    openAccount(DEMO_EMAILS.fresher),
    openFirstJob,
    tapControls('Apply'),
    captureState('resume-sheet', 'Add your résumé to apply'),
    openSeeker,
    failRequests('/jobs/:id/apply'),
    tapControls(/^Senior Backend Engineer Tessellate/, 'Apply'),
    captureState('failed', 'Something went wrong'),
  ],
  company: [
    captureFallbackStates(
      '/companies/:id',
      openSeeker,
      tapControls(/^Senior Backend Engineer Tessellate/, 'Tessellate Pay'),
    ),
    captureState('full', 'Open jobs'),
    overrideResponse('/jobs', { items: [], nextCursor: null, totalCount: 0 }),
    openSeeker,
    tapControls(/^Senior Backend Engineer Tessellate/, 'Tessellate Pay'),
    captureState('empty', 'No open jobs right now'),
  ],
  applications: [
    captureFallbackStates('/applications', openSeeker, tapControls('Applications')),
    captureState('full', /^Updated/),
    tapControls(/^Closed \d/),
    captureState('closed', 'Withdrawn'),
    tapControls('All'),
    captureOfflineState,
  ],
  application: [
    openSeeker,
    tapControls('Applications', / Interview Updated/),
    captureState('interview', 'Timeline'),
    tapControls(/ note$/),
    captureState('note-sheet', 'Save note'),
    tapControls('Close', 'Withdraw application'),
    captureState('withdraw-dialog', 'Withdraw this application?'),
    tapControls('Cancel', 'Back', /^Offers \d/, / Offered Updated/),
    captureState('offered', 'Timeline'),
    tapControls('Back', /^Closed \d/, / Rejected Updated/),
    captureState('rejected', 'Timeline'),
    tapControls('Back', / Withdrawn Updated/),
    captureState('withdrawn', 'Timeline'),
    tapControls('Back', /^Active \d/, /Job closed/),
    captureState('job-closed', 'This job is closed.'),
    tapControls('Back', /No response in/),
    captureState('stale', 'worth applying elsewhere'),
    captureOfflineState,
  ],
  'saved-jobs': [
    captureFallbackStates('/saved-jobs', openSeeker, tapControls('Applications', /^Saved/)),
    captureState('full', 'Tiffinwheel'),
    tapControls(/Tiffinwheel/),
    captureState('closed-job', 'no longer taking applications'),
    tapControls('Back'),
    captureOfflineState,
  ],
});
