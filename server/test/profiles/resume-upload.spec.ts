import { Disk } from 'flydrive';
import { describe, expect, it, vi } from 'vitest';
import { PdfReaderService } from '../../src/files/pdf-reader.service.js';
import { createClient, createNewSeeker } from '../support/factories.js';
import { createImage, createPdf, listStoredFiles, padFile, uploadResume } from '../support/files.js';
import { runQueuedTasks } from '../support/tasks.js';
import { application } from '../support/test-server.js';

const LIMIT_MESSAGE = 'The résumé must be a PDF of 5 MB or less.';
const PASSWORD_MESSAGE = 'This PDF needs a password, so please upload a copy without one.';
const DAMAGED_MESSAGE = 'This PDF could not be opened, so please export it again.';
const HINDI_FILE_NAME = 'रिज़्यूमे (1).PDF';
const pdfBytes = await createPdf();

async function downloadResume(seeker) {
  const { body: profile } = await seeker.client.get('/profile');
  return createClient().get(profile.resumeUrl).expect(200);
}

describe('PUT /profile/resume', () => {
  it.each([
    ['of exactly 5,242,880 bytes', async () => ({ bytes: padFile(pdfBytes, 5_242_880) })],
    ['sent as application/octet-stream', async () => ({ contentType: 'application/octet-stream' })],
    ['with only an owner password', async () => ({ bytes: await createPdf({ ownerPassword: 'owner' }) })],
    ['without text', async () => ({ bytes: await createPdf({ columns: [] }) })],
  ])('accepts a PDF %s', async (_description, createUpload) => {
    const response = await uploadResume(await createNewSeeker(), await createUpload());

    expect(response.body).toMatchObject({ resumeFileName: 'resume.pdf' });
  });

  it.each([
    ['a PDF of 5,242,881 bytes', 413, LIMIT_MESSAGE, () => padFile(pdfBytes, 5_242_881)],
    ['a PDF of 100 MB', 413, LIMIT_MESSAGE, () => padFile(pdfBytes, 104_857_600)],
    ['a JPG named .pdf', 400, LIMIT_MESSAGE, () => createImage().jpeg().toBuffer()],
    ['a truncated Word file', 400, LIMIT_MESSAGE, () => Buffer.from('PK\x03\x04\x14\0\0\0\x08\0')],
    ['an empty file', 400, LIMIT_MESSAGE, () => Buffer.alloc(0)],
    ['a PDF that needs a password', 400, PASSWORD_MESSAGE, () => createPdf({ userPassword: 'secret' })],
    ['a truncated PDF', 400, DAMAGED_MESSAGE, () => pdfBytes.subarray(0, 200)],
  ])('refuses %s and keeps the previous file', async (_description, statusCode, message, createBytes) => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker, { bytes: pdfBytes });

    const response = await uploadResume(seeker, { bytes: await createBytes() });

    expect(response.body).toEqual({ statusCode, message });
    expect((await downloadResume(seeker)).body).toEqual(pdfBytes);
    expect(await listStoredFiles()).toHaveLength(1);
  });

  it('returns 503 and keeps the previous file when storage fails', async () => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker, { bytes: pdfBytes });
    vi.spyOn(application.get(Disk), 'put').mockRejectedValue(new Error('Storage is offline'));

    const response = await uploadResume(seeker, { bytes: await createPdf({ columns: ['Second version'] }) });
    await runQueuedTasks();

    expect(response.status).toBe(503);
    expect((await downloadResume(seeker)).body).toEqual(pdfBytes);
  });

  it('keeps only the current file after concurrent uploads', async () => {
    const seeker = await createNewSeeker();

    await Promise.all(Array.from({ length: 3 }, () => uploadResume(seeker, { bytes: pdfBytes })));
    await runQueuedTasks();

    expect(await listStoredFiles()).toHaveLength(1);
    expect((await downloadResume(seeker)).body).toEqual(pdfBytes);
  });

  it('asks for a file when the request has none', async () => {
    const { client } = await createNewSeeker();

    await client.put('/profile/resume').expect(400, { statusCode: 400, message: 'Choose a file to upload.' });
  });

  it.each([
    ['a file in another field', (request) => request.attach('resume', pdfBytes, 'resume.pdf')],
    ['a body without a boundary', (request) => request.type('multipart/form-data').send('text')],
    ['an incomplete body', (request) => request.type('multipart/form-data; boundary=x').send('--x\r\n')],
    ['another multipart type', (request) => request.type('multipart/mixed; boundary=x').send('--x--')],
  ])('refuses %s with a message for the user', async (_description, addBody) => {
    const { client } = await createNewSeeker();

    await addBody(client.put('/profile/resume')).expect(400, /The upload could not be read/);
  });
});

