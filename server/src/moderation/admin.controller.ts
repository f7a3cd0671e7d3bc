import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import type { Page } from '../common/pagination.js';
import { IdParam, JsonResponse } from '../common/route.decorators.js';
import { CompanyModerationService } from './company-moderation.service.js';
import { JobModerationService } from './job-moderation.service.js';
import {
  type AdminCompaniesQuery,
  adminCompaniesQuerySchema,
  type AdminCompany,
  adminCompanyPageSchema,
  type AdminJob,
  adminJobPageSchema,
  type AdminJobsQuery,
  adminJobsQuerySchema,
  type CompanyReview,
  companyReviewSchema,
  type JobReview,
  jobReviewSchema,
  type ModerateCompanyRequest,
  moderateCompanyRequestSchema,
  type ModerateJobRequest,
  moderateJobRequestSchema,
} from './moderation.schemas.js';

@Controller('admin')
@Roles('admin')
export class AdminController {
  constructor(
    private readonly companyModerationService: CompanyModerationService,
    private readonly jobModerationService: JobModerationService,
  ) {}

  @Get('companies')
  @JsonResponse(adminCompanyPageSchema)
  listCompaniesForReview(
    @Query({ schema: adminCompaniesQuerySchema }) query: AdminCompaniesQuery,
  ): Promise<Page<AdminCompany>> {
    return this.companyModerationService.listCompanies(query);
  }

  @Get('companies/:id')
  @JsonResponse(companyReviewSchema)
  getCompanyReview(@IdParam() companyId: string): Promise<CompanyReview> {
    return this.companyModerationService.getCompanyReview(companyId);
  }

  @Patch('companies/:id')
  @JsonResponse(companyReviewSchema)
  moderateCompany(
    @CurrentUserId() adminId: string,
    @IdParam() companyId: string,
    @Body({ schema: moderateCompanyRequestSchema }) changes: ModerateCompanyRequest,
  ): Promise<CompanyReview> {
    return this.companyModerationService.moderateCompany(adminId, companyId, changes);
  }

  @Get('jobs')
  @JsonResponse(adminJobPageSchema)
  listJobsForReview(@Query({ schema: adminJobsQuerySchema }) query: AdminJobsQuery): Promise<Page<AdminJob>> {
    return this.jobModerationService.listJobs(query);
  }

  @Get('jobs/:id')
  @JsonResponse(jobReviewSchema)
  getJobReview(@IdParam() jobId: string): Promise<JobReview> {
    return this.jobModerationService.getJobReview(jobId);
  }

  @Patch('jobs/:id')
  @JsonResponse(jobReviewSchema)
  moderateJob(
    @CurrentUserId() adminId: string,
    @IdParam() jobId: string,
    @Body({ schema: moderateJobRequestSchema }) decision: ModerateJobRequest,
  ): Promise<JobReview> {
    return this.jobModerationService.moderateJob(adminId, jobId, decision);
  }

  @Post('jobs/:id/dismiss-reports')
  @JsonResponse(jobReviewSchema)
  dismissReports(@CurrentUserId() adminId: string, @IdParam() jobId: string): Promise<JobReview> {
    return this.jobModerationService.dismissReports(adminId, jobId);
  }
}
