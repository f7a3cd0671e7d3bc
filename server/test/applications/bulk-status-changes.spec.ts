import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { applications, profiles, users } from '../../src/database/tables/index.js';
import { createJob, createJobApplication } from '../support/factories.js';
import { listItemIds } from '../support/requests.js';
import { clock, database } from '../support/test-server.js';

/** Inserts the rows directly, because signing up and applying takes three requests for each seeker. */
async function insertApplications({ id: jobId, companyId }, applicationCount) {
  const createdAt = clock.now();
  const seekerIds = Array.from({ length: applicationCount }, () => randomUUID());
  await database
    .insert(users)
    .values(seekerIds.map((id) => ({ id, email: `${id}@example.com`, role: 'seeker', createdAt })));
  await database.insert(profiles).values(seekerIds.map((userId) => ({ userId })));

  const fields = { jobId, companyId, status: 'applied', matchScore: 70, createdAt, statusChangedAt: createdAt };
  const rows = await database
    .insert(applications)
    .values(seekerIds.map((seekerId) => ({ ...fields, seekerId })))
    .returning();
  return rows.map(({ id }) => id);
}

function changeStatuses(job, applicationIds, change = { status: 'rejected' }) {
  return job.recruiter.client.patch('/applications/status').send({ applicationIds, ...change });
}

function listApplicantIds(job, status) {
  return listItemIds(job.recruiter, `/jobs/${job.id}/applicants`, { status, limit: 50 });
}

describe('PATCH /applications/status', () => {
  it('rejects exactly the 3 selected of 400 applicants', async () => {
    const job = await createJob();
    const applicationIds = await insertApplications(job, 400);
    const selectedIds = applicationIds.splice(200, 3);

    const { body } = await changeStatuses(job, selectedIds);

    expect(body).toEqual({ changedCount: 3, unchangedCount: 0 });
    expect(await listApplicantIds(job, 'rejected')).toEqual(selectedIds.toSorted());
    expect(await listApplicantIds(job, 'applied')).toEqual(applicationIds.toSorted());
  });

  it('counts the applications whose status does not allow the change', async () => {
    const job = await createJob();
    const selection = await Promise.all(
      ['applied', 'viewed', 'offered', 'rejected', 'withdrawn'].map((status) => createJobApplication({ job, status })),
    );

    const { body } = await changeStatuses(
      job,
      selection.map(({ id }) => id),
      { status: 'shortlisted' },
    );

    expect(body).toEqual({ changedCount: 2, unchangedCount: 3 });
  });

  it("leaves another company's application unchanged", async () => {
    const { id, job } = await createJobApplication();
    const otherApplication = await createJobApplication();

    const { body } = await changeStatuses(job, [id, otherApplication.id]);

    expect(body).toEqual({ changedCount: 1, unchangedCount: 1 });
    expect(await listApplicantIds(otherApplication.job, 'applied')).toEqual([otherApplication.id]);
  });

  it('counts a repeated id once, in either letter case', async () => {
    const { id, job } = await createJobApplication();

    const { body } = await changeStatuses(job, [id, id.toUpperCase()]);

    expect(body).toEqual({ changedCount: 1, unchangedCount: 0 });
  });

  it('gives each seeker the message and a notification', async () => {
    const job = await createJob();
    const selection = [await createJobApplication({ job }), await createJobApplication({ job })];
    const change = { status: 'rejected', message: 'The role is filled.' };

    await changeStatuses(
      job,
      selection.map(({ id }) => id),
      change,
    );

    for (const { id, seeker } of selection) {
      const timeline = await seeker.client.get(`/applications/${id}`);
      const notifications = await seeker.client.get('/notifications');
      expect(timeline.body.history).toMatchObject([{ status: 'applied' }, change]);
      expect(notifications.body.items).toMatchObject([{ applicationId: id }]);
    }
  });

  it('changes each of 100 applications once under concurrent requests in opposite orders', async () => {
    const job = await createJob();
    const applicationIds = await insertApplications(job, 100);

    const responses = await Promise.all([
      changeStatuses(job, applicationIds),
      changeStatuses(job, applicationIds.toReversed()),
    ]);

    expect(responses.map(({ body }) => body.changedCount).toSorted()).toEqual([0, 100]);
  });

  it.each([0, 101])('refuses a selection of %i applications', async (selectedCount) => {
    const applicationIds = Array.from({ length: selectedCount }, () => randomUUID());

    const { body } = await changeStatuses(await createJob(), applicationIds);

    expect(body).toMatchObject({ statusCode: 400, message: 'Select 1 to 100 applicants at a time.' });
  });

  it.each([
    ['viewed', 400],
    ['withdrawn', 403],
  ])('refuses the status %s with %i', async (status, expectedStatusCode) => {
    const { id, job } = await createJobApplication();

    const response = await changeStatuses(job, [id], { status });

    expect(response.status).toBe(expectedStatusCode);
  });
});
