import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUser, CurrentUserId, Roles } from '../common/access.decorators.js';
import { type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { type SavedJobPage, savedJobPageSchema } from './jobs.schemas.js';
import { SavedJobsService } from './saved-jobs.service.js';

@Controller('saved-jobs')
@Roles('seeker')
export class SavedJobsController {
  constructor(private readonly savedJobsService: SavedJobsService) {}

  @Get()
  @JsonResponse(savedJobPageSchema)
  listSavedJobs(
    @CurrentUserId() seekerId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<SavedJobPage> {
    return this.savedJobsService.listSavedJobs(seekerId, query);
  }

  @Put(':jobId')
  @EmptyResponse()
  saveJob(@CurrentUser() seeker: UserRow, @IdParam('jobId') jobId: string): Promise<void> {
    return this.savedJobsService.saveJob(seeker, jobId);
  }

  @Delete(':jobId')
  @EmptyResponse()
  unsaveJob(@CurrentUserId() seekerId: string, @IdParam('jobId') jobId: string): Promise<void> {
    return this.savedJobsService.unsaveJob(seekerId, jobId);
  }
}
