import { createFakeReceiptId } from '../../dev/fakes/fake-receipt-verifier.js';
import { receiveCode } from '../auth/sign-in-requests.js';
import { buyMembership } from '../notifications/fixtures.js';
import { VALID_JOB_FIELDS } from '../support/factories.js';
import { uploadResume } from '../support/files.js';
import { PDF_BYTES, PNG_BYTES } from './route-fixtures.js';

const SIGNED_IN = ['noRole', 'admin', 'recruiter', 'seeker'];
export const ANYONE = ['noSession', ...SIGNED_IN];
const SEEKER = ['seeker'];
const RECRUITER = ['recruiter'];
const ADMIN = ['admin'];

async function createSignInBody({ seeker: { email } }) {
  return { email, code: await receiveCode(email) };
}

/**
 * Every route, with who may call it and a valid request.
 *
 * - `callers`: the kinds of caller that the route admits.
 * - `resource`: the key in `PATH_PARAMETER_GETTERS` of the path parameter.
 * - `isOwnerOnly`: another user with the same role gets a 404.
 * - `getBody(fixtures, caller)`, `file`: the JSON body or the upload.
 * - `setUp(fixtures)`: creates any other state that the route needs.
 * - `statusOverrides`: the status for admitted callers whose request is refused because of its state.
 */
