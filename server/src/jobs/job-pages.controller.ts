import { Controller, Get, HttpStatus, Param, Res } from '@nestjs/common';
import { ApiNotFoundResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../common/access.decorators.js';
import { idSchema } from '../common/field-schemas.js';
import { renderMessagePage } from '../common/html-layout.js';
import { JobPagesService } from './job-pages.service.js';

@Controller()
export class JobPagesController {
  constructor(private readonly jobPagesService: JobPagesService) {}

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
