import { test } from '../support/fixtures.js';
import { createExtremeData } from './support/extreme-data.js';
import { declareFlows } from './support/flow.js';
import { captureState, tapControls } from './support/steps.js';

declareFlows(test, {
  'extreme-seeker': [
    async ({ api, app }) => app.openAs((await createExtremeData(api)).seeker),
    captureState('home', 'Principal Distributed'),
    tapControls('Alerts'),
    captureState('alerts', 'Delete an alert to add another', { scrollsToText: true }),
    tapControls(/^Edit /),
    captureState('alert-editor', 'Edit alert'),
    tapControls('Back', 'Profile'),
    captureState('profile', 'Basic details'),
    tapControls(/^Skills/),
    captureState('skills', '30 of 30'),
    tapControls('Back', /^Résumé/),
    captureState('resume', 'Tap to view'),
    tapControls('Back', 'Home', /^Principal Distributed/),
    captureState('job', 'Strong match'),
    tapControls(/^श्री वेंकटेश्वर/),
    captureState('company', 'Open jobs'),
    tapControls('Back', 'Apply'),
    captureState('job-applied', 'You applied to this job.', { scrollsToText: true }),
    tapControls('Track it'),
    captureState('application', 'Timeline'),
    tapControls('Back', 'Back', 'Applications'),
    captureState('applications', /^Updated/),
    tapControls('Insights'),
    captureState('insights', 'Too few applicants to compare'),
  ],
  'extreme-recruiter': [
    async ({ api, app }) => {
      const { seeker, recruiter, job } = await createExtremeData(api);
      await api.createApplication(seeker, job);
      await app.openAs(recruiter);
    },
    captureState('jobs', 'Principal Distributed'),
    tapControls(/^Manage/),
    captureState('actions-sheet', 'Share'),
    tapControls('Edit'),
    captureState('job-editor', '30 of 30'),
    tapControls('Back', /^Principal Distributed/),
    captureState('applicants', /^Applied /),
    tapControls(/^श्रीमती/),
    captureState('applicant', 'Has 30 of 30'),
    tapControls('Shortlist'),
    captureState('status-sheet', 'Yes, shortlist'),
  ],
  'extreme-admin': [
    ({ api }) => createExtremeData(api),
    async ({ api, app }) => app.openAs(await api.createAdmin()),
    captureState('companies', /^Joined/),
    tapControls(/^श्री वेंकटेश्वर/),
    captureState('company', 'Suspend company'),
    tapControls(/^Principal Distributed/),
    captureState('post', 'About the role'),
  ],
});
