import { addHours } from 'date-fns';
import { and, eq, lt, notInArray, sql } from 'drizzle-orm';
import { DigestService } from '../../src/alerts/digest.service.js';
import { formatIndiaDate } from '../../src/common/india-time.js';
import { getSingleRow } from '../../src/database/query-helpers.js';
import { applications, deliveries, notifications } from '../../src/database/tables/index.js';
import { DELIVERY_TASKS } from '../../src/notifications/delivery.tasks.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { getPastDate, type SeedContext } from './seed-context.js';

const UNREAD_PERIOD_DAYS = 2;
/** The digest is the one whose window contains this age. A featured job that matches an alert has the same age. */
const DIGEST_JOB_AGE_DAYS = 1.3;
const DIGEST_HOUR_IST = 9;

/** The demo seeker is not a member, so the inbox holds no instant alert. */
export async function seedInbox(context: SeedContext, userId: string): Promise<void> {
  await seedStatusNotifications(context, userId);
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

async function seedDigest(context: SeedContext, userId: string): Promise<void> {
  const digestDate = formatIndiaDate(addHours(getPastDate(context, DIGEST_JOB_AGE_DAYS), 24 - DIGEST_HOUR_IST));
  const sentAt = addHours(`${digestDate}T00:00:00+05:30`, DIGEST_HOUR_IST);
  const digests = await context.application.get(DigestService).buildDigests(context.transaction, [userId], sentAt);

  await context.transaction.insert(notifications).values({ ...getSingleRow(digests), sentAt });
}
