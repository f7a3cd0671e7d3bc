import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { profiles, users } from '../../src/database/tables/index.js';
import { application, clock, database } from './test-server.js';

/** Returns an HTTP client that sends `token`, if given, with every request. */
export function createClient(token?: string, instance = application) {
  const client = supertest.agent(instance.getHttpServer());
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

/** Creates a signed-in user without going through the e-mailed code. */
export async function createUser({ role = null, email = `${randomUUID()}@example.com` } = {}) {
  const [user] = await database.insert(users).values({ email, role, createdAt: clock.now() }).returning();
  const token = await database.transaction((transaction) =>
    application.get(SessionsService).createSession(transaction, user.id),
  );
  return { ...user, token, client: createClient(token) };
}

/** Creates a seeker who has only chosen the role. */
export async function createNewSeeker({ email = undefined } = {}) {
  const seeker = await createUser({ email });
  await seeker.client.put('/account/role').send({ role: 'seeker' }).expect(200);
  return seeker;
}

/** Creates a seeker who can apply. The résumé is only a reference; tests that read the file upload their own. */
export async function createSeeker({ email = undefined, ...profile } = {}) {
  const seeker = await createNewSeeker({ email });
  await seeker.client
    .put('/profile')
    .send({ name: 'Asha Kulkarni', currentCity: 'Pune', skills: ['Java'], ...profile })
    .expect(200);
  await database
    .update(profiles)
    .set({ onboardingCompletedAt: clock.now(), resumeKey: `resumes/${seeker.id}.pdf`, resumeFileName: 'resume.pdf' })
    .where(eq(profiles.userId, seeker.id));
  return seeker;
}

export async function createRecruiter(companyFields = {}) {
  const recruiter = await createUser({ role: 'recruiter' });
  const response = await recruiter.client
    .put('/company')
    .send({ name: 'Kestrel Labs', size: '51-200', ...companyFields })
    .expect(200);
  return { ...recruiter, company: response.body };
}

export function createAdmin() {
  return createUser({ role: 'admin' });
}

export const VALID_JOB_FIELDS = {
  title: 'Engineer',
  domain: 'software',
  skills: ['Java'],
  cities: ['Pune'],
  minExpYears: 2,
  maxExpYears: 5,
  description: 'A role on a small team.',
  status: 'open',
};

/** Posts a job as `recruiter`, or as a new recruiter. */
export async function createJob({ recruiter = undefined, ...fields } = {}) {
  const owner = recruiter ?? (await createRecruiter());
  const response = await owner.client
    .post('/jobs')
    .send({ ...VALID_JOB_FIELDS, ...fields })
    .expect(201);
  return { ...response.body, recruiter: owner };
}

export async function updateJob(job, changes) {
  await job.recruiter.client.patch(`/jobs/${job.id}`).send(changes).expect(200);
}

/** Applies as `seeker` to `job`, creating either if it is not given, and then moves the application to `status`. */
export async function createJobApplication({ seeker = undefined, job = undefined, status = 'applied' } = {}) {
  const applicant = seeker ?? (await createSeeker());
  const appliedJob = job ?? (await createJob());
  const { body } = await applicant.client.post(`/jobs/${appliedJob.id}/apply`).expect(201);

  if (status !== 'applied') {
    const actor = status === 'withdrawn' ? applicant : appliedJob.recruiter;
    await actor.client.patch(`/applications/${body.id}/status`).send({ status }).expect(200);
  }
  return { id: body.id, seeker: applicant, job: appliedJob, recruiter: appliedJob.recruiter };
}

/** Sets `premium` or `suspended` as a new admin. */
export async function moderateCompany(company, changes) {
  const admin = await createAdmin();
  await admin.client.patch(`/admin/companies/${company.id}`).send(changes).expect(200);
}

/** Removes or restores `job` as a new admin. */
export async function moderateJob(job, decision) {
  const admin = await createAdmin();
  await admin.client.patch(`/admin/jobs/${job.id}`).send(decision).expect(200);
}

/** Reports `job` as a new seeker, and returns that seeker. */
export async function reportJob(job, report = {}) {
  const seeker = await createNewSeeker();
  await seeker.client
    .post(`/jobs/${job.id}/reports`)
    .send({ reason: 'fake', ...report })
    .expect(204);
  return seeker;
}

/** Each way in which an open job stops being listed, as `[description, unlistJob]` rows for `it.each`. */
export const UNLISTING_CASES = [
  ['is closed', (job) => updateJob(job, { status: 'closed' })],
  ['is removed', (job) => moderateJob(job, { removed: true, reason: 'Asks for a fee.' })],
  ['belongs to a suspended company', (job) => moderateCompany(job.company, { suspended: true })],
];

export function createSkillNames(skillCount) {
  return Array.from({ length: skillCount }, (_, index) => `Skill ${index}`);
}
