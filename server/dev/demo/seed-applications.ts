import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { isCompanyResponse } from '../../src/applications/status-transitions.js';
import { formatIndiaDate } from '../../src/common/india-time.js';
import {
  applicationEvents,
  applications,
  jobs,
  profiles,
  profileViews,
  users,
} from '../../src/database/tables/index.js';
import { buildMatchScore } from '../../src/matching/match-score.js';
import { DELETED_SEEKER_EMAIL } from './accounts.data.js';
import type { DemoApplication, DemoJob } from './demo-job.js';
import { HISTORIES_BY_STATUS } from './generate-applications.js';
import { getItemBy, getPastDate, type SeedContext } from './seed-context.js';
import type { SeededSeeker } from './seed-seekers.js';

/** Keeps each INSERT below PostgreSQL's parameter limit. */
const APPLICATION_BATCH_SIZE = 1_000;

interface ApplicationRows {
  application: typeof applications.$inferInsert;
  events: (typeof applicationEvents.$inferInsert)[];
  views: (typeof profileViews.$inferInsert)[];
}

export async function seedApplications(
  context: SeedContext,
  demoJobs: DemoJob[],
  seekers: SeededSeeker[],
): Promise<void> {
  const { transaction } = context;
  const rows = demoJobs.flatMap((job) =>
    (job.applications ?? []).map((application) =>
      buildApplicationRows(context, application, job, getItemBy(seekers, 'email', application.email).userId),
    ),
  );
  for (const batch of chunk(rows, APPLICATION_BATCH_SIZE)) {
    await transaction.insert(applications).values(batch.map(({ application }) => application));
    await transaction.insert(applicationEvents).values(batch.flatMap(({ events }) => events));
  }
  await transaction
    .insert(profileViews)
    .values(rows.flatMap(({ views }) => views))
    .onConflictDoNothing();

  const matchScore = transaction
    .select({ score: buildMatchScore(profiles) })
    .from(jobs)
    .innerJoin(profiles, eq(profiles.userId, applications.seekerId))
    .where(eq(jobs.id, applications.jobId));
  await transaction.update(applications).set({ matchScore: sql`${matchScore}` });

  // Last, because the score needs the profile.
  await transaction.delete(users).where(eq(users.email, DELETED_SEEKER_EMAIL));
}

/** Spaces the history evenly. `matchScore` is 0 until the database computes it. */
function buildApplicationRows(
  context: SeedContext,
  { status, ageDays, statusAgeDays = ageDays, message, note }: DemoApplication,
  { id: jobId, companyId }: DemoJob,
  seekerId: string,
): ApplicationRows {
  const id = randomUUID();
  const history = HISTORIES_BY_STATUS[status];
  const createdAt = getPastDate(context, ageDays);
  const statusChangedAt = getPastDate(context, statusAgeDays);
  const earlierEvents = history.slice(0, -1).map((earlierStatus, index, { length }) => ({
    applicationId: id,
    status: earlierStatus,
    at: getPastDate(context, ageDays - ((ageDays - statusAgeDays) * index) / length),
  }));
  const events = [...earlierEvents, { applicationId: id, status, at: statusChangedAt, message }];

  const respondedAt = events.find((event) => isCompanyResponse(event.status))?.at;
  const viewEvents = events.filter((event) => event.status === 'viewed');
  return {
    application: {
      id,
      jobId,
      companyId,
      seekerId,
      status,
      matchScore: 0,
      createdAt,
      statusChangedAt,
      respondedAt,
      note,
    },
    events,
    views: viewEvents.map(({ at }) => ({ seekerId, companyId, viewedOn: formatIndiaDate(at) })),
  };
}
