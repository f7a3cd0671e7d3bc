import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { CompaniesModule } from '../companies/companies.module.js';
import { MatchingModule } from '../matching/matching.module.js';
import { QueueModule } from '../queue/queue.module.js';
import { CompanyJobsService } from './company-jobs.service.js';
import { JobDetailsService } from './job-details.service.js';
import { JobPagesController } from './job-pages.controller.js';
import { JobPagesService } from './job-pages.service.js';
import { JobPostsController } from './job-posts.controller.js';
import { JobPostsService } from './job-posts.service.js';
import { JobsController } from './jobs.controller.js';
import { MatchedJobsService } from './matched-jobs.service.js';
import { SavedJobsController } from './saved-jobs.controller.js';
import { SavedJobsService } from './saved-jobs.service.js';

@Module({
  imports: [CatalogModule, CompaniesModule, MatchingModule, QueueModule],
  controllers: [JobPagesController, JobPostsController, JobsController, SavedJobsController],
  providers: [
    CompanyJobsService,
    JobDetailsService,
    JobPagesService,
    JobPostsService,
    MatchedJobsService,
    SavedJobsService,
  ],
  exports: [JobDetailsService, JobPagesService, MatchedJobsService],
})
export class JobsModule {}
