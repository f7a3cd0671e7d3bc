import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { alerts, companies, jobs, memberships } from '../database/tables/index.js';
import { formatJobFacts } from '../jobs/job-facts.js';
import { JOB_COLUMNS, type JobColumns } from '../jobs/job-rows.js';
import { MATCH_ALERTS_TASK } from '../jobs/match-alerts.task.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { TaskHandler } from '../queue/task-definition.js';
import { ALERT_MATCHES_JOB, REQUESTED_CHANNELS, selectJobsToMatch } from './alert-conditions.js';

/** Keeps each INSERT below PostgreSQL's limit of 65,535 parameters. */
const NOTIFICATION_BATCH_SIZE = 1_000;

/** Notifies members of newly published jobs. */
@Injectable()
export class InstantAlertsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** Returns once every job that was published before the call has been matched, here or by another worker. */
  @TaskHandler(MATCH_ALERTS_TASK)
  async matchPendingJobs(): Promise<void> {
    const pendingJobs = await this.database
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(isNull(jobs.alertsMatchedAt), isNotNull(jobs.postedAt)))
      .orderBy(jobs.postedAt);

    for (const { id } of pendingJobs) {
      await this.database.transaction((transaction) => this.matchJob(transaction, id));
    }
  }

  private async matchJob(transaction: Transaction, jobId: string): Promise<void> {
    // A concurrent worker waits for the row lock of this update, and then finds the job matched.
    const [job] = await transaction
      .update(jobs)
      .set({ alertsMatchedAt: this.clock.now() })
      .from(companies)
      .where(and(eq(jobs.id, jobId), isNull(jobs.alertsMatchedAt), eq(companies.id, jobs.companyId)))
      .returning({ ...JOB_COLUMNS, companyName: companies.name });
    if (job) {
      await this.notifyMembers(transaction, job, job.companyName);
    }
  }

  private async notifyMembers(transaction: Transaction, job: JobColumns, companyName: string): Promise<void> {
    const recipients = await transaction
      .select({ userId: alerts.seekerId, channels: REQUESTED_CHANNELS })
      .from(alerts)
      .innerJoin(selectJobsToMatch(transaction, eq(jobs.id, job.id)), ALERT_MATCHES_JOB)
      .innerJoin(memberships, eq(memberships.seekerId, alerts.seekerId))
      .where(gt(memberships.expiresAt, this.clock.now()))
      .groupBy(alerts.seekerId);

    const content = { jobId: job.id, title: `New job: ${job.title}`, body: `${companyName} · ${formatJobFacts(job)}` };
    for (const batch of chunk(recipients, NOTIFICATION_BATCH_SIZE)) {
      await this.notificationsService.createNotifications(
        transaction,
        batch.map((recipient) => ({ kind: 'newJob', ...content, ...recipient })),
      );
    }
  }
}
