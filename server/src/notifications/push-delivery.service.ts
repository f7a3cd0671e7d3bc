import { Injectable, Optional } from '@nestjs/common';
import type { DeliveryStatus } from '../database/tables/index.js';
import { TaskHandler } from '../queue/task-definition.js';
import { DeliveryAttemptsService, type PendingDelivery } from './delivery-attempts.service.js';
import { DELIVERY_TASKS, type DeliveryPayload } from './delivery.tasks.js';
import { DevicesService } from './devices.service.js';
import { PushSender } from './push-sender.js';

@Injectable()
export class PushDeliveryService {
  constructor(
    private readonly deliveryAttemptsService: DeliveryAttemptsService,
    private readonly devicesService: DevicesService,
    @Optional() private readonly pushSender?: PushSender,
  ) {}

  @TaskHandler(DELIVERY_TASKS.push)
  async deliverPush({ deliveryId }: DeliveryPayload): Promise<void> {
    await this.deliveryAttemptsService.attemptDelivery(deliveryId, async (pending) =>
      (await this.shouldSend(pending)) ? this.sendToDevices(pending) : 'skipped',
    );
  }

  private async shouldSend({ notification, user }: PendingDelivery): Promise<boolean> {
    if (notification.kind === 'status') {
      return user.statusPushes;
    }
    return user.alertPushes && (await this.deliveryAttemptsService.findListedJobs(notification)).length > 0;
  }

  private async sendToDevices({ delivery, notification, user }: PendingDelivery): Promise<DeliveryStatus> {
    const { pushSender } = this;
    const devices = await this.devicesService.listDevices(user.id);
    if (!pushSender || devices.length === 0) {
      return 'unsent';
    }

    const { id: notificationId, kind, title, body, jobId, applicationId } = notification;
    const data = { kind, notificationId, jobId: jobId ?? undefined, applicationId: applicationId ?? undefined };
    const deliveredSessionIds = [...delivery.deliveredSessionIds];
    const results = await Promise.allSettled(
      devices
        .filter(({ sessionId }) => !deliveredSessionIds.includes(sessionId))
        .map(async ({ pushToken, sessionId }) => {
          await pushSender.send(pushToken, title, body, data);
          deliveredSessionIds.push(sessionId);
        }),
    );

    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      await this.deliveryAttemptsService.updateDelivery(delivery.id, { deliveredSessionIds });
      throw failure.reason;
    }
    return 'sent';
  }
}