describe('résumé file names', () => {
  it.each([HINDI_FILE_NAME, 'Résumé.pdf'])('downloads %s with the same name and bytes', async (filename) => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker, { bytes: pdfBytes, filename });

    const response = await downloadResume(seeker);

    expect(decodeURIComponent(response.headers['content-disposition'])).toContain(`filename*=UTF-8''${filename}`);
    expect(response.body).toEqual(pdfBytes);
  });

  it('prefers the fileName field to a percent-encoded part name', async () => {
    const upload = { filename: encodeURIComponent(HINDI_FILE_NAME), fields: { fileName: HINDI_FILE_NAME } };

    const response = await uploadResume(await createNewSeeker(), upload);

    expect(response.body.resumeFileName).toBe(HINDI_FILE_NAME);
  });

  it.each([
    [' ', 'resume.pdf'],
    ['100% "final".pdf', '100% "final".pdf'],
    ['cv.html', 'cv.html.pdf'],
    ['UI/UX\\cv.pdf', 'UI_UX_cv.pdf'],
    ['c\0v\r\n.pdf', 'cv.pdf'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(200)}.pdf`],
  ])('stores a name that is safe to download (%#)', async (fileName, expectedName) => {
    const response = await uploadResume(await createNewSeeker(), { fields: { fileName } });

    expect(response.body.resumeFileName).toBe(expectedName);
  });
});

describe('DELETE /profile/resume', () => {
  it('removes the reference and the stored file', async () => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker);

    const response = await seeker.client.delete('/profile/resume');
    await runQueuedTasks();

    expect(response.body).toMatchObject({ resumeUrl: null, resumeFileName: null, resumeUploadedAt: null });
    expect(await listStoredFiles()).toEqual([]);
  });
});

describe('GET /profile/resume/skills', () => {
  it('finds the skills in both columns', async () => {
    const seeker = await createNewSeeker();
    const columns = ['Asha C. Rao\nSkills\nGo\nreactjs', 'Docker rollout for the R&D team, Spring 2024'];
    await uploadResume(seeker, { bytes: await createPdf({ columns }) });

    await seeker.client.get('/profile/resume/skills').expect(200, { skills: ['Go', 'React', 'Docker'], hasText: true });
  });

  it('parses the PDF only at upload', async () => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker);
    const extractTextSpy = vi.spyOn(application.get(PdfReaderService), 'extractText');

    await seeker.client.get('/profile/resume/skills').expect(200, { skills: ['Java'], hasText: true });

    expect(extractTextSpy).not.toHaveBeenCalled();
  });

  it('gives the skills of the latest résumé', async () => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker);
    await uploadResume(seeker, { bytes: await createPdf({ columns: ['Python developer'] }) });

    await seeker.client.get('/profile/resume/skills').expect(200, { skills: ['Python'], hasText: true });
  });

  it('reports a PDF without text', async () => {
    const seeker = await createNewSeeker();
    await uploadResume(seeker, { bytes: await createPdf({ columns: [] }) });

    await seeker.client.get('/profile/resume/skills').expect(200, { skills: [], hasText: false });
  });

  it('returns 409 without a résumé', async () => {
    const { client } = await createNewSeeker();

    await client.get('/profile/resume/skills').expect(409);
  });
});
