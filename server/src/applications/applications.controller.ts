import { Body, Controller, Get, HttpStatus, Patch, Post, Put, Query } from '@nestjs/common';
import { CurrentUser, CurrentUserId, Roles } from '../common/access.decorators.js';
import { IdParam, JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { ApplicationStatusService } from './application-status.service.js';
import {
  type Application,
  type ApplicationPage,
  applicationPageSchema,
  applicationSchema,
  type ApplicationsQuery,
  applicationsQuerySchema,
  type ApplicationState,
  applicationStateSchema,
  type SaveNoteRequest,
  saveNoteRequestSchema,
  type StatusChangeRequest,
  statusChangeRequestSchema,
} from './applications.schemas.js';
import { ApplicationsService } from './applications.service.js';
import { ApplyService } from './apply.service.js';

@Controller()
@Roles('seeker')
export class ApplicationsController {
  constructor(
    private readonly applicationsService: ApplicationsService,
    private readonly applicationStatusService: ApplicationStatusService,
    private readonly applyService: ApplyService,
  ) {}

  @Post('jobs/:id/apply')
  @JsonResponse(applicationSchema, HttpStatus.CREATED)
  async applyToJob(@CurrentUserId() seekerId: string, @IdParam() jobId: string): Promise<Application> {
    const applicationId = await this.applyService.applyToJob(seekerId, jobId);
    return this.applicationsService.getApplication(seekerId, applicationId);
  }

  @Get('applications')
  @JsonResponse(applicationPageSchema)
  listApplications(
    @CurrentUserId() seekerId: string,
    @Query({ schema: applicationsQuerySchema }) query: ApplicationsQuery,
  ): Promise<ApplicationPage> {
    return this.applicationsService.listApplications(seekerId, query);
  }

  @Get('applications/:id')
  @JsonResponse(applicationSchema)
  getApplication(@CurrentUserId() seekerId: string, @IdParam() applicationId: string): Promise<Application> {
    return this.applicationsService.getApplication(seekerId, applicationId);
  }

  @Put('applications/:id/note')
  @JsonResponse(applicationSchema)
  saveNote(
    @CurrentUserId() seekerId: string,
    @IdParam() applicationId: string,
    @Body({ schema: saveNoteRequestSchema }) { note }: SaveNoteRequest,
  ): Promise<Application> {
    return this.applicationsService.saveNote(seekerId, applicationId, note);
  }

  @Patch('applications/:id/status')
  @Roles('seeker', 'recruiter')
  @JsonResponse(applicationStateSchema)
  changeStatus(
    @CurrentUser() user: UserRow,
    @IdParam() applicationId: string,
    @Body({ schema: statusChangeRequestSchema }) change: StatusChangeRequest,
  ): Promise<ApplicationState> {
    return this.applicationStatusService.changeStatus(user, applicationId, change);
  }
}
