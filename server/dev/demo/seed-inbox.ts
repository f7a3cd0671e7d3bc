import { addHours, subHours } from 'date-fns';
import { and, desc, eq, exists, gte, lt, notInArray, sql } from 'drizzle-orm';
import { ALERT_MATCHES_JOB } from '../../src/alerts/alert-conditions.js';
import { formatIndiaDate } from '../../src/common/india-time.js';
import {
  alerts,
  applications,
  companies,
  deliveries,
  jobs,
  notifications,
  profiles,
} from '../../src/database/tables/index.js';
import { formatJobFacts } from '../../src/jobs/job-facts.js';
import { JOB_COLUMNS, type JobColumns } from '../../src/jobs/job-rows.js';
import { buildMatchScore } from '../../src/matching/match-score.js';
import { DELIVERY_TASKS } from '../../src/notifications/delivery.tasks.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { getPastDate, type SeedContext } from './seed-context.js';

const UNREAD_PERIOD_DAYS = 2;
const INSTANT_ALERT_COUNT = 2;
/** The digest is the one whose window contains this age. A featured job that matches an alert has the same age. */
const DIGEST_JOB_AGE_DAYS = 1.3;
const DIGEST_HOUR_IST = 9;

export async function seedInbox(context: SeedContext, userId: string): Promise<void> {
  await seedStatusNotifications(context, userId);
  await seedInstantAlerts(context, userId);
  await seedDigest(context, userId);
  await context.transaction
    .update(notifications)
    .set({ read: true })
    .where(lt(notifications.sentAt, getPastDate(context, UNREAD_PERIOD_DAYS)));
}

async function seedStatusNotifications({ application, transaction }: SeedContext, userId: string): Promise<void> {
  const rows = await transaction
    .select({ id: applications.id })
    .from(applications)
    .where(and(eq(applications.seekerId, userId), notInArray(applications.status, ['applied', 'withdrawn'])));
  const applicationIds = rows.map(({ id }) => id);
  await application.get(NotificationsService).createStatusNotifications(transaction, applicationIds);
  await transaction
    .update(notifications)
    .set({ sentAt: applications.statusChangedAt })
    .from(applications)
    .where(eq(applications.id, notifications.applicationId));

  // These notifications lie in the past, so their pushes must not be sent.
  await transaction.delete(deliveries);
  await transaction.execute(sql`select graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where task_identifier = ${DELIVERY_TASKS.push.name}))`);
}

/** Uses jobs older than the digest's, because a seeker hears of a job once. */
async function seedInstantAlerts(context: SeedContext, userId: string): Promise<void> {
  const matchedJobs = await findAlertedJobs(context, userId, getPastDate(context, 12), getPastDate(context, 3));
  for (const job of matchedJobs.slice(0, INSTANT_ALERT_COUNT)) {
    await context.transaction.insert(notifications).values({
      kind: 'newJob',
      userId,
      jobId: job.id,
      title: `New job: ${job.title}`,
      body: `${job.companyName} · ${formatJobFacts(job)}`,
      sentAt: job.createdAt,
    });
  }
}

async function seedDigest(context: SeedContext, userId: string): Promise<void> {
  const digestDate = formatIndiaDate(addHours(getPastDate(context, DIGEST_JOB_AGE_DAYS), 24 - DIGEST_HOUR_IST));
  const sentAt = addHours(`${digestDate}T00:00:00+05:30`, DIGEST_HOUR_IST);
  const matchedJobs = await findAlertedJobs(context, userId, subHours(sentAt, 24), sentAt);

  await context.transaction.insert(notifications).values({
    kind: 'digest',
    userId,
    title: `${matchedJobs.length} new ${matchedJobs.length === 1 ? 'job matches' : 'jobs match'} your alerts`,
    body: 'Your daily digest is ready.',
    digestDate,
    digestJobIds: matchedJobs.map(({ id }) => id),
    sentAt,
  });
}

/** Returns the jobs posted from `start` to `end` that match an alert of the seeker, best match first. */
async function findAlertedJobs(
  { transaction }: SeedContext,
  seekerId: string,
  start: Date,
  end: Date,
): Promise<(JobColumns & { companyName: string })[]> {
  const matchingAlerts = transaction
    .select()
    .from(alerts)
    .where(and(eq(alerts.seekerId, seekerId), ALERT_MATCHES_JOB));
  return transaction
    .select({ ...JOB_COLUMNS, companyName: companies.name })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .innerJoin(profiles, eq(profiles.userId, seekerId))
    .where(and(gte(jobs.postedAt, start), lt(jobs.postedAt, end), exists(matchingAlerts)))
    .orderBy(desc(buildMatchScore(profiles)), desc(jobs.postedAt));
}
