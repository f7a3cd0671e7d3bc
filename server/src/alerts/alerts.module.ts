import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { QueueModule } from '../queue/queue.module.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsService } from './alerts.service.js';
import { DigestService } from './digest.service.js';
import { InstantAlertsService } from './instant-alerts.service.js';

@Module({
  imports: [CatalogModule, NotificationsModule, QueueModule],
  controllers: [AlertsController],
  providers: [AlertsService, DigestService, InstantAlertsService],
})
export class AlertsModule {}
