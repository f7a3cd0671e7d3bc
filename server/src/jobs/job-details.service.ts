import { Injectable, NotFoundException } from '@nestjs/common';
import { and, eq, exists, not, or, type SQL } from 'drizzle-orm';
import { ResponseStatsService } from '../companies/response-stats.service.js';
import { Database } from '../database/database.js';
import { getSingleRow } from '../database/query-helpers.js';
import {
  applications,
  companies,
  type CompanyRow,
  jobReports,
  jobs,
  savedJobs,
  type UserRow,
} from '../database/tables/index.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import { JobPagesService } from './job-pages.service.js';
import { IS_JOB_PUBLISHED, JOB_COLUMNS, JOB_NOT_FOUND_MESSAGE, type JobColumns, toJobPost } from './job-rows.js';
import type { JobDetailResponse } from './jobs.schemas.js';
import { MatchedJobsService } from './matched-jobs.service.js';

@Injectable()
export class JobDetailsService {
  constructor(
    private readonly database: Database,
    private readonly jobPagesService: JobPagesService,
    private readonly matchedJobsService: MatchedJobsService,
    private readonly responseStatsService: ResponseStatsService,
  ) {}

  async getJobDetail(viewer: UserRow, jobId: string): Promise<JobDetailResponse> {
    const row = await this.getVisibleJob(viewer, jobId);
    const company = await this.responseStatsService.addResponseStats(row.company);
    const shareUrl = this.jobPagesService.getJobPageUrl(jobId);
    if (viewer.role !== 'seeker') {
      return { ...toJobPost(row), company, shareUrl };
    }

    const profile = await getProfileRow(this.database, viewer.id);
    const matchedJob = getSingleRow(await this.matchedJobsService.loadMatchedJobs(profile, [jobId]));
    const reportCount = await this.database.$count(
      jobReports,
      and(eq(jobReports.jobId, jobId), eq(jobReports.reporterId, viewer.id)),
    );
    return { ...matchedJob, company, shareUrl, isReported: reportCount > 0 };
  }

  /** Throws a 404 unless `viewer` may see the job. */
  async getVisibleJob(viewer: UserRow, jobId: string): Promise<{ job: JobColumns; company: CompanyRow }> {
    const [row] = await this.database
      .select({ job: JOB_COLUMNS, company: companies })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .where(and(eq(jobs.id, jobId), this.isVisibleTo(viewer, jobId)));
    if (!row) {
      throw new NotFoundException(JOB_NOT_FOUND_MESSAGE);
    }
    return row;
  }

  /** A job that moderation hides stays visible to its owner, admins, and seekers who applied to it or saved it. */
  private isVisibleTo(viewer: UserRow, jobId: string): SQL | undefined {
    if (viewer.role === 'admin') {
      return IS_JOB_PUBLISHED;
    }

    const isLinkedBy = (table: typeof applications | typeof savedJobs): SQL =>
      exists(
        this.database
          .select({ jobId: table.jobId })
          .from(table)
          .where(and(eq(table.seekerId, viewer.id), eq(table.jobId, jobId))),
      );

    const isPublic = and(IS_JOB_PUBLISHED, not(jobs.removed), not(companies.suspended));
    return or(isPublic, eq(companies.ownerUserId, viewer.id), isLinkedBy(applications), isLinkedBy(savedJobs));
  }
}
