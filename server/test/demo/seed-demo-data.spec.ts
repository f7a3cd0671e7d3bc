import { countBy, groupBy } from 'es-toolkit';
import { Disk } from 'flydrive';
import { describe, expect, it, vi } from 'vitest';
import { DEMO_EMAILS } from '../../dev/demo/accounts.data.js';
import { seedDemoData } from '../../dev/demo/seed-demo-data.js';
import { getAllowedStatuses } from '../../src/applications/status-transitions.js';
import { applicationEvents, applications, deliveries, jobs, users } from '../../src/database/tables/index.js';
import { signIn } from '../auth/sign-in-requests.js';
import { listNotifications } from '../notifications/fixtures.js';
import { listStoredFiles } from '../support/files.js';
import { application, clock, database } from '../support/test-server.js';

async function countStoredData() {
  return {
    fileCount: (await listStoredFiles()).length,
    userCount: await database.$count(users),
    jobCount: await database.$count(jobs),
    deliveryCount: await database.$count(deliveries),
  };
}

function isValidHistory(row, events, job) {
  const areTransitionsValid = events.slice(1).every(({ status, at }, index) => {
    const actor = status === 'withdrawn' ? 'seeker' : 'recruiter';
    return at > events[index].at && getAllowedStatuses(events[index], actor).includes(status);
  });
  const isStartValid = events[0].status === 'applied' && events[0].at >= job.postedAt;
  const isEndValid = events.at(-1).status === row.status && events.at(-1).at <= clock.now();
  return isStartValid && areTransitionsValid && isEndValid;
}

describe('seedDemoData', () => {
  it('seeds applications that agree with their jobs and histories', async () => {
    await seedDemoData(application);

    const jobRows = await database.select().from(jobs);
    const rows = await database.select().from(applications);
    const events = await database.select().from(applicationEvents).orderBy(applicationEvents.id);
    const histories = groupBy(events, ({ applicationId }) => applicationId);
    const applicantCounts = countBy(rows, ({ jobId }) => jobId);
    const jobsById = new Map(jobRows.map((job) => [job.id, job]));
    expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(applications.status.enumValues));
    expect(jobRows.filter((job) => job.applicantCount !== (applicantCounts[job.id] ?? 0))).toEqual([]);
    expect(rows.filter((row) => !isValidHistory(row, histories[row.id], jobsById.get(row.jobId)))).toEqual([]);
  });

  it('gives the demo seeker, who is not a member, a digest and no instant alert', async () => {
    await seedDemoData(application);

    const notifications = await listNotifications(await signIn(DEMO_EMAILS.seeker));

    expect(new Set(notifications.map(({ kind }) => kind))).toEqual(new Set(['status', 'digest']));
  });

  it("stores the skills of the demo seeker's résumé", async () => {
    await seedDemoData(application);
    const { client } = await signIn(DEMO_EMAILS.seeker);

    const { body } = await client.get('/profile/resume/skills');

    expect(body.skills).toContain('Java');
  });

  it('adds nothing on a second run', async () => {
    await seedDemoData(application);
    const expectedCounts = await countStoredData();

    await seedDemoData(application);

    expect(await countStoredData()).toEqual({ ...expectedCounts, jobCount: 300, deliveryCount: 0 });
  });

  it('leaves no rows or files when storage fails after the first file', async () => {
    const disk = application.get(Disk);
    const putFile = disk.put.bind(disk);
    vi.spyOn(disk, 'put').mockImplementationOnce(putFile).mockRejectedValue(new Error('ENOSPC'));

    await expect(seedDemoData(application)).rejects.toThrow('ENOSPC');

    expect(await countStoredData()).toEqual({ fileCount: 0, userCount: 0, jobCount: 0, deliveryCount: 0 });
  });
});
