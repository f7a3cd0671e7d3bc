import { basename } from 'node:path/posix';
import { SigningService } from '../../src/signing/signing.service.js';
import { createAdmin, createClient, createJob, createJobApplication, createUser } from '../support/factories.js';
import { createImage, createPdf, uploadResume } from '../support/files.js';
import { application } from '../support/test-server.js';

export const PDF_BYTES = await createPdf();
export const PNG_BYTES = await createImage().png().toBuffer();

/** Creates one caller of each kind. The seeker has a shortlisted application to the recruiter's job. */
export async function createRouteFixtures() {
  const { id, job, seeker, recruiter } = await createJobApplication({ status: 'shortlisted' });
  return {
    applicationId: id,
    job,
    seeker,
    recruiter,
    admin: await createAdmin(),
    noRole: await createUser(),
    noSession: { client: createClient() },
  };
}

/** Each function gives the path parameter of an existing resource that the fixtures' seeker or recruiter owns. */
const PATH_PARAMETER_GETTERS = {
  job: ({ job }) => job.id,
  company: ({ job }) => job.companyId,
  application: ({ applicationId }) => applicationId,
  newJob: async ({ recruiter }) => (await createJob({ recruiter })).id,
  draft: async ({ recruiter }) => (await createJob({ recruiter, status: 'draft' })).id,
  alert: async ({ seeker }) => (await seeker.client.post('/alerts').send({ keyword: 'java' })).body.id,
  notification: async ({ seeker }) => (await seeker.client.get('/notifications')).body.items[0].id,
  unsubscribeToken: ({ seeker }) => application.get(SigningService).signToken('unsubscribe', { userId: seeker.id }),
  resumeToken: async ({ seeker }) => basename((await uploadResume(seeker)).body.resumeUrl),
  image: async ({ recruiter }) => {
    const { body } = await recruiter.client.put('/company/logo').attach('file', PNG_BYTES, 'logo.png');
    return basename(body.logoUrl, '.webp');
  },
};

/** Returns the operation's path, with `parameter` in place of its placeholder. */
export function formatPath({ path }, parameter) {
  return path.replace(/\{\w+\}/, () => parameter);
}

/** Creates what a successful call of `route` needs, and returns its path. */
export async function prepareRoute(operation, route, fixtures) {
  await route.setUp?.(fixtures);
  return formatPath(operation, route.resource && (await PATH_PARAMETER_GETTERS[route.resource](fixtures)));
}
