import { Body, Controller, Get, Patch, Post, Query, StreamableFile } from '@nestjs/common';
import { CurrentUser, CurrentUserId, Roles } from '../common/access.decorators.js';
import { IdParam, JsonResponse, RawResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { formatApplicantsCsv } from './applicants-csv.js';
import {
  type ApplicantDetail,
  applicantDetailSchema,
  type ApplicantFilter,
  applicantFilterSchema,
  type ApplicantPage,
  applicantPageSchema,
  type ApplicantsQuery,
  applicantsQuerySchema,
} from './applicants.schemas.js';
import { ApplicantsService } from './applicants.service.js';
import { ApplicationStatusService } from './application-status.service.js';
import {
  type BulkStatusChangeRequest,
  bulkStatusChangeRequestSchema,
  type BulkStatusChangeResult,
  bulkStatusChangeResultSchema,
} from './applications.schemas.js';

@Controller()
@Roles('recruiter')
export class ApplicantsController {
  constructor(
    private readonly applicantsService: ApplicantsService,
    private readonly applicationStatusService: ApplicationStatusService,
  ) {}

  @Get('jobs/:id/applicants')
  @JsonResponse(applicantPageSchema)
  listApplicants(
    @CurrentUserId() recruiterId: string,
    @IdParam() jobId: string,
    @Query({ schema: applicantsQuerySchema }) query: ApplicantsQuery,
  ): Promise<ApplicantPage> {
    return this.applicantsService.listApplicants(recruiterId, jobId, query);
  }

  @Get('jobs/:id/applicants.csv')
  @RawResponse('text/csv')
  async exportApplicants(
    @CurrentUserId() recruiterId: string,
    @IdParam() jobId: string,
    @Query({ schema: applicantFilterSchema }) filter: ApplicantFilter,
  ): Promise<StreamableFile> {
    const applicants = await this.applicantsService.listAllApplicants(recruiterId, jobId, filter);
    return new StreamableFile(Buffer.from(formatApplicantsCsv(applicants)), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="applicants.csv"',
    });
  }

  @Post('applications/:id/view')
  @JsonResponse(applicantDetailSchema)
  viewApplicant(@CurrentUser() recruiter: UserRow, @IdParam() applicationId: string): Promise<ApplicantDetail> {
    return this.applicantsService.viewApplicant(recruiter, applicationId);
  }

  @Patch('applications/status')
  @JsonResponse(bulkStatusChangeResultSchema)
  changeStatuses(
    @CurrentUser() recruiter: UserRow,
    @Body({ schema: bulkStatusChangeRequestSchema }) change: BulkStatusChangeRequest,
  ): Promise<BulkStatusChangeResult> {
    return this.applicationStatusService.changeStatuses(recruiter, change);
  }
}
