import { DEMO_EMAILS } from '../../server/dev/demo/accounts.data.js';
import { demoTest } from '../support/fixtures.js';
import { combineSteps, declareFlows } from './support/flow.js';
import { captureFallbackStates, failRequests, overrideResponse, restoreNetwork } from './support/network-steps.js';
import { captureOfflineState, captureState, fillField, openAccount, tapControls } from './support/steps.js';

const openRecruiter = openAccount(DEMO_EMAILS.recruiter);
const openApplicants = combineSteps(openRecruiter, tapControls(/Platform Engineer.* Applicants/));
// Opening a new applicant would change the demo data to viewed.
const openShortlistedApplicant = combineSteps(openApplicants, tapControls(/^Shortlisted \d/, /^Asha Kulkarni/));

declareFlows(demoTest, {
  'recruiter-jobs': [
    captureFallbackStates('/company/jobs', openRecruiter),
    captureState('full', 'Data Analyst'),
    tapControls(/^Manage/),
    captureState('actions-sheet', 'Share'),
    tapControls('Close job'),
    captureState('close-dialog', 'Close this job?'),
    tapControls('Cancel', 'Close', /^Drafts/),
    captureState('drafts', 'Product Designer'),
    tapControls(/^Manage/),
    captureState('draft-actions-sheet', 'Delete draft'),
    tapControls('Close', /^Closed/),
    captureState('closed', 'Go Developer'),
    tapControls(/^Manage/),
    captureState('closed-actions-sheet', 'Reopen job'),
    tapControls('Close'),
    captureOfflineState,
  ],
  'recruiter-job-editor': [
    openRecruiter,
    tapControls('Post a job'),
    captureState('empty', 'Job title'),
    tapControls(/^Job role/),
    captureState('role-picker', 'Blockchain'),
    tapControls('Close', 'Back', /^Manage/, 'Edit'),
    captureState('full', 'Edit job'),
    captureState('end', 'Description', { scrollsToText: true }),
    tapControls('Preview'),
    captureState('preview', 'their own match score'),
    tapControls('Back'),
    captureOfflineState,
    restoreNetwork,
    tapControls('Back', 'Post a job', 'Publish'),
    captureState('invalid', 'Enter the job title.'),
  ],
  'recruiter-applicants': [
    captureFallbackStates('/jobs/:id/applicants', openApplicants),
    captureState('full', /^Applied /),
    tapControls('Select Rohan Nair'),
    captureState('selection', '1 selected'),
    tapControls('Reject'),
    captureState('reject-sheet', 'Yes, reject'),
    tapControls('Close', 'Select Rohan Nair', 'Filter applicants'),
    captureState('filter-sheet', 'Show applicants'),
    ({ app }) => app.typeSkill('Has any of these skills', 'COBOL'),
    tapControls('Show applicants'),
    captureState('no-matches', 'No applicants match'),
    tapControls('Show all applicants'),
    captureOfflineState,
  ],
  'recruiter-applicant': [
    openShortlistedApplicant,
    captureState('full', 'Skills for this job'),
    captureState('history', 'History', { scrollsToText: true }),
    tapControls('Invite to interview'),
    captureState('status-sheet', 'Yes, invite to interview'),
    tapControls('Close'),
    captureOfflineState,
    restoreNetwork,
    overrideResponse('/applications/:id/view', { profile: null, allowedStatuses: [] }),
    openShortlistedApplicant,
    captureState('anonymised', 'Account deleted'),
    failRequests('/applications/:id/view'),
    openShortlistedApplicant,
    captureState('refresh-failed', "Couldn't refresh"),
  ],
  'recruiter-company': [
    openRecruiter,
    tapControls('Company'),
    captureState('full', 'Edit company'),
    tapControls(/^Edit company/),
    captureState('editor', 'Company name'),
    fillField('Company name', 'Kestrel Labs'),
    tapControls('Save'),
    captureState('premium-dialog', 'Lose the Premium badge?'),
    tapControls('Cancel'),
    captureOfflineState,
  ],
  'recruiter-account': [
    openRecruiter,
    tapControls('Account'),
    captureState('full', 'Recruiter account'),
    tapControls(/^Delete my account/),
    captureState('delete-dialog', 'Delete your account?'),
  ],
});
