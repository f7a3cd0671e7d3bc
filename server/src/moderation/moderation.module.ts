import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { AdminController } from './admin.controller.js';
import { CompanyModerationService } from './company-moderation.service.js';
import { JobModerationService } from './job-moderation.service.js';
import { JobReportsController } from './job-reports.controller.js';
import { JobReportsService } from './job-reports.service.js';
import { ModerationHistoryService } from './moderation-history.service.js';

@Module({
  imports: [JobsModule],
  controllers: [AdminController, JobReportsController],
  providers: [CompanyModerationService, JobModerationService, JobReportsService, ModerationHistoryService],
})
export class ModerationModule {}
