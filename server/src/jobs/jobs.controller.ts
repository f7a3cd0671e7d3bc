import { Controller, Get, HttpStatus, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUser, Public, SignedIn } from '../common/access.decorators.js';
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

  @Get('share/jobs/:id')
  @Public()
  @ApiProduces('text/html')
  async getJobPage(@IdParam() jobId: string, @Res({ passthrough: true }) response: Response): Promise<string> {
    const page = await this.jobPagesService.renderJobPage(jobId);
    if (page) {
      return page;
    }

    response.status(HttpStatus.NOT_FOUND);
    return renderMessagePage({ title: 'This job is no longer open', message: 'Find more jobs in the Mauka app.' });
  }
}
