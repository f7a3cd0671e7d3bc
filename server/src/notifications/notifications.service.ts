import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../database/database.js';
import {
  applications,
  type ApplicationStatus,
  companies,
  deliveries,
  type DeliveryChannel,
  deliveryChannelEnum,
  jobs,
  notifications,
  users,
} from '../database/tables/index.js';
import { TASK_PRIORITY, TaskQueueService } from '../queue/task-queue.service.js';
import { DELIVERY_TASKS } from './delivery.tasks.js';

const STATUS_TITLES: Record<ApplicationStatus, string> = {
  applied: 'Your application was sent',
  viewed: 'Your profile was viewed',
  shortlisted: "You've been shortlisted",
  interview: "You're invited to interview",
  offered: 'You have an offer',
  rejected: 'An update on your application',
  withdrawn: 'Your application was withdrawn',
};

export type NewNotification = Omit<typeof notifications.$inferInsert, 'id' | 'sentAt'> & {
  channels: Record<DeliveryChannel, boolean>;
};

/** Records notifications and enqueues their deliveries, in the transaction of the change that caused them. */
@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly taskQueueService: TaskQueueService,
  ) {}

  /** Tells each application's seeker its current status. */
  async createStatusNotifications(transaction: Transaction, applicationIds: string[]): Promise<void> {
    const rows = await transaction
      .select({ application: applications, userId: users.id, jobTitle: jobs.title, companyName: companies.name })
      .from(applications)
      .innerJoin(users, eq(users.id, applications.seekerId))
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .innerJoin(companies, eq(companies.id, applications.companyId))
      .where(inArray(applications.id, applicationIds));

    await this.createNotifications(
      transaction,
      rows.map(({ application, userId, jobTitle, companyName }) => ({
        kind: 'status',
        userId,
        applicationId: application.id,
        applicationStatus: application.status,
        jobId: application.jobId,
        title: STATUS_TITLES[application.status],
        body: `${jobTitle} at ${companyName}`,
        channels: { push: true, email: false },
      })),
    );
  }

  /** Skips a `newJob` or `digest` notification that the user already has, so a repeated task sends nothing twice. */
  async createNotifications(
    transaction: Transaction,
    newNotifications: NewNotification[],
    priority = TASK_PRIORITY.normal,
  ): Promise<void> {
    if (newNotifications.length === 0) {
      return;
    }

    const sentAt = this.clock.now();
    const rows = newNotifications.map((notification) => ({ ...notification, id: randomUUID(), sentAt }));
    const insertedRows = await transaction
      .insert(notifications)
      .values(rows)
      .onConflictDoNothing()
      .returning({ id: notifications.id });
    const insertedIds = new Set(insertedRows.map(({ id }) => id));

    for (const channel of deliveryChannelEnum.enumValues) {
      const deliveryRows = rows
        .filter(({ id, channels }) => insertedIds.has(id) && channels[channel])
        .map(({ id }) => ({ notificationId: id, channel }));
      if (deliveryRows.length > 0) {
        const payloads = await transaction
          .insert(deliveries)
          .values(deliveryRows)
          .returning({ deliveryId: deliveries.id });
        await this.taskQueueService.enqueueTasks(transaction, DELIVERY_TASKS[channel], payloads, priority);
      }
    }
  }
}
