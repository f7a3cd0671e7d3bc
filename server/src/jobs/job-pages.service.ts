import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { and, eq } from 'drizzle-orm';
import { compileHtmlTemplate } from '../common/html-layout.js';
import type { Environment } from '../config/environment.js';
import { Database } from '../database/database.js';
import { companies, jobs } from '../database/tables/index.js';
import { IS_JOB_LISTED } from '../matching/job-filter.js';
import { listJobFacts } from './job-facts.js';
import { JOB_COLUMNS, type JobColumns } from './job-rows.js';

const renderHtml = compileHtmlTemplate<JobColumns & { companyName: string; isPremium: boolean; facts: string[] }>(`
<p style="margin:0;color:#2B55D4;font-weight:600">{{companyName}}
{{#if isPremium}}<span style="display:inline-block;margin-left:4px;padding:3px 8px;border-radius:7px;background:#FFF1D0;color:#854A08;font-size:12px;line-height:16px">Premium</span>{{/if}}</p>
<p style="margin:4px 0 16px;color:#5A6378">{{#each facts}}<span style="display:block">{{this}}</span>{{/each}}</p>
<p style="margin:0 0 14px">{{#each skills}}<span style="display:inline-block;margin:0 6px 6px 0;padding:4px 8px;border-radius:7px;background:#EDF0F5;color:#3F475A;font-size:13px;line-height:16px">{{this}}</span>{{/each}}</p>
<a href="mauka://jobs/{{id}}" style="{{> buttonStyle}}">Open in Mauka</a>
<h2 style="margin:24px 0 8px;font-size:16px;font-weight:600">About the role</h2>
<p style="margin:0;white-space:pre-line">{{description}}</p>`);

/** The public web page of an open job, which shared links and e-mails point at. */
@Injectable()
export class JobPagesService {
  constructor(
    private readonly config: ConfigService<Environment, true>,
    private readonly database: Database,
  ) {}

  getJobPageUrl(jobId: string): string {
    return `${this.config.get<string>('PUBLIC_URL')}/share/jobs/${jobId}`;
  }

  /** Returns undefined unless the job is listed. */
  async renderJobPage(jobId: string): Promise<string | undefined> {
    const [job] = await this.database
      .select({ ...JOB_COLUMNS, companyName: companies.name, isPremium: companies.premium })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.companyId))
      .where(and(eq(jobs.id, jobId), IS_JOB_LISTED));
    return job && renderHtml({ ...job, facts: listJobFacts(job) });
  }
}
