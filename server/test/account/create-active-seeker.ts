import { expect } from 'vitest';
import { createFakeReceiptId } from '../../dev/fakes/fake-receipt-verifier.js';
import { receiveCode } from '../auth/sign-in-requests.js';
import { createJobApplication, createSeeker } from '../support/factories.js';
import { createPdf, uploadPhoto, uploadResume } from '../support/files.js';

export const PERSONAL_DATA = {
  email: 'tanvi.d@example.com',
  name: 'Tanvi Deshmukh',
  phoneNumber: '+91 98765 43210',
  fileName: 'Deshmukh-CV.pdf',
  pushToken: 'push-token-of-tanvi',
  note: 'Ask about relocation',
  message: 'Dear Tanvi Deshmukh, please call us.',
  reportDetails: 'They asked me for a deposit.',
  alertKeyword: 'bioinformatics',
};

/** Creates a seeker who has used every feature, with a status push still in the queue. */
export async function createActiveSeeker() {
  const { email, name, phoneNumber, fileName, pushToken, note, message, reportDetails, alertKeyword } = PERSONAL_DATA;
  const seeker = await createSeeker({ email, name, phoneNumber });
  const { id: applicationId, job, recruiter } = await createJobApplication({ seeker });
  const resumeBytes = await createPdf({ columns: [name] });
  const storeReceiptId = createFakeReceiptId();

  await receiveCode(email);
  const responses = [
    await uploadResume(seeker, { bytes: resumeBytes, filename: fileName }),
    await uploadPhoto(seeker),
    await seeker.client.put('/devices').send({ pushToken, platform: 'android' }),
    await seeker.client.put(`/saved-jobs/${job.id}`),
    await seeker.client.put(`/applications/${applicationId}/note`).send({ note }),
    await seeker.client.post('/alerts').send({ keyword: alertKeyword }),
    await seeker.client.post('/alerts').send({ skills: ['Java'] }),
    await seeker.client.post('/membership').send({ storeReceiptId }),
    await seeker.client.post(`/jobs/${job.id}/reports`).send({ reason: 'asksForMoney', details: reportDetails }),
    await recruiter.client.post(`/applications/${applicationId}/view`),
    await recruiter.client.patch(`/applications/${applicationId}/status`).send({ status: 'shortlisted', message }),
  ];
  expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toEqual([]);

  return { seeker, recruiter, job, applicationId, resumeBytes, storeReceiptId };
}
