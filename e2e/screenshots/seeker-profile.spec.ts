import { DEMO_EMAILS } from '../../server/dev/demo/accounts.data.js';
import { demoTest } from '../support/fixtures.js';
import { declareFlows } from './support/flow.js';
import { captureFallbackStates } from './support/network-steps.js';
import { captureOfflineState, captureState, fillField, openAccount, tapControls } from './support/steps.js';

const openSeeker = openAccount(DEMO_EMAILS.seeker);

declareFlows(demoTest, {
  insights: [
    captureFallbackStates('/insights', openSeeker, tapControls('Insights')),
    captureState('full', 'How you compare'),
    captureState('comparisons', 'You score higher than', { scrollsToText: true }),
    captureOfflineState,
  ],
  profile: [
    openAccount(DEMO_EMAILS.fresher),
    tapControls('Profile'),
    captureState('fresher', 'Needed to apply'),
    openSeeker,
    tapControls('Profile'),
    captureState('full', 'Asha Kulkarni'),
    tapControls(/^Résumé/),
    captureState('resume', 'Tap to view'),
    tapControls('Back'),
    captureOfflineState,
  ],
  'profile-editor': [
    openSeeker,
    tapControls('Profile', /^Basic details/),
    captureState('basics', 'Phone number'),
    tapControls('Back', /^Experience/),
    captureState('experience', 'Total experience'),
    tapControls('Back', /^Skills/),
    captureState('skills', 'Popular skills'),
    tapControls(/^Fill from my résumé/),
    captureState('resume-skills-sheet', /^We found \d/),
    tapControls('Close', 'Back', /^Job preferences/),
    captureState('preferences', 'Preferred locations'),
    fillField('Expected salary', '12,00,000'),
    tapControls('Save'),
    captureState('invalid', /in lakhs/),
    tapControls('Back'),
    captureState('discard-dialog', 'Discard your changes?'),
    tapControls('Keep editing'),
    captureOfflineState,
  ],
  'notification-settings': [
    captureFallbackStates('/account/notification-settings', openSeeker, tapControls('Profile', /^Notifications/)),
    captureState('full', 'Alert e-mails'),
    captureOfflineState,
  ],
  privacy: [
    openSeeker,
    tapControls('Profile', /^Privacy and account/),
    captureState('full', 'Who sees what'),
    tapControls(/^Sign out/),
    captureState('sign-out-dialog', 'Sign out?'),
    tapControls('Cancel', /^Delete my account/),
    captureState('delete-dialog', 'Delete your account?'),
    tapControls('Cancel'),
    captureOfflineState,
  ],
});
