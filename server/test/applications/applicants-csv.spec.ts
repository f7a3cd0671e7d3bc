import { describe, expect, it } from 'vitest';
import { createJob, createJobApplication, createSeeker } from '../support/factories.js';
import { clock } from '../support/test-server.js';
import { HIDDEN_PROFILE_CASES } from './hidden-profile-cases.js';

function exportApplicants(job, query = {}) {
  return job.recruiter.client.get(`/jobs/${job.id}/applicants.csv`).query(query).responseType('blob').expect(200);
}

/** Returns the lines after the heading. */
async function exportRows(job, query = {}) {
  const { body } = await exportApplicants(job, query);
  return body.toString().split('\r\n').slice(1, -1);
}

describe('GET /jobs/:id/applicants.csv', () => {
  it('downloads as UTF-8 with a byte order mark and a heading, even without applicants', async () => {
    const { headers, body } = await exportApplicants(await createJob());

    expect(headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="applicants.csv"',
    });
    expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(body.subarray(3).toString()).toMatch(/^Name,Status,Match score,Applied on,.*\r\n$/);
  });

  it.each([
    ['आशा कुलकर्णी', 'आशा कुलकर्णी'],
    ['Rao, "Ash"', '"Rao, ""Ash"""'],
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1+1', "'-1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Asha;=1+1', '"Asha;=1+1"'],
  ])('writes the name %s as %s', async (name, expectedCell) => {
    const { job } = await createJobApplication({ seeker: await createSeeker({ name }) });

    const [row] = await exportRows(job);

    expect(row.split(',applied,')[0]).toBe(expectedCell);
  });

  it('dates an application at 00:15 IST on that IST day', async () => {
    clock.setTime('2027-01-10T00:15+05:30');
    const { job } = await createJobApplication();

    expect(await exportRows(job)).toEqual([expect.stringContaining(',2027-01-10,')]);
  });

  it.each(HIDDEN_PROFILE_CASES)(
    'has only the status, score and date of an applicant who %s',
    async (_description, hideProfile) => {
      const application = await createJobApplication();
      await hideProfile(application);

      expect(await exportRows(application.job)).toEqual([
        expect.stringMatching(/^,(applied|withdrawn),70,2027-01-10,+$/),
      ]);
    },
  );

  it('holds every applicant that matches the filter, beyond one page', async () => {
    const { job } = await createJobApplication({ status: 'rejected' });
    await Promise.all(Array.from({ length: 21 }, () => createJobApplication({ job })));

    expect(await exportRows(job, { status: 'applied' })).toHaveLength(21);
  });
});
