import { Injectable } from '@nestjs/common';
import type { DeliveryStatus } from '../database/tables/index.js';
import { formatJobFacts } from '../jobs/job-facts.js';
import { JobPagesService } from '../jobs/job-pages.service.js';
import { Mailer } from '../mail/mailer.js';
import { TaskHandler } from '../queue/task-definition.js';
import { DeliveryAttemptsService, type PendingDelivery } from './delivery-attempts.service.js';
import { DELIVERY_TASKS, type DeliveryPayload } from './delivery.tasks.js';
import { createJobAlertMail } from './job-alert.mail.js';
import { NotificationSettingsService } from './notification-settings.service.js';

@Injectable()
export class EmailDeliveryService {
  constructor(
    private readonly deliveryAttemptsService: DeliveryAttemptsService,
    private readonly jobPagesService: JobPagesService,
    private readonly mailer: Mailer,
    private readonly notificationSettingsService: NotificationSettingsService,
  ) {}

  @TaskHandler(DELIVERY_TASKS.email)
  async deliverEmail({ deliveryId }: DeliveryPayload): Promise<void> {
    await this.deliveryAttemptsService.attemptDelivery(deliveryId, (pending) => this.sendAlertMail(pending));
  }

  private async sendAlertMail({ notification, user }: PendingDelivery): Promise<DeliveryStatus> {
    const jobs = await this.deliveryAttemptsService.findListedJobs(notification);
    if (!user.alertEmails || jobs.length === 0) {
      return 'skipped';
    }

    await this.mailer.sendMail(
      createJobAlertMail(user.email, {
        subject: notification.title,
        title: notification.kind === 'newJob' ? 'A new job matches your alert' : notification.title,
        jobs: jobs.map((job) => ({
          ...job,
          facts: formatJobFacts(job),
          url: this.jobPagesService.getJobPageUrl(job.id),
        })),
        unsubscribeUrl: await this.notificationSettingsService.createUnsubscribeUrl(user.id),
      }),
    );
    return 'sent';
  }
}
