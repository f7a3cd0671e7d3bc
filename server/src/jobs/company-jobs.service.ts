import { Injectable, NotFoundException } from '@nestjs/common';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { createPage, isAfterCursor } from '../common/pagination.js';
import { COMPANY_REQUIRED_MESSAGE, findOwnedCompany } from '../companies/company-rows.js';
import { Database } from '../database/database.js';
import { countWhere, getSingleRow } from '../database/query-helpers.js';
import { applications, jobs, type JobStatus } from '../database/tables/index.js';
import type { CompanyJobPage, CompanyJobsQuery } from './job-posts.schemas.js';
import { JOB_COLUMNS, toJobPost } from './job-rows.js';

/** An anonymised application cannot become `viewed`, so it would otherwise count as new indefinitely. */
const IS_APPLICATION_NEW = and(eq(applications.status, 'applied'), isNotNull(applications.seekerId));

/** The recruiter's list of jobs. */
@Injectable()
export class CompanyJobsService {
  constructor(private readonly database: Database) {}

  async listCompanyJobs(recruiterId: string, { status, cursor, limit }: CompanyJobsQuery): Promise<CompanyJobPage> {
    const company = await findOwnedCompany(this.database, recruiterId);
    if (!company) {
      throw new NotFoundException(COMPANY_REQUIRED_MESSAGE);
    }

    const sortTime = sql`coalesce(${jobs.postedAt}, ${jobs.createdAt})`.mapWith(jobs.createdAt);
    const rows = await this.database
      .select({
        job: JOB_COLUMNS,
        sortTime,
        newCount: this.countApplications(IS_APPLICATION_NEW),
        shortlistedCount: this.countApplications(eq(applications.status, 'shortlisted')),
      })
      .from(jobs)
      .where(
        and(
          eq(jobs.companyId, company.id),
          status && hasStatus(status),
          isAfterCursor({ time: sortTime, id: jobs.id }, cursor),
        ),
      )
      .orderBy(desc(sortTime), desc(jobs.id))
      .limit(limit + 1);

    const { items, nextCursor } = createPage(rows, limit, (row) => ({ time: row.sortTime, id: row.job.id }));
    return {
      items: items.map(({ job, ...counts }) => ({ ...toJobPost({ job, company }), ...counts })),
      nextCursor,
      statusCounts: await this.countJobsByStatus(company.id),
    };
  }

  private countApplications(condition: SQL | undefined): SQL<number> {
    return this.database.$count(applications, and(eq(applications.jobId, jobs.id), condition));
  }

  private async countJobsByStatus(companyId: string): Promise<Record<JobStatus, number>> {
    return getSingleRow(
      await this.database
        .select({
          open: countWhere(hasStatus('open')),
          draft: countWhere(hasStatus('draft')),
          closed: countWhere(hasStatus('closed')),
        })
        .from(jobs)
        .where(eq(jobs.companyId, companyId)),
    );
  }
}

function hasStatus(status: JobStatus): SQL {
  return eq(sql`case when ${jobs.removed} then 'closed' else ${jobs.status} end`, status);
}
