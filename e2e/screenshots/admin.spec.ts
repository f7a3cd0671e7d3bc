import { DEMO_EMAILS } from '../../server/dev/demo/accounts.data.js';
import { demoTest, test } from '../support/fixtures.js';
import { combineSteps, declareFlows } from './support/flow.js';
import { captureFallbackStates, failRequests, restoreNetwork } from './support/network-steps.js';
import { captureOfflineState, captureState, fillField, openAccount, tapControls } from './support/steps.js';

const openAdmin = openAccount(DEMO_EMAILS.admin);
const openReportedPost = combineSteps(openAdmin, tapControls('Posts', /^Trainee Software Tester/));
const openReportedCompany = combineSteps(openReportedPost, tapControls('Aangan Living'));

declareFlows(demoTest, {
  'admin-companies': [
    captureFallbackStates('/admin/companies', openAdmin),
    captureState('full', /^Joined/),
    fillField('Name, website or owner', 'Atlantis'),
    captureState('empty', 'No companies found'),
    tapControls('Clear search'),
    captureOfflineState,
  ],
  'admin-company': [
    openAdmin,
    tapControls(/open jobs? Premium/, 'Premium employer'),
    captureState('revoke-dialog', 'Revoke premium?'),
    openReportedCompany,
    captureState('full', 'To review'),
    tapControls('Suspend company'),
    captureState('suspend-dialog', 'Suspend this company?'),
    tapControls('Cancel'),
    captureOfflineState,
  ],
  'admin-posts': [
    captureFallbackStates('/admin/jobs', openAdmin, tapControls('Posts')),
    captureState('full', 'Trainee Software Tester'),
    fillField('Title, company or any word', 'astronaut'),
    captureState('empty', 'No posts found'),
    tapControls('Clear search'),
    captureOfflineState,
  ],
  'admin-post': [
    openReportedPost,
    captureState('full', 'To review'),
    tapControls('Dismiss reports'),
    captureState('dismiss-dialog', 'Dismiss these reports?'),
    tapControls('Cancel', 'Remove', 'Remove post'),
    captureState('remove-sheet', 'Give the recruiter a reason.'),
    tapControls('Close'),
    captureOfflineState,
    restoreNetwork,
    failRequests('/admin/jobs/:id'),
    openReportedPost,
    captureState('refresh-failed', "Couldn't refresh"),
  ],
  'admin-account': [openAdmin, tapControls('Account'), captureState('full', 'Admin account')],
});

declareFlows(test, {
  suspended: [
    async ({ api, app }) => {
      const { companyId } = await api.createJob();
      const admin = await api.createAdmin();
      await admin.fetchJson('PATCH', `/admin/companies/${companyId}`, { suspended: true });
      await app.openAs(admin);
    },
    tapControls('Posts'),
    captureState('admin-posts', 'Company suspended'),
    tapControls(/^Backend Engineer/),
    captureState('admin-post', 'The company is suspended'),
  ],
  moderated: [
    async ({ api, app }) => {
      const job = await api.createJob({}, await api.createRecruiter());
      const admin = await api.createAdmin();
      await admin.fetchJson('PATCH', `/admin/jobs/${job.id}`, { removed: true, reason: 'Jobs must not charge a fee.' });
      await admin.fetchJson('PATCH', `/admin/companies/${job.companyId}`, { suspended: true });
      await app.openAs(admin);
    },
    tapControls(/^Kestrel Cloud/),
    captureState('admin-company', 'Restore company'),
    tapControls(/^Backend Engineer/),
    captureState('admin-post', 'Restore post'),
    tapControls('Restore post'),
    captureState('admin-restore-dialog', 'Restore this post?'),
    openAccount('recruiter1@example.com'),
    tapControls(/^Closed/),
    captureState('recruiter-jobs', 'Removed by Mauka'),
    tapControls('Company'),
    captureState('recruiter-company', 'Edit company'),
  ],
});
