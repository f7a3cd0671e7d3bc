import { describe, expect, it } from 'vitest';
import { SigningService } from '../../src/signing/signing.service.js';
import { createClient, createJobApplication, moderateCompany } from '../support/factories.js';
import { uploadResume } from '../support/files.js';
import { application, clock } from '../support/test-server.js';

/** Returns an application together with the résumé link that its recruiter received. */
async function shareResume() {
  const jobApplication = await createJobApplication();
  await uploadResume(jobApplication.seeker);
  const { body } = await jobApplication.recruiter.client.post(`/applications/${jobApplication.id}/view`);
  return { ...jobApplication, resumeUrl: body.profile.resumeUrl };
}

describe('GET /resumes/:token', () => {
  it('serves an uncached PDF without a session', async () => {
    const { resumeUrl } = await shareResume();

    const response = await createClient().get(resumeUrl).expect(200);

    expect(response.headers).toMatchObject({ 'content-type': 'application/pdf', 'cache-control': 'no-store' });
  });

  it('expires after 10 minutes', async () => {
    const { resumeUrl } = await shareResume();

    clock.advanceTime({ minutes: 9, seconds: 59 });
    await createClient().get(resumeUrl).expect(200);
    clock.advanceTime({ seconds: 1 });
    await createClient()
      .get(resumeUrl)
      .expect(404, /This résumé link is no longer valid/);
  });

  it('stops working when the seeker withdraws', async () => {
    const { id, seeker, resumeUrl } = await shareResume();

    await seeker.client.patch(`/applications/${id}/status`).send({ status: 'withdrawn' });

    await createClient().get(resumeUrl).expect(404);
  });

  it('stops working when the seeker removes the résumé', async () => {
    const { seeker, resumeUrl } = await shareResume();

    await seeker.client.delete('/profile/resume');

    await createClient().get(resumeUrl).expect(404);
  });

  it('stops working when the company is suspended', async () => {
    const { recruiter, resumeUrl } = await shareResume();

    await moderateCompany(recruiter.company, { suspended: true });

    await createClient().get(resumeUrl).expect(404);
  });

  it('stops working when the recruiter deletes the account', async () => {
    const { recruiter, resumeUrl } = await shareResume();

    await recruiter.client.delete('/account');

    await createClient().get(resumeUrl).expect(404);
  });

  it('refuses an altered signature', async () => {
    const { resumeUrl } = await shareResume();

    await createClient()
      .get(`${resumeUrl.slice(0, -8)}AAAAAAAA`)
      .expect(404);
  });

  it('refuses a token that was signed for another purpose', async () => {
    const { seeker } = await shareResume();
    const claims = { seekerId: seeker.id, viewerId: seeker.id };
    const token = await application.get(SigningService).signToken('unsubscribe', claims);

    await createClient().get(`/resumes/${token}`).expect(404);
  });
});
