import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { QueueModule } from '../queue/queue.module.js';
import { SigningModule } from '../signing/signing.module.js';
import { DeliveryAttemptsService } from './delivery-attempts.service.js';
import { DevicesService } from './devices.service.js';
import { EmailDeliveryService } from './email-delivery.service.js';
import { InboxService } from './inbox.service.js';
import { NotificationSettingsController } from './notification-settings.controller.js';
import { NotificationSettingsService } from './notification-settings.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';
import { PushDeliveryService } from './push-delivery.service.js';
import { UnsubscribeController } from './unsubscribe.controller.js';

@Module({
  imports: [JobsModule, QueueModule, SigningModule],
  controllers: [NotificationsController, NotificationSettingsController, UnsubscribeController],
  providers: [
    DeliveryAttemptsService,
    DevicesService,
    EmailDeliveryService,
    InboxService,
    NotificationSettingsService,
    NotificationsService,
    PushDeliveryService,
  ],
  exports: [DevicesService, NotificationsService],
})
export class NotificationsModule {}
