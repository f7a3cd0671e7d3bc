import { describe, expect, it } from 'vitest';
import { createJob, createJobApplication, createSeeker, createUser } from '../support/factories.js';
import { createActiveSeeker, PERSONAL_DATA } from './create-active-seeker.js';

describe('GET /account/export', () => {
  it('contains everything that is held about a seeker', async () => {
    const { seeker, job, resumeBytes, storeReceiptId } = await createActiveSeeker();

    const response = await seeker.client.get('/account/export');

    expect(response.body).toMatchObject({
      account: { email: PERSONAL_DATA.email, role: 'seeker' },
      notificationSettings: { alertEmails: true },
      sessions: [{ expiresAt: expect.any(String) }],
      devices: [{ pushToken: PERSONAL_DATA.pushToken }],
      notifications: [{ kind: 'status' }, { kind: 'status' }],
      profile: {
        name: PERSONAL_DATA.name,
        phoneNumber: PERSONAL_DATA.phoneNumber,
        resumeFileName: PERSONAL_DATA.fileName,
      },
      applications: [
        {
          note: PERSONAL_DATA.note,
          history: [{ status: 'applied' }, { status: 'viewed' }, { message: PERSONAL_DATA.message }],
        },
      ],
      profileViews: [{ companyName: 'Kestrel Labs', viewedOn: '2027-01-10' }],
      savedJobs: [{ jobId: job.id }],
      alerts: expect.arrayContaining([expect.objectContaining({ keyword: PERSONAL_DATA.alertKeyword })]),
      reports: [{ details: PERSONAL_DATA.reportDetails }],
      membership: { status: 'active' },
      receipts: [{ storeReceiptId }],
      photoWebpBase64: expect.any(String),
      resumePdfBase64: resumeBytes.toString('base64'),
    });
  });

  it('lists each company that received the profile once', async () => {
    const { seeker, recruiter } = await createJobApplication({ status: 'withdrawn' });
    await createJobApplication({ seeker, job: await createJob({ recruiter }) });

    const response = await seeker.client.get('/account/export');

    expect(response.body.companiesThatReceivedProfile).toMatchObject([{ id: recruiter.company.id }]);
  });

  it("contains a recruiter's company and jobs", async () => {
    const job = await createJob();

    const response = await job.recruiter.client.get('/account/export');

    expect(response.body).toMatchObject({ company: { name: 'Kestrel Labs' }, jobs: [{ id: job.id }] });
  });

  it("contains none of another user's data", async () => {
    const { recruiter, job } = await createActiveSeeker();
    const { seeker: otherSeeker } = await createJobApplication({ job });

    for (const user of [recruiter, otherSeeker]) {
      const { text } = await user.client.get('/account/export').expect(200);
      expect(Object.values(PERSONAL_DATA).filter((value) => text.includes(value))).toEqual([]);
    }
  });

  it.each([null, 'recruiter', 'admin'])('exports a new account whose role is %s', async (role) => {
    const user = await createUser({ role });

    const response = await user.client.get('/account/export').expect('Cache-Control', 'no-store');

    expect(response.body.account).toMatchObject({ email: user.email, role });
  });

  it('exports the other data when a file is missing from storage', async () => {
    const seeker = await createSeeker({ name: 'Meera Nair' });

    const response = await seeker.client.get('/account/export');

    expect(response.body).toMatchObject({ profile: { name: 'Meera Nair' }, resumePdfBase64: null });
  });
});