export const ROUTE_TABLE = {
  'GET /health': { callers: ANYONE },
  'POST /auth/code': { callers: ANYONE, getBody: (_fixtures, caller) => ({ email: `${caller}@example.com` }) },
  'POST /auth/verify': { callers: ANYONE, getBody: createSignInBody },
  'GET /images/{id}.webp': { callers: ANYONE, resource: 'image' },
  'GET /resumes/{token}': { callers: ANYONE, resource: 'resumeToken' },
  'GET /share/jobs/{id}': { callers: ANYONE, resource: 'job' },
  'GET /unsubscribe/{token}': { callers: ANYONE, resource: 'unsubscribeToken' },
  'POST /unsubscribe/{token}': { callers: ANYONE, resource: 'unsubscribeToken' },

  'DELETE /auth/session': { callers: SIGNED_IN },
  'GET /account': { callers: SIGNED_IN },
  'DELETE /account': { callers: ['noRole', 'recruiter', 'seeker'] },
  'PUT /account/role': {
    callers: SIGNED_IN,
    getBody: () => ({ role: 'seeker' }),
    statusOverrides: { admin: 409, recruiter: 409 },
  },
  'GET /account/export': { callers: SIGNED_IN },
  'GET /account/notification-settings': { callers: SIGNED_IN },
  'PUT /account/notification-settings': { callers: SIGNED_IN, getBody: () => ({ alertEmails: false }) },
  'PUT /devices': { callers: SIGNED_IN, getBody: () => ({ pushToken: 'token', platform: 'android' }) },
  'GET /notifications': { callers: SIGNED_IN },
  'POST /notifications/read': { callers: SIGNED_IN, getBody: () => ({}) },
  'GET /skills': { callers: SIGNED_IN },
  'GET /companies/{id}': { callers: SIGNED_IN, resource: 'company' },
  'GET /jobs/{id}': { callers: SIGNED_IN, resource: 'job' },

  'GET /profile': { callers: SEEKER },
  'PUT /profile': { callers: SEEKER, getBody: () => ({ name: 'Asha Rao' }) },
  'POST /profile/complete-onboarding': { callers: SEEKER },
  'PUT /profile/photo': { callers: SEEKER, file: PNG_BYTES },
  'DELETE /profile/photo': { callers: SEEKER },
  'PUT /profile/resume': { callers: SEEKER, file: PDF_BYTES },
  'DELETE /profile/resume': { callers: SEEKER },
  'GET /profile/resume/skills': { callers: SEEKER, setUp: ({ seeker }) => uploadResume(seeker) },
  'GET /feed': { callers: SEEKER },
  'GET /jobs': { callers: SEEKER },
  'GET /saved-jobs': { callers: SEEKER },
  'PUT /saved-jobs/{jobId}': { callers: SEEKER, resource: 'job' },
  'DELETE /saved-jobs/{jobId}': { callers: SEEKER, resource: 'job' },
  'POST /jobs/{id}/apply': { callers: SEEKER, resource: 'newJob' },
  'POST /jobs/{id}/reports': { callers: SEEKER, resource: 'job', getBody: () => ({ reason: 'fake' }) },
  'GET /applications': { callers: SEEKER },
  'GET /applications/{id}': { callers: SEEKER, resource: 'application', isOwnerOnly: true },
  'PUT /applications/{id}/note': {
    callers: SEEKER,
    resource: 'application',
    isOwnerOnly: true,
    getBody: () => ({ note: 'Follow up' }),
  },
  'GET /insights': { callers: SEEKER },
  'GET /alerts': { callers: SEEKER },
  'POST /alerts': { callers: SEEKER, getBody: () => ({ keyword: 'python' }) },
  'PATCH /alerts/{id}': { callers: SEEKER, resource: 'alert', isOwnerOnly: true, getBody: () => ({ active: false }) },
  'DELETE /alerts/{id}': { callers: SEEKER, resource: 'alert', isOwnerOnly: true },
  'GET /notifications/{id}/jobs': { callers: SEEKER, resource: 'notification', isOwnerOnly: true },
  'GET /membership': { callers: SEEKER },
  'POST /membership': { callers: SEEKER, getBody: () => ({ storeReceiptId: createFakeReceiptId() }) },
  'DELETE /membership': {
    callers: SEEKER,
    setUp: ({ seeker }) => buyMembership(seeker),
  },

  'PATCH /applications/{id}/status': {
    callers: ['recruiter', 'seeker'],
    resource: 'application',
    isOwnerOnly: true,
    getBody: (_fixtures, caller) => ({ status: caller === 'seeker' ? 'withdrawn' : 'interview' }),
  },

  'GET /company': { callers: RECRUITER },
  'PUT /company': { callers: RECRUITER, getBody: () => ({ name: 'Osprey Systems', size: '1-10' }) },
  'PUT /company/logo': { callers: RECRUITER, file: PNG_BYTES },
  'DELETE /company/logo': { callers: RECRUITER },
  'GET /company/jobs': { callers: RECRUITER },
  'POST /jobs': { callers: RECRUITER, getBody: () => VALID_JOB_FIELDS },
  'PATCH /jobs/{id}': { callers: RECRUITER, resource: 'job', isOwnerOnly: true, getBody: () => ({ remote: true }) },
  'DELETE /jobs/{id}': { callers: RECRUITER, resource: 'draft', isOwnerOnly: true },
  'GET /jobs/{id}/applicants': { callers: RECRUITER, resource: 'job', isOwnerOnly: true },
  'GET /jobs/{id}/applicants.csv': { callers: RECRUITER, resource: 'job', isOwnerOnly: true },
  'POST /applications/{id}/view': { callers: RECRUITER, resource: 'application', isOwnerOnly: true },
  'PATCH /applications/status': {
    callers: RECRUITER,
    isOwnerOnly: true,
    getBody: ({ applicationId }) => ({ applicationIds: [applicationId], status: 'rejected' }),
  },

  'GET /admin/companies': { callers: ADMIN },
  'GET /admin/companies/{id}': { callers: ADMIN, resource: 'company' },
  'PATCH /admin/companies/{id}': { callers: ADMIN, resource: 'company', getBody: () => ({ premium: true }) },
  'GET /admin/jobs': { callers: ADMIN },
  'GET /admin/jobs/{id}': { callers: ADMIN, resource: 'job' },
  'PATCH /admin/jobs/{id}': { callers: ADMIN, resource: 'job', getBody: () => ({ removed: true }) },
  'POST /admin/jobs/{id}/dismiss-reports': { callers: ADMIN, resource: 'job' },
};
