import { DEMO_EMAILS } from '../../server/dev/demo/accounts.data.js';
import { demoTest, test } from '../support/fixtures.js';
import { declareFlows } from './support/flow.js';
import {
  captureFallbackStates,
  failRequests,
  overrideResponse,
  restoreNetwork,
  suspendRequests,
} from './support/network-steps.js';
import { captureOfflineState, captureState, openAccount, tapControls } from './support/steps.js';

const openSeeker = openAccount(DEMO_EMAILS.seeker);
const openDigest = tapControls(/^Inbox/, /daily digest/);

declareFlows(demoTest, {
  alerts: [
    captureFallbackStates('/alerts', openSeeker, tapControls('Alerts')),
    captureState('full', '3 of 10'),
    captureOfflineState,
  ],
  'alert-editor': [
    openSeeker,
    tapControls('Alerts', 'New alert'),
    captureState('empty', 'Tell me by'),
    tapControls('Back', /^Edit /),
    captureState('full', 'Edit alert'),
    tapControls('Delete'),
    captureState('delete-dialog', 'Delete this alert?'),
    tapControls('Cancel'),
    captureOfflineState,
  ],
  inbox: [
    captureFallbackStates('/notifications', openSeeker, tapControls(/^Inbox/)),
    captureState('full', 'daily digest'),
    captureOfflineState,
  ],
  digest: [
    captureFallbackStates('/notifications/:id/jobs', openSeeker, openDigest),
    captureState('full', /\d\sapplicants?$/),
    overrideResponse('/notifications/:id/jobs', { items: [], nextCursor: null }),
    openSeeker,
    openDigest,
    captureState('empty', 'These jobs have closed'),
  ],
});

declareFlows(test, {
  membership: [
    async ({ api, app }) => app.openAs(await api.createSeeker()),
    tapControls('Alerts'),
    captureState('none', 'Not a member'),
    tapControls(/^Buy 30 days/, /^Pay/),
    captureState('active', 'You hear about jobs first.'),
    tapControls('Cancel membership'),
    captureState('cancel-dialog', 'Cancel your membership?'),
    ({ app }) => app.tapDialogControl('Cancel membership'),
    captureState('cancelled', /^Instant alerts until/),
    overrideResponse('/membership', { status: 'expired', expiresAt: '2025-01-04T06:00:00Z' }),
    ({ page }) => page.reload(),
    tapControls('Alerts'),
    captureState('expired', 'Your membership ended'),
    tapControls(/^Buy 30 days/, 'Decline'),
    captureState('declined', 'you were not charged'),
    suspendRequests('/membership'),
    ({ page }) => page.reload(),
    tapControls('Alerts'),
    captureState('loading', 'Checking your membership'),
    failRequests('/membership'),
    ({ page }) => page.reload(),
    tapControls('Alerts'),
    captureState('failed', "Couldn't check your membership."),
    restoreNetwork,
    tapControls('Retry', /^Add 30 days/),
    failRequests('/membership'),
    tapControls(/^Pay/),
    captureState('activating', 'Your payment went through.'),
  ],
  'push-permission': [
    async ({ api, app }) => app.openAs(await api.createSeeker(), { pushPermission: 'undetermined' }),
    tapControls('Alerts'),
    captureState('undetermined', 'Get notified on this phone'),
    tapControls('Turn on', "Don't allow"),
    captureState('denied', 'Notifications off; e-mail only'),
    tapControls('New alert'),
    captureState('denied-in-editor', 'Tell me by'),
  ],
});
