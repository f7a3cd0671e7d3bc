import { Body, Controller, Post } from '@nestjs/common';
import { CurrentUser, Roles } from '../common/access.decorators.js';
import { EmptyResponse, IdParam } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { JobReportsService } from './job-reports.service.js';
import { type ReportJobRequest, reportJobRequestSchema } from './moderation.schemas.js';

@Controller('jobs/:id/reports')
@Roles('seeker')
export class JobReportsController {
  constructor(private readonly jobReportsService: JobReportsService) {}

  @Post()
  @EmptyResponse()
  reportJob(
    @CurrentUser() seeker: UserRow,
    @IdParam() jobId: string,
    @Body({ schema: reportJobRequestSchema }) report: ReportJobRequest,
  ): Promise<void> {
    return this.jobReportsService.reportJob(seeker, jobId, report);
  }
}
