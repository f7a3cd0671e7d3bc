import { Injectable, Logger } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { formatErrorForLog } from '../common/errors.js';
import { Database } from '../database/database.js';
import {
  companies,
  deliveries,
  type DeliveryRow,
  type DeliveryStatus,
  jobs,
  type NotificationRow,
  notifications,
  type UserRow,
  users,
} from '../database/tables/index.js';
import { JOB_COLUMNS, type JobColumns } from '../jobs/job-rows.js';
import { IS_JOB_LISTED } from '../matching/job-filter.js';

/** The first attempt and three retries. */
const MAX_PUSH_ATTEMPT_COUNT = 4;
/** The queue's exponential backoff spreads these over about 3.5 hours, which outlasts most mail outages. */
const MAX_EMAIL_ATTEMPT_COUNT = 10;

export interface PendingDelivery {
  delivery: DeliveryRow;
  notification: NotificationRow;
  user: UserRow;
}

type AlertJob = JobColumns & { companyName: string };

/** The bookkeeping that push and e-mail deliveries share. */
@Injectable()
export class DeliveryAttemptsService {
  private readonly logger = new Logger(DeliveryAttemptsService.name);

  constructor(private readonly database: Database) {}

  /** Runs `send` and records its result. A failure is rethrown while attempts remain, so that the queue retries. */
  async attemptDelivery(
    deliveryId: string,
    send: (pending: PendingDelivery) => Promise<DeliveryStatus>,
  ): Promise<void> {
    const [pending] = await this.database
      .select({ delivery: deliveries, notification: notifications, user: users })
      .from(deliveries)
      .innerJoin(notifications, eq(notifications.id, deliveries.notificationId))
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(and(eq(deliveries.id, deliveryId), eq(deliveries.status, 'pending')));
    if (!pending) {
      return;
    }

    const attemptCount = pending.delivery.attemptCount + 1;
    const maxAttemptCount = pending.delivery.channel === 'push' ? MAX_PUSH_ATTEMPT_COUNT : MAX_EMAIL_ATTEMPT_COUNT;
    try {
      await this.updateDelivery(deliveryId, { attemptCount, status: await send(pending) });
    } catch (error) {
      if (attemptCount < maxAttemptCount) {
        await this.updateDelivery(deliveryId, { attemptCount });
        throw error;
      }
      await this.updateDelivery(deliveryId, { attemptCount, status: 'unsent' });
      this.logger.warn(`Delivery ${deliveryId} is unsent after ${attemptCount} attempts: ${formatErrorForLog(error)}`);
    }
  }

  async updateDelivery(deliveryId: string, changes: Partial<DeliveryRow>): Promise<void> {
    await this.database.update(deliveries).set(changes).where(eq(deliveries.id, deliveryId));
  }

  /** Returns the jobs of an instant alert or a digest that are still listed, in the notification's order. */
  async findListedJobs({ jobId, digestJobIds }: NotificationRow): Promise<AlertJob[]> {
    const jobIds = jobId ? [jobId] : digestJobIds;
    const listedJobs = await this.database
      .select({ ...JOB_COLUMNS, companyName: companies.name })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .where(and(inArray(jobs.id, jobIds), IS_JOB_LISTED));
    return sortBy(listedJobs, [({ id }) => jobIds.indexOf(id)]);
  }
}
