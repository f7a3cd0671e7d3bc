import { test } from '../support/fixtures.js';
import { declareFlows } from './support/flow.js';
import { captureState, tapControls } from './support/steps.js';

declareFlows(test, {
  'empty-seeker': [
    async ({ api, app }) => app.openAs(await api.createSeeker()),
    captureState('home', 'Add skills to see recommendations'),
    tapControls('Pune'),
    captureState('home-filtered', 'No jobs match; clear filters'),
    tapControls('Inbox'),
    captureState('inbox', 'Nothing here yet'),
    tapControls('Back', 'Applications'),
    captureState('applications', 'No applications yet'),
    tapControls(/^Saved/),
    captureState('saved-jobs', 'No saved jobs yet'),
    tapControls('Insights'),
    captureState('insights', 'Apply to your first job'),
  ],
  'empty-recruiter': [
    async ({ api, app }) => app.openAs(await api.createRecruiter()),
    captureState('jobs', 'No open jobs'),
    tapControls(/^Drafts/),
    captureState('drafts', 'No drafts'),
    tapControls('Company'),
    captureState('company', 'Not premium yet'),
    async ({ api, app }) => {
      const recruiter = await api.createRecruiter();
      await api.createJob({}, recruiter);
      await app.openAs(recruiter);
    },
    tapControls(/^Backend Engineer/),
    captureState('applicants', 'No applicants yet'),
  ],
});
