import { Controller, Get } from '@nestjs/common';
import { CurrentUser, SignedIn } from '../common/access.decorators.js';
import { IdParam, JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { JobDetailsService } from './job-details.service.js';
import { type JobDetailResponse, jobDetailResponseSchema } from './jobs.schemas.js';

@Controller()
export class JobsController {
  constructor(private readonly jobDetailsService: JobDetailsService) {}

  @Get('jobs/:id')
  @SignedIn()
  @JsonResponse(jobDetailResponseSchema)
  getJobDetail(@CurrentUser() viewer: UserRow, @IdParam() jobId: string): Promise<JobDetailResponse> {
    return this.jobDetailsService.getJobDetail(viewer, jobId);
  }
}
