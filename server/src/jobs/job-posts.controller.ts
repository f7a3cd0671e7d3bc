import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import { EmptyResponse, IdParam, JsonResponse } from '../common/route.decorators.js';
import { CompanyJobsService } from './company-jobs.service.js';
import {
  type CompanyJobPage,
  companyJobPageSchema,
  type CompanyJobsQuery,
  companyJobsQuerySchema,
  type CreateJobRequest,
  createJobRequestSchema,
  type JobFields,
  type JobPost,
  jobPostSchema,
  updateJobRequestSchema,
} from './job-posts.schemas.js';
import { JobPostsService } from './job-posts.service.js';

@Controller()
@Roles('recruiter')
export class JobPostsController {
  constructor(
    private readonly companyJobsService: CompanyJobsService,
    private readonly jobPostsService: JobPostsService,
  ) {}

  @Get('company/jobs')
  @JsonResponse(companyJobPageSchema)
  listCompanyJobs(
    @CurrentUserId() recruiterId: string,
    @Query({ schema: companyJobsQuerySchema }) query: CompanyJobsQuery,
  ): Promise<CompanyJobPage> {
    return this.companyJobsService.listCompanyJobs(recruiterId, query);
  }

  @Post('jobs')
  @JsonResponse(jobPostSchema, HttpStatus.CREATED)
  createJob(
    @CurrentUserId() recruiterId: string,
    @Body({ schema: createJobRequestSchema }) fields: CreateJobRequest,
  ): Promise<JobPost> {
    return this.jobPostsService.createJob(recruiterId, fields);
  }

  @Patch('jobs/:id')
  @JsonResponse(jobPostSchema)
  updateJob(
    @CurrentUserId() recruiterId: string,
    @IdParam() jobId: string,
    @Body({ schema: updateJobRequestSchema }) changes: Partial<JobFields>,
  ): Promise<JobPost> {
    return this.jobPostsService.updateJob(recruiterId, jobId, changes);
  }

  @Delete('jobs/:id')
  @EmptyResponse()
  deleteDraft(@CurrentUserId() recruiterId: string, @IdParam() jobId: string): Promise<void> {
    return this.jobPostsService.deleteDraft(recruiterId, jobId);
  }
}
