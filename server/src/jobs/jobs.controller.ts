import { Controller, Get, HttpStatus, Param, Res } from '@nestjs/common';
import { ApiNotFoundResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUser, Public, SignedIn } from '../common/access.decorators.js';
import { idSchema } from '../common/field-schemas.js';
import { renderMessagePage } from '../common/html-layout.js';
import { IdParam, JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { JobDetailsService } from './job-details.service.js';
import { JobPagesService } from './job-pages.service.js';
import { type JobDetailResponse, jobDetailResponseSchema } from './jobs.schemas.js';

@Controller()
export class JobsController {
  constructor(
    private readonly jobDetailsService: JobDetailsService,
    private readonly jobPagesService: JobPagesService,
  ) {}

  @Get('jobs/:id')
  @SignedIn()
  @JsonResponse(jobDetailResponseSchema)
  getJobDetail(@CurrentUser() viewer: UserRow, @IdParam() jobId: string): Promise<JobDetailResponse> {
    return this.jobDetailsService.getJobDetail(viewer, jobId);
  }

  /** A browser opens this route, so a truncated link gets the 404 page instead of a JSON validation error. */
  @Get('share/jobs/:id')
  @Public()
  @ApiProduces('text/html')
  @ApiOkResponse({ type: String })
  @ApiNotFoundResponse({ type: String })
  async getJobPage(@Param('id') jobId: string, @Res({ passthrough: true }) response: Response): Promise<string> {
    const page = idSchema.safeParse(jobId).success && (await this.jobPagesService.renderJobPage(jobId));
    if (page) {
      return page;
    }

    response.status(HttpStatus.NOT_FOUND);
    return renderMessagePage({ title: 'This job is no longer open', message: 'Find more jobs in the Mauka app.' });
  }
}
