import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ProfilesModule } from '../profiles/profiles.module.js';
import { ApplicantsController } from './applicants.controller.js';
import { ApplicantsService } from './applicants.service.js';
import { ApplicationStatusService } from './application-status.service.js';
import { ApplicationsController } from './applications.controller.js';
import { ApplicationsService } from './applications.service.js';
import { ApplyService } from './apply.service.js';

@Module({
  imports: [CatalogModule, JobsModule, NotificationsModule, ProfilesModule],
  controllers: [ApplicantsController, ApplicationsController],
  providers: [ApplicantsService, ApplicationsService, ApplicationStatusService, ApplyService],
})
export class ApplicationsModule {}
